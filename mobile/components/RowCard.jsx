import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { IllustrationDisc } from './Illustration';
import { Row } from './Layout';
import { RowText } from './RowText';

/**
 * The pastel list row: an illustration (or another `leading` element), a title, a subtitle and a
 * `trailing` element, which is a chevron by default on a pressable row. Children follow underneath.
 */
export function RowCard({ illustration, leading, title, subtitle, trailing, children, ...cardProps }) {
  const discBackground = cardProps.background ? 'disc' : 'surface';
  return (
    <Card style={styles.card} {...cardProps}>
      <Row>
        {illustration ? <IllustrationDisc source={illustration} background={discBackground} /> : leading}
        <RowText title={title} subtitle={subtitle} />
        {trailing ?? (cardProps.onPress && <Icon name="chevron-forward" color="textMuted" />)}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 13, paddingHorizontal: 14 },
});
