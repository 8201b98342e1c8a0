import { EMAIL_CODE_LENGTH } from '@doughkeep/core/accounts';
import loveLetter from '@iconify-icons/fluent-emoji-flat/love-letter';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FactList } from '@/components/FactList';
import { TextField } from '@/components/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useEmailForm } from '@/hooks/useEmailForm';
import { OfflineNotice } from './OfflineNotice';
import { PendingDeletionNotice } from './PendingDeletionNotice';
import { SignInPage } from './SignInPage';

const FACTS = [
  {
    icon: 'people-outline',
    tint: 'tintPurple',
    title: 'Groups with friends',
    subtitle: 'See who keeps the most.',
  },
  {
    icon: 'cloud-outline',
    tint: 'tintBlue',
    title: 'A backup, if you want one',
    subtitle: 'Signing in uploads no orders.',
  },
];

export function SignInScreen({ navigation }) {
  const { isSessionExpired } = useAccount();
  const { control, isSubmitting, submitEmail } = useEmailForm({ onCodeSent: handleCodeSent });

  function handleCodeSent(email) {
    if (navigation.isFocused()) navigation.navigate('SignInCode', { email });
  }

  const help = (
    <>
      <Card background="background">
        <FactList facts={FACTS} />
      </Card>
      <Button
        label="Privacy policy"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Privacy')}
      />
    </>
  );

  return (
    <SignInPage
      stepNumber={1}
      illustration={loveLetter}
      title={isSessionExpired ? 'Sign in again' : 'Sign in with your email'}
      message={
        isSessionExpired
          ? 'You were signed out. Everything on this phone is still here.'
          : `No password needed. We’ll send you a ${EMAIL_CODE_LENGTH}-digit code.`
      }
      help={help}
      footer={<Button label={isSubmitting ? 'Sending…' : 'Send my code'} onPress={submitEmail} />}
    >
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        background="background"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <OfflineNotice message="Reconnect to sign in." />
      <PendingDeletionNotice />
    </SignInPage>
  );
}
