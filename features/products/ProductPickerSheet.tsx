import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { ProductPhoto } from '../../components/ProductPhoto';
import { SearchableList } from '../../components/SearchableList';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { usePagedLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSettings } from '../../hooks/useSettings';
import type { Product } from '../../lib/products/product';
import { listProductChoices } from '../../lib/products/productChoices';
import { describePrice, describePurchasePrice } from './productText';

interface ProductChoicesProps {
  onSelect: (product: Product) => void;
}

function ProductChoices({ onSelect }: ProductChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { saleCurrency } = useSettings();
  const [searchText, setSearchText] = useState('');
  const query = usePagedLedgerQuery(
    ['productChoices', searchText],
    (database, cursor: number | null) => listProductChoices(database, searchText, cursor),
  );
  return (
    <SearchableList
      placeholder={t('products.search')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      query={query}
      keyExtractor={(product) => product.id}
      empty={
        searchText.trim() === '' ? (
          <EmptyState
            icon="pricetags-outline"
            title={t('products.empty.title')}
            message={t('products.empty.pickerMessage')}
          />
        ) : (
          <NoMatchState onClear={() => setSearchText('')} />
        )
      }
      renderItem={({ item: product }) => (
        <ListRow
          leading={<ProductPhoto name={product.name} photoKey={product.photoKey} />}
          title={product.name}
          subtitle={describePurchasePrice(product, t)}
          value={describePrice(product.retailPrice, saleCurrency, t)}
          trailing={null}
          onPress={() => onSelect(product)}
        />
      )}
    />
  );
}

/** Chooses an active product. It closes itself before it calls `onSelect`. */
export function ProductPickerSheet({
  title,
  onSelect,
  onClose,
}: ProductChoicesProps & { title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet isTall title={title} onClose={onClose}>
      <ProductChoices
        onSelect={(product) => {
          onClose();
          onSelect(product);
        }}
      />
    </Sheet>
  );
}
