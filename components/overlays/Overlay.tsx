import { Portal } from '@gorhom/portal';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useTheme } from '../../hooks/useTheme';

const useOverlayStore = create(() => ({ openCount: 0 }));

export function useIsOverlayOpen(): boolean {
  return useOverlayStore((state) => state.openCount > 0);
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
  useAndroidBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => useOverlayStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }, []);
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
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
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}
