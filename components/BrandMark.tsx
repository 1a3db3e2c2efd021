import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

export function BrandMark({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.accent,
      }}
    >
      <Icon name="cube" size={size * 0.56} color="onAccent" />
    </View>
  );
}
