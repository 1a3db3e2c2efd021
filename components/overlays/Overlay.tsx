import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useTheme } from '../../hooks/useTheme';

/** `openIds` ends with the topmost overlay. */
const useOverlayStore = create<{ openIds: string[] }>(() => ({ openIds: [] }));

export function useIsOverlayOpen(): boolean {
  return useOverlayStore((state) => state.openIds.length > 0);
}

interface OverlayProps {
  children: ReactNode;
  onClose: () => void;
}

/**
 * A modal layer over a dimmed backdrop. It is drawn in the app's own view tree rather than in a
 * native Modal, so that the lock screen covers it.
 */
export function Overlay({ children, onClose }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  // Two modal siblings would hide each other from a screen reader.
  const isCovered = useOverlayStore(({ openIds }) => openIds.slice(0, -1).includes(id));
  useAndroidBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    useOverlayStore.setState(({ openIds }) => ({ openIds: [...openIds, id] }));
    return () =>
      useOverlayStore.setState(({ openIds }) => ({
        openIds: openIds.filter((other) => other !== id),
      }));
  }, [id]);
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          entering={FadeIn.duration(160)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            // A number pad has no key that hides it, so the first tap outside only does that.
            onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}
