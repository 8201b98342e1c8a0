import { StyleSheet, View } from 'react-native';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { Heading } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

/** A titled group of ListItem and SwitchRow children, as in Settings. */
export function ListSection({ title, children }) {
  return (
    <Column gap={8} style={styles.section}>
      <Heading>{title}</Heading>
      <Card>{children}</Card>
    </Column>
  );
}

/** An icon on a pastel square, at the start of a list item. */
export function ListIcon({ name, background = 'surface', color }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.icon, { backgroundColor: colors[background] }]}>
      <Icon name={name} color={color} />
    </View>
  );
}

/** A pressable row inside a ListSection or a sheet. */
export function ListItem({ icon, background, color, title, subtitle, trailing, ...touchableProps }) {
  return (
    <Touchable {...touchableProps}>
      <Row style={styles.item}>
        <ListIcon name={icon} background={background} color={color} />
        <RowText title={title} subtitle={subtitle} color={color} />
        {trailing ?? <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 4 },
  item: { minHeight: SIZES.touchTarget },
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
