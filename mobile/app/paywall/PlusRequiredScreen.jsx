import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';

/** Takes the place of a Plus screen after a lapse. The remaining props go to StateMessage. */
export function PlusRequiredScreen({ featureName, ...messageProps }) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title={featureName} onBack={navigation.goBack} />}
      footer={<Button label="See Plus plans" onPress={() => navigation.navigate('Paywall')} />}
    >
      <StateMessage title={`${featureName} comes with Plus`} {...messageProps} />
    </Screen>
  );
}
