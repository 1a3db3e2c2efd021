import { createTestServices } from '../../dev/testing/services';
import { createServerPriceListServices } from './serverPriceListServices';

const CODE = 'ABCD2345';
const LIST = {
  code: CODE,
  title: null,
  currency: 'CNY',
  updatedAt: '2027-01-10T00:00:00Z',
  items: [{ name: 'Lip balm', price: 8000 }],
};

function createClient(status: number, body: unknown = null) {
  const requests: Request[] = [];
  globalThis.fetch = jest.fn(async (request) => {
    requests.push(request as Request);
    return new Response(body === null ? null : JSON.stringify(body), {
      status,
      headers: { ETag: '"7"' },
    });
  });
  return { requests, client: createServerPriceListServices(createTestServices()) };
}

test('a list is read without credentials', async () => {
  const { client, requests } = createClient(200, LIST);
  expect(await client.fetchList(CODE)).toMatchObject({
    entityTag: '"7"',
    items: [{ name: 'Lip balm', price: 8000, photoKey: null }],
  });
  expect(requests[0]?.headers.has('Authorization')).toBe(false);
});

test('a 304 returns the cached copy', async () => {
  const cachedList = await createClient(200, LIST).client.fetchList(CODE);
  const { client, requests } = createClient(304);
  expect(await client.fetchList(CODE, cachedList)).toBe(cachedList);
  expect(requests[0]?.headers.get('If-None-Match')).toBe('"7"');
});

test('a revoked list resolves to null', async () => {
  expect(
    await createClient(404, { code: 'not_found', message: '' }).client.fetchList(CODE),
  ).toBeNull();
});

test('a photo key that names another directory is dropped', async () => {
  const { client } = createClient(200, {
    ...LIST,
    items: [{ name: 'A', price: 1, photoKey: '../ledger.db' }],
  });
  expect((await client.fetchList(CODE))?.items[0]?.photoKey).toBeNull();
});

test('a 404 from a proxy does not count as a revocation', async () => {
  await expect(
    createClient(404, 'Not Found').client.revokeList('token', CODE),
  ).rejects.toMatchObject({ status: 404 });
});
