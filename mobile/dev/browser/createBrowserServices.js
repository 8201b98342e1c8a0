import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createBackendApis } from '@/services/api/createBackendApis';
import { createDevice } from '@/services/createDevice';
import { createLifecycle } from '@/services/createLifecycle';
import { createNetwork } from '@/services/createNetwork';
import { showToast } from '@/components/ToastHost';
import { createFakeAppBlocker } from '../fakes/createFakeAppBlocker';
import { createFakeCamera } from '../fakes/createFakeCamera';
import { createFakeReminders } from '../fakes/createFakeReminders';
import { createFakeWidget } from '../fakes/createFakeWidget';
import { createFakeWorkouts } from '../fakes/createFakeWorkouts';
import { createBrowserDocuments } from './createBrowserDocuments';
import { createBrowserPhotos } from './createBrowserPhotos';
import { createBrowserSharing } from './createBrowserSharing';

const TOKEN_KEY = 'preview/session_token';

/** Uses the phone's adapters where a browser can run them, and stand-ins for the rest. */
export async function createBrowserServices({ backendUrl, clock }) {
  const lifecycle = createLifecycle();
  const photos = await createBrowserPhotos();
  const session = {
    getToken: () => AsyncStorage.getItem(TOKEN_KEY),
    setToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
    clearToken: () => AsyncStorage.removeItem(TOKEN_KEY),
  };

  return {
    ...createBackendApis({ backendUrl, session, photos }),
    appBlocker: createFakeAppBlocker({ clock }),
    cache: { async deleteCachedFiles() {} },
    camera: createFakeCamera(),
    device: { ...createDevice(), openAppSettings: () => showToast('A phone opens its settings here.') },
    documents: createBrowserDocuments(),
    haptics: { playTap() {}, playSuccess() {} },
    ids: { createId: randomUUID },
    lifecycle,
    network: createNetwork({ lifecycle }),
    photos,
    reminders: createFakeReminders({ clock }),
    session,
    sharing: createBrowserSharing(),
    storage: AsyncStorage,
    widget: createFakeWidget(),
    workouts: createFakeWorkouts({ clock }),
  };
}
