import { add } from 'date-fns/add';

function createClockCommands({ clock }) {
  function moveClock(duration) {
    clock.setNow(add(clock.getNow(), duration));
  }
  return {
    '+1 hour': () => moveClock({ hours: 1 }),
    '+1 day': () => moveClock({ days: 1 }),
    '+1 week': () => moveClock({ weeks: 1 }),
    '-1 day': () => moveClock({ days: -1 }),
    'Real time': () => clock.setNow(Date.now()),
  };
}

function createBillingCommands({ billing }) {
  return {
    Subscribe: () => billing.startSubscription('yearly'),
    Lapse: () => billing.lapseSubscription(),
    'Purchases succeed': () => billing.setPurchaseOutcome('purchased'),
    'Purchases cancel': () => billing.setPurchaseOutcome('cancelled'),
    'Purchases fail': () => billing.setPurchaseOutcome('failed'),
    'Purchases stay pending': () => billing.setPurchaseOutcome('pending'),
    'Approve pending': () => billing.approvePendingPurchase(),
    'Make restorable': () => billing.setRestorablePlan('yearly'),
    'Store unavailable': () => billing.setStoreAvailable(false),
    'Store available': () => billing.setStoreAvailable(true),
  };
}

function createPhoneCommands({ appBlocker, reminders, workouts }) {
  function setPermissions(status) {
    for (const service of [appBlocker, reminders, workouts]) {
      service.setPermissionStatus(status);
      service.setPermissionRequestResult(status);
    }
  }
  return {
    'Finish a workout': () => workouts.finishWorkout(),
    'Deny permissions': () => setPermissions('denied'),
    'Grant permissions': () => setPermissions('granted'),
  };
}

/** Returns `[{title, commands}]`, where `commands` maps a label to a simulation control of a fake. */
export function listCommandGroups(services) {
  const hasFakePhone = 'finishWorkout' in services.workouts;
  return [
    { title: 'Clock', commands: createClockCommands(services) },
    { title: 'Billing', commands: createBillingCommands(services) },
    ...(hasFakePhone ? [{ title: 'Phone', commands: createPhoneCommands(services) }] : []),
  ];
}
