import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/** Asks before an action. `onConfirm` closes the sheet itself when it succeeds. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
  children,
}) {
  const footer = (
    <>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel} variant="text" onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
