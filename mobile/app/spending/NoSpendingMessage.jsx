import barChart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { StateMessage } from '@/components/StateMessage';

/** The empty state for a user with neither orders nor an estimate. */
export function NoSpendingMessage() {
  const navigation = useNavigation();
  return (
    <StateMessage
      source={barChart}
      leftSource={pizza}
      rightSource={takeoutBox}
      title="Nothing to add up yet"
      message="Add your orders, or start with an estimate."
    >
      <Button label="Import screenshots" onPress={() => navigation.navigate('Import')} />
      <Button label="Quick estimate" variant="outline" onPress={() => navigation.navigate('Estimate')} />
    </StateMessage>
  );
}
