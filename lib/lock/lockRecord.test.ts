import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { addFailure, createLockRecord, getRemainingCooldown, matchesPattern } from './lockRecord';

const { sha256 } = nodeCrypto;
const PATTERN = [0, 3, 4, 8];
const NOW = 1_800_000_000_000;

async function createFailedRecord(failureCount) {
  let record = await createLockRecord(PATTERN, 'salt', sha256);
  for (let index = 0; index < failureCount; index += 1) record = addFailure(record, NOW);
  return record;
}

test('a record matches its own pattern and not the reverse', async () => {
  const record = await createLockRecord(PATTERN, 'salt', sha256);
  expect(await matchesPattern(record, PATTERN, sha256)).toBe(true);
  expect(await matchesPattern(record, [8, 4, 3, 0], sha256)).toBe(false);
});

test('the hash depends on the salt', async () => {
  const first = await createLockRecord(PATTERN, 'first', sha256);
  const second = await createLockRecord(PATTERN, 'second', sha256);
  expect(first.hash).not.toBe(second.hash);
});

test.each([
  [4, 0],
  [5, 30_000],
  [9, 0],
  [10, 30_000],
])('%i failures leave a cool-down of %i ms', async (failureCount, expected) => {
  expect(getRemainingCooldown(await createFailedRecord(failureCount), NOW)).toBe(expected);
});

test('a clock that was set back a day does not lengthen the cool-down', async () => {
  expect(getRemainingCooldown(await createFailedRecord(5), NOW - 86_400_000)).toBe(30_000);
});
