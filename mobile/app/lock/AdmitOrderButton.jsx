import { formatCount } from '@doughkeep/core/text';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FooterCaption } from '@/components/FooterCaption';
import { OrderTotalField } from '@/components/OrderTotalField';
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

  // The keep button covers "I ordered", so that the second press of a double tap cannot end the lock.
  const footer = (
    <>
      <Button label="Yes, I ordered" variant="danger" onPress={submitOrder} />
      <Button label={`Keep my ${lockName}`} onPress={onClose} />
      <FooterCaption>There’s no undo.</FooterCaption>
    </>
  );

  return (
    <BottomSheet title={`End your ${lockName}?`} footer={footer} onClose={onClose}>
      <AppText color="textMuted">{`This logs an order, opens the delivery apps and resets ${streakText} to zero.`}</AppText>
      <OrderTotalField control={control} currency={currency} isUsualTotal={isUsualTotal} />
    </BottomSheet>
  );
}

/** The one way out of a lock. It needs no subscription, and its parent unmounts it when the lock ends. */
export function AdmitOrderButton() {
  const lockName = useBlock().status === 'active' ? 'block' : 'lock';
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="I ordered" variant="danger" onPress={() => setIsConfirming(true)} />
      <FooterCaption>{`This ends the ${lockName} and resets your streak.`}</FooterCaption>
      {isConfirming && <AdmitOrderSheet lockName={lockName} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
