import { getRowFlag } from '@doughkeep/core/review';
import { useState } from 'react';
import { ListItem } from '@/components/ListSection';
import { Notice } from '@/components/Notice';
import { useMoney } from '@/hooks/useMoney';
import { useScreenshotUri } from '@/hooks/useScreenshotUri';
import { OrderSheet } from '../../orders/OrderSheet';
import { describeFlag } from './describeFlag';
import { ScreenshotSheet } from './ScreenshotSheet';

/** The order sheet for a review row, with its flag and the screenshot to check it against. */
export function ReviewRowSheet({ row, ...sheetProps }) {
  const money = useMoney();
  const screenshotUri = useScreenshotUri(row.order.document_id);
  const [isShowingScreenshot, setIsShowingScreenshot] = useState(false);
  const flagMessage = getRowFlag(row) && describeFlag(row, money).message;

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
