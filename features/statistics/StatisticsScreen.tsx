import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Row } from '../../components/layout/Stack';
import { requestDate } from '../../components/overlays/dateStore';
import { SegmentedControl } from '../../components/SegmentedControl';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSettings } from '../../hooks/useSettings';
import { listSaleCurrencies } from '../../lib/orders/orderSummary';
import { getOverview } from '../../lib/statistics/overview';
import { PERIOD_UNITS } from '../../lib/statistics/period';
import { OverviewSections } from './OverviewSections';
import { RankingCard } from './ranking/RankingCard';
import type { RankingChoice } from './ranking/RankingChips';
import { usePeriodFormat } from './usePeriodFormat';
import { usePeriodSelection } from './usePeriodSelection';

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormat();
  const { saleCurrency } = useSettings();
  const selection = usePeriodSelection();
  const [chosenCurrency, setChosenCurrency] = useState<string | null>(null);
  const [rankingChoice, setRankingChoice] = useState<RankingChoice>({
    subject: 'product',
    metric: 'sale',
  });

  const { period, today } = selection;
  const currencies = useLedgerQuery(['saleCurrencies'], listSaleCurrencies).data ?? [];
  const scope = {
    period,
    currency: currencies.find((code) => code === chosenCurrency) ?? saleCurrency,
  };
  const query = useLedgerQuery(
    ['overview', scope, today],
    (database) => getOverview(database, scope, today),
    { keepsPrevious: true },
  );
  const overview = query.isError ? undefined : query.data;
  const hasLaterPeriod =
    period.endDate < today || period.endDate < (overview?.latestOrderDate ?? today);

  async function jumpToDate(): Promise<void> {
    const date = await requestDate(selection.date, t('statistics.jumpToDate'));
    if (date) selection.showDate(date);
  }

  return (
    <ScrollScreen
      title={t('statistics.title')}
      subtitle={formatPeriod(period)}
      leading="none"
      actions={[
        { icon: 'calendar-outline', label: t('statistics.jumpToDate'), onPress: jumpToDate },
        {
          icon: 'chevron-back',
          label: t(`statistics.previous.${period.unit}`),
          onPress: () => selection.shiftPeriod(-1),
        },
        {
          icon: 'chevron-forward',
          label: t(`statistics.next.${period.unit}`),
          onPress: () => selection.shiftPeriod(1),
          disabled: !hasLaterPeriod,
        },
      ]}
      accessory={
        <SegmentedControl
          variant="header"
          options={PERIOD_UNITS.map((unit) => ({
            value: unit,
            label: t(`statistics.units.${unit}`),
          }))}
          value={period.unit}
          onChange={selection.showUnit}
        />
      }
    >
      {currencies.length > 1 && (
        <Row wrap gap={8} style={styles.chips}>
          {currencies.map((code) => (
            <Chip
              key={code}
              label={code}
              accessibilityLabel={t('statistics.currencyChip', { currency: code })}
              isSelected={code === scope.currency}
              onPress={() => setChosenCurrency(code)}
            />
          ))}
        </Row>
      )}
      {!overview && <QueryFallback query={query} />}
      {overview && (
        <OverviewSections
          overview={overview}
          today={today}
          onShowPeriod={selection.showPeriod}
          onShowDate={selection.showDate}
        />
      )}
      {overview && overview.totals.orderCount > 0 && (
        <RankingCard
          scope={overview.scope}
          choice={rankingChoice}
          onChangeChoice={setRankingChoice}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: -5 } });
