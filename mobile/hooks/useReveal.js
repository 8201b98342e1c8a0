import { chooseCharacter, measureTraits } from '@doughkeep/core/characters';
import { listEquivalents } from '@doughkeep/core/equivalents';
import { calculateGuessError, calculateInsights, summarizeTotal } from '@doughkeep/core/insights';
import { useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';
import { useSumFormatter } from './useSumFormatter';

/** Derives every figure of the Reveal from all orders and the estimate. */
export function useReveal() {
  const orders = useAppStore((state) => state.orders);
  const estimate = useAppStore((state) => state.estimate);
  const guessAmount = useAppStore((state) => state.profile.guess_amount);
  const currency = useAppStore((state) => state.profile.currency);
  const formatSum = useSumFormatter();

  const figures = useMemo(() => {
    const summary = summarizeTotal(orders, estimate);
    const insights = calculateInsights(orders);
    const traits = measureTraits({ summary, insights, estimate, currency });
    const guessError = calculateGuessError(summary.total, guessAmount);
    return {
      summary,
      guess: guessError && { amount: guessAmount, ...guessError },
      insights,
      equivalents: listEquivalents(summary.total, currency),
      traits,
      character: chooseCharacter(traits),
    };
  }, [currency, estimate, guessAmount, orders]);

  return { ...figures, totalText: formatSum(figures.summary.total) };
}
