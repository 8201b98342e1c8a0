import { EMAIL_CODE_LIFETIME_MINUTES } from '@doughkeep/core/accounts';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-done';
import openMailbox from '@iconify-icons/fluent-emoji-flat/open-mailbox-with-raised-flag';
import { useRef } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListIcon } from '@/components/ListSection';
import { Notice } from '@/components/Notice';
import { RowCard } from '@/components/RowCard';
import { showToast } from '@/components/ToastHost';
import { useEmailCodeForm } from '@/hooks/useEmailCodeForm';
import { CodeField } from './CodeField';
import { OfflineNotice } from './OfflineNotice';
import { SignInPage } from './SignInPage';

function ResendCard({ delaySeconds, onResend }) {
  return (
    <RowCard
      background="background"
      leading={<ListIcon name="mail-unread-outline" background="tintBlue" />}
      title="Nothing yet?"
      subtitle={`Check spam. Codes last ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
    >
      <Button
        label={delaySeconds > 0 ? `Send a new code in ${delaySeconds}s` : 'Send a new code'}
        variant="outline"
        isCompact
        isDisabled={delaySeconds > 0}
        onPress={onResend}
      />
    </RowCard>
  );
}

export function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const inputRef = useRef(null);
  const {
    failureMessage,
    isSubmitting,
    needsNewCode,
    resendDelaySeconds,
    changeCode,
    resendCode,
    submitCode,
  } = useEmailCodeForm({
    email,
    clearField: () => inputRef.current?.setValue(''),
    onCodeResent: () => showToast('A new code is on its way'),
  });

  const help = (
    <>
      {!needsNewCode && <ResendCard delaySeconds={resendDelaySeconds} onResend={resendCode} />}
      <Button label="Use a different email" variant="text" isCompact onPress={navigation.goBack} />
    </>
  );

  const footer = needsNewCode ? (
    <Button label="Send a new code" onPress={resendCode} />
  ) : (
    <Button label={isSubmitting ? 'Signing in…' : 'Sign in'} onPress={submitCode} />
  );

  return (
    <SignInPage
      stepNumber={2}
      illustration={needsNewCode ? hourglass : openMailbox}
      title={needsNewCode ? 'Time for a new code' : 'Check your inbox'}
      message={
        <>
          {needsNewCode ? 'We’ll send it to' : 'We sent a code to'}{' '}
          <AppText variant="button">{email}</AppText>
        </>
      }
      help={help}
      footer={footer}
    >
      <CodeField
        inputRef={inputRef}
        hasError={Boolean(failureMessage)}
        onChange={changeCode}
        onFilled={submitCode}
      />
      {failureMessage ? (
        <Notice tone="error" message={failureMessage} />
      ) : (
        <OfflineNotice message="Reconnect to finish signing in." />
      )}
    </SignInPage>
  );
}
