import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { Column } from '../../components/layout/Stack';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { usePagedLedgerQuery } from '../../hooks/useLedgerQuery';
import type { Box } from '../../lib/boxes/box';
import { listBoxes } from '../../lib/boxes/boxQueries';
import type { SelectionTotals } from '../../lib/orders/orderSummary';
import { boxAppearance } from './BoxBadges';
import { describeContents } from './boxText';

interface BoxChoicesProps {
  selection: SelectionTotals;
  onCreate: () => void;
  /** Null takes the orders out of their boxes. */
  onSelect: (box: Box | null) => void;
}

/** The list of the box picker: the boxes in the selected orders' currency, newest first. */
export function BoxChoices({ selection, onCreate, onSelect }: BoxChoicesProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { saleCurrency, boxedCount } = selection;
  const query = usePagedLedgerQuery<Box, number>(['boxChoices', saleCurrency], (database, cursor) =>
    listBoxes(database, { saleCurrency }, cursor),
  );
  return (
    <PagedList
      query={query}
      keyExtractor={(box) => box.id}
      header={
        <Column gap={10} style={styles.header}>
          <ListRow icon="add" tone="highlight" title={t('boxes.newBox')} onPress={onCreate} />
          {boxedCount > 0 && (
            <ListRow
              icon="exit-outline"
              tone="neutral"
              title={t('orders.removeFromBox')}
              trailing={null}
              onPress={() => onSelect(null)}
            />
          )}
          <Divider />
        </Column>
      }
      empty={
        <Notice tone="neutral" message={t('boxes.picker.empty', { currency: saleCurrency })} />
      }
      renderItem={({ item: box }) => (
        <ListRow
          {...boxAppearance[box.status]}
          title={box.name}
          subtitle={describeContents(t, box)}
          value={isTextLarge ? t(`boxes.status.${box.status}`) : undefined}
          trailing={
            isTextLarge ? null : (
              <Badge
                tone={boxAppearance[box.status].tone}
                label={t(`boxes.status.${box.status}`)}
              />
            )
          }
          onPress={() => onSelect(box)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 } });
