import { useTranslation } from 'react-i18next';

import { requestDate } from '../../../components/overlays/dateStore';
import { showMenu } from '../../../components/overlays/menuStore';
import { useDateFormat } from '../../../hooks/useDateFormat';
import {
  addDays,
  buildLocalDate,
  getToday,
  splitLocalDate,
  type LocalDate,
} from '../../../lib/dates/localDate';
import type { OrderFilter } from '../../../lib/orders/orderFilter';

type DateRange = Pick<OrderFilter, 'startDate' | 'endDate'>;

function buildPresets(
  today: LocalDate,
): { name: 'any' | 'today' | 'week' | 'month' | 'lastMonth'; range: DateRange }[] {
  const { year, month } = splitLocalDate(today);
  return [
    { name: 'any', range: { startDate: null, endDate: null } },
    { name: 'today', range: { startDate: today, endDate: today } },
    { name: 'week', range: { startDate: addDays(today, -6), endDate: today } },
    {
      name: 'month',
      range: {
        startDate: buildLocalDate(year, month, 1),
        endDate: buildLocalDate(year, month + 1, 0),
      },
    },
    {
      name: 'lastMonth',
      range: {
        startDate: buildLocalDate(year, month - 1, 1),
        endDate: buildLocalDate(year, month, 0),
      },
    },
  ];
}

/** `label` describes the current range, and is null when there is none. */
export function useDateRangeMenu(
  { startDate = null, endDate = null }: DateRange,
  onChange: (range: DateRange) => void,
): { label: string | null; showDateRangeMenu: () => void } {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();

  async function chooseCustomRange(): Promise<void> {
    const firstDate = await requestDate(startDate ?? getToday(), t('orders.dates.from'));
    if (!firstDate) return;
    const secondDate = await requestDate(endDate ?? getToday(), t('orders.dates.to'));
    if (!secondDate) return;
    const [earlierDate, laterDate] = [firstDate, secondDate].sort();
    onChange({ startDate: earlierDate, endDate: laterDate });
  }

  function showDateRangeMenu(): void {
    const presetItems = buildPresets(getToday()).map(({ name, range }) => ({
      label: t(`orders.dates.${name}`),
      isChecked: range.startDate === startDate && range.endDate === endDate,
      onPress: () => onChange(range),
    }));
    const isCustom = !presetItems.some((item) => item.isChecked);
    showMenu({
      title: t('orders.dates.title'),
      items: [
        ...presetItems,
        { label: t('orders.dates.custom'), isChecked: isCustom, onPress: chooseCustomRange },
      ],
    });
  }

  const label =
    startDate && endDate ? Array.from(new Set([startDate, endDate]), formatDay).join(' – ') : null;
  return { label, showDateRangeMenu };
}
