import { CUISINES } from '@doughkeep/core/cuisines';
import { BottomSheet } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { getCuisineIllustration } from '@/constants/cuisineIllustrations';

export function CuisineSheet({ cuisine, onSelect, onClose }) {
  return (
    <BottomSheet title="What was it?" onClose={onClose}>
      <Row gap={8} wrap>
        {CUISINES.map(({ name }) => (
          <Chip
            key={name}
            label={name}
            illustration={getCuisineIllustration(name)}
            isSelected={name === cuisine}
            onPress={() => onSelect(name)}
          />
        ))}
      </Row>
    </BottomSheet>
  );
}
