import { addBox, createTestDatabase } from '../../dev/testing/ledger';
import { incrementBoxName, suggestBoxName } from './boxName';

test.each([
  ['Tokyo box 12', 'Tokyo box 13'],
  ['东京第 9 箱', '东京第 10 箱'],
  ['2027-007', '2027-008'],
  ['Tokyo', null],
])('the box after %j is %j', (name, expected) => {
  expect(incrementBoxName(name)).toBe(expected);
});

test('the suggestion counts the boxes when the newest has no number', async () => {
  const database = await createTestDatabase();
  await addBox(database, { name: 'Osaka' });
  expect(await suggestBoxName(database, (number) => `Box ${number}`)).toBe('Box 2');
});
