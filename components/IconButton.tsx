import type { ReactElement } from 'react';

import type { ColorName } from '../constants/colors';
import { TOUCH_TARGET } from '../constants/theme';
import { useAsyncPress, type PressHandler } from '../hooks/useAsyncPress';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  variant?: 'plain' | 'header';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'primary',
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { handlePress } = useAsyncPress(onPress);
  const isInHeader = variant === 'header';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, isInHeader && styles.header]}
    >
      <Icon name={icon} size={21} color={isInHeader ? 'onHeader' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { backgroundColor: colors.headerControl },
}));
