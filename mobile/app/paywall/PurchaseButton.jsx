import { formatCount } from '@doughkeep/core/text';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FooterCaption } from '@/components/FooterCaption';
import { Column } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';
import { formatPlanPrice } from './planText';

const OUTCOMES = {
  cancelled: { color: 'textMuted', message: 'Purchase canceled. You weren’t charged.' },
  failed: { color: 'danger', message: 'That didn’t go through. Please try again.' },
};

/** Buys `plan`. The outcome of an unsuccessful attempt is above the button, and the renewal terms below. */
export function PurchaseButton({ plan }) {
  const outcome = OUTCOMES[useAppStore((state) => state.purchaseStatus)];
  const purchasePlan = useAppStore((state) => state.purchasePlan);
  const trialText = plan.trialDays ? `Free for ${formatCount(plan.trialDays, 'day')}, then ` : '';

  return (
    <Column gap={8}>
      {outcome && (
        <AppText role="alert" aria-live="polite" variant="captionStrong" color={outcome.color} align="center">
          {outcome.message}
        </AppText>
      )}
      <Button
        label={plan.trialDays ? 'Start my free trial' : 'Subscribe'}
        onPress={() => purchasePlan(plan.id)}
      />
      <FooterCaption>
        {`${trialText}${formatPlanPrice(plan)}.\nRenews automatically until you cancel.`}
      </FooterCaption>
    </Column>
  );
}
