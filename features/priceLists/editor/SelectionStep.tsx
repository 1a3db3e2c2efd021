import {
  useCallback,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/form/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { Column, Row } from '../../../components/layout/Stack';
import { LinkButton } from '../../../components/LinkButton';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/overlays/toastStore';
import { PagedList } from '../../../components/PagedList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoMatchState } from '../../../components/states/NoMatchState';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useDatabase } from '../../../hooks/useDatabase';
import { usePagedLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { listSelectableProductIds } from '../../../lib/priceLists/draft';
import { MAX_LIST_ITEMS } from '../../../lib/priceLists/priceList';
import { AGENT_LEVELS, type AgentLevel, type Product } from '../../../lib/products/product';
import { listProducts } from '../../../lib/products/productQueries';
import { ProductOption } from './ProductOption';

interface SelectionStepProps {
  title: string;
  currency: string;
  level: AgentLevel;
  onChangeLevel: (level: AgentLevel) => void;
  selectedIds: ReadonlySet<string>;
  onChangeSelectedIds: Dispatch<SetStateAction<ReadonlySet<string>>>;
  onPreview: () => void;
}

export function SelectionStep({
  title,
  currency,
  level,
  onChangeLevel,
  selectedIds,
  onChangeSelectedIds,
  onPreview,
}: SelectionStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const database = useDatabase();
  const [searchText, setSearchText] = useState('');
  const query = usePagedLedgerQuery<Product, number>(
    ['priceListProducts', searchText],
    (_, cursor) => listProducts(database, { searchText }, cursor),
  );
  const excessCount = selectedIds.size - MAX_LIST_ITEMS;

  const toggleProduct = useCallback(
    (productId: string) =>
      onChangeSelectedIds((currentIds) => {
        const ids = new Set(currentIds);
        if (!ids.delete(productId)) ids.add(productId);
        return ids;
      }),
    [onChangeSelectedIds],
  );

  function selectMatches(): Promise<void> {
    return listSelectableProductIds(database, searchText).then(
      (ids) => onChangeSelectedIds((currentIds) => new Set([...currentIds, ...ids])),
      () => showToast({ tone: 'danger', message: t('common.loadFailedTitle') }),
    );
  }

  return (
    <Screen
      title={title}
      subtitle={t('priceLists.editor.subtitle', { level })}
      leading="close"
      accessory={
        <SearchField
          placeholder={t('priceLists.editor.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={
        <Column grow gap={10}>
          {excessCount > 0 && (
            <Notice
              tone="danger"
              message={t('priceLists.editor.tooMany', {
                limit: MAX_LIST_ITEMS,
                count: excessCount,
              })}
            />
          )}
          <Button
            label={t('priceLists.editor.preview')}
            disabled={selectedIds.size === 0 || excessCount > 0}
            onPress={onPreview}
          />
        </Column>
      }
    >
      <View style={styles.levels}>
        <SegmentedControl
          options={AGENT_LEVELS.map((value) => ({
            value,
            label: t('priceLists.editor.levelOption', { level: value }),
          }))}
          value={level}
          onChange={onChangeLevel}
        />
      </View>
      <Row gap={16} style={styles.selectionBar}>
        <Text variant="label" style={styles.count}>
          {t('priceLists.editor.selectedCount', { count: selectedIds.size })}
        </Text>
        {selectedIds.size > 0 && (
          <LinkButton
            color="muted"
            label={t('priceLists.editor.clear')}
            onPress={() => onChangeSelectedIds(new Set())}
          />
        )}
        {query.rows?.length ? (
          <LinkButton
            label={t(
              searchText ? 'priceLists.editor.selectMatches' : 'priceLists.editor.selectAll',
            )}
            onPress={selectMatches}
          />
        ) : null}
      </Row>
      <PagedList
        query={query}
        resetKey={searchText}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => (
          <ProductOption
            product={item}
            level={level}
            currency={currency}
            isSelected={selectedIds.has(item.id)}
            onToggle={toggleProduct}
          />
        )}
        empty={
          searchText ? (
            <NoMatchState onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon="pricetags-outline"
              title={t('priceLists.editor.noProductsTitle')}
              message={t('priceLists.editor.noProductsMessage')}
              action={{
                label: t('priceLists.editor.addProduct'),
                icon: 'add',
                onPress: () => navigation.navigate('ProductEditor'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  levels: { paddingHorizontal: spacing.gutter, paddingTop: 12 },
  selectionBar: { paddingHorizontal: spacing.gutter, paddingTop: 12, paddingBottom: 8 },
  count: { flex: 1 },
});
