import { formatCount } from '@doughkeep/core/text';
import convenienceStore from '@iconify-icons/fluent-emoji-flat/convenience-store';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { RadioCard } from '@/components/RadioCard';
import { RowCard } from '@/components/RowCard';
import { useTheme } from '@/context/ThemeContext';
import { formatPlanPrice, PLAN_NAMES } from './planText';

/** The store's `plans`, or a placeholder while their `status` is "loading" or "failed". */
export function PlanOptions({ status, plans, selectedPlan, onSelect }) {
  const { colors } = useTheme();

  if (status === 'loading') {
    return (
      <Card background="surface" style={styles.placeholder}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText variant="caption" color="textMuted">
          Getting prices from the store…
        </AppText>
      </Card>
    );
  }

  if (status === 'failed') {
    return (
      <RowCard
        role="alert"
        background="tintOrange"
        illustration={convenienceStore}
        title="The store isn’t answering"
        subtitle="We can’t show prices right now. Check your connection and try again."
      />
    );
  }

  return (
    <Column role="radiogroup" aria-label="Plan" gap={10}>
      {plans.map((plan) => (
        <RadioCard
          key={plan.id}
          title={PLAN_NAMES[plan.id]}
          subtitle={plan.trialDays && `${formatCount(plan.trialDays, 'day')} free`}
          value={formatPlanPrice(plan)}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 138, alignItems: 'center', justifyContent: 'center' },
});
