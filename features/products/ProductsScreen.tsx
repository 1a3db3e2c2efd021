import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../../components/FloatingButton';
import { SearchField } from '../../components/form/SearchField';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/PagedList';
import { NoMatchState } from '../../components/states/NoMatchState';
import { useLedgerQuery, usePagedLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSettings } from '../../hooks/useSettings';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { RETAIL_LEVEL, type PriceLevel } from '../../lib/products/product';
import { countProducts, listProducts } from '../../lib/products/productQueries';
import { useDefaultRates } from '../rates/useDefaultRates';
import { ProductCard } from './list/ProductCard';
import { ProductFilterBar } from './list/ProductFilterBar';
import { ProductsEmptyState } from './list/ProductsEmptyState';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { saleCurrency } = useSettings();
  const [searchText, setSearchText] = useState('');
  const [archived, setArchived] = useState(false);
  const [level, setLevel] = useState<PriceLevel>(RETAIL_LEVEL);
  // Queries run in call order, so the rates arrive before the rows whose costs they convert.
  const { data: rates = [] } = useDefaultRates();
  const query = usePagedLedgerQuery(
    ['products', searchText, archived],
    (database, cursor: number | null) => listProducts(database, { searchText, archived }, cursor),
  );
  const { data: counts } = useLedgerQuery(['productCounts'], countProducts);

  return (
    <Screen
      leading="none"
      title={t('common.tabs.Products')}
      subtitle={
        counts &&
        (archived
          ? t('products.archivedCount', { count: counts.archived })
          : t('products.count', { count: counts.active }))
      }
      actions={[
        {
          icon: 'share-social-outline',
          label: t('products.priceLists'),
          onPress: () => navigation.navigate('PriceLists'),
        },
        {
          icon: 'settings-outline',
          label: t('common.settings'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
      accessory={
        <SearchField
          placeholder={t('products.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <ProductFilterBar
        archived={archived}
        onChangeArchived={setArchived}
        level={level}
        onChangeLevel={setLevel}
      />
      <PagedList
        hasFloatingButton
        query={query}
        resetKey={`${archived} ${searchText}`}
        keyExtractor={(product) => product.id}
        empty={
          searchText.trim() === '' ? (
            <ProductsEmptyState archived={archived} />
          ) : (
            <NoMatchState onClear={() => setSearchText('')} />
          )
        }
        renderItem={({ item: product }) => (
          <ProductCard product={product} level={level} rates={rates} saleCurrency={saleCurrency} />
        )}
      />
      <FloatingButton
        label={t('products.editor.newTitle')}
        onPress={() => navigation.navigate('ProductEditor')}
      />
    </Screen>
  );
}
