import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../../hooks/useTheme';
import type { ChartBar } from '../../../lib/statistics/overview';

const MAX_CORNER_RADIUS = 5;
/** A small amount beside a large one stays visible. */
const MIN_HEIGHT = 1.5;

interface BarShapeProps {
  bar: ChartBar;
  x: number;
  width: number;
  /** Maps an amount to its vertical position. */
  getY: (amount: number) => number;
  isSelected: boolean;
}

/** A column from `baseY` to `endY`, upwards or downwards, with its far corners rounded. */
function buildColumnPath(
  x: number,
  width: number,
  baseY: number,
  endY: number,
  maxRadius: number,
): string {
  const direction = Math.sign(endY - baseY);
  const height = Math.max(Math.abs(endY - baseY), MIN_HEIGHT);
  const radius = Math.min(maxRadius, width / 2, height);
  const side = direction * (height - radius);
  const corner = direction * radius;
  return `M${x} ${baseY}v${side}q0 ${corner} ${radius} ${corner}h${width - 2 * radius}q${radius} 0 ${radius} ${-corner}v${-side}z`;
}

/** The column's height is the sale. Profit fills its foot; a loss hangs below the axis. */
export function BarShape({
  bar: { sale, profit },
  x,
  width,
  getY,
  isSelected,
}: BarShapeProps): ReactElement {
  const { colors } = useTheme();
  const baseY = getY(0);
  const isProfitCovered = profit > 0 && getY(profit) - getY(sale) > MAX_CORNER_RADIUS;
  const profitColor = isSelected ? colors.accent : colors.primary;
  return (
    <G>
      {sale > 0 && (
        <Path
          d={buildColumnPath(x, width, baseY, getY(sale), MAX_CORNER_RADIUS)}
          fill={isSelected ? colors.chartSelectedCost : colors.chartCost}
        />
      )}
      {profit !== 0 && (
        <Path
          d={buildColumnPath(
            x,
            width,
            baseY,
            getY(profit),
            isProfitCovered ? 0 : MAX_CORNER_RADIUS,
          )}
          fill={profit < 0 ? colors.danger : profitColor}
        />
      )}
    </G>
  );
}
