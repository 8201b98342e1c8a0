import { sumAmounts } from '@doughkeep/core/money';
import crown from '@iconify-icons/fluent-emoji-flat/crown';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { FONTS, RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useMoney } from '@/hooks/useMoney';
import { MemberAvatar } from './MemberAvatar';
import { describeMember, getMemberName } from './memberText';

// From left to right, as indexes into the ranked members.
const STEP_ORDER = [1, 0, 2];
export const PODIUM_SIZE = STEP_ORDER.length;

const STEP_HEIGHTS_BY_RANK = { 1: 96, 2: 70, 3: 50 };
const AVATAR_SIZE = 52;
// A longer amount would shrink too far to read in a third of a small screen.
const MAX_AMOUNT_LENGTH = 10;

function PodiumStep({ rank, background }) {
  return (
    <Card aria-hidden background={background} style={[styles.step, { height: STEP_HEIGHTS_BY_RANK[rank] }]}>
      <AppText variant="title" align="center" allowFontScaling={false}>
        {rank}
      </AppText>
    </Card>
  );
}

function MemberColumn({ member, currency }) {
  const { formatAmount, formatCompactAmount } = useMoney(currency);
  const amountText = formatAmount(member.money_kept);
  const isLeader = member.rank === 1;
  return (
    <Column accessible role="group" aria-label={describeMember(member, formatAmount)} style={styles.column}>
      {isLeader && member.money_kept > 0 && <Illustration source={crown} size={28} style={styles.crown} />}
      <MemberAvatar name={member.display_name} size={AVATAR_SIZE} background="background" />
      <AppText
        variant="strong"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {getMemberName(member)}
      </AppText>
      <Figure size={14} align="center" style={styles.amount}>
        {amountText.length > MAX_AMOUNT_LENGTH ? formatCompactAmount(member.money_kept) : amountText}
      </Figure>
      <PodiumStep rank={member.rank} background={isLeader ? 'brand' : 'surface'} />
    </Column>
  );
}

function VacantColumn({ rank, onInvite }) {
  const { colors } = useTheme();
  return (
    <Touchable style={styles.column} onPress={onInvite}>
      <View style={[styles.vacantAvatar, { borderColor: colors.text }]}>
        <Icon name="add" size={24} />
      </View>
      <AppText variant="label" maxFontSizeMultiplier={1.4} style={styles.name}>
        Invite
      </AppText>
      <PodiumStep rank={rank} background="track" />
    </Touchable>
  );
}

/** The group's total above its first three ranked `members`. Tied members stand at the same height. */
export function Podium({ members, currency, onInvite }) {
  const { formatAmount } = useMoney(currency);

  return (
    <Card background="accent" style={styles.card}>
      <Column accessible gap={0}>
        <AppText variant="label" align="center">
          Kept together
        </AppText>
        <Figure align="center">{formatAmount(sumAmounts(members.map((member) => member.money_kept)))}</Figure>
      </Column>
      <Row align="flex-end" gap={8}>
        {STEP_ORDER.map((memberIndex) =>
          members[memberIndex] ? (
            <MemberColumn key={memberIndex} member={members[memberIndex]} currency={currency} />
          ) : (
            <VacantColumn key={memberIndex} rank={memberIndex + 1} onInvite={onInvite} />
          ),
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  column: { flex: 1, alignItems: 'center', gap: 0 },
  crown: { marginBottom: -8, zIndex: 1 },
  name: { maxWidth: '100%', marginTop: 4 },
  amount: { fontFamily: FONTS.medium },
  vacantAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.pill,
  },
  step: {
    alignSelf: 'stretch',
    marginTop: 6,
    padding: 8,
    borderRadius: 0,
    borderTopLeftRadius: RADII.field,
    borderTopRightRadius: RADII.field,
  },
});
