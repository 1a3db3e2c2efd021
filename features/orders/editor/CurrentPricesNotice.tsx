import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { CurrentPricesOffer } from '../../../lib/orders/copyOrder';
import { applyCurrentPrices } from '../../../lib/orders/orderDraft';
import { USER_CHANGE, type OrderForm } from './orderForm';

/** Offers today's prices and rates on a copied order. */
export function CurrentPricesNotice({
  form,
  offer,
}: {
  form: OrderForm;
  offer: CurrentPricesOffer;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isAccepted, setIsAccepted] = useState(false);
  if (isAccepted) return null;

  function acceptOffer(): void {
    const { lines, rates } = applyCurrentPrices(form.getValues(), offer.lines);
    form.setValue('rates', rates, USER_CHANGE);
    form.setValue('lines', lines, USER_CHANGE);
    setIsAccepted(true);
  }

  const singleChange = offer.pricesChanged ? 'prices' : 'rates';
  const change = offer.pricesChanged && offer.ratesChanged ? 'both' : singleChange;
  return (
    <Notice
      icon="pricetags-outline"
      message={t(`orders.editor.offer.${change}`)}
      action={{ label: t('orders.editor.offer.accept'), onPress: acceptOffer }}
    />
  );
}
