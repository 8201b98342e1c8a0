import faceWithMonocle from '@iconify-icons/fluent-emoji-flat/face-with-monocle';
import framedPicture from '@iconify-icons/fluent-emoji-flat/framed-picture';
import questionMark from '@iconify-icons/fluent-emoji-flat/red-question-mark';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { ListItem, ListSection } from '@/components/ListSection';
import { RowCard } from '@/components/RowCard';
import { StateMessage } from '@/components/StateMessage';
import { describeImageFailure } from '@/constants/imageFailures';
import { useAppStore } from '@/context/StoreContext';
import { AddOrderSheet } from '../AddOrderSheet';
import { describeProgress } from '../describeProgress';
import { ScreenshotThumbnail } from '../ScreenshotThumbnail';

function FailedScreenshot({ request, onRemove }) {
  const { title, message } = describeImageFailure(request.failure_code);
  return (
    <RowCard
      background="tintRed"
      leading={<ScreenshotThumbnail requestId={request.id} />}
      title={title}
      subtitle={message}
      trailing={
        <IconButton icon="close" label="Remove screenshot" background="background" onPress={onRemove} />
      }
    />
  );
}

/** Explains each failure in `progress`, the result of useImportProgress, and offers ways around it. */
export function FailedScreenshots({ progress }) {
  const navigation = useNavigation();
  const removeImageRequests = useAppStore((state) => state.removeImageRequests);
  const [isAddingOrder, setIsAddingOrder] = useState(false);
  const { failedRequests, hasDrafts } = progress;

  function handleChooseOthers() {
    navigation.popTo('Import');
    removeImageRequests((request) => failedRequests.includes(request));
  }

  return (
    <>
      <Column>
        <StateMessage
          source={faceWithMonocle}
          leftSource={framedPicture}
          rightSource={questionMark}
          title={describeProgress(progress).title}
          message={hasDrafts ? 'The rest is ready to check.' : 'Here’s what got in the way.'}
        />
      </Column>
      {failedRequests.map((request) => (
        <FailedScreenshot
          key={request.id}
          request={request}
          onRemove={() => removeImageRequests(({ id }) => id === request.id)}
        />
      ))}
      <ListSection title="Other ways">
        <ListItem
          icon="images-outline"
          background="tintBlue"
          title="Choose other screenshots"
          onPress={handleChooseOthers}
        />
        <ListItem
          icon="create-outline"
          background="tintGreen"
          title="Enter orders by hand"
          onPress={() => setIsAddingOrder(true)}
        />
      </ListSection>
      {isAddingOrder && (
        <AddOrderSheet onAdded={() => navigation.replace('Review')} onClose={() => setIsAddingOrder(false)} />
      )}
    </>
  );
}
