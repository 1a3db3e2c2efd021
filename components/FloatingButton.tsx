import type { ReactElement } from 'react';

import { shadows, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { useToastStore } from './overlays/toastStore';
import { Touchable } from './Touchable';

const SIZE = 58;
const TOAST_CLEARANCE = 72;

/** The space that a list leaves at its end so that the button covers no row. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * spacing.gutter;

/** The "+" of a tab. It moves up while a toast is shown. */
export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const isToastShown = useToastStore((state) => state.toast !== null);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isToastShown && styles.raised]}
    >
      <Icon name="add" size={30} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.accent,
    boxShadow: shadows.accent,
  },
  raised: { bottom: spacing.gutter + TOAST_CLEARANCE },
}));
