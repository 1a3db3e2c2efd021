import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, PressableCard } from '../../components/Card';
import { SearchField } from '../../components/form/SearchField';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/toastStore';
import { PagedList } from '../../components/PagedList';
import { NoMatchState } from '../../components/states/NoMatchState';
import { spacing } from '../../constants/theme';
import { useTimestampFormat } from '../../hooks/useTimestampFormat';
import { createItemSearch } from '../../lib/priceLists/itemSearch';
import type { PriceListItem } from '../../lib/priceLists/priceList';
import type { ViewedList } from '../../lib/priceLists/viewedLists';
import { ItemPhoto } from './ItemPhoto';
import { ItemSheet } from './ItemSheet';
import { ITEM_PHOTO_SIZE, PriceItemRow } from './PriceItemRow';
import type { SharedListState } from './useSharedList';

export function ListView({
  list,
  checkResult,
  checkAgain,
}: SharedListState & { list: ViewedList }): ReactElement {
  const { t } = useTranslation();
  const { formatFullTimestamp, formatShortTimestamp } = useTimestampFormat();
  const [searchText, setSearchText] = useState('');
  const [openItem, setOpenItem] = useState<PriceListItem | null>(null);
  const deferredSearchText = useDeferredValue(searchText);
  const searchItems = useMemo(() => createItemSearch(list.items), [list.items]);
  const rows = useMemo(() => searchItems(deferredSearchText), [searchItems, deferredSearchText]);

  async function checkForUpdates(): Promise<void> {
    if ((await checkAgain()) === 'live') showToast({ message: t('priceLists.viewer.upToDate') });
  }

  function renderItem(item: PriceListItem): ReactElement {
    const row = (
      <PriceItemRow
        item={item}
        currency={list.currency}
        photo={<ItemPhoto code={list.code} item={item} size={ITEM_PHOTO_SIZE} />}
      />
    );
    return item.photoKey === null ? (
      <Card>{row}</Card>
    ) : (
      <PressableCard onPress={() => setOpenItem(item)}>{row}</PressableCard>
    );
  }

  return (
    <Screen
      title={list.title ?? t('priceLists.untitled')}
      subtitle={`${t('priceLists.productCount', { count: list.items.length })} · ${t('priceLists.updated', { time: formatShortTimestamp(list.updatedAt) })}`}
      actions={[
        { icon: 'refresh', label: t('priceLists.viewer.refresh'), onPress: checkForUpdates },
      ]}
      accessory={
        <SearchField
          placeholder={t('priceLists.viewer.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <View style={styles.top}>
        {(checkResult === 'offline' || checkResult === 'failed') && (
          <View style={styles.notice}>
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message={t(`priceLists.viewer.savedCopy.${checkResult}`, {
                time: formatFullTimestamp(list.fetchedAt),
              })}
            />
          </View>
        )}
      </View>
      <PagedList
        query={{ rows }}
        resetKey={deferredSearchText}
        empty={<NoMatchState onClear={() => setSearchText('')} />}
        getItemType={(item) => (item.photoKey === null ? 'plain' : 'photo')}
        renderItem={({ item }) => renderItem(item)}
      />
      {/* A republish that changes the item closes its sheet, which would show the old price. */}
      {openItem && list.items.includes(openItem) && (
        <ItemSheet list={list} item={openItem} onClose={() => setOpenItem(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: 6 },
  notice: { paddingTop: 6, paddingBottom: 4, paddingHorizontal: spacing.gutter },
});
