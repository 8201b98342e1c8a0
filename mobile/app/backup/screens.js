import { BackupConflictScreen } from './BackupConflictScreen';
import { BackupScreen } from './BackupScreen';
import { RestoreScreen } from './RestoreScreen';

export const BACKUP_SCREENS = [
  { name: 'Backup', component: BackupScreen },
  { name: 'BackupConflict', component: BackupConflictScreen },
  { name: 'Restore', component: RestoreScreen },
];
