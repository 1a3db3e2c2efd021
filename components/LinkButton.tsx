import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../constants/colors';
import { TOUCH_TARGET } from '../constants/theme';
import { useAsyncPress, type PressHandler } from '../hooks/useAsyncPress';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  color?: ColorName;
}

/** A text action for headings and notices. Its touch target does not add to the row's height. */
export function LinkButton({
  label,
  onPress,
  icon,
  color = 'warning',
}: LinkButtonProps): ReactElement {
  const { handlePress } = useAsyncPress(onPress);
  return (
    <Touchable aria-label={label} onPress={handlePress} style={styles.link}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="detail" weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -11,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
