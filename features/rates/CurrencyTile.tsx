import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { Tone } from '../../constants/colors';
import { radii, TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export function CurrencyTile({ currency, tone }: { currency: string; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="caption" weight="bold" color={tone} allowFontScaling={false}>
        {currency}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
