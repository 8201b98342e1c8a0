import { emailSchema } from '@doughkeep/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { describeAccountFailure } from '@/constants/accountFailures';
import { useAppStore } from '@/context/StoreContext';

/** The first sign-in step. `onCodeSent` receives the normalized address. */
export function useEmailForm({ onCodeSent }) {
  const previousEmail = useAppStore((state) => state.account?.email);
  const requestSignInCode = useAppStore((state) => state.requestSignInCode);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
    defaultValues: { email: previousEmail ?? '' },
  });

  async function sendCode({ email }) {
    try {
      await requestSignInCode(email);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: describeAccountFailure(error) });
    }
  }

  // A second request, from the keyboard or the button, would invalidate the code of the first.
  async function submitEmail() {
    if (!formState.isSubmitting) await handleSubmit(sendCode)();
  }

  return { control, isSubmitting: formState.isSubmitting, submitEmail };
}
