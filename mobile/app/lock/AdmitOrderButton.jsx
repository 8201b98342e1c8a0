import { formatCount } from '@doughkeep/core/text';
import { useState } from 'react';
import { AmountField } from '@/components/AmountField';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/ToastHost';
import { useAdmittedOrderForm } from '@/hooks/useAdmittedOrderForm';
import { useBlock } from '@/hooks/useBlock';
import { useMoney } from '@/hooks/useMoney';
import { useStreak } from '@/hooks/useStreak';

function AdmitOrderSheet({ lockName, onClose }) {
  const { currency } = useMoney();
  const cleanDayCount = useStreak().clean_days;
  const { control, isUsualTotal, submitOrder } = useAdmittedOrderForm({
    onAdmitted: () => showToast('Order logged. Delivery apps are open.'),
  });
  const streakText = cleanDayCount > 0 ? `your ${formatCount(cleanDayCount, 'clean day')}` : 'your streak';

  return (
    <ConfirmSheet
      title={`End your ${lockName}?`}
      message={`This logs an order, opens the delivery apps and resets ${streakText} to zero. There’s no undo.`}
      confirmLabel="Yes, I ordered"
      cancelLabel={`Keep my ${lockName}`}
      isDestructive
      onConfirm={submitOrder}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="total"
        label={isUsualTotal ? 'Order total · your usual, tap to change' : 'Order total'}
        aria-label="Order total"
        currency={currency}
        isLarge
        selectTextOnFocus
      />
    </ConfirmSheet>
  );
}

/** The one way out of a lock. It needs no subscription, and its parent unmounts it when the lock ends. */
export function AdmitOrderButton() {
  const lockName = useBlock().status === 'active' ? 'block' : 'gym lock';
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="I ordered" variant="danger" onPress={() => setIsConfirming(true)} />
      <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
        {`This ends the ${lockName} and resets your streak.`}
      </AppText>
      {isConfirming && <AdmitOrderSheet lockName={lockName} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
