import { compareWithAdjacentMember, rankMembers } from '@doughkeep/core/accounts';
import { formatInstant } from '@doughkeep/core/dates';
import sportsMedal from '@iconify-icons/fluent-emoji-flat/sports-medal';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { useMemo, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { OfflineNotice } from '@/app/auth/OfflineNotice';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { RowCard } from '@/components/RowCard';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { useAppStore } from '@/context/StoreContext';
import { useTheme } from '@/context/ThemeContext';
import { useMoney } from '@/hooks/useMoney';
import { useShareInvite } from '@/hooks/useShareInvite';
import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';
import { describeComparison } from './memberText';
import { Podium, PODIUM_SIZE } from './Podium';

function StaleRankingNotice() {
  const fetchedAtText = useAppStore(
    ({ groupsFetchedAt, now }) => groupsFetchedAt && formatInstant(groupsFetchedAt, now),
  );
  const hasRefreshFailed = useAppStore((state) => state.isOnline && state.groupsFailureCode !== null);
  const refreshGroups = useAppStore((state) => state.refreshGroups);
  const message = `This is the ranking from ${fetchedAtText}.`;

  if (!hasRefreshFailed) return <OfflineNotice message={message} />;

  return (
    <Notice tone="warning" title="We couldn’t refresh" message={message}>
      <Button label="Try again" variant="tonal" isCompact onPress={refreshGroups} />
    </Notice>
  );
}

/** The ranking of `group`. The children are shown above it and scroll with it. */
export function Leaderboard({ group, children }) {
  const { colors } = useTheme();
  // A ranking from before a change of currency keeps the currency that it was fetched in.
  const { formatAmount } = useMoney(group.currency);
  const refreshGroups = useAppStore((state) => state.refreshGroups);
  const shareInvite = useShareInvite(group);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const members = useMemo(() => rankMembers(group), [group]);
  const comparison = compareWithAdjacentMember(members);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshGroups();
    setIsRefreshing(false);
  }

  const header = (
    <Column>
      {children}
      <StaleRankingNotice />
      <Podium members={members} currency={group.currency} onInvite={shareInvite} />
      <RowCard
        accessible
        background="tintOrange"
        illustration={comparison?.rank > 1 ? sportsMedal : trophy}
        {...describeComparison(comparison, formatAmount)}
      />
    </Column>
  );

  return (
    <FlatList
      data={members.slice(PODIUM_SIZE)}
      renderItem={({ item, index }) => <MemberRow member={item} rowIndex={index} currency={group.currency} />}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListHeaderComponent={header}
      ListFooterComponent={<InviteCard group={group} />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.primary}
          colors={[colors.brandGreen]}
          onRefresh={handleRefresh}
        />
      }
    />
  );
}
