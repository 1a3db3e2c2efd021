import type { FilePath, FileStore, TransferOptions, TransferResponse } from './files';
import { FileWriteError } from './fileWriteError';

/**
 * Streams the response body to `path`. It uses `fetch` because the downloader of
 * expo-file-system exposes neither the status nor the headers of a response.
 */
export async function downloadFile(
  store: FileStore,
  url: string,
  path: FilePath,
  { headers, signal, onProgress }: TransferOptions = {},
): Promise<TransferResponse> {
  const response = await fetch(url, { headers, signal });
  const metadata = { status: response.status, headers: getResponseHeaders(response) };
  if (!response.ok) return { ...metadata, body: await response.text() };

  const totalBytes = getDecodedLength(metadata.headers);
  const partialPath: FilePath = `${path}.partial`;
  const reader = response.body?.getReader();
  const throwWriteError = (cause: unknown): never => {
    throw new FileWriteError(path, cause);
  };
  let transferredBytes = 0;
  try {
    await store.writeBytes(partialPath, new Uint8Array()).catch(throwWriteError);
    for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
      await store.appendBytes(partialPath, chunk.value).catch(throwWriteError);
      transferredBytes += chunk.value.length;
      onProgress?.({ transferredBytes, totalBytes });
    }
    // On Android, a connection that breaks before the first read ends the body without an error.
    if (totalBytes !== null && transferredBytes < totalBytes) {
      throw new Error(`response body ended after ${transferredBytes} of ${totalBytes} bytes`);
    }
    await store.move(partialPath, path).catch(throwWriteError);
  } catch (error) {
    await Promise.allSettled([reader?.cancel(), store.delete(partialPath)]);
    throw error;
  }
  return { ...metadata, body: '' };
}

export function getResponseHeaders(response: Response): Record<string, string> {
  return Object.fromEntries(response.headers.entries());
}

function getDecodedLength(headers: Record<string, string>): number | null {
  const length = headers['content-length'];
  return length === undefined || 'content-encoding' in headers ? null : Number(length);
}
