import type { ReactElement } from 'react';
import Svg, { Circle, G, Polyline } from 'react-native-svg';

import { colorsByScheme } from '../../constants/colors';
import {
  DOT_INDEXES,
  DOT_RADIUS,
  getDotCenter,
  GRID_SIZE,
  type GridPoint,
  type Pattern,
} from '../../lib/lock/pattern';

// The lock's gradient is dark in both colour schemes.
const colors = colorsByScheme.dark;

interface PatternDrawingProps {
  size: number;
  pattern: Pattern;
  /** The finger's position, to which the line extends. */
  pointer: GridPoint | null;
  isRejected: boolean;
}

export function PatternDrawing({
  size,
  pattern,
  pointer,
  isRejected,
}: PatternDrawingProps): ReactElement {
  const cellSize = size / GRID_SIZE;
  const joinedColor = isRejected ? colors.danger : colors.accent;
  const linePoints = [...pattern.map(getDotCenter), ...(pointer ? [pointer] : [])];
  return (
    <Svg width={size} height={size}>
      {DOT_INDEXES.map((dotIndex) => {
        const { x, y } = getDotCenter(dotIndex);
        const center = { cx: x * cellSize, cy: y * cellSize };
        const isJoined = pattern.includes(dotIndex);
        return (
          <G key={dotIndex}>
            <Circle
              {...center}
              r={DOT_RADIUS * cellSize}
              fill={isJoined ? joinedColor : colors.onHeader}
              fillOpacity={isJoined ? 0.2 : 0.1}
              stroke={isJoined ? joinedColor : 'none'}
              strokeWidth={1.5}
            />
            <Circle {...center} r={8} fill={isJoined ? joinedColor : colors.onHeaderMuted} />
          </G>
        );
      })}
      {pattern.length > 0 && (
        <Polyline
          points={linePoints.map(({ x, y }) => `${x * cellSize},${y * cellSize}`).join(' ')}
          fill="none"
          stroke={joinedColor}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
