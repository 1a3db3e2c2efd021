import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Touchable, type TouchableProps } from './Touchable';

const LONG_PRESS_MS = 400;

interface LongPressableProps extends Omit<TouchableProps, 'onPress' | 'onLongPress'> {
  onPress: () => void;
  onLongPress: () => void;
}

/** A Touchable with a long press, which screen readers offer as an action. */
export function LongPressable({
  onPress,
  onLongPress,
  ...touchableProps
}: LongPressableProps): ReactElement {
  // The release that ends a long press must not count as a press as well.
  const isLongPress = useSharedValue(false);
  const gesture = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onBegin(() => {
      isLongPress.set(false);
    })
    .onStart(() => {
      isLongPress.set(true);
      onLongPress();
    });

  function handlePress(): void {
    if (!isLongPress.get()) onPress();
    isLongPress.set(false);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Touchable
          {...touchableProps}
          onPress={handlePress}
          accessibilityActions={[{ name: 'longpress' }]}
          onAccessibilityAction={onLongPress}
        />
      </View>
    </GestureDetector>
  );
}
