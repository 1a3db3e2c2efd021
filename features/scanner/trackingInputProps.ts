import type { TextInputProps } from 'react-native';

export const TRACKING_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
  returnKeyType: 'done',
} satisfies TextInputProps;
