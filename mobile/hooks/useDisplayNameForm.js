import { displayNameSchema } from '@doughkeep/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppStore } from '@/context/StoreContext';

export function useDisplayNameForm({ onSubmitted }) {
  const savedDisplayName = useAppStore((state) => state.account?.display_name);
  const setDisplayName = useAppStore((state) => state.setDisplayName);
  const refreshGroups = useAppStore((state) => state.refreshGroups);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ displayName: displayNameSchema })),
    defaultValues: { displayName: savedDisplayName ?? '' },
  });

  function saveDisplayName({ displayName }) {
    setDisplayName(displayName);
    refreshGroups();
    onSubmitted();
  }

  return { control, isDirty: formState.isDirty, submitDisplayName: handleSubmit(saveDisplayName) };
}
