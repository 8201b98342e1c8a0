import { formatInstantDay } from '@doughkeep/core/dates';
import { formatCount } from '@doughkeep/core/text';
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import { useNavigation } from '@react-navigation/native';
import { LOCK_PROBLEMS } from '@/app/lock/lockProblems';
import { PLAN_NAMES } from '@/app/paywall/planText';
import { useRestorePurchases } from '@/app/paywall/useRestorePurchases';
import { Button } from '@/components/Button';
import { EqualRow } from '@/components/Layout';
import { ListItem, ListSection } from '@/components/ListSection';
import { RowCard } from '@/components/RowCard';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useBlock } from '@/hooks/useBlock';
import { useBudget } from '@/hooks/useBudget';
import { useGymMode } from '@/hooks/useGymMode';
import { useBlockerStatus } from '@/hooks/useLock';
import { useMoney } from '@/hooks/useMoney';
import { usePlusGate } from '@/hooks/usePlusGate';

function SubscriptionCard() {
  const navigation = useNavigation();
  const { billing } = useServices();
  const { active: hasPlus, plan } = useAppStore((state) => state.entitlement);
  const restorePurchases = useRestorePurchases();
  const subtitle = hasPlus ? `${PLAN_NAMES[plan]} plan` : 'Blocking, budgets, gym mode and more';

  return (
    <RowCard background="brand" illustration={sparkles} title="Doughkeep Plus" subtitle={subtitle}>
      {hasPlus ? (
        <Button
          label="Manage subscription"
          icon="open-outline"
          variant="tonal"
          isCompact
          onPress={billing.openSubscriptionPage}
        />
      ) : (
        <EqualRow gap={8}>
          <Button
            label="Restore"
            aria-label="Restore purchases"
            variant="tonal"
            isCompact
            onPress={restorePurchases}
          />
          <Button label="See plans" isCompact onPress={() => navigation.navigate('Paywall')} />
        </EqualRow>
      )}
    </RowCard>
  );
}

/** `statusText` is null while the feature is off. A running feature opens without a subscription. */
function FeatureItem({ routeName, statusText, ...itemProps }) {
  const navigation = useNavigation();
  const { openPlusScreen } = usePlusGate();
  const openScreen = statusText === null ? openPlusScreen : navigation.navigate;
  return <ListItem subtitle={statusText ?? 'Off'} onPress={() => openScreen(routeName)} {...itemProps} />;
}

function describeBlock({ block, now, status }, problem) {
  if (status !== 'active') return null;
  return problem?.title ?? `Ends ${formatInstantDay(block.ends_at, now)}`;
}

function describeGymMode({ gymMode, isOn, isGymLocked, hasLostAccess }, problem) {
  if (!isOn && !isGymLocked) return null;
  if (problem) return problem.title;
  if (isGymLocked) return 'Locked right now';
  return hasLostAccess
    ? 'Can’t see your workouts'
    : `${formatCount(gymMode.lock_hours, 'hour')} after a workout`;
}

export function PlusSettings() {
  const { formatAmount } = useMoney();
  const problem = LOCK_PROBLEMS[useBlockerStatus()];
  const blockText = describeBlock(useBlock(), problem);
  const gymModeText = describeGymMode(useGymMode(), problem);
  const { currentWeek } = useBudget();
  const budgetText = currentWeek && `${formatAmount(currentWeek.budget)} a week`;

  return (
    <>
      <SubscriptionCard />
      <ListSection title="Ordering less">
        <FeatureItem
          routeName="Block"
          icon="lock-closed-outline"
          background="tintGreen"
          title="Blocking"
          statusText={blockText}
        />
        <FeatureItem
          routeName="Budget"
          icon="wallet-outline"
          background="tintBlue"
          title="Budget mode"
          statusText={budgetText}
        />
        <FeatureItem
          routeName="GymMode"
          icon="barbell-outline"
          background="tintPurple"
          title="Gym mode"
          statusText={gymModeText}
        />
      </ListSection>
    </>
  );
}
