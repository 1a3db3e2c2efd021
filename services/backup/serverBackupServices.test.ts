import { createTestServices } from '../../dev/testing/services';
import { createServerBackupServices } from './serverBackupServices';

function createClient(response) {
  const services = createTestServices();
  const upload = jest
    .spyOn(services.files, 'upload')
    .mockResolvedValue({ status: 200, headers: {}, ...response });
  return { backup: createServerBackupServices(services), upload };
}

const RECEIPT = { body: '{"revision":8,"updatedAt":"2027-01-10T10:00:00Z"}' };

test.each([
  [7, { 'If-Match': '"7"' }],
  [null, { 'If-None-Match': '*' }],
])('an upload that expects revision %s is conditional', async (expectedRevision, headers) => {
  const { backup, upload } = createClient(RECEIPT);
  await backup.uploadSnapshot('token', 'cache/snapshot', expectedRevision);
  expect(upload.mock.calls[0][2].headers).toMatchObject(headers);
});

test.each(['<html>Wi-Fi login</html>', '{}', 'null'])(
  'the response %s is not a stored backup',
  async (body) => {
    const { backup } = createClient({ body });
    await expect(backup.uploadSnapshot('token', 'cache/snapshot', null)).rejects.toMatchObject({
      kind: 'server',
    });
  },
);
