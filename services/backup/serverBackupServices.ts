import { createApiClient, getResponseData } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { sendTransfer } from '../api/sendRequest';
import type { FilePath } from '../files/files';
import type { GeneralServices } from '../generalServices';
import type { BackupReceipt, BackupServices, RequestOptions } from './backupServices';

function buildAuthorization(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** A proxy can answer 200 with its own page, which must not count as a stored backup. */
function parseReceipt(status: number, body: string): BackupReceipt {
  try {
    const { revision, updatedAt } = JSON.parse(body) as Partial<BackupReceipt>;
    if (typeof revision === 'number' && typeof updatedAt === 'string')
      return { revision, updatedAt };
  } catch (cause) {
    throw new ApiError('server', { status, cause });
  }
  throw new ApiError('server', { status });
}

export function createServerBackupServices(base: GeneralServices): BackupServices {
  const { files, network, photos, serverUrl } = base;
  const api = createApiClient(base);

  async function downloadFile(
    token: string,
    route: string,
    path: FilePath,
    options?: RequestOptions,
  ): Promise<void> {
    await sendTransfer(
      network,
      { ...options, headers: buildAuthorization(token) },
      (transferOptions) => files.download(serverUrl + route, path, transferOptions),
    );
  }

  return {
    async requestCode(email, language) {
      await api.POST('/auth/request', {
        params: { header: { 'Accept-Language': language } },
        body: { email },
      });
    },

    async verifyCode(email, code) {
      return getResponseData(await api.POST('/auth/verify', { body: { email, code } })).token;
    },

    async signOut(token) {
      await api.POST('/auth/sign-out', { headers: buildAuthorization(token) });
    },

    async deleteAccount(token) {
      await api.DELETE('/account', { headers: buildAuthorization(token) });
    },

    async countLivePriceLists(token) {
      return getResponseData(await api.GET('/lists', { headers: buildAuthorization(token) })).lists
        .length;
    },

    async listBackups(token, { signal } = {}) {
      return getResponseData(
        await api.GET('/backups', { headers: buildAuthorization(token), signal }),
      ).revisions;
    },

    async uploadSnapshot(token, path, expectedRevision, options) {
      const headers = {
        ...buildAuthorization(token),
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
        ...(expectedRevision === null
          ? { 'If-None-Match': '*' }
          : { 'If-Match': `"${expectedRevision}"` }),
      };
      const { status, body } = await sendTransfer(
        network,
        { ...options, headers, isUpload: true },
        (transferOptions) => files.upload(path, `${serverUrl}/backup`, transferOptions),
      );
      return parseReceipt(status, body);
    },

    downloadBackup: (token, revision, path, options) =>
      downloadFile(token, `/backups/${revision}`, path, options),

    async hasPhoto(token, key, { signal } = {}) {
      try {
        await api.HEAD('/media/{key}', {
          params: { path: { key } },
          headers: buildAuthorization(token),
          signal,
        });
        return true;
      } catch (error) {
        if (error instanceof ApiError && error.status === 404) return false;
        throw error;
      }
    },

    async uploadPhoto(token, key, options) {
      const headers = {
        ...buildAuthorization(token),
        'Content-Type': key.endsWith('.png') ? 'image/png' : 'image/jpeg',
      };
      await sendTransfer(network, { ...options, headers, isUpload: true }, (transferOptions) =>
        files.upload(photos.getPath(key), `${serverUrl}/media/${key}`, transferOptions),
      );
    },

    downloadPhoto: (token, key, options) =>
      downloadFile(token, `/media/${key}`, photos.getPath(key), options),
  };
}
