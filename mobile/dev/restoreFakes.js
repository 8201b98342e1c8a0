import { isSelectionEmpty } from '@doughkeep/core/locks';
import { Platform } from 'react-native';

/** A reload resets the fakes. This gives them back the subscription and permissions that the saved state implies. */
export function restoreFakes({ entitlement, gymMode, lockSelection, profile }, services) {
  const { appBlocker, billing, reminders, workouts } = services;
  if (entitlement.active) billing.startSubscription(entitlement.plan);
  if (Platform.OS !== 'web') return;

  if (!isSelectionEmpty(lockSelection)) appBlocker.setPermissionStatus('granted');
  if (gymMode.enabled) workouts.setPermissionStatus('granted');
  if (profile.reminder_time !== null) reminders.setPermissionStatus('granted');
}
