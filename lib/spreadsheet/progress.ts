/** Receives the completed fraction, from 0 to 1. Throwing from it aborts the operation. */
export type ProgressListener = (fraction: number) => void;

const BATCH_SIZE = 1000;
/** Three frames at 60 Hz. A timer of 0 ms can fire before React has committed the update. */
const RENDER_DELAY_MS = 50;

/** Reports progress, then lets the event loop render it and handle input. */
export function reportProgress(
  onProgress: ProgressListener | undefined,
  fraction: number,
): Promise<void> {
  if (!onProgress) return Promise.resolve();
  onProgress(fraction);
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reports progress and waits until it is drawn, before a call that blocks the thread for seconds. */
export async function reportProgressBeforeBlocking(
  onProgress: ProgressListener | undefined,
  fraction: number,
): Promise<void> {
  if (!onProgress) return;
  onProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
}

/** Maps the progress of one stage onto the range `start`..`end` of a longer operation. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener | undefined {
  return onProgress && ((fraction) => onProgress(start + fraction * (end - start)));
}

/** Processes `items` in order, yielding to the event loop between batches. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, items.length);
    await processBatch(items.slice(start, end));
    await reportProgress(onProgress, end / items.length);
  }
}
