export const LEDGER_DATABASE_NAME = 'ledger.db';
