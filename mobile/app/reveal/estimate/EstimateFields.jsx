import { listAverageOrderSuggestions } from '@doughkeep/core/estimate';
import { formatAmountInput } from '@doughkeep/core/money';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import motorScooter from '@iconify-icons/fluent-emoji-flat/motor-scooter';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import { StyleSheet } from 'react-native';
import { AmountField } from '@/components/AmountField';
import { Card } from '@/components/Card';
import { ChipRow } from '@/components/ChipRow';
import { IllustrationDisc } from '@/components/Illustration';
import { Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { useMoney } from '@/hooks/useMoney';
import { useIsShortWindow } from '../useIsShortWindow';

const CARD_PADDING = 12;
const QUANTITY_SUGGESTIONS = ['1', '2', '3', '5'].map((text) => ({ value: text, label: text }));

/** A `Field` above chips that fill it. A short window omits the chips, so that all three questions fit. */
function QuestionCard({ form, name, Field, illustration, tint, suggestions, ...fieldProps }) {
  const isShortWindow = useIsShortWindow();
  return (
    <Card background="background" style={styles.card}>
      <Row>
        <IllustrationDisc source={illustration} size={56} background={tint} />
        <Field control={form.control} name={name} style={styles.field} {...fieldProps} />
      </Row>
      {!isShortWindow && (
        <ChipRow
          options={suggestions}
          parentPadding={CARD_PADDING}
          value={form.texts[name]}
          onChange={(text) => form.setText(name, text)}
        />
      )}
    </Card>
  );
}

/** The three questions of `form`, the result of useEstimateForm. */
export function EstimateFields({ form }) {
  const { currency, formatCompactAmount } = useMoney();
  const amountSuggestions = listAverageOrderSuggestions(currency).map((amount) => ({
    value: formatAmountInput(amount, currency),
    label: formatCompactAmount(amount),
  }));
  const quantityProps = { form, Field: TextField, inputMode: 'decimal', suggestions: QUANTITY_SUGGESTIONS };
  const amountProps = { form, Field: AmountField, currency, suggestions: amountSuggestions };

  return (
    <>
      <QuestionCard
        name="orders_per_week"
        label="Orders a week"
        illustration={motorScooter}
        tint="tintBlue"
        {...quantityProps}
      />
      <QuestionCard
        name="avg_order"
        label="Average order"
        illustration={pizza}
        tint="tintOrange"
        {...amountProps}
      />
      <QuestionCard
        name="years"
        label="Years ordering"
        illustration={hourglass}
        tint="tintPurple"
        {...quantityProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: CARD_PADDING },
  field: { flex: 1 },
});
