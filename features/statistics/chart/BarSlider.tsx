import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag selects bars after this horizontal distance. A vertical drag scrolls the screen. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface BarSliderProps {
  label: string;
  /** What a screen reader says for the selected bar. */
  valueText: string;
  barCount: number;
  selectedIndex: number;
  /** The left edge of the first bar's slot. */
  plotLeft: number;
  slotWidth: number;
  onSelect: (index: number) => void;
}

/** Covers the chart with one touch target, because a month's bars are narrower than a thumb. */
export function BarSlider({
  label,
  valueText,
  barCount,
  selectedIndex,
  plotLeft,
  slotWidth,
  onSelect,
}: BarSliderProps): ReactElement {
  function selectIndex(index: number): void {
    const clampedIndex = Math.min(Math.max(index, 0), barCount - 1);
    if (clampedIndex !== selectedIndex) onSelect(clampedIndex);
  }

  function selectNearestBar({ x }: { x: number }): void {
    selectIndex(Math.floor((x - plotLeft) / slotWidth));
  }

  const dragGesture = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(selectNearestBar)
    .onUpdate(selectNearestBar);
  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(selectNearestBar);

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
