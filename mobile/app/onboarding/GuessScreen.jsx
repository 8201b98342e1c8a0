import crystalBall from '@iconify-icons/fluent-emoji-flat/crystal-ball';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import sushi from '@iconify-icons/fluent-emoji-flat/sushi';
import { useState } from 'react';
import { AmountField } from '@/components/AmountField';
import { Button } from '@/components/Button';
import { CurrencySheet } from '@/components/CurrencySheet';
import { EqualRow } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';
import { useGuessForm } from '@/hooks/useGuessForm';
import { OnboardingStep } from './OnboardingStep';

export function GuessScreen({ navigation }) {
  const currency = useAppStore((state) => state.profile.currency);
  const changeCurrency = useAppStore((state) => state.changeCurrency);
  const { control, submitGuess, skipGuess } = useGuessForm({
    onDone: () => navigation.navigate('ChoosePath'),
  });
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  function handleSelectCurrency(code) {
    changeCurrency(code, { shouldConvert: true });
    setIsChoosingCurrency(false);
  }

  const footer = (
    <EqualRow>
      <Button label="No idea" variant="outline" onPress={skipGuess} />
      <Button label="Continue" onPress={submitGuess} />
    </EqualRow>
  );

  return (
    <OnboardingStep
      scene={{ source: crystalBall, leftSource: pizza, rightSource: sushi }}
      title="Take a guess"
      message="How much have you spent on delivery, ever?"
      footer={footer}
    >
      <AmountField
        control={control}
        name="guess"
        label="Your guess"
        currency={currency}
        placeholder="0"
        background="background"
        isLarge
        onSubmitEditing={submitGuess}
      />
      <Button
        label={`Currency: ${currency}`}
        icon="swap-horizontal"
        variant="text"
        isCompact
        onPress={() => setIsChoosingCurrency(true)}
      />
      {isChoosingCurrency && (
        <CurrencySheet
          currency={currency}
          onSelect={handleSelectCurrency}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </OnboardingStep>
  );
}
