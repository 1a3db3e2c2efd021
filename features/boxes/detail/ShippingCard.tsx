import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { Box } from '../../../lib/boxes/box';
import { formatMoney } from '../../../lib/money/format';
import { formatRateEquation } from '../../rates/rateText';

function describeRate({ feeCurrency, saleCurrency, feeExchangeRate }: Box): string | null {
  if (feeCurrency === saleCurrency || feeExchangeRate === null) return null;
  const pair = { purchaseCurrency: feeCurrency, saleCurrency };
  return formatRateEquation(pair, feeExchangeRate, 'perUnit');
}

export function ShippingCard({ box, onEdit }: { box: Box; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasFee = box.shippingFee > 0;
  const fee = formatMoney(box.shippingFee, box.feeCurrency);
  return (
    <Card gap={6} title={t('boxes.detail.shipping')}>
      <ListRow
        icon="airplane-outline"
        tone="info"
        title={hasFee ? `${t('boxes.editor.fee')} ${fee}` : t('boxes.detail.addFee')}
        subtitle={(hasFee && describeRate(box)) || t('boxes.detail.feeHint')}
        onPress={onEdit}
      />
      {box.trackingNumber === null && (
        <ListRow
          icon="barcode-outline"
          tone="highlight"
          title={t('boxes.detail.addTracking')}
          subtitle={t('boxes.detail.addTrackingHint')}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
