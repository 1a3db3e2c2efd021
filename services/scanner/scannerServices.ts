export type ScannerServices = Record<string, never>;
