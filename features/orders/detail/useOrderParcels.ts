import { useTranslation } from 'react-i18next';

import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { setBoxTracking } from '../../../lib/boxes/boxWrites';
import { getRecipient, type Order } from '../../../lib/orders/order';
import { setOrderTracking } from '../../../lib/orders/orderFlags';
import { normalizeTrackingNumber } from '../../../lib/tracking/trackingNumber';
import { useOpenScanner } from '../../scanner/useOpenScanner';
import type { TrackingCardProps } from '../../tracking/TrackingCard';
import { useRefreshTracking } from '../../tracking/useRefreshTracking';

interface OrderParcels {
  /** The order's own parcel, then its box's. */
  parcels: TrackingCardProps[];
  refreshParcels: () => Promise<void>;
  scanTrackingNumber: () => void;
}

export function useOrderParcels(order: Order): OrderParcels {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const refreshTracking = useRefreshTracking();
  const openScanner = useOpenScanner();
  const { trackingNumber, box } = order;
  const parcels: TrackingCardProps[] = [];

  if (trackingNumber) {
    // A parcel that is also the box's is addressed to the box's recipient.
    const boxPhone = box?.trackingNumber === trackingNumber ? box.recipientPhone : null;
    parcels.push({
      trackingNumber,
      carrierCode: order.carrierCode,
      recipientPhone: boxPhone ?? getRecipient(order).phone,
      onChangeCarrier: (carrierCode) =>
        writeLedger((database) =>
          setOrderTracking(database, order.id, { trackingNumber, carrierCode }),
        ),
    });
  }
  if (box?.trackingNumber && box.trackingNumber !== trackingNumber) {
    parcels.push({
      title: t('orders.detail.boxParcel', { name: box.name }),
      trackingNumber: box.trackingNumber,
      carrierCode: box.carrierCode,
      recipientPhone: box.recipientPhone,
      onChangeCarrier: (carrierCode) =>
        writeLedger((database) =>
          setBoxTracking(database, box.id, { trackingNumber: box.trackingNumber, carrierCode }),
        ),
    });
  }

  return {
    parcels,
    refreshParcels: () => refreshTracking(parcels),
    scanTrackingNumber: () =>
      openScanner((text) =>
        writeLedger(
          (database) =>
            setOrderTracking(database, order.id, {
              trackingNumber: normalizeTrackingNumber(text),
              carrierCode: null,
            }),
          {
            message: t('orders.detail.numberSaved'),
            undo: (database) => setOrderTracking(database, order.id, order),
          },
        ),
      ),
  };
}
