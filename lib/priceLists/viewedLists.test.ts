import { createTestDatabase } from '../../dev/testing/ledger';
import {
  getViewedList,
  listRecentLists,
  listViewedPhotos,
  MAX_VIEWED_LISTS,
  saveViewedList,
  type ViewedList,
} from './viewedLists';

function buildList(code: string, photoKeys: (string | null)[] = [null]): ViewedList {
  const items = photoKeys.map((photoKey) => ({ name: '润唇膏 "Rose"', price: 8000, photoKey }));
  return {
    code,
    title: null,
    currency: 'CNY',
    entityTag: '"1"',
    updatedAt: 1000,
    fetchedAt: 2000,
    items,
  };
}

test('a stored copy is read back unchanged', async () => {
  const database = await createTestDatabase();
  await saveViewedList(database, buildList('A'));
  expect(await getViewedList(database, 'A')).toEqual(buildList('A'));
});

test('opening a list again moves it to the top', async () => {
  const database = await createTestDatabase();
  for (const code of ['A', 'B', 'A']) await saveViewedList(database, buildList(code));
  expect((await listRecentLists(database)).map((list) => list.code)).toEqual(['A', 'B']);
});

test('the least recently opened list is evicted', async () => {
  const database = await createTestDatabase();
  for (let index = 0; index <= MAX_VIEWED_LISTS; index += 1)
    await saveViewedList(database, buildList(`L${index}`));
  expect(await listRecentLists(database)).toHaveLength(MAX_VIEWED_LISTS);
  expect(await getViewedList(database, 'L0')).toBeNull();
});

test('each photo of the stored copies is listed once', async () => {
  const database = await createTestDatabase();
  await saveViewedList(database, buildList('A', ['a.jpg', null, 'a.jpg']));
  expect(await listViewedPhotos(database)).toEqual([{ code: 'A', photoKey: 'a.jpg' }]);
});
