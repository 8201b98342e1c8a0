import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column } from '@/components/Layout';

/** Shows the widgets' current content. Their real layouts, in widgets/, render only on a phone. */
export function WidgetPreview({ widget }) {
  const content = useStore(widget.contentStore);
  if (content === null) return null;
  const { cleanDays, cleanDaysLabel, moneyKept } = content;

  return (
    <Column>
      <Card background="brand" style={styles.medium}>
        <Column gap={0}>
          <AppText variant="strong">Money kept</AppText>
          <Figure size={44}>{moneyKept}</Figure>
        </Column>
        <Badge label={`${cleanDays} ${cleanDaysLabel}`} />
      </Card>
      <Card background="brandGreen" style={styles.small}>
        <Column gap={0}>
          <Figure size={44} color="brand">
            {cleanDays}
          </Figure>
          <AppText variant="strong">{cleanDaysLabel}</AppText>
        </Column>
        <Figure size={17}>{`${moneyKept} kept`}</Figure>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  medium: { height: 164, justifyContent: 'space-between' },
  small: { height: 164, width: 164, justifyContent: 'space-between' },
});
