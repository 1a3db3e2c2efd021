import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

interface RecoveryState {
  /** The app starts again, with a new connection to the ledger, whenever this changes. */
  launchIndex: number;
  /** An operation on the open ledger has failed because the file is damaged. */
  isCorruptionDetected: boolean;
}

export const useRecoveryStore = create<RecoveryState>(() => ({
  launchIndex: 0,
  isCorruptionDetected: false,
}));

export function reportCorruption(): void {
  useRecoveryStore.setState({ isCorruptionDetected: true });
}

/** The ledger must be closed. */
export function relaunchApp(queryClient: QueryClient): void {
  queryClient.clear();
  useRecoveryStore.setState(({ launchIndex }) => ({
    launchIndex: launchIndex + 1,
    isCorruptionDetected: false,
  }));
}
