import { countSelection } from '@doughkeep/core/locks';
import { formatCount, pluralizeNoun } from '@doughkeep/core/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { EqualRow, Row } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';

function CountTile({ background, count, label, tab }) {
  const navigation = useNavigation();
  return (
    <Card
      background={background}
      style={styles.tile}
      onPress={() => navigation.navigate('LockSelection', { tab })}
    >
      <Row justify="space-between">
        <AppText variant="title">{count}</AppText>
        <Icon name="chevron-forward" color="textMuted" />
      </Row>
      <AppText variant="caption" color="textMuted">
        {`${label} blocked`}
      </AppText>
    </Card>
  );
}

// The system picker does not say how many apps a category holds.
function describeApps({ appCount, categoryCount }) {
  const appNoun = pluralizeNoun(appCount, 'app');
  if (categoryCount === 0) return { count: appCount, label: appNoun };
  if (appCount === 0)
    return { count: categoryCount, label: pluralizeNoun(categoryCount, 'category', 'categories') };
  return { count: appCount, label: `${appNoun} and ${formatCount(categoryCount, 'category', 'categories')}` };
}

export function SelectionTiles() {
  const counts = countSelection(useAppStore((state) => state.lockSelection));
  return (
    <EqualRow>
      <CountTile background="tintBlue" tab="apps" {...describeApps(counts)} />
      <CountTile
        background="tintPurple"
        tab="websites"
        count={counts.websiteCount}
        label={pluralizeNoun(counts.websiteCount, 'website')}
      />
    </EqualRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: 14, paddingRight: 8 },
});
