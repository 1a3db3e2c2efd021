import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '../../components/Touchable';
import { GRID_SIZE } from '../../lib/lock/pattern';
import { PatternDrawing } from './PatternDrawing';
import type { PatternInput } from './usePatternInput';

const DOT_NAMES = [
  'topLeft',
  'top',
  'topRight',
  'left',
  'center',
  'right',
  'bottomLeft',
  'bottom',
  'bottomRight',
] as const;

interface PatternGridProps {
  size: number;
  input: PatternInput;
  isTapMode: boolean;
  isDisabled: boolean;
}

export function PatternGrid({
  size,
  input,
  isTapMode,
  isDisabled,
}: PatternGridProps): ReactElement {
  const { t } = useTranslation();
  const cellSize = size / GRID_SIZE;

  function handleTouch({ x, y }: { x: number; y: number }): void {
    input.movePointer({ x: x / cellSize, y: y / cellSize });
  }

  const dragGesture = Gesture.Pan()
    .withTestId('pattern-gesture')
    .enabled(!isDisabled && !isTapMode)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    // A stroke that the system interrupts, as for an incoming call, is not an attempt.
    .onFinalize((_event, isCompleted) =>
      isCompleted ? void input.submitPattern() : input.clearStroke(),
    );

  return (
    <View style={isDisabled && styles.disabled}>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="img"
          aria-label={t('lock.grid')}
          aria-hidden={isTapMode}
          collapsable={false}
        >
          <PatternDrawing
            size={size}
            pattern={input.pattern}
            pointer={input.pointer}
            isRejected={input.phase === 'rejected'}
          />
        </View>
      </GestureDetector>
      {isTapMode && (
        <View style={[StyleSheet.absoluteFill, styles.buttons]}>
          {DOT_NAMES.map((name, dotIndex) => (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={t(`lock.dots.${name}`)}
              aria-checked={input.pattern.includes(dotIndex)}
              disabled={isDisabled}
              onPress={() => input.tapDot(dotIndex)}
              style={{ width: cellSize, height: cellSize }}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
});
