import framedPicture from '@iconify-icons/fluent-emoji-flat/framed-picture';
import robot from '@iconify-icons/fluent-emoji-flat/robot';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import { AiConsentFacts } from '@/components/AiConsentFacts';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EqualRow } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';
import { OnboardingStep } from './OnboardingStep';

export function AiConsentScreen({ navigation, route }) {
  const updateProfile = useAppStore((state) => state.updateProfile);

  function handleAnswer(isAllowed) {
    updateProfile({ ai_allowed: isAllowed });
    navigation.replace(route.params.nextRouteName);
  }

  const footer = (
    <EqualRow>
      <Button label="Not now" variant="outline" onPress={() => handleAnswer(false)} />
      <Button label="Allow AI" onPress={() => handleAnswer(true)} />
    </EqualRow>
  );

  return (
    <OnboardingStep
      scene={{ source: robot, leftSource: framedPicture, rightSource: shield }}
      title="Let AI read your pictures?"
      message="It’s optional, and you can change it in Settings."
      footer={footer}
    >
      <Card background="background">
        <AiConsentFacts />
      </Card>
    </OnboardingStep>
  );
}
