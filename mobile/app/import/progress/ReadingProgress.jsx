import { formatCount } from '@doughkeep/core/text';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import receipt from '@iconify-icons/fluent-emoji-flat/receipt';
import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { StateMessage } from '@/components/StateMessage';
import { useReview } from '@/hooks/useReview';
import { describeProgress } from '../describeProgress';
import { ScreenshotGrid } from './ScreenshotGrid';

const READING_SCENE = { source: magnifyingGlass, message: 'Counting every last spring roll.' };
const WAIT_SCENES = {
  offline: {
    source: satelliteAntenna,
    message: 'Your screenshots are safe on this phone. We’ll start as soon as you’re back.',
  },
  busy: {
    source: hourglass,
    message: 'It’s the dinner rush. We’ll carry on by ourselves in a little while.',
  },
};

/** Shows `progress`, the result of useImportProgress, while screenshots are queued. */
export function ReadingProgress({ progress }) {
  const { review } = useReview();
  const { requests, activeRequests, queuedCount, waitReason } = progress;
  const finishedCount = requests.length - queuedCount;

  return (
    <>
      <Column>
        <StateMessage
          leftSource={receipt}
          rightSource={takeoutBox}
          background="tintBlue"
          title={describeProgress(progress).title}
          {...(WAIT_SCENES[waitReason] ?? READING_SCENE)}
        />
      </Column>
      <Card background="accent">
        <Row gap={4} justify="space-between" wrap aria-live="polite">
          <AppText variant="strong">{`${finishedCount} of ${requests.length} done`}</AppText>
          <AppText variant="label">{`${formatCount(review.summary.orderCount, 'order')} so far`}</AppText>
        </Row>
        <ProgressBar label="Screenshots read" color="primary" progress={finishedCount / requests.length} />
      </Card>
      <ScreenshotGrid requests={requests} activeRequests={activeRequests} />
    </>
  );
}
