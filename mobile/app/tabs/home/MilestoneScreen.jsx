import crown from '@iconify-icons/fluent-emoji-flat/crown';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import rocket from '@iconify-icons/fluent-emoji-flat/rocket';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import sportsMedal from '@iconify-icons/fluent-emoji-flat/sports-medal';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Confetti } from '@/components/Confetti';
import { Figure } from '@/components/Figure';
import { IllustrationScene } from '@/components/IllustrationScene';
import { Column, Row } from '@/components/Layout';
import { BrandScreen } from '@/components/Screen';
import { useMoney } from '@/hooks/useMoney';
import { useStreak } from '@/hooks/useStreak';
import { useSuccessHaptic } from '@/hooks/useSuccessHaptic';
import { MilestoneTrack } from './MilestoneTrack';

const MILESTONE_CONTENT = {
  3: { illustration: seedling, message: 'The first three are the hardest. They’re behind you.' },
  7: { illustration: fire, message: 'A week’s worth of cravings, outlasted.' },
  14: { illustration: rocket, message: 'Two weeks. Your kitchen is starting to recognize you.' },
  30: { illustration: sportsMedal, message: 'A month. Somewhere, a courier wonders if you moved.' },
  90: { illustration: trophy, message: 'Three months. This is just how you eat now.' },
  365: { illustration: crown, message: 'A year of keeping your dough. Take a bow.' },
};

export function MilestoneScreen({ navigation, route }) {
  const { milestone } = route.params;
  const { formatAmount } = useMoney();
  const streak = useStreak();
  useSuccessHaptic();

  const { illustration, message } = MILESTONE_CONTENT[milestone];

  return (
    <>
      <BrandScreen footer={<Button label="Keep going" onPress={() => navigation.popToTop()} />}>
        <Column flex={1} gap={28} justify="center">
          <IllustrationScene source={illustration} leftSource={partyPopper} rightSource={moneyBag} />
          <Column gap={4}>
            <Figure role="heading" size={46} align="center">{`${milestone} clean days`}</Figure>
            <AppText align="center">{message}</AppText>
          </Column>
          <Card background="background">
            <Row justify="space-between" wrap>
              <AppText variant="label">Money kept</AppText>
              <AppText variant="title">{formatAmount(streak.money_kept)}</AppText>
            </Row>
            <MilestoneTrack reachedMilestone={milestone} />
          </Card>
        </Column>
      </BrandScreen>
      <Confetti />
    </>
  );
}
