import { displayNameSchema, groupNameSchema, inviteCodeSchema } from '@doughkeep/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { describeAccountFailure } from '@/constants/accountFailures';
import { useAppStore } from '@/context/StoreContext';

const CREATE_SCHEMA = z.object({ name: groupNameSchema, displayName: displayNameSchema });
const JOIN_SCHEMA = z.object({ code: inviteCodeSchema, displayName: displayNameSchema });

/** Creates a group by `name` or, when `isJoining`, joins one by `code`. `onSubmitted` receives the group. */
export function useGroupForm({ isJoining, onSubmitted }) {
  const savedDisplayName = useAppStore((state) => state.account?.display_name);
  const setDisplayName = useAppStore((state) => state.setDisplayName);
  const createGroup = useAppStore((state) => state.createGroup);
  const joinGroup = useAppStore((state) => state.joinGroup);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(isJoining ? JOIN_SCHEMA : CREATE_SCHEMA),
    defaultValues: { name: '', code: '', displayName: savedDisplayName ?? '' },
  });

  async function saveMembership({ name, code, displayName }) {
    setDisplayName(displayName);
    try {
      onSubmitted(await (isJoining ? joinGroup(code) : createGroup(name)));
    } catch (error) {
      // After a 401 the user signs in and returns to this form.
      if (error.status === 401) return;
      setError(isJoining ? 'code' : 'name', { message: describeAccountFailure(error) });
    }
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    needsDisplayName: formState.defaultValues.displayName === '',
    focusDisplayName: () => setFocus('displayName'),
    submitGroup: handleSubmit(saveMembership),
  };
}
