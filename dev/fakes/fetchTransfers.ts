import { downloadFile, getResponseHeaders } from '../../services/files/downloadFile';
import type { Files, FileStore } from '../../services/files/files';

/** Adds transfers to `store`. An upload reports progress only on completion, as `fetch` has none. */
export function addFetchTransfers(store: FileStore): Files {
  const files: Files = {
    ...store,
    async upload(path, url, { headers, signal, onProgress } = {}) {
      const body = new Uint8Array(await files.readBytes(path));
      const response = await fetch(url, { method: 'PUT', headers, signal, body });
      onProgress?.({ transferredBytes: body.length, totalBytes: body.length });
      return {
        status: response.status,
        headers: getResponseHeaders(response),
        body: await response.text(),
      };
    },
    download: (url, path, options) => downloadFile(files, url, path, options),
  };
  return files;
}
