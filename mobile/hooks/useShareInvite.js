import { useServices } from '@/context/ServicesContext';

/** Returns a function that opens the share sheet with an invitation to `group`. */
export function useShareInvite({ name, code }) {
  const { sharing } = useServices();

  return function shareInvite() {
    return sharing.shareText(
      `Who can keep the most by skipping delivery? Join “${name}” in the Doughkeep app with the code ${code}`,
    );
  };
}
