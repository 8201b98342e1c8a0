import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';

/** `permissionStatus` is null until it is known, and follows a change made in the system settings. */
export function useCameraPermission() {
  const { camera, lifecycle } = useServices();
  const [permissionStatus, setPermissionStatus] = useState(null);

  useEffect(() => {
    const refreshStatus = () => camera.getPermissionStatus().then(setPermissionStatus);
    refreshStatus();
    return lifecycle.subscribeToForeground(refreshStatus);
  }, [camera, lifecycle]);

  return { permissionStatus, requestPermission: () => camera.requestPermission().then(setPermissionStatus) };
}
