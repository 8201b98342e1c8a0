import { useNavigation } from '@react-navigation/native';
import { ListItem, ListSection } from '@/components/ListSection';
import { useAppStore } from '@/context/StoreContext';

export function SpendingActions() {
  const navigation = useNavigation();
  const hasEstimate = useAppStore((state) => state.estimate !== null);

  return (
    <ListSection title="More to do">
      <ListItem
        icon="images-outline"
        background="tintBlue"
        title="Import orders"
        subtitle="From screenshots, a file or by hand"
        onPress={() => navigation.navigate('Import')}
      />
      <ListItem
        icon="calculator-outline"
        background="tintOrange"
        title={hasEstimate ? 'Redo the estimate' : 'Quick estimate'}
        subtitle="Stands in when orders are missing"
        onPress={() => navigation.navigate('Estimate')}
      />
      <ListItem
        icon="play-outline"
        background="tintPurple"
        title="Replay your Reveal"
        subtitle="And share your character"
        onPress={() => navigation.navigate('Reveal', { isReplay: true })}
      />
    </ListSection>
  );
}
