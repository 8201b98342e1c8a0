import { useState } from 'react';
import { BottomSheet } from '@/components/BottomSheet';
import { ListItem } from '@/components/ListSection';
import { useAccount } from '@/hooks/useAccount';
import { DisplayNameSheet } from './DisplayNameSheet';
import { InviteCard } from './InviteCard';
import { LeaveGroupSheet } from './LeaveGroupSheet';

export function GroupMenuSheet({ group, onClose }) {
  const { account } = useAccount();
  const [nestedSheetName, setNestedSheetName] = useState(null);
  const closeNestedSheet = () => setNestedSheetName(null);

  return (
    <BottomSheet title={group.name} onClose={onClose}>
      <InviteCard group={group} />
      <ListItem
        icon="person-outline"
        background="tintPurple"
        title="Change your name"
        subtitle={account.display_name}
        onPress={() => setNestedSheetName('displayName')}
      />
      <ListItem
        icon="exit-outline"
        background="tintRed"
        color="danger"
        title="Leave group"
        onPress={() => setNestedSheetName('leave')}
      />
      {nestedSheetName === 'displayName' && <DisplayNameSheet onClose={closeNestedSheet} />}
      {nestedSheetName === 'leave' && (
        <LeaveGroupSheet group={group} onLeft={onClose} onClose={closeNestedSheet} />
      )}
    </BottomSheet>
  );
}
