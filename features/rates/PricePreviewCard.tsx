import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { tryConvertAmount } from '../../lib/money/conversion';
import { formatMoney } from '../../lib/money/format';
import type { SaleCurrencyChange, SaleCurrencyPreview } from '../../lib/settings/saleCurrency';

export function PricePreviewCard({
  preview,
  saleCurrency,
  exchangeRate,
}: SaleCurrencyChange & { preview: SaleCurrencyPreview }): ReactElement {
  const { t } = useTranslation();
  const conversion = {
    fromCurrency: preview.previousCurrency,
    toCurrency: saleCurrency,
    exchangeRate,
  };
  return (
    <Card title={t('rates.change.preview')} gap={10}>
      {preview.examples.map(({ productId, name, oldPrice }) => {
        const newPrice = tryConvertAmount(oldPrice, conversion);
        const oldText = formatMoney(oldPrice, preview.previousCurrency);
        const newText = newPrice === null ? '—' : formatMoney(newPrice, saleCurrency);
        return (
          <Row
            key={productId}
            wrap
            gap={2}
            accessible
            aria-label={t('rates.change.previewRow', {
              name,
              oldPrice: oldText,
              newPrice: newText,
            })}
          >
            <Text variant="detail" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Row gap={6} wrap justify="flex-end" style={styles.prices}>
              <Text variant="detail" color="muted">
                {oldText}
              </Text>
              <Icon name="arrow-forward" size={13} color="muted" />
              <Text
                variant="detail"
                weight="semibold"
                color="primary"
                align="right"
                style={styles.newPrice}
              >
                {newText}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: 100, minWidth: 0 },
  newPrice: { minWidth: 82 },
  prices: { flexShrink: 1, marginLeft: 'auto' },
});
