import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useLanguage } from '../../../hooks/useLanguage';
import { useTheme } from '../../../hooks/useTheme';
import { buildAxisTicks, formatAxisTick } from '../../../lib/statistics/axis';
import type { ChartBar } from '../../../lib/statistics/overview';
import { COMPACT_UNITS, getBarLabel } from './axisLabels';
import { BarShape } from './BarShape';
import { BarSlider } from './BarSlider';

const PLOT_HEIGHT = 132;
const LABEL_HEIGHT = 17;
const LABEL_WIDTH = 40;
const LABEL_CHARACTER_WIDTH = 8;
const PLOT_TOP = LABEL_HEIGHT / 2;
const BAR_LABEL_TOP = PLOT_TOP + PLOT_HEIGHT + 5;
const AXIS_GAP = 6;
const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 26;
const EMPTY_MARKER_HEIGHT = 2;

interface BarChartProps {
  title: string;
  bars: ChartBar[];
  currency: string;
  selectedBar: ChartBar;
  /** What a screen reader says for `selectedBar`. */
  selectionText: string;
  onSelectBar: (index: number) => void;
}

/** Fills the width of a card. The drawing is decorative: the slider over it has the labels. */
export function BarChart({
  title,
  bars,
  currency,
  selectedBar,
  selectionText,
  onSelectBar,
}: BarChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const compactUnits = COMPACT_UNITS[useLanguage()];
  const width = useWindowDimensions().width - 2 * (spacing.gutter + spacing.cardPadding);

  const amounts = buildAxisTicks(
    bars.flatMap((bar) => [bar.sale, bar.profit]),
    currency,
  );
  const ticks = amounts.map((amount) => ({
    amount,
    label: formatAxisTick(amount, currency, compactUnits),
  }));
  const [minimum, maximum] = [Math.min(...amounts), Math.max(...amounts)];
  const axisWidth =
    (Math.max(...ticks.map(({ label }) => label.length)) + 0.5) * LABEL_CHARACTER_WIDTH;
  const plotLeft = axisWidth + AXIS_GAP;
  const slotWidth = (width - plotLeft) / bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  function getY(amount: number): number {
    return PLOT_TOP + (PLOT_HEIGHT * (maximum - amount)) / (maximum - minimum);
  }

  function getLeft(index: number, elementWidth: number): number {
    return plotLeft + (index + 0.5) * slotWidth - elementWidth / 2;
  }

  return (
    <View>
      <View aria-hidden>
        <Svg width={width} height={BAR_LABEL_TOP + LABEL_HEIGHT}>
          {selectedBar.orderCount === 0 && (
            <Rect
              x={getLeft(bars.indexOf(selectedBar), barWidth)}
              y={getY(0) - EMPTY_MARKER_HEIGHT}
              width={barWidth}
              height={EMPTY_MARKER_HEIGHT}
              fill={colors.accent}
            />
          )}
          {ticks.map(({ amount }) => (
            <Line
              key={amount}
              x1={plotLeft}
              x2={width}
              y1={getY(amount)}
              y2={getY(amount)}
              stroke={amount === 0 ? colors.track : colors.border}
              strokeDasharray={amount === 0 ? undefined : '3 4'}
            />
          ))}
          {bars.map((bar, index) => (
            <BarShape
              key={bar.period.startDate}
              bar={bar}
              x={getLeft(index, barWidth)}
              width={barWidth}
              getY={getY}
              isSelected={bar === selectedBar}
            />
          ))}
        </Svg>
        {ticks.map(({ amount, label }) => (
          <Text
            key={amount}
            variant="caption"
            color="muted"
            align="right"
            allowFontScaling={false}
            style={[
              styles.label,
              { top: getY(amount) - LABEL_HEIGHT / 2, left: -AXIS_GAP, width: plotLeft },
            ]}
          >
            {label}
          </Text>
        ))}
        {bars.map((bar, index) => {
          const label = getBarLabel(bar.period, index, slotWidth, t);
          const isSelected = bar === selectedBar;
          return label === null ? null : (
            <Text
              key={bar.period.startDate}
              variant="caption"
              color={isSelected ? 'text' : 'muted'}
              weight={isSelected ? 'semibold' : 'regular'}
              align="center"
              allowFontScaling={false}
              style={[
                styles.label,
                { top: BAR_LABEL_TOP, left: getLeft(index, LABEL_WIDTH), width: LABEL_WIDTH },
              ]}
            >
              {label}
            </Text>
          );
        })}
      </View>
      <BarSlider
        label={title}
        valueText={selectionText}
        barCount={bars.length}
        selectedIndex={bars.indexOf(selectedBar)}
        plotLeft={plotLeft}
        slotWidth={slotWidth}
        onSelect={onSelectBar}
      />
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
