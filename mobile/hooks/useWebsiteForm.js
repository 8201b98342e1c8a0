import { createDomainField } from '@doughkeep/core/locks';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

/** A website to add to `domains`. `onAdd` receives its domain. */
export function useWebsiteForm({ domains, onAdd }) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ domain: createDomainField(domains) })),
    defaultValues: { domain: '' },
  });
  return { control, isDirty: formState.isDirty, submitWebsite: handleSubmit(({ domain }) => onAdd(domain)) };
}
