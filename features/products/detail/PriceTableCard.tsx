import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { Notice } from '../../../components/Notice';
import { ProfitText } from '../../../components/ProfitText';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../lib/money/format';
import { comparePriceWithCost } from '../../../lib/products/priceComparison';
import { convertPurchasePrice, getPriceForLevel } from '../../../lib/products/pricing';
import { PRICE_LEVELS, type PriceLevel, type Product } from '../../../lib/products/product';
import { findDefaultRate, type DefaultRate } from '../../../lib/rates/rates';
import { MissingRateNotice } from '../../rates/MissingRateNotice';
import { MarginBadge } from '../MarginBadge';
import { describePrice, describePriceLevel } from '../productText';

interface PriceTableCardProps {
  product: Product;
  rates: readonly DefaultRate[];
  saleCurrency: string;
}

function CostRow({ product, rates, saleCurrency }: PriceTableCardProps): ReactElement {
  const { t } = useTranslation();
  const { purchasePrice, purchaseCurrency } = product;
  if (purchasePrice === null) return <Notice message={t('products.detail.costMissing')} />;
  const cost = convertPurchasePrice(product, rates, saleCurrency);
  const amount = formatMoney(purchasePrice, purchaseCurrency);
  const rate = findDefaultRate(rates, purchaseCurrency, saleCurrency);
  return (
    <>
      <Row accessible>
        <Column grow>
          <Text variant="label">{t('common.cost')}</Text>
          {purchaseCurrency !== saleCurrency && rate !== null && (
            <Text variant="caption" color="muted">
              {t('products.detail.conversion', { amount, rate })}
            </Text>
          )}
        </Column>
        <Text variant="amount">{cost === null ? amount : formatMoney(cost, saleCurrency)}</Text>
      </Row>
      {cost === null && <MissingRateNotice pair={{ purchaseCurrency, saleCurrency }} />}
    </>
  );
}

interface PriceRowProps extends Omit<PriceTableCardProps, 'rates'> {
  level: PriceLevel;
  cost: number | null;
}

function PriceRow({ product, level, cost, saleCurrency }: PriceRowProps): ReactElement {
  const { t } = useTranslation();
  const { price, retailFallback } = getPriceForLevel(product, level);
  const comparison = retailFallback ? null : comparePriceWithCost(price, cost);
  const isOwnPrice = price !== null && !retailFallback;
  return (
    <Row accessible wrap gap={6} style={styles.row}>
      <Text variant="detail" weight="medium" style={styles.level}>
        {describePriceLevel(level, t)}
      </Text>
      {retailFallback && (
        <Text variant="caption" color="muted">
          {t('products.retailFallback')}
        </Text>
      )}
      {comparison && (
        <>
          <MarginBadge price={price} cost={cost} />
          <ProfitText profit={comparison.profit} currency={saleCurrency} weight="medium" />
        </>
      )}
      <Text
        variant="label"
        weight={isOwnPrice ? 'bold' : 'regular'}
        color={isOwnPrice ? 'primary' : 'muted'}
        style={styles.price}
      >
        {describePrice(price, saleCurrency, t)}
      </Text>
    </Row>
  );
}

/** The cost above the price, margin and profit of retail and each agent level. */
export function PriceTableCard({
  product,
  rates,
  saleCurrency,
}: PriceTableCardProps): ReactElement {
  const { t } = useTranslation();
  const cost = convertPurchasePrice(product, rates, saleCurrency);
  return (
    <Card title={t('products.detail.prices')} gap={10}>
      <CostRow product={product} rates={rates} saleCurrency={saleCurrency} />
      <Divider />
      <Column gap={6}>
        {PRICE_LEVELS.map((level) => (
          <PriceRow
            key={level}
            product={product}
            level={level}
            cost={cost}
            saleCurrency={saleCurrency}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 24 },
  level: { minWidth: 62 },
  price: { marginLeft: 'auto' },
});
