import type { TransferOptions, TransferProgress, TransferResponse } from '../files/files';
import { FileWriteError } from '../files/fileWriteError';
import type { Network } from '../network/network';
import { ApiError, createServerError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

// Together these stay below the 60 s after which the native uploaders give up.
const SEND_BUFFER_BYTES = 256_000;
const MIN_UPLOAD_BYTES_PER_MS = 5;

/**
 * Runs `send` and converts each failure except a `FileWriteError` to an `ApiError`. The request is
 * aborted after `REQUEST_TIMEOUT_MS` without a call to `resetTimeout`, or when `signal` aborts.
 */
export async function sendRequest<Result>(
  network: Network,
  signal: AbortSignal | undefined,
  send: (signal: AbortSignal, resetTimeout: (timeoutMs: number) => void) => Promise<Result>,
): Promise<Result> {
  if (!(await network.isOnline())) throw new ApiError('offline');
  if (signal?.aborted) throw new ApiError('cancelled');

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  const resetTimeout = (timeoutMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  };
  signal?.addEventListener('abort', abortRequest);

  try {
    return await send(controller.signal, resetTimeout);
  } catch (cause) {
    if (cause instanceof ApiError || cause instanceof FileWriteError) throw cause;
    if (signal?.aborted) throw new ApiError('cancelled', { cause });
    if (controller.signal.aborted) throw new ApiError('timeout', { cause });
    throw new ApiError((await network.isOnline()) ? 'unreachable' : 'offline', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/**
 * The system reports bytes as sent once they are in its socket buffer. On a slow link that buffer
 * drains with no progress event, which is not a stall.
 */
function getUploadTimeout({ transferredBytes }: TransferProgress): number {
  const drainMs = Math.min(transferredBytes, SEND_BUFFER_BYTES) / MIN_UPLOAD_BYTES_PER_MS;
  return Math.max(REQUEST_TIMEOUT_MS, drainMs);
}

/**
 * Runs `files.upload` or `files.download` with the errors of `sendRequest`. Progress resets the
 * timeout, so a large transfer on a slow link completes.
 */
export function sendTransfer(
  network: Network,
  options: TransferOptions & { isUpload?: boolean },
  transfer: (options: TransferOptions) => Promise<TransferResponse>,
): Promise<TransferResponse> {
  return sendRequest(network, options.signal, async (signal, resetTimeout) => {
    const response = await transfer({
      headers: options.headers,
      signal,
      onProgress: (progress) => {
        resetTimeout(options.isUpload ? getUploadTimeout(progress) : REQUEST_TIMEOUT_MS);
        options.onProgress?.(progress);
      },
    });
    if (response.status >= 300) {
      throw createServerError(response.status, response.body, response.headers['retry-after']);
    }
    return response;
  });
}
