import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { type GridPoint, joinDot, joinDotsAlongStroke, type Pattern } from '../../lib/lock/pattern';

const REJECTION_DISPLAY_MS = 700;

/** Resolves to false to show the pattern as rejected. It must not reject. */
export type PatternHandler = (pattern: Pattern) => Promise<boolean>;

interface Stroke {
  pattern: Pattern;
  pointer: GridPoint | null;
  phase: 'entering' | 'checking' | 'rejected';
}

export interface PatternInput extends Stroke {
  movePointer: (point: GridPoint) => void;
  tapDot: (dotIndex: number) => void;
  clearStroke: () => void;
  submitPattern: () => Promise<void>;
}

const EMPTY_STROKE: Stroke = { pattern: [], pointer: null, phase: 'entering' };

/** The pattern that is being entered, by dragging or by tapping. */
export function usePatternInput(onSubmit: PatternHandler): PatternInput {
  const { haptics } = useServices();
  const [stroke, setStroke] = useState(EMPTY_STROKE);
  // Several touch events can arrive before the next render.
  const latestStroke = useRef(stroke);

  function updateStroke(nextStroke: Stroke): void {
    latestStroke.current = nextStroke;
    setStroke(nextStroke);
  }

  function extendStroke(pointer: GridPoint | null, extend: (current: Stroke) => Pattern): void {
    const { phase } = latestStroke.current;
    if (phase === 'checking') return;
    const current = phase === 'rejected' ? EMPTY_STROKE : latestStroke.current;
    const pattern = extend(current);
    if (pattern.length > current.pattern.length) haptics.tap();
    updateStroke({ pattern, pointer, phase: 'entering' });
  }

  function clearStroke(): void {
    if (latestStroke.current.phase !== 'checking') updateStroke(EMPTY_STROKE);
  }

  async function submitPattern(): Promise<void> {
    const { pattern, phase } = latestStroke.current;
    if (phase !== 'entering') return;
    if (pattern.length === 0) return clearStroke();
    updateStroke({ pattern, pointer: null, phase: 'checking' });
    const isAccepted = await onSubmit(pattern);
    if (isAccepted) haptics.success();
    else haptics.error();
    updateStroke(isAccepted ? EMPTY_STROKE : { pattern, pointer: null, phase: 'rejected' });
  }

  useEffect(() => {
    if (stroke.phase !== 'rejected') return;
    const timer = setTimeout(() => {
      if (latestStroke.current === stroke) updateStroke(EMPTY_STROKE);
    }, REJECTION_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [stroke]);

  return {
    ...stroke,
    movePointer: (point) =>
      extendStroke(point, ({ pattern, pointer }) =>
        joinDotsAlongStroke(pattern, pointer ?? point, point),
      ),
    tapDot: (dotIndex) => extendStroke(null, ({ pattern }) => joinDot(pattern, dotIndex)),
    clearStroke,
    submitPattern,
  };
}
