import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radii } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useInputStyles } from './useInputStyles';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: 'header' | 'card';
}

export function SearchField({ variant = 'header', ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[inputStyles.box, styles.box, variant === 'header' && styles.header]}>
      <Icon name="search-outline" size={19} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.4}
        {...inputProps}
        style={inputStyles.input}
      />
      {inputProps.value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { paddingRight: 0 },
  header: { borderRadius: radii.button, backgroundColor: colors.card },
  clear: { marginVertical: -1 },
}));
