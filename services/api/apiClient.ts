import createClient, { type Client } from 'openapi-fetch';

import type { GeneralServices } from '../generalServices';
import { ApiError, createServerError } from './apiError';
import type { paths } from './schema.gen';
import { sendRequest } from './sendRequest';

export type ApiClient = Client<paths>;

/** Creates a client whose calls reject with an `ApiError` unless the status is below 400. */
export function createApiClient({
  serverUrl,
  network,
}: Pick<GeneralServices, 'serverUrl' | 'network'>): ApiClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    fetch: (request) =>
      sendRequest(network, request.signal, (signal) => fetchBufferedResponse(request, signal)),
  });
}

/** Returns the body of a response that must have one. */
export function getResponseData<Data>(result: { data?: Data; response: Response }): Data {
  if (result.data === undefined) throw new ApiError('server', { status: result.response.status });
  return result.data;
}

/** Reads the body before returning, so that the timeout also covers a body that stalls. */
async function fetchBufferedResponse(request: Request, signal: AbortSignal): Promise<Response> {
  const response = await fetch(request, { signal });
  const { status, headers } = response;
  const body = await response.text();
  // On Android, an abort resolves `text` with the part of the body that has arrived.
  if (signal.aborted) throw new Error('request aborted while its body was being read');
  if (status >= 400) throw createServerError(status, body, headers.get('Retry-After'));
  return new Response(body === '' ? null : body, { status, headers });
}
