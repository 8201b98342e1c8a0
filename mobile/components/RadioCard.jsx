import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

/** One of several full-width choices. `value` moves under the title when the two do not fit side by side. */
export function RadioCard({ title, subtitle, value, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      background={isSelected ? 'tintGreen' : 'background'}
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.border }]}
      onPress={onPress}
    >
      <Row>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'textMuted'}
        />
        <Row flex={1} gap={4} justify="space-between" wrap>
          <Column gap={0} style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            {subtitle && (
              <AppText variant="caption" color="textMuted">
                {subtitle}
              </AppText>
            )}
          </Column>
          {value && <AppText variant="button">{value}</AppText>}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
  },
  text: { flexShrink: 1 },
});
