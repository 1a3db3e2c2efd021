import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { listDefaultRates, type DefaultRate } from '../../lib/rates/rates';

export function useDefaultRates(): UseQueryResult<DefaultRate[]> {
  return useLedgerQuery(['defaultRates'], listDefaultRates);
}
