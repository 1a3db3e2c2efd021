import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../constants/colors';
import { radii, TOUCH_TARGET } from '../constants/theme';
import { useAsyncPress, type PressHandler } from '../hooks/useAsyncPress';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'accent';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

/** Not faded, because a disabled label can say what is missing or what is already done. */
const DISABLED_COLORS: ButtonColors = { content: 'neutral', fill: 'neutralTint' };

const variantColors: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'primary', border: 'primary' },
  danger: { content: 'danger', fill: 'dangerTint', border: 'danger' },
  plain: { content: 'primary' },
  accent: { content: 'onAccent', fill: 'accent' },
};

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Takes the free width of its row. `largeText` does so only where a large text size wraps the row. */
  grow?: boolean | 'largeText';
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  grow,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { isBusy, handlePress } = useAsyncPress(onPress);
  const { content, fill, border } = disabled ? DISABLED_COLORS : variantColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        (grow === 'largeText' ? isTextLarge : grow) && styles.grow,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator size="small" color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={content} />
      )}
      <Text variant="label" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.button,
    opacity: 1,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
