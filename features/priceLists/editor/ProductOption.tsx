import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableCard } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { Column, Row } from '../../../components/layout/Stack';
import { ProductPhoto } from '../../../components/ProductPhoto';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../lib/money/format';
import { getPriceForLevel } from '../../../lib/products/pricing';
import type { AgentLevel, Product } from '../../../lib/products/product';

interface ProductOptionProps {
  product: Product;
  level: AgentLevel;
  currency: string;
  isSelected: boolean;
  onToggle: (productId: string) => void;
}

export const ProductOption = memo(function ProductOption({
  product,
  level,
  currency,
  isSelected,
  onToggle,
}: ProductOptionProps): ReactElement {
  const { t } = useTranslation();
  const { price, retailFallback } = getPriceForLevel(product, level);
  return (
    <PressableCard isSelected={isSelected} onPress={() => onToggle(product.id)}>
      <Row gap={12}>
        <ProductPhoto name={product.name} photoKey={product.photoKey} size={48} />
        <Column grow>
          <Text variant="label" numberOfLines={2}>
            {product.name}
          </Text>
          {price === null ? (
            <Text variant="caption" color="muted">
              {t('priceLists.editor.noPrice')}
            </Text>
          ) : (
            <Text variant="amount" color="primary">
              {formatMoney(price, currency)}
            </Text>
          )}
          {retailFallback && (
            <Text variant="caption" color="warning">
              {t('priceLists.editor.retailFallback', { level })}
            </Text>
          )}
        </Column>
        <CheckMark isChecked={isSelected} />
      </Row>
    </PressableCard>
  );
});
