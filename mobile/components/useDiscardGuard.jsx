import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before a screen that `hasUnsavedChanges` is left. The screen renders `discardSheet`, and calls
 * `allowLeaving` after saving, since it navigates before the next render could switch the guard off.
 */
export function useDiscardGuard(hasUnsavedChanges, { title, message }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const canLeaveRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (canLeaveRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function allowLeaving() {
    canLeaveRef.current = true;
  }

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={handleDiscard}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, allowLeaving };
}
