import { formatDate } from '@doughkeep/core/dates';
import { EXCHANGE_RATE_DATE } from '@doughkeep/core/money';
import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette';
import coin from '@iconify-icons/fluent-emoji-flat/coin';
import compass from '@iconify-icons/fluent-emoji-flat/compass';
import hammerAndWrench from '@iconify-icons/fluent-emoji-flat/hammer-and-wrench';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import pencil from '@iconify-icons/fluent-emoji-flat/pencil';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getTint } from '@/constants/theme';

const CREDITS = [
  {
    illustration: artistPalette,
    title: 'Illustrations',
    subtitle: 'Fluent Emoji, © Microsoft Corporation. MIT License.',
  },
  { illustration: compass, title: 'Icons', subtitle: 'Ionicons, © Ionic. MIT License.' },
  {
    illustration: pencil,
    title: 'Type',
    subtitle: 'Poppins by Indian Type Foundry and Inter by Rasmus Andersson. SIL Open Font License.',
  },
  {
    illustration: magnifyingGlass,
    title: 'Reading pictures',
    subtitle: 'PaddleOCR by PaddlePaddle. Apache License 2.0.',
  },
  {
    illustration: coin,
    title: 'Exchange rates',
    subtitle: `Fawaz Ahmed’s currency data, as of ${formatDate(EXCHANGE_RATE_DATE, 'longWithYear')}.`,
  },
  { illustration: hammerAndWrench, title: 'Built with', subtitle: 'React Native and Expo. MIT License.' },
];

export function CreditsScreen({ navigation }) {
  return (
    <Screen header={<ScreenHeader title="Credits" onBack={navigation.goBack} />}>
      <Card background="brand">
        <Logo size={40} />
        <AppText>Home-cooked, with ingredients from some generous people.</AppText>
      </Card>
      {CREDITS.map((credit, rowIndex) => (
        <RowCard key={credit.title} background={getTint(rowIndex)} {...credit} />
      ))}
    </Screen>
  );
}
