import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import sun from '@iconify-icons/fluent-emoji-flat/sun';
import unlocked from '@iconify-icons/fluent-emoji-flat/unlocked';
import { useNavigation } from '@react-navigation/native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { BlockResults } from './BlockResults';
import { OutcomeButtons } from './OutcomeButtons';

export function EndedBlock() {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title="Your block" onBack={navigation.goBack} />}
      footer={<OutcomeButtons />}
    >
      <StateMessage
        source={seedling}
        leftSource={unlocked}
        rightSource={sun}
        background="tintGreen"
        title="Block ended early"
        message="It happens. Your streak starts again, and your goals keep what they’ve saved."
      >
        <BlockResults background="surface" />
      </StateMessage>
    </Screen>
  );
}
