import type { GeneralServices } from '../../services/generalServices';
import type { BackupServices } from '../../services/backup/backupServices';

export function createFakeBackupServices(_base: GeneralServices): BackupServices {
  return {};
}
