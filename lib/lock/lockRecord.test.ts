import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { addFailure, createLockRecord, isCoolingDown, matchesPattern } from './lockRecord';

const { sha256 } = nodeCrypto;
const PATTERN = [0, 3, 4, 8];

async function createFailedRecord(failureCount) {
  let record = await createLockRecord(PATTERN, 'salt', sha256);
  for (let index = 0; index < failureCount; index += 1) record = addFailure(record);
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
  [4, false],
  [5, true],
  [9, false],
  [10, true],
])('after %i failures, isCoolingDown is %s', async (failureCount, expected) => {
  expect(isCoolingDown(await createFailedRecord(failureCount))).toBe(expected);
});
