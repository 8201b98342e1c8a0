import { AppText } from '@/components/AppText';
import { TextField } from '@/components/TextField';

export function DisplayNameField(fieldProps) {
  return (
    <>
      <TextField
        name="displayName"
        label="Your name"
        placeholder="What friends call you"
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="done"
        {...fieldProps}
      />
      <AppText variant="caption" color="textMuted">
        Your groups see this name and your money kept. Never your email or your orders.
      </AppText>
    </>
  );
}
