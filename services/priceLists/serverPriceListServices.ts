import type { PriceListSummary, SharedPriceList } from '../../lib/priceLists/priceList';
import type { AgentLevel } from '../../lib/products/product';
import { createApiClient, getResponseData } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import type { components } from '../api/schema.gen';
import { sendTransfer } from '../api/sendRequest';
import type { GeneralServices } from '../generalServices';
import type { PriceListServices } from './priceListServices';
import { watchSocket } from './watchSocket';

type Schemas = components['schemas'];

/** A key becomes part of a file name. */
const PHOTO_KEY_PATTERN = /^[\w-]+(\.[a-z]+)?$/;

function parseSummary({
  code,
  url,
  level,
  title,
  currency,
  itemCount,
  updatedAt,
}: Schemas['PriceListSummary']): PriceListSummary {
  return {
    code,
    url,
    level: level as AgentLevel,
    title,
    currency,
    itemCount,
    publishedAt: Date.parse(updatedAt),
  };
}

function parseList(
  { code, title, currency, updatedAt, items }: Schemas['PriceList'],
  entityTag: string | null,
): SharedPriceList {
  return {
    code,
    title,
    currency,
    entityTag,
    updatedAt: Date.parse(updatedAt),
    items: items.map(({ name, price, photoKey }) => ({
      name,
      price,
      photoKey: photoKey && PHOTO_KEY_PATTERN.test(photoKey) ? photoKey : null,
    })),
  };
}

function convertNotFound(error: unknown): null {
  if (error instanceof ApiError && error.status === 404) return null;
  throw error;
}

/** A 404 without the server's error code comes from a proxy, and leaves the owner's list live. */
function convertMissingList(error: unknown): null {
  if (error instanceof ApiError && error.code === 'not_found') return null;
  throw error;
}

function buildHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createServerPriceListServices(base: GeneralServices): PriceListServices {
  const { files, network, serverUrl } = base;
  const api = createApiClient(base);
  return {
    async publishList(token, body) {
      return parseSummary(
        getResponseData(await api.POST('/lists', { headers: buildHeaders(token), body })),
      );
    },

    async republishList(token, code, body) {
      const result = await api
        .PUT('/lists/{code}', { params: { path: { code } }, headers: buildHeaders(token), body })
        .catch(convertMissingList);
      return result && parseSummary(getResponseData(result));
    },

    async revokeList(token, code) {
      await api
        .DELETE('/lists/{code}', { params: { path: { code } }, headers: buildHeaders(token) })
        .catch(convertMissingList);
    },

    async fetchOwnLists(token) {
      return getResponseData(await api.GET('/lists', { headers: buildHeaders(token) })).lists.map(
        parseSummary,
      );
    },

    async fetchList(code, cachedList, signal) {
      const header = { 'If-None-Match': cachedList?.entityTag ?? undefined };
      const result = await api
        .GET('/lists/{code}', { params: { path: { code }, header }, signal })
        .catch(convertNotFound);
      if (!result) return null;
      if (cachedList && result.response.status === 304) return cachedList;
      return parseList(getResponseData(result), result.response.headers.get('ETag'));
    },

    async downloadPhoto(code, photoKey, path) {
      await sendTransfer(network, {}, (options) =>
        files.download(`${serverUrl}/lists/${code}/media/${photoKey}`, path, options),
      );
    },

    watchList: (code, onChange) =>
      watchSocket(`${serverUrl.replace(/^http/, 'ws')}/lists/${code}/events`, onChange),
  };
}
