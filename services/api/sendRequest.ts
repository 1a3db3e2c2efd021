import type { TransferOptions, TransferResponse } from '../files/files';
import type { Network } from '../network/network';
import { ApiError, createServerError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Runs `send` and converts each failure to an `ApiError`. The request is aborted after
 * `REQUEST_TIMEOUT_MS` without a call to `resetTimeout`, or when `signal` aborts.
 */
export async function sendRequest<Result>(
  network: Network,
  signal: AbortSignal | undefined,
  send: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  if (!(await network.isOnline())) throw new ApiError('offline');
  if (signal?.aborted) throw new ApiError('cancelled');

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  const resetTimeout = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  };
  signal?.addEventListener('abort', abort);

  try {
    return await send(controller.signal, resetTimeout);
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    if (signal?.aborted) throw new ApiError('cancelled', { cause });
    if (controller.signal.aborted) throw new ApiError('timeout', { cause });
    throw new ApiError((await network.isOnline()) ? 'unreachable' : 'offline', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/**
 * Runs `files.upload` or `files.download` with the errors of `sendRequest`. Progress resets the
 * timeout, so a large transfer on a slow link completes.
 */
export function sendTransfer(
  network: Network,
  options: TransferOptions,
  transfer: (options: TransferOptions) => Promise<TransferResponse>,
): Promise<TransferResponse> {
  return sendRequest(network, options.signal, async (signal, resetTimeout) => {
    const response = await transfer({
      headers: options.headers,
      signal,
      onProgress: (progress) => {
        resetTimeout();
        options.onProgress?.(progress);
      },
    });
    if (response.status >= 300) {
      throw createServerError(response.status, response.body, response.headers['retry-after']);
    }
    return response;
  });
}
