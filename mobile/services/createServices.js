import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createBackendApis } from './api/createBackendApis';
import { createAppBlocker } from './appBlocker/createAppBlocker';
import { createBilling } from './billing/createBilling';
import { deleteCachedFiles } from './cacheFiles';
import { createCamera } from './createCamera';
import { createClock } from './createClock';
import { createDevice } from './createDevice';
import { createDocuments } from './createDocuments';
import { createHaptics } from './createHaptics';
import { createLifecycle } from './createLifecycle';
import { createNetwork } from './createNetwork';
import { createSession } from './createSession';
import { createSharing } from './createSharing';
import { createPhotos } from './photos/createPhotos';
import { createReminders } from './reminders/createReminders';
import { createWidget } from './widget/createWidget';
import { createWorkouts } from './workouts/createWorkouts';

/** Creates the phone's adapter for each capability that the store and the screens use. */
export function createServices({ backendUrl }) {
  const lifecycle = createLifecycle();
  const photos = createPhotos();
  const session = createSession();

  return {
    ...createBackendApis({ backendUrl, session, photos }),
    appBlocker: createAppBlocker(),
    billing: createBilling(),
    cache: { deleteCachedFiles },
    camera: createCamera(),
    clock: createClock(),
    device: createDevice(),
    documents: createDocuments(),
    haptics: createHaptics(),
    ids: { createId: randomUUID },
    lifecycle,
    network: createNetwork({ lifecycle }),
    photos,
    reminders: createReminders(),
    session,
    sharing: createSharing(),
    storage: AsyncStorage,
    widget: createWidget(),
    workouts: createWorkouts(),
  };
}
