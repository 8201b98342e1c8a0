import { useAppStore } from '@/context/StoreContext';

/** The daily reminder. `isBlocked` means that it is switched on but the system does not allow it. */
export function useReminder() {
  const time = useAppStore((state) => state.profile.reminder_time);
  const permission = useAppStore((state) => state.reminderPermission);
  const isOfferAllowed = useAppStore((state) => state.checkIns.length > 0 && !state.hasDeclinedReminder);
  const isBlocked = time !== null && permission !== null && permission !== 'granted';

  return { time, isBlocked, isOffered: isOfferAllowed && (time === null || isBlocked) };
}
