import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { listRestoreCopies, type RestoreCopy } from '../../lib/backup/restoreCopies';

export function useRestoreCopies(): UseQueryResult<RestoreCopy[]> {
  return useLedgerQuery(['restoreCopies'], (database) => database.read(listRestoreCopies));
}
