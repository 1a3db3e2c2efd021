import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { themes } from '../constants/theme';
import { usePreferences } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { ThemeContext } from '../hooks/useTheme';
import { createI18n, resolveLanguage } from '../locales';

/** Applies the language and colour scheme that the user chose, or else the phone's. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { deviceLanguage } = useServices();
  const { language, appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const i18n = useMemo(
    () => createI18n(language === 'system' ? resolveLanguage(deviceLanguage) : language),
    [language, deviceLanguage],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={themes[appearance === 'system' ? systemScheme : appearance]}>
        <StatusBar style="light" />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
