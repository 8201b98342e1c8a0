import { showToast } from '@/components/ToastHost';

/** The permission methods that the fake services share. A request is granted unless told otherwise. */
export function createFakePermission() {
  let status = 'undetermined';
  let requestResult = 'granted';

  return {
    getPermissionStatus: async () => status,
    async requestPermission() {
      if (status !== 'granted') status = requestResult;
      return status;
    },
    openPermissionSettings: async () => showToast('A phone opens its settings here.'),

    // Simulation controls
    isPermissionGranted: () => status === 'granted',
    /** Changes the status as the system settings would. */
    setPermissionStatus(nextStatus) {
      status = nextStatus;
    },
    /** Sets the user's answer to later requests. */
    setPermissionRequestResult(result) {
      requestResult = result;
    },
  };
}
