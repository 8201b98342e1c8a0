import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { AppText, Heading } from './AppText';
import { IllustrationScene } from './IllustrationScene';
import { Column } from './Layout';

/**
 * An empty, loading, error, offline, denied or locked state. The remaining props go to
 * IllustrationScene, and the children are the next actions.
 */
export function StateMessage({
  title,
  message,
  isLoading,
  background = 'tintOrange',
  children,
  ...sceneProps
}) {
  const { colors } = useTheme();
  return (
    <Column gap={20} justify="center" style={styles.container}>
      <IllustrationScene background={background} {...sceneProps} />
      <Column gap={8}>
        <Heading variant="title" align="center">
          {title}
        </Heading>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {isLoading && <ActivityIndicator aria-label="Loading" color={colors.primary} />}
      {children && <Column gap={8}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 12 },
});
