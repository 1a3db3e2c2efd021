import fc from 'fast-check';

import { getDotCenter, joinDot, joinDotsAlongStroke } from './pattern';

test.each([
  [0, 2, 1],
  [0, 6, 3],
  [0, 8, 4],
  [2, 6, 4],
  [7, 1, 4],
  [8, 6, 7],
])('the line from dot %i to dot %i passes through dot %i', (start, end, middle) => {
  expect(joinDot([start], end)).toEqual([start, middle, end]);
});

test.each([
  [0, 1],
  [0, 4],
  [0, 5],
  [1, 3],
  [2, 3],
  [3, 8],
])('the line from dot %i to dot %i passes through no dot', (start, end) => {
  expect(joinDot([start], end)).toEqual([start, end]);
});

test('a line passes over a used dot without repeating it', () => {
  expect(joinDot([1, 0], 2)).toEqual([1, 0, 2]);
});

test('a stroke joins the dots between two touch events', () => {
  expect(joinDotsAlongStroke([], { x: 0, y: 0.5 }, { x: 3, y: 0.5 })).toEqual([0, 1, 2]);
});

test('a stroke between the dots joins none', () => {
  expect(joinDotsAlongStroke([], { x: 0, y: 1 }, { x: 3, y: 1 })).toEqual([]);
});

test('dragging through dots and tapping them give the same pattern', () => {
  const dotIndexes = fc.array(fc.integer({ min: 0, max: 8 }), { minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(dotIndexes, (indexes) => {
      let tapped = joinDot([], indexes[0]);
      let dragged = tapped;
      for (const index of indexes.slice(1)) {
        if (tapped.includes(index)) continue;
        dragged = joinDotsAlongStroke(dragged, getDotCenter(dragged.at(-1)), getDotCenter(index));
        tapped = joinDot(tapped, index);
      }
      expect(dragged).toEqual(tapped);
    }),
    { seed: 1 },
  );
});
