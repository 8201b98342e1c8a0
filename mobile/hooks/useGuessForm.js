import { createAmountField, formatAmountInput } from '@doughkeep/core/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppStore } from '@/context/StoreContext';

/** The onboarding guess. Both submitting and skipping it call `onDone`. */
export function useGuessForm({ onDone }) {
  const { currency, guess_amount: guessAmount } = useAppStore((state) => state.profile);
  const updateProfile = useAppStore((state) => state.updateProfile);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ guess: createAmountField(currency) })),
    defaultValues: { guess: formatAmountInput(guessAmount, currency) },
  });

  function saveGuess({ guess }) {
    updateProfile({ guess_amount: guess });
    onDone();
  }

  return { control, submitGuess: handleSubmit(saveGuess), skipGuess: () => saveGuess({ guess: null }) };
}
