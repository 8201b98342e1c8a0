import { emailCodeSchema } from '@doughkeep/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { describeAccountFailure } from '@/constants/accountFailures';
import { useAppStore } from '@/context/StoreContext';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;
const NEW_CODE_FAILURES = ['code_expired', 'code_locked'];

/** The second sign-in step. The code field keeps its own text, so the form clears it through `clearField`. */
export function useEmailCodeForm({ email, clearField, onCodeResent }) {
  const signIn = useAppStore((state) => state.signIn);
  const requestSignInCode = useAppStore((state) => state.requestSignInCode);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const { clearErrors, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(z.object({ code: emailCodeSchema })),
    defaultValues: { code: '' },
  });
  const { errors, isSubmitting } = formState;

  function showFailure(error) {
    setError('code', { type: error.code, message: describeAccountFailure(error) });
  }

  function changeCode(code) {
    setValue('code', code);
    clearErrors();
  }

  async function redeemCode({ code }) {
    try {
      await signIn({ email, code });
    } catch (error) {
      if (error.code === 'code_wrong') clearField();
      showFailure(error);
    }
  }

  // The last digit submits the form, so a press on the button can arrive during that request.
  async function submitCode() {
    if (!isSubmitting) await handleSubmit(redeemCode)();
  }

  async function resendCode() {
    try {
      await requestSignInCode(email);
      clearField();
      restartCountdown();
      onCodeResent();
    } catch (error) {
      showFailure(error);
    }
  }

  return {
    failureMessage: errors.code?.message,
    isSubmitting,
    needsNewCode: NEW_CODE_FAILURES.includes(errors.code?.type),
    resendDelaySeconds: remainingSeconds,
    changeCode,
    resendCode,
    submitCode,
  };
}
