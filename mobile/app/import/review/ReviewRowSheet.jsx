import { useState } from 'react';
import { OrderSheet } from '@/app/orders/OrderSheet';
import { ListItem } from '@/components/ListSection';
import { Notice } from '@/components/Notice';
import { useScreenshotUri } from '@/hooks/useScreenshotUri';
import { ScreenshotSheet } from './ScreenshotSheet';
import { useFlagText } from './useFlagText';

/** The order sheet for a review row, with its flag and the screenshot to check it against. */
export function ReviewRowSheet({ row, ...sheetProps }) {
  const screenshotUri = useScreenshotUri(row.order.document_id);
  const [isShowingScreenshot, setIsShowingScreenshot] = useState(false);
  const flagMessage = useFlagText(row).message;

  return (
    <OrderSheet order={row.order} {...sheetProps}>
      {flagMessage && <Notice tone="warning" message={flagMessage} />}
      {screenshotUri && (
        <ListItem
          icon="image-outline"
          background="tintBlue"
          title="See the screenshot"
          onPress={() => setIsShowingScreenshot(true)}
        />
      )}
      {isShowingScreenshot && (
        <ScreenshotSheet uri={screenshotUri} onClose={() => setIsShowingScreenshot(false)} />
      )}
    </OrderSheet>
  );
}
