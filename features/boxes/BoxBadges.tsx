import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/colors';
import type { Box, BoxStatus } from '../../lib/boxes/box';

export const boxAppearance: Record<BoxStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'cube-outline', tone: 'warning' },
  purchased: { icon: 'bag-check-outline', tone: 'info' },
  shipped: { icon: 'airplane-outline', tone: 'success' },
};

/** The status, and the progress of a step that only some members have completed. */
export function BoxBadges({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  const { status, orderCount: total, supplierPaidCount, shippedCount } = box;
  const isPartlyShipped = shippedCount > 0 && shippedCount < total;
  const isPartlyPurchased = supplierPaidCount > 0 && supplierPaidCount < total;
  return (
    <>
      <Badge
        tone={boxAppearance[status].tone}
        icon={status === 'open' ? 'time' : 'checkmark-circle'}
        label={t(`boxes.status.${status}`)}
      />
      {isPartlyPurchased && (
        <Badge label={t('boxes.purchasedProgress', { done: supplierPaidCount, total })} />
      )}
      {isPartlyShipped && (
        <Badge label={t('boxes.shippedProgress', { done: shippedCount, total })} />
      )}
    </>
  );
}
