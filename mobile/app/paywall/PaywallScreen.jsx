import hourglassNotDone from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { StateMessage } from '@/components/StateMessage';
import { showToast } from '@/components/ToastHost';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { PaywallLayout } from './PaywallLayout';
import { PlanOptions } from './PlanOptions';
import { PlusFeatures } from './PlusFeatures';
import { PurchaseButton } from './PurchaseButton';
import { useRestorePurchases } from './useRestorePurchases';

const MIN_FULL_LAYOUT_HEIGHT = 780;

/** Leaves for `nextRoute`, or else the previous screen, after a purchase, a restore or a late approval. */
function useSubscriberRedirect(navigation, nextRoute) {
  const { haptics } = useServices();
  const hasPlus = useAppStore((state) => state.entitlement.active);

  useFocusEffect(
    useCallback(() => {
      if (!hasPlus) return;
      haptics.playSuccess();
      showToast('Welcome to Plus');
      if (!nextRoute) navigation.goBack();
      // popTo returns to a route that is already in the stack, and otherwise replaces this one.
      else navigation.popTo(nextRoute.name, nextRoute.params);
    }, [haptics, hasPlus, navigation, nextRoute]),
  );
}

export function PaywallScreen({ navigation, route }) {
  const { billing } = useServices();
  const hasLargeText = useHasLargeText();
  const isShortWindow = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const isPending = useAppStore((state) => state.purchaseStatus === 'pending');
  const dismissPurchaseOutcome = useAppStore((state) => state.dismissPurchaseOutcome);
  const abandonPendingPurchase = useAppStore((state) => state.abandonPendingPurchase);
  const restorePurchases = useRestorePurchases();
  const { status, value: plans, retryLoad } = useAsyncResult(billing.getPlans);
  const [chosenPlan, setChosenPlan] = useState(null);
  useSubscriberRedirect(navigation, route.params?.nextRoute);
  useEffect(
    () => navigation.addListener('beforeRemove', dismissPurchaseOutcome),
    [dismissPurchaseOutcome, navigation],
  );

  const layoutProps = { isCompact: isShortWindow || hasLargeText, onClose: () => navigation.goBack() };

  if (isPending) {
    return (
      <PaywallLayout {...layoutProps}>
        <StateMessage
          source={hourglassNotDone}
          title="Waiting for approval"
          message="Plus switches on by itself as soon as the store confirms your purchase."
        >
          <Button label="Got it" onPress={layoutProps.onClose} />
          <Button label="It was declined, start over" variant="text" onPress={abandonPendingPurchase} />
        </StateMessage>
      </PaywallLayout>
    );
  }

  const selectedPlan = chosenPlan ?? plans?.[0];
  const footer = (
    <>
      {status === 'loading' && <Button label="Subscribe" isDisabled />}
      {status === 'failed' && <Button label="Try again" onPress={retryLoad} />}
      {status === 'ready' && <PurchaseButton plan={selectedPlan} />}
      <Row gap={0} justify="center" wrap>
        <Button label="Restore" variant="text" isCompact onPress={restorePurchases} />
        <Button label="Terms" variant="text" isCompact onPress={() => navigation.navigate('Terms')} />
        <Button label="Privacy" variant="text" isCompact onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </>
  );

  // A short window shows both prices without scrolling. With large text, they stay next to the footer.
  const arePlansFirst = isShortWindow && !hasLargeText;
  return (
    <PaywallLayout footer={footer} {...layoutProps}>
      {!arePlansFirst && <PlusFeatures />}
      <PlanOptions status={status} plans={plans} selectedPlan={selectedPlan} onSelect={setChosenPlan} />
      {arePlansFirst && <PlusFeatures />}
    </PaywallLayout>
  );
}
