import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { selectIsSignedIn } from '@/store/account/accountState';

/** Returns the last known groups, and refreshes them on focus, foreground and reconnection. */
export function useGroups() {
  const { lifecycle } = useServices();
  const groups = useAppStore((state) => state.groups);
  const selectedGroupId = useAppStore((state) => state.selectedGroupId);
  const canRefresh = useAppStore((state) => state.isOnline && selectIsSignedIn(state));
  const refreshGroups = useAppStore((state) => state.refreshGroups);

  useFocusEffect(
    useCallback(() => {
      if (!canRefresh) return;
      refreshGroups();
      return lifecycle.subscribeToForeground(refreshGroups);
    }, [canRefresh, lifecycle, refreshGroups]),
  );

  return { groups, selectedGroup: groups.find((group) => group.id === selectedGroupId) ?? groups[0] ?? null };
}
