import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout/Stack';
import { ProfitText } from '../../../components/ProfitText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../constants/colors';
import { radii } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';
import { formatMoney } from '../../../lib/money/format';
import type { ChartBar, Overview } from '../../../lib/statistics/overview';
import type { Period } from '../../../lib/statistics/period';
import { usePeriodFormat } from '../usePeriodFormat';
import { BarChart } from './BarChart';

interface ChartCardProps {
  overview: Overview;
  onOpenPeriod: (period: Period) => void;
}

function LegendItem({ label, color }: { label: string; color: ColorName }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap={4}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

/** The day itself in Day view; otherwise the bar with the highest sale. */
function getDefaultBar({ scope: { period }, bars }: Overview): ChartBar {
  const ownBar = bars.find(
    (bar) => period.unit === 'day' && bar.period.startDate === period.startDate,
  );
  return ownBar ?? bars.reduce((highest, bar) => (bar.sale > highest.sale ? bar : highest));
}

/** A tap or a drag selects a bar and shows its figures. A tap on those opens its period. */
export function ChartCard({ overview, onOpenPeriod }: ChartCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices();
  const formatPeriod = usePeriodFormat();
  const [selectedDate, setSelectedDate] = useState<string>();
  const { bars, scope } = overview;
  const title = t(`statistics.chart.titles.${scope.period.unit}`);
  const selectedBar =
    bars.find((bar) => bar.period.startDate === selectedDate) ?? getDefaultBar(overview);

  function describeBar({ period, orderCount, sale, cost, profit }: ChartBar): string {
    const figures = t('statistics.chart.figures', {
      orders: t('common.orderCount', { count: orderCount }),
      sale: formatMoney(sale, scope.currency),
      cost: formatMoney(cost, scope.currency),
      profit: formatMoney(profit, scope.currency),
    });
    return [formatPeriod(period), figures].join(t('common.listSeparator'));
  }

  function selectBar(index: number): void {
    haptics.tap();
    setSelectedDate(bars[index]?.period.startDate);
  }

  return (
    <Card gap={10}>
      <Row justify="space-between" wrap gap={0}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Row aria-hidden>
          <LegendItem label={t('statistics.metrics.cost')} color="chartCost" />
          <LegendItem label={t('statistics.metrics.profit')} color="primary" />
          {bars.some((bar) => bar.profit < 0) && (
            <LegendItem label={t('statistics.chart.loss')} color="danger" />
          )}
        </Row>
      </Row>
      <BarChart
        title={title}
        bars={bars}
        currency={scope.currency}
        selectedBar={selectedBar}
        selectionText={describeBar(selectedBar)}
        onSelectBar={selectBar}
      />
      <Touchable
        aria-label={t('statistics.chart.open', { period: formatPeriod(selectedBar.period) })}
        onPress={() => onOpenPeriod(selectedBar.period)}
        style={styles.readout}
      >
        <Column grow>
          <Row justify="space-between" wrap gap={0}>
            <Text variant="detail" weight="semibold">
              {formatPeriod(selectedBar.period)}
            </Text>
            <Text variant="label" weight="bold" color="primary" style={styles.amount}>
              {formatMoney(selectedBar.sale, scope.currency)}
            </Text>
          </Row>
          <Row justify="space-between" wrap gap={0}>
            <Text variant="caption" color="muted">
              {t('common.orderCount', { count: selectedBar.orderCount })} ·{' '}
              {t('statistics.metrics.cost')} {formatMoney(selectedBar.cost, scope.currency)}
            </Text>
            <ProfitText
              style={styles.amount}
              profit={selectedBar.profit}
              currency={scope.currency}
            />
          </Row>
        </Column>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  amount: { marginLeft: 'auto' },
  swatch: { width: 10, height: 10, borderRadius: 5 },
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: radii.button,
    backgroundColor: colors.input,
  },
}));
