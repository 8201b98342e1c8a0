import unlocked from '@iconify-icons/fluent-emoji-flat/unlocked';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IllustrationScene } from '@/components/IllustrationScene';
import { Column } from '@/components/Layout';
import { SPACING } from '@/constants/theme';
import { useOpenLockSetup } from './useOpenLockSetup';

/** Takes the place of a lock's countdown while `problem`, one of LOCK_PROBLEMS, keeps it from working. */
export function LockProblemCard({ problem }) {
  const openLockSetup = useOpenLockSetup();
  return (
    <Card background="tintRed" style={styles.card}>
      <IllustrationScene source={unlocked} />
      <Column gap={4}>
        <Heading variant="title" align="center">
          {problem.title}
        </Heading>
        <AppText color="textMuted" align="center">
          {problem.message}
        </AppText>
      </Column>
      <Button label={problem.actionLabel} onPress={openLockSetup} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card, padding: SPACING.page },
});
