import type { Language } from '../../locales';

export type LedgerKind = 'empty' | 'demo' | 'stress';

export interface LedgerRequest {
  kind: LedgerKind;
  language: Language;
}
