import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing } from '../../constants/theme';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { LinkButton } from '../LinkButton';
import { Text } from '../Text';
import { hideToast, useToastStore } from './toastStore';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;
/** Clears both the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 82;
/** At large text sizes a footer's buttons wrap to a second row. */
const LARGE_TEXT_BOTTOM_OFFSET = 150;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomOffset = useIsTextLarge() ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'busy') return;
    const needsAttention = toast.action !== undefined || toast.tone === 'danger';
    const timer = setTimeout(hideToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, { bottom: insets.bottom + bottomOffset }]}
    >
      <Animated.View entering={FadeInDown.duration(180)} style={styles.toast}>
        {tone === 'busy' ? (
          <ActivityIndicator color={colors.onHeader} />
        ) : (
          <Icon
            name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'}
            color={tone === 'danger' ? 'toastAction' : 'onHeader'}
          />
        )}
        <Text variant="detail" weight="medium" color="onHeader" style={styles.message}>
          {message}
        </Text>
        {action && (
          <LinkButton
            label={action.label}
            color="toastAction"
            onPress={() => {
              hideToast();
              return action.onPress();
            }}
          />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.button,
    backgroundColor: colors.toast,
    boxShadow: shadows.raised,
  },
  message: { flex: 1 },
}));
