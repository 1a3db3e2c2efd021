import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE } from '../../constants/typography';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldProps {
  label: string;
  /** `inline` puts the label inside the box, for short figures, except at large text sizes. */
  layout?: 'stacked' | 'inline';
  /** Covers the typed text while the field is not focused, such as a formatted amount. */
  displayValue?: string;
  isEmphasized?: boolean;
  /** A unit string or a control at the right end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  layout = 'stacked',
  displayValue,
  isEmphasized,
  trailing,
  error,
  warning,
  hint,
  grow,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const isTextLarge = useIsTextLarge();
  const isInline = layout === 'inline' && !isTextLarge;
  return (
    <Field label={isInline ? undefined : label} {...{ error, warning, hint, grow }}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          error ? inputStyles.invalid : null,
        ]}
      >
        {isInline && (
          <Text variant="caption" color="muted" style={styles.inlineLabel} aria-hidden>
            {label}
          </Text>
        )}
        <View style={styles.inputArea}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            placeholderTextColor={colors.muted}
            selectionColor={colors.accent}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              inputStyles.input,
              isInline && styles.inlineInput,
              isEmphasized && styles.emphasized,
              inputProps.multiline && styles.multiline,
            ]}
          />
          {displayValue !== undefined && !isFocused && (
            <View aria-hidden style={[StyleSheet.absoluteFill, styles.display]}>
              <Text
                weight={isEmphasized ? 'semibold' : 'regular'}
                align={isInline ? 'right' : 'left'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {displayValue}
              </Text>
            </View>
          )}
        </View>
        {typeof trailing === 'string' ? (
          <Text variant="detail" color="muted">
            {trailing}
          </Text>
        ) : (
          trailing && <View style={styles.trailingControl}>{trailing}</View>
        )}
      </Pressable>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inlineLabel: { maxWidth: '60%' },
  inputArea: { flex: 1, flexDirection: 'row' },
  inlineInput: { textAlign: 'right' },
  emphasized: { fontFamily: fontFamilies.semibold },
  multiline: { minHeight: 72, paddingTop: 11, paddingBottom: 11, textAlignVertical: 'top' },
  display: { justifyContent: 'center', backgroundColor: colors.input, pointerEvents: 'none' },
  trailingControl: { marginRight: -12, marginVertical: -1 },
}));
