import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { MetricRow } from '../../../components/MetricRow';
import { Notice } from '../../../components/Notice';
import { ProductPhoto } from '../../../components/ProductPhoto';
import { getProfitColor } from '../../../components/ProfitText';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../lib/money/format';
import type { Product } from '../../../lib/products/product';
import type { ProductSales } from '../../../lib/products/productTotals';

export function ProductSummaryCard({
  product,
  sales,
}: {
  product: Product;
  sales: ProductSales;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={14}>
        <ProductPhoto name={product.name} photoKey={product.photoKey} size={88} />
        <Column grow gap={4} align="flex-start">
          <Text variant="heading" selectable>
            {product.name}
          </Text>
          {product.initials !== '' && (
            <Badge icon="search" label={product.initials.toUpperCase()} />
          )}
          {product.stockNote !== null && (
            <Text variant="caption" color="muted" selectable>
              {product.stockNote}
            </Text>
          )}
        </Column>
      </Row>
      {sales.totals.map(({ saleCurrency, itemCount, sale, profit }) => (
        <Column key={saleCurrency} gap={12}>
          <Divider />
          <MetricRow
            metrics={[
              {
                label: t('products.detail.sold'),
                value: t('common.itemCount', { count: itemCount }),
              },
              { label: t('products.detail.sales'), value: formatMoney(sale, saleCurrency) },
              {
                label: t('common.profit'),
                value: formatMoney(profit, saleCurrency, { signed: true }),
                color: getProfitColor(profit),
              },
            ]}
          />
        </Column>
      ))}
      {sales.missingCostCount > 0 && (
        <Notice
          tone="warning"
          message={t('products.detail.missingCostCount', { count: sales.missingCostCount })}
        />
      )}
    </Card>
  );
}
