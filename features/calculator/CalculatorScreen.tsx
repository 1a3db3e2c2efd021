import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useInitialLedgerQuery } from '../../hooks/useLedgerQuery';
import { useServices } from '../../hooks/useServices';
import { getProduct } from '../../lib/products/productQueries';
import { listDefaultRates } from '../../lib/rates/rates';
import { CalculatorForm } from './CalculatorForm';
import { loadShares } from './storedShares';

export function CalculatorScreen({
  route,
}: StaticScreenProps<{ productId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const productId = route.params?.productId;
  const query = useInitialLedgerQuery(async (database) => ({
    initialProduct: productId ? await getProduct(database, productId) : null,
    initialShares: await loadShares(preferences),
    rates: await listDefaultRates(database),
  }));
  if (query.data) return <CalculatorForm {...query.data} />;
  return (
    <ScrollScreen title={t('calculator.title')} subtitle={t('calculator.subtitle')}>
      <QueryFallback query={query} rowCount={4} />
    </ScrollScreen>
  );
}
