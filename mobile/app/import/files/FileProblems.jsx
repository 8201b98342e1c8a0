import { MAX_ORDER_COUNT } from '@doughkeep/core/orders';
import { formatCount } from '@doughkeep/core/text';
import faceWithMonocle from '@iconify-icons/fluent-emoji-flat/face-with-monocle';
import openFileFolder from '@iconify-icons/fluent-emoji-flat/open-file-folder';
import pageFacingUp from '@iconify-icons/fluent-emoji-flat/page-facing-up';
import questionMark from '@iconify-icons/fluent-emoji-flat/red-question-mark';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { StateMessage } from '@/components/StateMessage';
import { describeFileFailure } from './describeFileFailure';

const MAX_LISTED_LINE_COUNT = 20;

function describeOutcome({ orderCount, isOverLimit }) {
  if (isOverLimit) {
    return {
      title: 'That’s a lot of orders',
      message: `Doughkeep holds up to ${formatCount(MAX_ORDER_COUNT, 'order')}, and this is ${formatCount(orderCount, 'order')}. Try a file with fewer years.`,
    };
  }
  if (orderCount === 0) return { title: 'No orders found', message: 'Here’s what got in the way.' };
  return {
    title: `Found ${formatCount(orderCount, 'order')}`,
    message: 'Some parts couldn’t be read.',
  };
}

/** Explains an `outcome` of the importFiles action that has failures or was refused. */
export function FileProblems({ outcome }) {
  const fileFailures = outcome.failures.filter((failure) => failure.line_number === null);
  const lineFailures = outcome.failures
    .filter((failure) => failure.line_number !== null)
    .sort((first, second) => first.line_number - second.line_number);
  const unlistedCount = lineFailures.length - MAX_LISTED_LINE_COUNT;

  return (
    <Column justify="center" style={styles.container}>
      <Column>
        <StateMessage
          source={faceWithMonocle}
          leftSource={openFileFolder}
          rightSource={questionMark}
          {...describeOutcome(outcome)}
        />
      </Column>
      {[...fileFailures, ...lineFailures.slice(0, MAX_LISTED_LINE_COUNT)].map((failure, failureIndex) => (
        <RowCard
          key={failureIndex}
          illustration={pageFacingUp}
          background={failure.line_number === null ? 'tintRed' : 'tintOrange'}
          {...describeFileFailure(failure)}
        />
      ))}
      {unlistedCount > 0 && (
        <AppText variant="label" color="textMuted" align="center">
          {`And ${formatCount(unlistedCount, 'more line')}`}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
