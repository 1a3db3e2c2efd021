import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../IconButton';
import { useInputStyles } from './useInputStyles';

const BUTTONS_WIDTH = 82;
/** Holds four digits at the normal text size. */
const INPUT_WIDTH = 44;

interface StepperProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onStep: (delta: 1 | -1) => void;
  /** Turns the minus button into a remove button, with this label. */
  removeLabel?: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A whole number that is stepped or typed. */
export function Stepper({
  label,
  onStep,
  removeLabel,
  isInvalid,
  ...inputProps
}: StepperProps): ReactElement {
  const inputStyles = useInputStyles();
  const { scheme } = useTheme();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const width = BUTTONS_WIDTH + INPUT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={[inputStyles.box, styles.box, { width }, isInvalid && inputStyles.invalid]}>
      <IconButton
        icon={removeLabel ? 'trash-outline' : 'remove'}
        color={removeLabel ? 'muted' : 'text'}
        label={removeLabel ?? t('common.decrease', { label })}
        onPress={() => onStep(-1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        style={[inputStyles.input, styles.input]}
      />
      <IconButton
        icon="add"
        color="text"
        label={t('common.increase', { label })}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { height: 44, gap: 0, paddingHorizontal: 0 },
  input: { marginHorizontal: -4, textAlign: 'center', fontFamily: fontFamilies.semibold },
});
