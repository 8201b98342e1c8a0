import { listAverageOrderSuggestions } from '@doughkeep/core/estimate';
import { formatAmountInput } from '@doughkeep/core/money';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import motorScooter from '@iconify-icons/fluent-emoji-flat/motor-scooter';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import { StyleSheet } from 'react-native';
import { AmountField } from '@/components/AmountField';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { useMoney } from '@/hooks/useMoney';

const QUANTITY_SUGGESTIONS = ['1', '2', '3', '5'].map((text) => ({ text, label: text }));

/** A field, given as the child, above chips that fill it in one tap. */
function QuestionCard({ illustration, tint, suggestions, text, onSelect, children }) {
  return (
    <Card background="background" style={styles.card}>
      <Row>
        <IllustrationDisc source={illustration} size={56} background={tint} />
        <Column flex={1}>{children}</Column>
      </Row>
      <Row gap={6} wrap>
        {suggestions.map((suggestion) => (
          <Column key={suggestion.text} style={styles.suggestion}>
            <Chip
              label={suggestion.label}
              isSelected={suggestion.text === text}
              onPress={() => onSelect(suggestion.text)}
            />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

/** The three questions. `onSelect(name, text)` reports a pressed suggestion. */
export function EstimateFields({ control, texts, onSelect }) {
  const { currency, formatCompactAmount } = useMoney();
  const amountSuggestions = listAverageOrderSuggestions(currency).map((amount) => ({
    text: formatAmountInput(amount, currency),
    label: formatCompactAmount(amount),
  }));

  return (
    <>
      <QuestionCard
        illustration={motorScooter}
        tint="tintBlue"
        suggestions={QUANTITY_SUGGESTIONS}
        text={texts.orders_per_week}
        onSelect={(text) => onSelect('orders_per_week', text)}
      >
        <TextField
          control={control}
          name="orders_per_week"
          label="Orders a week"
          placeholder="0"
          inputMode="decimal"
        />
      </QuestionCard>
      <QuestionCard
        illustration={pizza}
        tint="tintOrange"
        suggestions={amountSuggestions}
        text={texts.avg_order}
        onSelect={(text) => onSelect('avg_order', text)}
      >
        <AmountField
          control={control}
          name="avg_order"
          label="Average order"
          placeholder="0"
          currency={currency}
        />
      </QuestionCard>
      <QuestionCard
        illustration={hourglass}
        tint="tintPurple"
        suggestions={QUANTITY_SUGGESTIONS}
        text={texts.years}
        onSelect={(text) => onSelect('years', text)}
      >
        <TextField
          control={control}
          name="years"
          label="Years ordering"
          placeholder="0"
          inputMode="decimal"
        />
      </QuestionCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12 },
  suggestion: { flexGrow: 1 },
});
