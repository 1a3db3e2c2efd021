import { useEffect } from 'react';

import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useServices } from '../../hooks/useServices';
import { readLastOrderNumber } from '../../lib/orders/orderCounter';
import { storeOrderNumber } from './storedOrderNumber';

/** Stores the ledger's order counter outside its file whenever the counter changes. */
export function OrderNumberRecorder(): null {
  const { preferences } = useServices();
  const { data: lastNumber } = useLedgerQuery(['lastOrderNumber'], (database) =>
    database.read(readLastOrderNumber),
  );
  useEffect(() => {
    if (lastNumber) storeOrderNumber(preferences, lastNumber).catch(console.warn);
  }, [lastNumber, preferences]);
  return null;
}
