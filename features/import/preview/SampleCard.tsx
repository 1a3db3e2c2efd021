import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { Avatar, Thumbnail } from '../../../components/Tile';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { ImportPreview } from '../../../lib/import/previewImport';
import type { ContactRecord, OrderRecord, ProductRecord } from '../../../lib/import/types';
import { formatMoney } from '../../../lib/money/format';
import { calculateOrderTotals } from '../../../lib/orders/totals';

const SAMPLE_COUNT = 3;
const TILE_SIZE = 38;

function OrderSample({ order }: { order: OrderRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { sale, itemCount } = calculateOrderTotals(order);
  return (
    <ListRow
      leading={<Avatar name={order.customer.name} size={TILE_SIZE} />}
      title={order.customer.name}
      subtitle={`${formatDate(order.orderDate)} · ${t('common.itemCount', { count: itemCount })}`}
      trailing={
        <Text variant="amount" color="primary">
          {formatMoney(sale, order.saleCurrency)}
        </Text>
      }
    />
  );
}

function ProductSample({
  product,
  currency,
}: {
  product: ProductRecord;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const { name, purchasePrice, purchaseCurrency, retailPrice } = product;
  return (
    <ListRow
      leading={<Thumbnail name={name} size={TILE_SIZE} />}
      title={name}
      subtitle={
        purchasePrice === null
          ? null
          : t('products.cost', { amount: formatMoney(purchasePrice, purchaseCurrency) })
      }
      value={retailPrice === null ? t('import.preview.noPrice') : undefined}
      trailing={
        retailPrice !== null && (
          <Text variant="amount" color="primary">
            {formatMoney(retailPrice, currency)}
          </Text>
        )
      }
    />
  );
}

function ContactSample({
  contact: { name, phone, agentLevel },
}: {
  contact: ContactRecord;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={name} size={TILE_SIZE} />}
      title={name}
      subtitle={phone}
      value={agentLevel === null ? undefined : t('common.level', { level: agentLevel })}
    />
  );
}

function renderSamples({ kind, plan, options }: ImportPreview): ReactElement[] {
  if (kind === 'orders') {
    return plan.orders
      .slice(0, SAMPLE_COUNT)
      .map(({ record }) => <OrderSample key={record.rowNumber} order={record} />);
  }
  if (kind === 'products') {
    return plan.products
      .slice(0, SAMPLE_COUNT)
      .map((product) => (
        <ProductSample key={product.rowNumber} product={product} currency={options.saleCurrency} />
      ));
  }
  return plan.contacts
    .slice(0, SAMPLE_COUNT)
    .map((contact) => <ContactSample key={contact.rowNumber} contact={contact} />);
}

/** The first records as the ledger will hold them, which exposes a wrong column or encoding. */
export function SampleCard({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { t } = useTranslation();
  const samples = renderSamples(preview);
  return samples.length === 0 ? null : <Card title={t('import.preview.sample')}>{samples}</Card>;
}
