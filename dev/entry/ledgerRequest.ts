import type { Language } from '../../locales';
import type { LedgerSize } from '../demo/generateLedger';

export type LedgerKind = 'empty' | 'demo' | 'stress';

export type LedgerRequest =
  { kind: LedgerKind; language: Language } | ({ kind: 'generated' } & LedgerSize);
