import { groupReviewRows } from '@doughkeep/core/review';
import { formatCount } from '@doughkeep/core/text';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { OrderRow } from '@/app/orders/OrderRow';
import { AppText, Heading } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { useMoney } from '@/hooks/useMoney';
import { buildListItems } from './buildListItems';
import { FlaggedRow } from './FlaggedRow';
import { LeftOutRow } from './LeftOutRow';
import { LinkButton } from './LinkButton';

// Orange is reserved for the rows that need a look.
const ROW_TINTS = ['tintPurple', 'tintRed', 'tintBlue', 'tintGreen'];
const HIDDEN_ROW_NOUNS = { flagged: 'more to check', leftOut: 'more left out' };

function SectionHeading({ title, children }) {
  return (
    <Row justify="space-between" wrap style={styles.heading}>
      <Heading>{title}</Heading>
      {children}
    </Row>
  );
}

/** The rows of a review: those that need a look, those left out, then the rest by month. */
export function ReviewList({ rows, onAcceptRows, onFixRow, onEditRow, onAddOrder, ...listProps }) {
  const { formatAmount } = useMoney();
  const [expandedTypes, setExpandedTypes] = useState([]);
  const groups = useMemo(() => groupReviewRows(rows), [rows]);
  const items = useMemo(() => buildListItems(groups, expandedTypes), [groups, expandedTypes]);

  function renderToggle({ rowType, hiddenCount, isExpanded }) {
    const otherTypes = expandedTypes.filter((type) => type !== rowType);
    const noun = HIDDEN_ROW_NOUNS[rowType];
    return (
      <LinkButton
        label={formatCount(hiddenCount, noun, noun)}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setExpandedTypes(isExpanded ? otherTypes : [...otherTypes, rowType])}
      />
    );
  }

  function renderItem({ item, index }) {
    const { row } = item;
    switch (item.type) {
      case 'flagHeading':
        return (
          <SectionHeading title={groups.flaggedRows.length > 0 ? 'Needs a look' : 'Left out'}>
            {groups.acceptableRows.length > 1 && (
              <LinkButton label="Accept all" onPress={() => onAcceptRows(groups.acceptableRows)} />
            )}
          </SectionHeading>
        );
      case 'flagged':
        return (
          <FlaggedRow
            row={row}
            onAccept={() => onAcceptRows([row])}
            onFix={() => onFixRow(row)}
            onEdit={() => onEditRow(row)}
          />
        );
      case 'leftOut':
        return <LeftOutRow row={row} onAccept={() => onAcceptRows([row])} />;
      case 'toggle':
        return renderToggle(item);
      case 'monthHeading':
        return (
          <SectionHeading title={item.title}>
            {item.isFirst ? (
              <LinkButton label="Add order" icon="add" onPress={onAddOrder} />
            ) : (
              <AppText variant="label" color="textMuted">
                {formatAmount(item.total)}
              </AppText>
            )}
          </SectionHeading>
        );
      default:
        return (
          <OrderRow
            order={row.order}
            background={ROW_TINTS[index % ROW_TINTS.length]}
            onPress={() => onEditRow(row)}
          />
        );
    }
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      windowSize={7}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 32, alignContent: 'center' },
});
