import { create } from 'zustand';

import type { UploadQuestion } from '../../lib/backup/backupPolicy';
import type { BackupContext, BackupStep } from '../../services/backup/backupContext';

export type TaskKind = 'backup' | 'automaticBackup' | 'restore' | 'photos' | 'maintenance';

interface BackupTask {
  kind: TaskKind;
  step: BackupStep;
  percent: number;
  controller: AbortController;
  /** Resolves when the task has ended, whether or not it succeeded. */
  ended: Promise<void>;
}

interface BackupStore {
  task: BackupTask | null;
  /** The failure of the last backup or restore. */
  failure: { kind: TaskKind; error: unknown } | null;
  /** What holds up the next upload, as of the last contact with the server. */
  question: UploadQuestion | null;
  /** False from a check that found every photo until the next restore. */
  mayLackPhotos: boolean;
}

export type TaskControls = Required<Pick<BackupContext, 'signal' | 'onProgress'>>;

export const useBackupStore = create<BackupStore>(() => ({
  task: null,
  failure: null,
  question: null,
  mayLackPhotos: true,
}));

/** Cancels the running task and waits for it. A restore that is being committed completes. */
export async function cancelTask(): Promise<void> {
  const { task } = useBackupStore.getState();
  task?.controller.abort();
  await task?.ended;
}

/** Runs one task at a time. The newest request wins, so background work starts only when idle. */
export async function runTask<Result>(
  kind: TaskKind,
  run: (controls: TaskControls) => Promise<Result>,
): Promise<Result> {
  while (useBackupStore.getState().task) await cancelTask();
  const controller = new AbortController();
  let signalEnd = (): void => undefined;
  const ended = new Promise<void>((resolve) => (signalEnd = resolve));
  useBackupStore.setState({ task: { kind, step: 'checking', percent: 0, controller, ended } });
  try {
    return await run({ signal: controller.signal, onProgress: setProgress });
  } finally {
    useBackupStore.setState({ task: null });
    signalEnd();
  }
}

function setProgress(step: BackupStep, fraction: number): void {
  const { task } = useBackupStore.getState();
  const percent = Math.floor(fraction * 100);
  if (task && (task.step !== step || task.percent !== percent)) {
    useBackupStore.setState({ task: { ...task, step, percent } });
  }
}
