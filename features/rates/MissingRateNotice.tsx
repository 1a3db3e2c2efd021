import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { CurrencyPair } from '../../lib/rates/rates';
import { RateSheet } from './RateSheet';

/** Asks in place for the default rate that a product's margins need. */
export function MissingRateNotice({ pair }: { pair: CurrencyPair }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={t('products.detail.rateMissing', { currency: pair.purchaseCurrency })}
        action={{ label: t('products.detail.setRate'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <RateSheet pair={pair} rate={null} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
