import frenchFries from '@iconify-icons/fluent-emoji-flat/french-fries';
import motorScooter from '@iconify-icons/fluent-emoji-flat/motor-scooter';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import { useEffect } from 'react';
import { describeTotal } from '@/app/spending/describeSpending';
import { useServices } from '@/context/ServicesContext';
import { useMoney } from '@/hooks/useMoney';
import { GuessCard } from './GuessCard';
import { PageHeadline, ScenePage } from './PageLayouts';
import { useCountUp } from './useCountUp';

const SCENE = { source: motorScooter, leftSource: pizza, rightSource: frenchFries };

/** Counts the total up, with one haptic as it passes the guess and another as it ends. */
export function TotalPage({ reveal: { summary, totalText, guess } }) {
  const { haptics } = useServices();
  const money = useMoney();
  const progress = useCountUp();
  const isFinished = progress === 1;
  const countedAmount = Math.round(summary.total * progress);
  const countedText = isFinished ? totalText : money.formatRoundedAmount(countedAmount);
  const hasPassedGuess = guess !== null && countedAmount > guess.amount;

  useEffect(() => {
    if (isFinished) haptics.playSuccess();
    else if (hasPassedGuess) haptics.playTap();
  }, [haptics, hasPassedGuess, isFinished]);

  return (
    <ScenePage scene={SCENE}>
      <PageHeadline
        lead={summary.estimated ? 'You’ve spent about' : 'You’ve spent'}
        figure={countedText}
        finalFigure={totalText}
        caption={describeTotal(summary, money)}
      />
      {guess && <GuessCard guess={guess} summary={summary} progress={progress} countedText={countedText} />}
    </ScenePage>
  );
}
