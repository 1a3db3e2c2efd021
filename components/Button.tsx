import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../constants/colors';
import { radii, TOUCH_TARGET } from '../constants/theme';
import { useAsyncPress, type PressHandler } from '../hooks/useAsyncPress';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'accent';

const variantColors: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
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
  /** Takes the free width of its row. */
  grow?: boolean;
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
  const { isBusy, handlePress } = useAsyncPress(onPress);
  const { content, fill, border } = variantColors[variant];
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
        grow && styles.grow,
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
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
