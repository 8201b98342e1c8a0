import { formatCount } from '@doughkeep/core/text';
import { useState } from 'react';
import { ChipRow } from '@/components/ChipRow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useAppStore } from '@/context/StoreContext';
import { useAccount } from '@/hooks/useAccount';
import { useGroups } from '@/hooks/useGroups';
import { AddGroupSheet } from './AddGroupSheet';
import { GroupMenuSheet } from './GroupMenuSheet';
import { Leaderboard } from './Leaderboard';
import { NoGroupMessage } from './NoGroupMessage';

function RankingScreen({ groups, selectedGroup, onAddGroup }) {
  const selectGroup = useAppStore((state) => state.selectGroup);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const groupOptions = groups.map((group) => ({ value: group.id, label: group.name }));

  const header = (
    <TabHeader title={selectedGroup.name} caption={formatCount(selectedGroup.members.length, 'member')}>
      <IconButton icon="add" label="Start or join another group" onPress={() => onAddGroup('create')} />
      <IconButton icon="ellipsis-horizontal" label="Group options" onPress={() => setIsMenuOpen(true)} />
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <Leaderboard group={selectedGroup}>
        {groups.length > 1 && (
          <ChipRow options={groupOptions} value={selectedGroup.id} onChange={selectGroup} />
        )}
      </Leaderboard>
      {isMenuOpen && <GroupMenuSheet group={selectedGroup} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

export function GroupScreen() {
  const { account, isSignedIn } = useAccount();
  const { groups, selectedGroup } = useGroups();
  const [addGroupMode, setAddGroupMode] = useState(null);

  return (
    <>
      {isSignedIn && selectedGroup ? (
        <RankingScreen groups={groups} selectedGroup={selectedGroup} onAddGroup={setAddGroupMode} />
      ) : (
        <Screen header={<TabHeader title="Group" />}>
          <NoGroupMessage onAddGroup={setAddGroupMode} />
        </Screen>
      )}
      {addGroupMode && account && (
        <AddGroupSheet
          key={account.sign_in_id}
          initialMode={addGroupMode}
          onClose={() => setAddGroupMode(null)}
        />
      )}
    </>
  );
}
