import abacus from '@iconify-icons/fluent-emoji-flat/abacus';
import frenchFries from '@iconify-icons/fluent-emoji-flat/french-fries';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import mobilePhone from '@iconify-icons/fluent-emoji-flat/mobile-phone';
import receipt from '@iconify-icons/fluent-emoji-flat/receipt';
import { Button } from '@/components/Button';
import { IllustrationDisc } from '@/components/Illustration';
import { RowCard } from '@/components/RowCard';
import { OnboardingStep } from './OnboardingStep';

const PATHS = [
  {
    route: 'Import',
    title: 'Import screenshots',
    subtitle: 'Your real total, in about a minute',
    source: mobilePhone,
    tint: 'tintBlue',
  },
  {
    route: 'Estimate',
    title: 'Quick estimate',
    subtitle: 'Three questions, a rough figure',
    source: abacus,
    tint: 'tintOrange',
  },
];

export function ChoosePathScreen({ navigation }) {
  return (
    <OnboardingStep
      scene={{ source: magnifyingGlass, leftSource: receipt, rightSource: frenchFries }}
      title="Let’s find out"
      message="Start with either. You can do the other later."
      footer={
        <Button
          label="Restore a backup"
          icon="cloud-download-outline"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Restore')}
        />
      }
    >
      {PATHS.map(({ route, title, subtitle, source, tint }) => (
        <RowCard
          key={route}
          background="background"
          leading={<IllustrationDisc source={source} size={56} background={tint} />}
          title={title}
          subtitle={subtitle}
          onPress={() => navigation.navigate('AiConsent', { nextRouteName: route })}
        />
      ))}
    </OnboardingStep>
  );
}
