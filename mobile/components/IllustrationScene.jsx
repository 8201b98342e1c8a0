import { StyleSheet, useWindowDimensions } from 'react-native';
import { IllustrationDisc } from './Illustration';
import { Row } from './Layout';

const MAX_SIZE = 148;
const MAX_WINDOW_HEIGHT_RATIO = 0.18;

/** A large illustration between two optional small ones. It shrinks on short screens. */
export function IllustrationScene({ source, leftSource, rightSource, background }) {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.round(height * MAX_WINDOW_HEIGHT_RATIO));
  const sideProps = { size: size / 2, background };

  return (
    <Row justify="center" gap={10}>
      {leftSource && <IllustrationDisc source={leftSource} style={styles.left} {...sideProps} />}
      <IllustrationDisc source={source} size={size} background={background} />
      {rightSource && <IllustrationDisc source={rightSource} style={styles.right} {...sideProps} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  left: { alignSelf: 'flex-end', marginBottom: 6, transform: [{ rotate: '-10deg' }] },
  right: { alignSelf: 'flex-start', marginTop: 16, transform: [{ rotate: '10deg' }] },
});
