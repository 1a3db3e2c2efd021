import { Directory, File } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { createNodeStorage } from '../../dev/node/nodeStorage';
import { deviceFiles } from './deviceFiles';

const nodeStorage = createNodeStorage();
afterAll(() => nodeStorage.dispose());

const toBytes = (...values) => new Uint8Array(values);

// The same cases run on the stand-in that screen tests use, so that the two cannot drift apart.
describe.each([
  ['expo-file-system', deviceFiles],
  ['the Node stand-in', nodeStorage.files],
])('%s', (_name, files) => {
  const readValues = async (path, range?) => Array.from(await files.readBytes(path, range));

  afterEach(() => files.delete('documents/test'));

  test('a write creates parent directories and replaces longer content', async () => {
    await files.writeBytes('documents/test/nested/a', toBytes(1, 2, 3));
    await files.writeBytes('documents/test/nested/a', toBytes(9));
    expect(await readValues('documents/test/nested/a')).toEqual([9]);
  });

  test('appends create the file and keep their order', async () => {
    await files.appendBytes('documents/test/a', toBytes(1, 2));
    await files.appendBytes('documents/test/a', toBytes(3));
    expect(await readValues('documents/test/a')).toEqual([1, 2, 3]);
    expect(await files.getSize('documents/test/a')).toBe(3);
  });

  test('a range is shortened at the end of the file', async () => {
    await files.writeBytes('documents/test/a', toBytes(1, 2, 3));
    expect(await readValues('documents/test/a', { offset: 1, length: 10 })).toEqual([2, 3]);
    expect(await readValues('documents/test/a', { offset: 3, length: 10 })).toEqual([]);
  });

  test('list returns file names as they were written', async () => {
    await files.writeBytes('documents/test/订单 #1.xlsx', toBytes(1));
    expect(await files.list('documents/test')).toEqual(['订单 #1.xlsx']);
  });

  test('a missing directory lists nothing', async () => {
    expect(await files.list('documents/test')).toEqual([]);
  });

  test('a move replaces its destination across roots', async () => {
    await files.writeBytes('cache/a', toBytes(1));
    await files.writeBytes('documents/test/b', toBytes(2));
    await files.move('cache/a', 'documents/test/b');
    expect(await readValues('documents/test/b')).toEqual([1]);
    expect(await files.exists('cache/a')).toBe(false);
  });

  test('reading a missing file rejects', async () => {
    await expect(files.readBytes('documents/test/a')).rejects.toBeDefined();
  });
});

test('a directory is listed off the JavaScript thread', async () => {
  await deviceFiles.writeBytes('documents/photos/a.jpg', toBytes(1));
  jest.mocked(readDirectoryAsync).mockResolvedValueOnce(['a.jpg']);
  const listSynchronously = jest.spyOn(Directory.prototype, 'list');
  expect(await deviceFiles.list('documents/photos')).toEqual(['a.jpg']);
  expect(listSynchronously).not.toHaveBeenCalled();
});

test('an upload is a foreground PUT that reports progress and lower-case headers', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 1, totalBytes: 2 });
    return { status: 429, headers: { 'Retry-After': '7' }, body: '{}' };
  });
  const onProgress = jest.fn();

  const response = await deviceFiles.upload('cache/a', 'https://tallybox.test', { onProgress });

  expect(upload.mock.calls[0][1]).toMatchObject({ httpMethod: 'PUT', sessionType: 'foreground' });
  expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 1, totalBytes: 2 });
  expect(response).toEqual({ status: 429, headers: { 'retry-after': '7' }, body: '{}' });
});
