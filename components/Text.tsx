import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../constants/colors';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '../constants/typography';
import { useTheme } from '../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align, includeFontPadding: false },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
