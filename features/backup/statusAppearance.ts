import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/colors';
import type { BackupStatusName } from './useBackupStatus';

export const STATUS_APPEARANCES: Record<BackupStatusName, { icon: IconName; tone: Tone }> = {
  signedOut: { icon: 'cloud-offline-outline', tone: 'warning' },
  expired: { icon: 'cloud-offline-outline', tone: 'warning' },
  conflict: { icon: 'git-compare-outline', tone: 'warning' },
  differentAccount: { icon: 'swap-horizontal-outline', tone: 'warning' },
  restorable: { icon: 'cloud-download-outline', tone: 'success' },
  empty: { icon: 'cloud-outline', tone: 'info' },
  unbacked: { icon: 'cloud-upload-outline', tone: 'info' },
  upToDate: { icon: 'cloud-done-outline', tone: 'success' },
};
