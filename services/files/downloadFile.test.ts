import { createFakeNetwork } from '../../dev/fakes/deviceState';
import { sendTransfer } from '../api/sendRequest';
import { deviceFiles } from './deviceFiles';
import { FileWriteError } from './fileWriteError';

const URL = 'https://tallybox.test/backup';
const PATH = 'cache/downloads/backup.json';

/** Answers the next request with `chunks`, where an Error is a connection that breaks. */
function mockResponse(status, chunks, headers = {}) {
  const read = async () => {
    const chunk = chunks.shift();
    if (chunk instanceof Error) throw chunk;
    return chunk ? { done: false, value: new Uint8Array(chunk) } : { done: true };
  };
  globalThis.fetch = async () => ({
    status,
    ok: status < 300,
    headers: new Map(Object.entries(headers)),
    text: async () => 'error body',
    body: { getReader: () => ({ read, cancel: async () => {} }) },
  });
}

const readValues = async () => Array.from(await deviceFiles.readBytes(PATH));

beforeEach(() => deviceFiles.writeBytes(PATH, new Uint8Array([7])));

test('a download writes each chunk and reports its progress', async () => {
  mockResponse(200, [[1, 2], [3]], { 'content-length': '3' });
  const onProgress = jest.fn();
  await deviceFiles.download(URL, PATH, { onProgress });
  expect(await readValues()).toEqual([1, 2, 3]);
  expect(onProgress).toHaveBeenLastCalledWith({ transferredBytes: 3, totalBytes: 3 });
});

test('the length of a compressed response is not reported as the total', async () => {
  mockResponse(200, [[1, 2, 3]], { 'content-length': '2', 'content-encoding': 'gzip' });
  const onProgress = jest.fn();
  await deviceFiles.download(URL, PATH, { onProgress });
  expect(onProgress).toHaveBeenLastCalledWith({ transferredBytes: 3, totalBytes: null });
});

test('an error response is returned and leaves the file unchanged', async () => {
  mockResponse(404, []);
  expect(await deviceFiles.download(URL, PATH)).toMatchObject({ status: 404, body: 'error body' });
  expect(await readValues()).toEqual([7]);
});

test('a broken connection leaves the old file and no partial one', async () => {
  mockResponse(200, [[1], new Error('connection reset')]);
  await expect(deviceFiles.download(URL, PATH)).rejects.toThrow('connection reset');
  expect(await readValues()).toEqual([7]);
  expect(await deviceFiles.list('cache/downloads')).toEqual(['backup.json']);
});

test('a body that ends before its Content-Length leaves the old file', async () => {
  mockResponse(200, [[1, 2]], { 'content-length': '3' });
  await expect(deviceFiles.download(URL, PATH)).rejects.toThrow('2 of 3 bytes');
  expect(await readValues()).toEqual([7]);
});

test.each(['writeBytes', 'appendBytes', 'move'])(
  'a full disk in %s is a write error and not an unreachable server',
  async (method) => {
    mockResponse(200, [[1]]);
    jest.spyOn(deviceFiles, method).mockRejectedValueOnce(new Error('No space left on device'));
    const transfer = sendTransfer(createFakeNetwork(), {}, () => deviceFiles.download(URL, PATH));
    await expect(transfer).rejects.toBeInstanceOf(FileWriteError);
  },
);
