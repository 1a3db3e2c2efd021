import { colorsByScheme, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: colorsByScheme.light },
  dark: { scheme: 'dark', colors: colorsByScheme.dark },
};

export const spacing = { gutter: 16, cardGap: 10, cardPadding: 14, bodyTop: 12 };

export const radii = { input: 10, button: 12, card: 16, pill: 20, sheet: 28 };

export const shadows = {
  card: '0px 2px 8px rgba(17, 24, 39, 0.06)',
  raised: '0px 6px 20px rgba(11, 16, 38, 0.25)',
  accent: '0px 6px 16px rgba(249, 115, 22, 0.4)',
};

export const TOUCH_TARGET = 44;
