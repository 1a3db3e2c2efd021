import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/form/Field';
import { getTextError } from '../../components/form/fieldErrors';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { ProductPhoto } from '../../components/ProductPhoto';
import { SearchableList } from '../../components/SearchableList';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { spacing } from '../../constants/theme';
import { useLedgerQuery, usePagedLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSettings } from '../../hooks/useSettings';
import { TEXT_LIMITS } from '../../lib/database/validation';
import { getPriceForLevel } from '../../lib/products/pricing';
import { RETAIL_LEVEL, type PriceLevel, type Product } from '../../lib/products/product';
import { listProductChoices } from '../../lib/products/productChoices';
import { findDuplicateProduct } from '../../lib/products/productQueries';
import { foldSearchText } from '../../lib/search/searchText';
import { describePrice, describePurchasePrice } from './productText';

interface ProductChoicesProps {
  onSelect: (product: Product) => void;
  /** The level whose prices the rows show. */
  priceLevel?: PriceLevel;
  /** Offers the typed text as the name of a new product. */
  onCreate?: (name: string) => void;
}

function CreateProductRow({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const error = getTextError(t, name, TEXT_LIMITS.name);
  const { data: duplicate } = useLedgerQuery(['duplicateProduct', name, null], (database) =>
    findDuplicateProduct(database, name),
  );
  return (
    <View style={styles.createRow}>
      <Field
        error={error}
        warning={duplicate?.archived ? t('orders.editor.archivedName') : undefined}
      >
        <ListRow
          icon="add"
          tone="warning"
          title={t('orders.editor.createProduct', { name })}
          subtitle={t('orders.editor.createProductHint')}
          trailing={null}
          onPress={error ? undefined : onPress}
        />
      </Field>
    </View>
  );
}

function ProductChoices({
  onSelect,
  onCreate,
  priceLevel = RETAIL_LEVEL,
}: ProductChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { saleCurrency } = useSettings();
  const [searchText, setSearchText] = useState('');
  const query = usePagedLedgerQuery(
    ['productChoices', searchText],
    (database, cursor: number | null) => listProductChoices(database, searchText, cursor),
  );
  const typedName = searchText.trim();
  const isNameNew =
    typedName !== '' &&
    !query.rows?.some(({ name }) => foldSearchText(name) === foldSearchText(typedName));
  const noProductsMessage = t(
    onCreate ? 'orders.editor.noProductsMessage' : 'products.empty.pickerMessage',
  );
  const noMatchState = onCreate ? <></> : <NoMatchState onClear={() => setSearchText('')} />;
  return (
    <SearchableList
      autoFocus={onCreate !== undefined}
      placeholder={t('products.search')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      query={query}
      keyExtractor={(product) => product.id}
      footer={
        onCreate && isNameNew ? (
          <CreateProductRow name={typedName} onPress={() => onCreate(typedName)} />
        ) : null
      }
      empty={
        typedName === '' ? (
          <EmptyState
            icon="pricetags-outline"
            title={t('products.empty.title')}
            message={noProductsMessage}
          />
        ) : (
          noMatchState
        )
      }
      renderItem={({ item: product }) => (
        <ListRow
          leading={<ProductPhoto name={product.name} photoKey={product.photoKey} size={38} />}
          title={product.name}
          subtitle={describePurchasePrice(product, t)}
          value={describePrice(getPriceForLevel(product, priceLevel).price, saleCurrency, t)}
          trailing={null}
          onPress={() => onSelect(product)}
        />
      )}
    />
  );
}

/** Chooses an active product. It closes itself before it calls `onSelect` or `onCreate`. */
export function ProductPickerSheet({
  title,
  priceLevel,
  onSelect,
  onCreate,
  onClose,
}: ProductChoicesProps & { title: string; onClose: () => void }): ReactElement {
  function closeBefore<Value>(callback: (value: Value) => void): (value: Value) => void {
    return (value) => {
      onClose();
      callback(value);
    };
  }
  return (
    <Sheet isTall title={title} onClose={onClose}>
      <ProductChoices
        priceLevel={priceLevel}
        onSelect={closeBefore(onSelect)}
        onCreate={onCreate && closeBefore(onCreate)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ createRow: { marginTop: spacing.cardGap } });
