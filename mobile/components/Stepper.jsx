import { Figure } from './Figure';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

/** Steps `value` between `min` and `max`. `label` names the quantity for screen readers. */
export function Stepper({
  label,
  value,
  valueText = String(value),
  min = -Infinity,
  max = Infinity,
  step = 1,
  buttonBackground,
  onChange,
}) {
  return (
    <Row>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        background={buttonBackground}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Column flex={1}>
        <Figure size={24} align="center" aria-live="polite">
          {valueText}
        </Figure>
      </Column>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        background={buttonBackground}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
