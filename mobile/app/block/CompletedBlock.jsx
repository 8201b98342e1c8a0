import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { AppText } from '@/components/AppText';
import { Confetti } from '@/components/Confetti';
import { Figure } from '@/components/Figure';
import { IllustrationScene } from '@/components/IllustrationScene';
import { Column } from '@/components/Layout';
import { BrandScreen } from '@/components/Screen';
import { useBlock } from '@/hooks/useBlock';
import { useSuccessHaptic } from '@/hooks/useSuccessHaptic';
import { BlockResults } from './BlockResults';
import { OutcomeButtons } from './OutcomeButtons';

export function CompletedBlock() {
  const { block } = useBlock();
  useSuccessHaptic();

  return (
    <>
      <BrandScreen footer={<OutcomeButtons />}>
        <Column flex={1} gap={24} justify="center">
          <IllustrationScene source={trophy} leftSource={partyPopper} rightSource={moneyBag} />
          <Column gap={4}>
            <Figure role="heading" size={46} align="center">{`${block.length_days} days, done`}</Figure>
            <AppText align="center">
              You saw your block through to the end. The couriers have moved on.
            </AppText>
          </Column>
          <BlockResults background="background" />
        </Column>
      </BrandScreen>
      <Confetti />
    </>
  );
}
