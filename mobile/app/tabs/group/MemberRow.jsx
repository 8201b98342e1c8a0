import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { getTint } from '@/constants/theme';
import { useMoney } from '@/hooks/useMoney';
import { MemberAvatar } from './MemberAvatar';
import { describeMember, getMemberName } from './memberText';

export function MemberRow({ member, rowIndex, currency }) {
  const { formatAmount } = useMoney(currency);
  const isUser = member.is_current_user;
  return (
    <Card
      accessible
      role="group"
      aria-label={describeMember(member, formatAmount)}
      background={isUser ? 'brand' : undefined}
      style={styles.card}
    >
      <Row gap={10}>
        <AppText variant="strong" color={isUser ? 'text' : 'textMuted'} align="center" style={styles.rank}>
          {member.rank}
        </AppText>
        <MemberAvatar
          name={member.display_name}
          size={42}
          background={isUser ? 'background' : getTint(rowIndex)}
        />
        {/* The amount moves under a name that leaves no room for it. */}
        <Row flex={1} gap={0} justify="space-between" wrap>
          <AppText variant="strong" style={styles.name}>
            {getMemberName(member)}
          </AppText>
          <AppText variant="strong">{formatAmount(member.money_kept)}</AppText>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingLeft: 10 },
  rank: { minWidth: 28, flexShrink: 0 },
  name: { marginRight: 10 },
});
