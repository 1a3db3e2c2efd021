import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '../../components/Chip';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { useLedgerQuery, usePagedLedgerQuery } from '../../hooks/useLedgerQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { BOX_STATUSES, type Box, type BoxStatus } from '../../lib/boxes/box';
import { countBoxes, listBoxes } from '../../lib/boxes/boxQueries';
import { boxAppearance } from './BoxBadges';
import { BoxCard } from './BoxCard';
import { useBoxMenu } from './useBoxMenu';

export function BoxesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showBoxMenu, renameSheet } = useBoxMenu();
  const [status, setStatus] = useState<BoxStatus | null>(null);
  const query = usePagedLedgerQuery<Box, number>(['boxes', status], (database, cursor) =>
    listBoxes(database, { status }, cursor),
  );
  const { data: counts } = useLedgerQuery(['boxCounts'], countBoxes);
  const count = counts ? counts.open + counts.purchased + counts.shipped : 0;
  const subtitle = `${t('boxes.boxCount', { count })} · ${t('boxes.openCount', { openCount: counts?.open })}`;

  function createBox(): void {
    navigation.navigate('BoxEditor');
  }

  return (
    <Screen
      leading="none"
      title={t('common.tabs.Boxes')}
      subtitle={count > 0 ? subtitle : undefined}
      actions={[
        {
          icon: 'settings-outline',
          label: t('common.settings'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    >
      <ChipBar>
        {[null, ...BOX_STATUSES].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={option ? t(`boxes.status.${option}`) : t('common.all')}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipBar>
      <PagedList
        hasFloatingButton
        query={query}
        resetKey={status}
        keyExtractor={(box) => box.id}
        renderItem={({ item: box }) => <BoxCard box={box} onLongPress={showBoxMenu} />}
        empty={
          status && count > 0 ? (
            <EmptyState
              {...boxAppearance[status]}
              title={t(`boxes.noMatchTitle.${status}`)}
              action={{ label: t('common.showAll'), onPress: () => setStatus(null) }}
            />
          ) : (
            <EmptyState
              {...boxAppearance.open}
              title={t('boxes.emptyTitle')}
              message={t('boxes.emptyMessage')}
              action={{ icon: 'add', label: t('boxes.createFirst'), onPress: createBox }}
            />
          )
        }
      />
      <FloatingButton label={t('boxes.newBox')} onPress={createBox} />
      {renameSheet}
    </Screen>
  );
}
