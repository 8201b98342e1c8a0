import Constants from 'expo-constants';
import { Platform } from 'react-native';

const BACKEND_PORT = 3000;

/** Reads the preview's `scenario`, `now`, `menu` and `backend` parameters. The backend defaults to Metro's host. */
export function readLaunchOptions() {
  const metroUrl = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig.hostUri}`,
  );
  const { hostname, searchParams } = metroUrl;

  return {
    backendUrl:
      searchParams.get('backend') ??
      process.env.EXPO_PUBLIC_BACKEND_URL ??
      `http://${hostname}:${BACKEND_PORT}`,
    isMenuEnabled: searchParams.get('menu') !== 'off',
    now: searchParams.get('now'),
    scenarioName: searchParams.get('scenario'),
  };
}
