import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { showToast } from '@/components/ToastHost';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/context/ServicesContext';
import { useShareInvite } from '@/hooks/useShareInvite';

export function InviteCard({ group }) {
  const { sharing } = useServices();
  const shareInvite = useShareInvite(group);

  async function handleCopy() {
    await sharing.copyText(group.code);
    showToast('Code copied');
  }

  return (
    <Card background="tintGreen">
      <Row justify="space-between" gap={8} wrap>
        <Touchable accessibilityHint="Copies the code" onPress={handleCopy}>
          <Row gap={6}>
            <AppText variant="caption" color="textMuted">
              Invite code
            </AppText>
            <Icon name="copy-outline" size={15} color="textMuted" />
          </Row>
          <AppText variant="title" style={styles.code}>
            {group.code}
          </AppText>
        </Touchable>
        <Button label="Invite" icon="share-outline" isCompact style={styles.button} onPress={shareInvite} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
  button: { paddingHorizontal: 16 },
});
