import {
  AUTOMATIC_INTERVAL_MS,
  isAutomaticBackupDue,
  isReminderDue,
  REMINDER_DELAY_MS,
} from './backupPolicy';

const EMAIL = 'seller@example.com';
const BACKUP_AT = Date.parse('2027-01-10T10:00:00Z');
const EMPTY_COUNTS = { orders: 0, products: 0, contacts: 0, boxes: 0 };
const CHANGED_STATE = {
  changeCount: 5,
  firstUnbackedChangeAt: BACKUP_AT,
  base: { email: EMAIL, revision: 1, updatedAt: '2027-01-10T10:00:00Z' },
  pendingUpload: null,
  recordCounts: { ...EMPTY_COUNTS, orders: 1 },
};

test.each([
  ['an hour after the last backup', {}, AUTOMATIC_INTERVAL_MS, true],
  ['within the hour', {}, AUTOMATIC_INTERVAL_MS - 1, false],
  ['with the clock set back a day', {}, -24 * AUTOMATIC_INTERVAL_MS, true],
  ['before the first backup', { base: null }, 0, true],
  ['without changes', { firstUnbackedChangeAt: null }, AUTOMATIC_INTERVAL_MS, false],
  ['for an empty ledger', { recordCounts: EMPTY_COUNTS }, AUTOMATIC_INTERVAL_MS, false],
])('isAutomaticBackupDue %s', (_name, overrides, elapsedMs, expected) => {
  expect(
    isAutomaticBackupDue({ ...CHANGED_STATE, ...overrides }, EMAIL, BACKUP_AT + elapsedMs),
  ).toBe(expected);
});

test.each([
  ['a week after the first unbacked change', {}, REMINDER_DELAY_MS, true],
  ['within the week', {}, REMINDER_DELAY_MS - 1, false],
  ['without changes', { firstUnbackedChangeAt: null }, REMINDER_DELAY_MS, false],
  ['for an empty ledger', { recordCounts: EMPTY_COUNTS }, REMINDER_DELAY_MS, false],
])('isReminderDue %s', (_name, overrides, elapsedMs, expected) => {
  expect(isReminderDue({ ...CHANGED_STATE, ...overrides }, BACKUP_AT + elapsedMs)).toBe(expected);
});
