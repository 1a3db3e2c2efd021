import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '../../../components/Chip';
import type { OrderFilter } from '../../../lib/orders/orderFilter';
import { ORDER_FLAGS } from '../flagAppearance';
import { useStatusMenu } from '../useStatusMenu';
import { useDateRangeMenu } from './useDateRangeMenu';

interface OrderFilterBarProps {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}

/** Whether a chip or the search text narrows the list. */
export function isFilterActive({
  searchText,
  statusId,
  startDate,
  ...flags
}: OrderFilter): boolean {
  return (
    Boolean(searchText?.trim() || statusId || startDate) ||
    ORDER_FLAGS.some((flag) => typeof flags[flag] === 'boolean')
  );
}

/** Each flag chip cycles through any, yes and no. */
export function OrderFilterBar({ filter, onChange }: OrderFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { statuses, showStatusMenu } = useStatusMenu();
  const dateRange = useDateRangeMenu(filter, (range) => onChange({ ...filter, ...range }));
  const status = statuses?.find(({ id }) => id === filter.statusId);

  // A deleted status would otherwise keep filtering with no chip to show it.
  useEffect(() => {
    if (filter.statusId && statuses && !status) onChange({ ...filter, statusId: null });
  }, [filter, statuses, status, onChange]);

  return (
    <ChipBar>
      {ORDER_FLAGS.map((flag) => {
        const value = filter[flag] ?? null;
        const name = t(`orders.flags.${flag}.name`);
        if (value === null) {
          return (
            <Chip
              key={flag}
              label={name}
              accessibilityLabel={t('orders.filterAny', { name })}
              isSelected={false}
              onPress={() => onChange({ ...filter, [flag]: true })}
            />
          );
        }
        const state = t(`orders.flags.${flag}.${value ? 'on' : 'off'}`);
        return (
          <Chip
            key={flag}
            isSelected
            icon={value ? 'checkmark' : 'close'}
            label={state}
            accessibilityLabel={t('orders.filterOnly', { state })}
            onPress={() => onChange({ ...filter, [flag]: value ? false : null })}
          />
        );
      })}
      <Chip
        opensPicker
        label={status?.label ?? t('orders.status')}
        isSelected={status !== undefined}
        onPress={() =>
          showStatusMenu({
            statusId: filter.statusId ?? null,
            emptyLabel: t('orders.anyStatus'),
            onSelect: (statusId) => onChange({ ...filter, statusId }),
          })
        }
      />
      <Chip
        opensPicker
        label={dateRange.label ?? t('orders.dates.title')}
        isSelected={dateRange.label !== null}
        onPress={dateRange.showDateRangeMenu}
      />
    </ChipBar>
  );
}
