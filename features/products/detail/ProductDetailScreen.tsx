import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DetailListHeader } from '../../../components/layout/DetailListHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Notice } from '../../../components/Notice';
import { showMenu } from '../../../components/overlays/menuStore';
import { EmptyNote } from '../../../components/states/EmptyNote';
import { NotFoundState } from '../../../components/states/NotFoundState';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useSettings } from '../../../hooks/useSettings';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { getProduct } from '../../../lib/products/productQueries';
import { getProductSales } from '../../../lib/products/productTotals';
import { listDefaultRates } from '../../../lib/rates/rates';
import { OrderList } from '../../orders/list/OrderList';
import { useProductActions } from '../useProductActions';
import { PriceTableCard } from './PriceTableCard';
import { ProductSummaryCard } from './ProductSummaryCard';

export function ProductDetailScreen({
  route,
}: StaticScreenProps<{ productId: string }>): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const navigation = useStackNavigation();
  const { saleCurrency } = useSettings();
  const { setArchived, buildMenuItems } = useProductActions();
  const { productId } = route.params;
  const query = useLedgerQuery(['productDetail', productId], async (database) => {
    const [product, sales, rates] = await Promise.all([
      getProduct(database, productId),
      getProductSales(database, productId),
      listDefaultRates(database),
    ]);
    return product && { product, sales, rates };
  });

  if (!query.data || query.isError) {
    return (
      <ScrollScreen title={t('products.detail.title')}>
        {query.data === null ? (
          <NotFoundState record="product" />
        ) : (
          <QueryFallback query={query} rowCount={3} />
        )}
      </ScrollScreen>
    );
  }

  const { product, sales, rates } = query.data;
  return (
    <Screen
      title={product.name}
      subtitle={t('products.detail.updated', { date: formatDay(product.updatedAt) })}
      actions={[
        {
          icon: 'ellipsis-horizontal',
          label: t('common.more'),
          onPress: () =>
            showMenu({ title: product.name, items: buildMenuItems(product, navigation.goBack) }),
        },
      ]}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            icon="calculator-outline"
            label={t('products.detail.calculator')}
            onPress={() => navigation.navigate('Calculator', { productId })}
          />
          <Button
            grow
            icon="create-outline"
            label={t('products.editor.editTitle')}
            onPress={() => navigation.navigate('ProductEditor', { productId })}
          />
        </>
      }
    >
      <OrderList
        filter={{ productId }}
        header={
          <DetailListHeader listTitle={t('products.detail.history')}>
            <ProductSummaryCard product={product} sales={sales} />
            {product.archived && (
              <Notice
                tone="warning"
                icon="archive-outline"
                message={t('products.detail.archivedNotice')}
                action={{ label: t('common.restore'), onPress: () => setArchived(product, false) }}
              />
            )}
            <PriceTableCard product={product} rates={rates} saleCurrency={saleCurrency} />
          </DetailListHeader>
        }
        empty={<EmptyNote icon="receipt-outline" message={t('products.detail.noOrders')} />}
      />
    </Screen>
  );
}
