export type BackupServices = Record<string, never>;
