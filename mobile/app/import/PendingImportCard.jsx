import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import receipt from '@iconify-icons/fluent-emoji-flat/receipt';
import warning from '@iconify-icons/fluent-emoji-flat/warning';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/components/RowCard';
import { useImportProgress } from '@/hooks/useImportProgress';
import { describeProgress } from './describeProgress';

const APPEARANCES = {
  pending: { illustration: hourglass, background: 'tintPurple' },
  reading: { illustration: magnifyingGlass, background: 'tintBlue' },
  failed: { illustration: warning, background: 'tintRed' },
  review: { illustration: receipt, background: 'tintOrange' },
};

/** Links to the import in progress, and renders nothing when there is none. `onPress` replaces the link. */
export function PendingImportCard({ onPress }) {
  const navigation = useNavigation();
  const progress = useImportProgress();
  if (progress.status === null) return null;

  function openImport() {
    navigation.navigate(progress.status === 'review' ? 'Review' : 'ImportProgress');
  }

  return (
    <RowCard
      {...APPEARANCES[progress.status]}
      {...describeProgress(progress)}
      onPress={onPress ?? openImport}
    />
  );
}
