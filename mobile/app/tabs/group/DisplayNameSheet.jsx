import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { useDisplayNameForm } from '@/hooks/useDisplayNameForm';
import { DisplayNameField } from './DisplayNameField';

export function DisplayNameSheet({ onClose }) {
  const { control, isDirty, submitDisplayName } = useDisplayNameForm({ onSubmitted: onClose });
  const footer = <Button label="Save" onPress={submitDisplayName} />;

  return (
    <BottomSheet title="Change your name" footer={footer} hasUnsavedChanges={isDirty} onClose={onClose}>
      <DisplayNameField control={control} autoFocus onSubmitEditing={submitDisplayName} />
    </BottomSheet>
  );
}
