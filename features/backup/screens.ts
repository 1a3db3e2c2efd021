import { BackupConflictScreen } from './BackupConflictScreen';
import { BackupHistoryScreen } from './BackupHistoryScreen';
import { BackupScreen } from './BackupScreen';

export const backupScreens = {
  Backup: BackupScreen,
  BackupConflict: BackupConflictScreen,
  BackupHistory: BackupHistoryScreen,
};
