import { createEmitter } from '@/dev/fakes/createEmitter';
import { createFakeAppBlocker } from '@/dev/fakes/createFakeAppBlocker';
import { createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { createFakeCamera } from '@/dev/fakes/createFakeCamera';
import { createFakeReminders } from '@/dev/fakes/createFakeReminders';
import { createFakeWidget } from '@/dev/fakes/createFakeWidget';
import { createFakeWorkouts } from '@/dev/fakes/createFakeWorkouts';
import { createSwitchableNetwork } from '@/dev/fakes/createSwitchableNetwork';
import { createFakeAccountApi } from './createFakeAccountApi';
import { createFakeClock } from './createFakeClock';
import { createFakePhotos } from './createFakePhotos';
import { createFakeReaderApi } from './createFakeReaderApi';
import { createFakeStorage } from './createFakeStorage';

// Shared by every fake device in a test file, so that two devices never create the same id.
let idCount = 0;

function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

function createFakeSession() {
  let token = null;
  return {
    getToken: async () => token,
    async setToken(newToken) {
      token = newToken;
    },
    async clearToken() {
      token = null;
    },
  };
}

/** Creates a fake device: by default an American phone on Friday, January 8, 2027 at 19:30. */
export function createFakeServices({
  now = '2027-01-08T19:30:00-05:00',
  timeZone = 'America/New_York',
} = {}) {
  const clock = createFakeClock({ now, timeZone });
  const foregroundEvents = createEmitter();
  const session = createFakeSession();

  return {
    accountApi: createFakeAccountApi({ clock, session }),
    appBlocker: createFakeAppBlocker({ clock }),
    billing: createFakeBilling({ clock }),
    cache: { deleteCachedFiles: jest.fn() },
    camera: createFakeCamera(),
    clock,
    device: {
      getLocale: () => 'en-US',
      getCurrency: () => 'USD',
      getTimeZone: () => clock.getNow().timeZone,
      openAppSettings: jest.fn(),
      openUrl: jest.fn(),
    },
    documents: { pickFiles: jest.fn(async () => []) },
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    ids: { createId },
    lifecycle: { subscribeToForeground: foregroundEvents.subscribe, enterForeground: foregroundEvents.emit },
    network: createSwitchableNetwork({ isOnline: () => true, subscribeToChanges() {} }),
    photos: createFakePhotos(),
    readerApi: createFakeReaderApi(),
    reminders: createFakeReminders({ clock }),
    session,
    sharing: { copyText: jest.fn(), shareText: jest.fn(), shareCsv: jest.fn(), shareView: jest.fn() },
    storage: createFakeStorage(),
    widget: createFakeWidget(),
    workouts: createFakeWorkouts({ clock }),
  };
}
