import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EqualRow } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';
import { useHistorySummary } from '@/hooks/useHistorySummary';
import { OnboardingStep } from '../onboarding/OnboardingStep';
import { describeOrders } from '../spending/describeSpending';

/** Asks whether orders that span under 90 days are all there are, which decides the usual daily spend. */
export function WholeHistoryScreen({ navigation }) {
  const summary = useHistorySummary();
  const hasDailySpend = useAppStore((state) => state.profile.usual_daily_spend !== null);
  const answerWholeHistory = useAppStore((state) => state.answerWholeHistory);

  function handleAnswer(isWholeHistory) {
    answerWholeHistory(isWholeHistory);
    if (isWholeHistory || hasDailySpend) navigation.goBack();
    else navigation.replace('Estimate', { isForCheckIn: true });
  }

  const footer = (
    <EqualRow>
      <Button label="There’s more" variant="outline" onPress={() => handleAnswer(false)} />
      <Button label="That’s all" onPress={() => handleAnswer(true)} />
    </EqualRow>
  );

  return (
    <OnboardingStep
      scene={{ source: spiralCalendar, leftSource: takeoutBox, rightSource: hamburger }}
      title="Is that your whole history?"
      message="It tells us what a day without delivery keeps in your pocket."
      footer={footer}
    >
      <Card background="background">
        <AppText variant="strong" align="center">
          {describeOrders(summary)}
        </AppText>
      </Card>
    </OnboardingStep>
  );
}
