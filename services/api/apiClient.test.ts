import { createFakeNetwork } from '../../dev/fakes/deviceState';
import { createApiClient, getResponseData } from './apiClient';

function verifyCode(response) {
  globalThis.fetch = async () => response;
  const api = createApiClient({ serverUrl: 'https://tallybox.test', network: createFakeNetwork() });
  return api.POST('/auth/verify', { body: { email: 'lin@example.com', code: '123456' } });
}

test('a successful response gives its parsed body', async () => {
  expect(getResponseData(await verifyCode(new Response('{"token":"t"}')))).toEqual({ token: 't' });
});

test('an error response gives its status, code and retry delay', async () => {
  const response = new Response('{"code":"rate_limited"}', {
    status: 429,
    headers: { 'Retry-After': '90' },
  });
  await expect(verifyCode(response)).rejects.toMatchObject({
    kind: 'server',
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 90,
  });
});

test('the HTML error page of a proxy has no code', async () => {
  const response = new Response('<h1>Bad gateway</h1>', { status: 502 });
  await expect(verifyCode(response)).rejects.toMatchObject({ status: 502, code: null });
});

test('a body that is cut short by the timeout is reported as a timeout', async () => {
  jest.useFakeTimers();
  async function readPartialText() {
    jest.advanceTimersByTime(15_000);
    return '{"tok';
  }
  const response = { status: 200, headers: new Headers(), text: readPartialText };
  await expect(verifyCode(response)).rejects.toMatchObject({ kind: 'timeout' });
  jest.useRealTimers();
});
