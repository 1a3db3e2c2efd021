import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '../../components/form/Field';
import { useInputStyles } from '../../components/form/useInputStyles';
import { Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { CODE_LENGTH, extractCode } from '../../lib/backup/signInInput';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Six digit boxes under one input, so that typing, pasting and autofill all work natively. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const { scheme } = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <Field label={t('account.code.label')} error={error}>
      <View>
        <Row gap={8} aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.digit,
                error ? inputStyles.invalid : null,
                index === activeIndex && inputStyles.focused,
              ]}
            >
              <Text variant="display" color="primary" maxFontSizeMultiplier={1.4}>
                {code.charAt(index)}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('account.code.label')}
          value={code}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  digit: { flex: 1, height: 54, paddingHorizontal: 0, justifyContent: 'center', borderWidth: 1.5 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.011, fontSize: 1 },
});
