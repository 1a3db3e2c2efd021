import { createFakeNetwork } from '../../dev/fakes/deviceState';
import { sendRequest, sendTransfer } from './sendRequest';

function waitForAbort(signal) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('nothing is sent while offline', async () => {
  const network = createFakeNetwork();
  network.setOnline(false);
  const send = jest.fn();
  await expect(sendRequest(network, undefined, send)).rejects.toMatchObject({ kind: 'offline' });
  expect(send).not.toHaveBeenCalled();
});

test('a failure while online means that the server is unreachable', async () => {
  const request = sendRequest(createFakeNetwork(), undefined, () => Promise.reject(new Error()));
  await expect(request).rejects.toMatchObject({ kind: 'unreachable' });
});

test('a request times out after 15 s', async () => {
  const error = sendRequest(createFakeNetwork(), undefined, waitForAbort).catch((cause) => cause);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await error).toMatchObject({ kind: 'timeout' });
});

test('an abort by the caller is not a timeout', async () => {
  const controller = new AbortController();
  const error = sendRequest(createFakeNetwork(), controller.signal, waitForAbort).catch(
    (cause) => cause,
  );
  await jest.advanceTimersByTimeAsync(1000);
  controller.abort();
  expect(await error).toMatchObject({ kind: 'cancelled' });
});

test('a transfer that makes progress outlasts the timeout', async () => {
  const response = await sendTransfer(createFakeNetwork(), {}, async ({ signal, onProgress }) => {
    for (let index = 1; index <= 5; index += 1) {
      jest.advanceTimersByTime(14_000);
      onProgress({ transferredBytes: index, totalBytes: 5 });
    }
    return { status: signal.aborted ? 500 : 200, headers: {}, body: '' };
  });
  expect(response.status).toBe(200);
});

test.each([
  [2000, 15_000],
  [200_000, 40_000],
  [9_000_000, 51_200],
])('an upload that has buffered %i bytes times out after %i ms', async (sizeBytes, timeoutMs) => {
  const onError = jest.fn();
  sendTransfer(createFakeNetwork(), { isUpload: true }, ({ signal, onProgress }) => {
    onProgress({ transferredBytes: sizeBytes, totalBytes: sizeBytes });
    return waitForAbort(signal);
  }).catch(onError);
  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.lastCall[0]).toMatchObject({ kind: 'timeout' });
});
