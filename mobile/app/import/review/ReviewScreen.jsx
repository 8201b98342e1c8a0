import { getRowFlag } from '@doughkeep/core/review';
import forkAndKnifeWithPlate from '@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate';
import { useState } from 'react';
import { DateSheet } from '@/app/orders/DateSheet';
import { Column } from '@/components/Layout';
import { ListItem, ListSection } from '@/components/ListSection';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { showToast } from '@/components/ToastHost';
import { useImportProgress } from '@/hooks/useImportProgress';
import { useMoney } from '@/hooks/useMoney';
import { useReview } from '@/hooks/useReview';
import { AddOrderSheet } from '../AddOrderSheet';
import { DiscardImportButton } from '../DiscardImportButton';
import { DOORDASH_WARNING } from '../files/exportGuides';
import { PendingImportCard } from '../PendingImportCard';
import { AssumedYears } from './AssumedYears';
import { ConfirmImportButton } from './ConfirmImportButton';
import { ReviewList } from './ReviewList';
import { ReviewRowSheet } from './ReviewRowSheet';
import { ReviewSummary } from './ReviewSummary';

// The scroll offset at which the summary's total leaves the screen and moves to the header.
const TOTAL_HIDDEN_OFFSET = 90;

export function ReviewScreen({ navigation, route }) {
  const { formatAmount } = useMoney();
  const { status } = useImportProgress();
  const { review, acceptRows, editRow, setRowDate, deleteRow } = useReview();
  const [sheet, setSheet] = useState(null);
  const [isTotalHidden, setIsTotalHidden] = useState(false);

  function closeSheet() {
    setSheet(null);
  }

  function handleAddOrder() {
    setSheet({ name: 'add' });
  }

  function handleSave(fields) {
    editRow(sheet.row, fields);
    closeSheet();
  }

  function handleSelectDate(date) {
    setRowDate(sheet.row, date);
    closeSheet();
  }

  function handleDelete() {
    deleteRow(sheet.row);
    closeSheet();
  }

  const header = (
    <ScreenHeader
      title={isTotalHidden ? `${formatAmount(review.summary.total)} in total` : 'Check your orders'}
      action={<DiscardImportButton onDiscarded={navigation.goBack} />}
      onBack={navigation.goBack}
    />
  );

  return (
    <Screen header={header} footer={<ConfirmImportButton summary={review.summary} />} isScrollable={false}>
      <ReviewList
        rows={review.rows}
        ListHeaderComponent={
          <Column>
            <ReviewSummary summary={review.summary} />
            {status !== 'review' && (
              <PendingImportCard onPress={() => navigation.replace('ImportProgress')} />
            )}
            {route.params?.omitsFees && <Notice message={DOORDASH_WARNING} />}
            <AssumedYears />
          </Column>
        }
        ListEmptyComponent={
          <StateMessage
            source={forkAndKnifeWithPlate}
            title="A clean plate"
            message="No orders are left in this import."
          />
        }
        ListFooterComponent={
          <ListSection title="Missing something?">
            <ListItem
              icon="create-outline"
              background="tintGreen"
              title="Add an order by hand"
              onPress={handleAddOrder}
            />
            <ListItem
              icon="images-outline"
              background="tintBlue"
              title="Add screenshots or a file"
              onPress={() => navigation.popTo('Import')}
            />
          </ListSection>
        }
        onAcceptRows={acceptRows}
        onFixRow={(row) => setSheet({ name: getRowFlag(row) === 'missing_date' ? 'date' : 'edit', row })}
        onEditRow={(row) => setSheet({ name: 'edit', row })}
        onAddOrder={handleAddOrder}
        onScroll={(event) => setIsTotalHidden(event.nativeEvent.contentOffset.y > TOTAL_HIDDEN_OFFSET)}
      />
      {sheet?.name === 'add' && (
        <AddOrderSheet onAdded={() => showToast('Order added')} onClose={closeSheet} />
      )}
      {sheet?.name === 'edit' && (
        <ReviewRowSheet row={sheet.row} onSave={handleSave} onDelete={handleDelete} onClose={closeSheet} />
      )}
      {sheet?.name === 'date' && <DateSheet onSelect={handleSelectDate} onClose={closeSheet} />}
    </Screen>
  );
}
