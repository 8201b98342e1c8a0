import { LockPermissionScreen } from './LockPermissionScreen';
import { LockSelectionScreen } from './selection/LockSelectionScreen';

export const LOCK_SCREENS = [
  { name: 'LockPermission', component: LockPermissionScreen },
  { name: 'LockSelection', component: LockSelectionScreen },
];
