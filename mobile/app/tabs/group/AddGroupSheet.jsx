import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { OfflineNotice } from '@/app/auth/OfflineNotice';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useAccount } from '@/hooks/useAccount';
import { useGroupForm } from '@/hooks/useGroupForm';
import { DisplayNameField } from './DisplayNameField';

const MODE_OPTIONS = [
  { value: 'create', label: 'Start one' },
  { value: 'join', label: 'Join one' },
];

const MODES = {
  create: {
    title: 'Start a group',
    submitLabel: 'Create group',
    fieldProps: {
      name: 'name',
      label: 'Group name',
      placeholder: 'e.g. The Home Cooks',
      autoCapitalize: 'words',
    },
  },
  join: {
    title: 'Join a group',
    submitLabel: 'Join group',
    fieldProps: {
      name: 'code',
      label: 'Invite code',
      placeholder: 'e.g. ABC234',
      autoCapitalize: 'characters',
      autoComplete: 'off',
      autoCorrect: false,
    },
  },
};

/** Creates or joins a group. `initialMode` is a key of MODES. */
export function AddGroupSheet({ initialMode, onClose }) {
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const { isSignedIn } = useAccount();
  const isOnline = useAppStore((state) => state.isOnline);
  const [mode, setMode] = useState(initialMode);
  const { control, isDirty, isSubmitting, needsDisplayName, focusDisplayName, submitGroup } = useGroupForm({
    isJoining: mode === 'join',
    onSubmitted: handleSubmitted,
  });

  function handleSubmitted(group) {
    onClose();
    haptics.playSuccess();
    showToast(`You’re in ${group.name}`);
  }

  // After a 401 the sheet must not cover the sign-in screen. The form keeps its text meanwhile.
  if (!isSignedIn || !isFocused) return null;

  const { title, submitLabel, fieldProps } = MODES[mode];
  const canSubmit = isOnline && !isSubmitting;
  const submitFromKeyboard = canSubmit ? submitGroup : undefined;
  const footer = <Button label={submitLabel} isDisabled={!canSubmit} onPress={submitGroup} />;

  return (
    <BottomSheet title={title} footer={footer} hasUnsavedChanges={isDirty} onClose={onClose}>
      <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <OfflineNotice message="Reconnect to start or join a group." />
      <TextField
        key={mode}
        control={control}
        enterKeyHint={needsDisplayName ? 'next' : 'done'}
        onSubmitEditing={needsDisplayName ? focusDisplayName : submitFromKeyboard}
        {...fieldProps}
      />
      {needsDisplayName && <DisplayNameField control={control} onSubmitEditing={submitFromKeyboard} />}
    </BottomSheet>
  );
}
