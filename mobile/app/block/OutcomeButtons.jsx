import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '@/components/Button';
import { useAppStore } from '@/context/StoreContext';

/** The ways on from a block that is over. Its outcome counts as seen however the screen is left. */
export function OutcomeButtons() {
  const navigation = useNavigation();
  const markBlockOutcomeSeen = useAppStore((state) => state.markBlockOutcomeSeen);
  useEffect(() => () => markBlockOutcomeSeen(), [markBlockOutcomeSeen]);

  return (
    <>
      <Button label="Start a new block" onPress={markBlockOutcomeSeen} />
      <Button
        label="Back to Home"
        variant="text"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </>
  );
}
