import type { GeneralServices } from '../generalServices';
import type { BackupServices } from './backupServices';

export function createServerBackupServices(_base: GeneralServices): BackupServices {
  return {};
}
