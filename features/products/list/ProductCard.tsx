import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout/Stack';
import { ProductPhoto } from '../../../components/ProductPhoto';
import { Text } from '../../../components/Text';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatMoney } from '../../../lib/money/format';
import { convertPurchasePrice, getPriceForLevel } from '../../../lib/products/pricing';
import type { PriceLevel, Product } from '../../../lib/products/product';
import type { DefaultRate } from '../../../lib/rates/rates';
import { MarginBadge } from '../MarginBadge';
import { describePrice, describePriceLevel, describePurchasePrice } from '../productText';
import { useProductMenu } from './useProductMenu';

interface ProductCardProps {
  product: Product;
  level: PriceLevel;
  rates: readonly DefaultRate[];
  saleCurrency: string;
}

const PHOTO_SIZE = 68;

/** A product's cost beside its price at `level`. */
export const ProductCard = memo(function ProductCard({
  product,
  level,
  rates,
  saleCurrency,
}: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openProductMenu = useProductMenu(level, saleCurrency);
  const { price, retailFallback } = getPriceForLevel(product, level);
  const cost = convertPurchasePrice(product, rates, saleCurrency);
  const isConverted = product.purchasePrice !== null && product.purchaseCurrency !== saleCurrency;
  return (
    <PressableCard
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      onLongPress={() => openProductMenu(product)}
    >
      <Row gap={12} align="flex-start">
        <ProductPhoto name={product.name} photoKey={product.photoKey} size={PHOTO_SIZE} />
        <Column grow gap={4} justify="space-between" style={styles.details}>
          <Row gap={8} align="flex-start">
            <Text variant="label" numberOfLines={2} style={styles.grow}>
              {product.name}
              <Text variant="caption" color="muted">
                {` ${product.initials.toUpperCase()}`}
              </Text>
            </Text>
            <MarginBadge price={price} cost={cost} />
          </Row>
          <Row wrap gap={4} align="flex-end">
            <Column gap={2} style={styles.shrink}>
              <Text variant="caption" color="muted">
                {describePurchasePrice(product, t)}
              </Text>
              {isConverted && (
                <Text
                  variant="detail"
                  weight={cost === null ? 'medium' : 'semibold'}
                  color={cost === null ? 'warning' : 'text'}
                >
                  {cost === null
                    ? t('products.noRate', { currency: product.purchaseCurrency })
                    : formatMoney(cost, saleCurrency)}
                </Text>
              )}
            </Column>
            <Column align="flex-end" style={styles.price}>
              <Text
                variant="caption"
                weight={retailFallback ? 'medium' : 'regular'}
                color={retailFallback ? 'warning' : 'muted'}
              >
                {retailFallback ? t('products.retailFallback') : describePriceLevel(level, t)}
              </Text>
              <Text
                variant="amount"
                weight={price === null ? 'medium' : 'bold'}
                color={price === null ? 'muted' : 'primary'}
              >
                {describePrice(price, saleCurrency, t)}
              </Text>
            </Column>
          </Row>
          {product.stockNote !== null && (
            <Row gap={4}>
              <Icon name="cube-outline" size={13} color="muted" />
              <Text variant="caption" color="muted" numberOfLines={1} style={styles.grow}>
                {product.stockNote}
              </Text>
            </Row>
          )}
        </Column>
      </Row>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  details: { minHeight: PHOTO_SIZE },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  price: { flexShrink: 1, marginLeft: 'auto' },
});
