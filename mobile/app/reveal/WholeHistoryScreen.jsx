import checkMarkButton from '@iconify-icons/fluent-emoji-flat/check-mark-button';
import eyes from '@iconify-icons/fluent-emoji-flat/eyes';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';
import { OnboardingStep } from '@/app/onboarding/OnboardingStep';
import { describeOrders } from '@/app/spending/describeSpending';
import { IllustrationDisc } from '@/components/Illustration';
import { RowCard } from '@/components/RowCard';
import { useAppStore } from '@/context/StoreContext';
import { useHistorySummary } from '@/hooks/useHistorySummary';

/** Asks whether orders that span under 90 days are all there are, which decides the usual daily spend. */
export function WholeHistoryScreen({ navigation }) {
  const summary = useHistorySummary();
  const hasDailySpend = useAppStore((state) => state.profile.usual_daily_spend !== null);
  const hasEstimate = useAppStore((state) => state.estimate !== null);
  const answerWholeHistory = useAppStore((state) => state.answerWholeHistory);
  const fallbackText = hasEstimate ? 'Use my estimate instead' : 'Keep my daily spend as it is';

  function handleAnswer(isWholeHistory) {
    answerWholeHistory(isWholeHistory);
    if (isWholeHistory || hasDailySpend) navigation.goBack();
    else navigation.replace('Estimate');
  }

  return (
    <OnboardingStep
      scene={{ source: spiralCalendar, leftSource: takeoutBox, rightSource: hamburger }}
      title="Is that your whole history?"
      message={describeOrders(summary)}
    >
      <RowCard
        background="background"
        leading={<IllustrationDisc source={checkMarkButton} background="tintGreen" />}
        title="That’s all"
        subtitle="Use these for my daily spend"
        onPress={() => handleAnswer(true)}
      />
      <RowCard
        background="background"
        leading={<IllustrationDisc source={eyes} background="tintPurple" />}
        title="There’s more"
        subtitle={hasDailySpend ? fallbackText : 'Estimate my daily spend'}
        onPress={() => handleAnswer(false)}
      />
    </OnboardingStep>
  );
}
