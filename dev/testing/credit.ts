import type { Database } from '../../lib/database/database';
import { applyContactCredit } from '../../lib/payments/contactCredit';
import { addPayment } from '../../lib/payments/payments';
import { addOrder } from './ledger';

/** Adds orders 1 and 2 of 100.00 each, pays 120.00 on the first and moves 20.00 to the second. */
export async function addCreditTransfer(
  database: Database,
): Promise<{ sourceId: string; destinationId: string }> {
  const { id: sourceId, contactId } = await addOrder(database);
  await addPayment(database, { orderId: sourceId, amount: 12_000, paymentDate: '2026-03-01' });
  const { id: destinationId } = await addOrder(database, { contactId });
  await applyContactCredit(database, { contactId, saleCurrency: 'CNY' });
  return { sourceId, destinationId };
}
