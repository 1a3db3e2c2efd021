/** Dot indexes from 0 (top left) to 8 (bottom right), in the order that they were joined. */
export type Pattern = readonly number[];

/** A position in cell units: the grid spans 0 to 3 on both axes. */
export interface GridPoint {
  x: number;
  y: number;
}

export const GRID_SIZE = 3;
export const DOT_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8];
export const MINIMUM_DOT_COUNT = 4;
export const DOT_RADIUS = 0.3;

const SAMPLE_DISTANCE = 0.05;

export function getDotCenter(dotIndex: number): GridPoint {
  return { x: (dotIndex % GRID_SIZE) + 0.5, y: Math.floor(dotIndex / GRID_SIZE) + 0.5 };
}

/** Appends `dotIndex`, preceded by the unused dot that the line to it passes through. */
export function joinDot(pattern: Pattern, dotIndex: number): Pattern {
  if (pattern.includes(dotIndex)) return pattern;
  const lastIndex = pattern.at(-1);
  if (lastIndex === undefined) return [dotIndex];

  const start = getDotCenter(lastIndex);
  const end = getDotCenter(dotIndex);
  const middleIndex = findDot({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });
  const passesThrough = middleIndex !== undefined && !pattern.includes(middleIndex);
  return passesThrough ? [...pattern, middleIndex, dotIndex] : [...pattern, dotIndex];
}

/** Joins each dot under the stroke, because a fast finger crosses dots between two touch events. */
export function joinDotsAlongStroke(pattern: Pattern, start: GridPoint, end: GridPoint): Pattern {
  const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / SAMPLE_DISTANCE));
  let result = pattern;
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    const dotIndex = findDot({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    });
    if (dotIndex !== undefined) result = joinDot(result, dotIndex);
  }
  return result;
}

export function serializePattern(pattern: Pattern): string {
  return pattern.join('');
}

function findDot(point: GridPoint): number | undefined {
  return DOT_INDEXES.find((index) => getDistance(point, getDotCenter(index)) <= DOT_RADIUS);
}

function getDistance(first: GridPoint, second: GridPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
