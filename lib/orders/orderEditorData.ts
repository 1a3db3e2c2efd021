import { getContact } from '../contacts/contactQueries';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { getProducts } from '../products/productQueries';
import { listDefaultRates } from '../rates/rates';
import { getSettings } from '../settings/settings';
import { getOrderCopy, type CurrentPricesOffer } from './copyOrder';
import { getOrder } from './getOrder';
import type { PrefillContext } from './linePrefill';
import type { Order } from './order';
import {
  buildDraftContact,
  buildEmptyDraft,
  buildOrderDraft,
  fillBlankRates,
  type OrderDraft,
} from './orderDraft';

/** What the editor opens. With no field set, it is a new order. */
export interface OrderEditorSource {
  orderId?: string;
  copyFromId?: string;
  contactId?: string;
  /** Input to continue from. It takes precedence over the other fields. */
  resumedDraft?: OrderDraft;
}

interface DraftOrigin {
  draft: OrderDraft;
  /** Null for a new order. */
  savedOrder: Order | null;
  offer: CurrentPricesOffer | null;
}

export interface OrderEditorData extends DraftOrigin {
  prefillContext: PrefillContext;
}

/** A stored draft can outlive its contact, through a deletion or a restore. */
async function resumeDraft(database: Database, draft: OrderDraft): Promise<DraftOrigin> {
  const contact = draft.contact && (await getContact(database, draft.contact.id));
  return {
    draft: { ...draft, contact: contact && buildDraftContact(contact) },
    savedOrder: await getOrder(database, draft.id),
    offer: null,
  };
}

async function editOrder(database: Database, orderId: string): Promise<DraftOrigin> {
  const order = await getOrder(database, orderId);
  if (!order) throw new LedgerError('orderNotFound', `no order with id ${orderId}`);
  const photoKeys = order.lines.map((line) => line.photoKey);
  const draft = buildOrderDraft(order, {
    contact: order.contact,
    photoKeys,
    baseUpdatedAt: order.updatedAt,
  });
  return { draft, savedOrder: order, offer: null };
}

async function copyOrder(database: Database, orderId: string): Promise<DraftOrigin> {
  const { input, offer } = await getOrderCopy(database, orderId);
  const products = await getProducts(
    database,
    input.lines.map((line) => line.productId),
  );
  const draft = buildOrderDraft(input, {
    contact: await getContact(database, input.contactId),
    photoKeys: products.map((product) => product.photoKey),
    baseUpdatedAt: null,
  });
  return { draft, savedOrder: null, offer };
}

async function loadDraftOrigin(
  database: Database,
  source: OrderEditorSource,
  saleCurrency: string,
): Promise<DraftOrigin> {
  if (source.resumedDraft) return resumeDraft(database, source.resumedDraft);
  if (source.orderId) return editOrder(database, source.orderId);
  if (source.copyFromId) return copyOrder(database, source.copyFromId);
  const contact = source.contactId ? await getContact(database, source.contactId) : null;
  return { draft: buildEmptyDraft(saleCurrency, contact), savedOrder: null, offer: null };
}

export async function loadOrderEditorData(
  database: Database,
  source: OrderEditorSource,
): Promise<OrderEditorData> {
  const { saleCurrency: currentSaleCurrency } = await getSettings(database);
  const origin = await loadDraftOrigin(database, source, currentSaleCurrency);
  const rates = await listDefaultRates(database);
  return {
    ...origin,
    draft: fillBlankRates(origin.draft, rates),
    prefillContext: { saleCurrency: origin.draft.saleCurrency, currentSaleCurrency, rates },
  };
}
