import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { installPluralRules } from './pluralRules';
import { zhHans } from './zh-Hans';

export type Language = 'en' | 'zh-Hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Maps a BCP 47 tag to the nearest supported language. */
export function resolveLanguage(languageTag: string): Language {
  return languageTag.toLowerCase().startsWith('zh') ? 'zh-Hans' : 'en';
}

export function createI18n(language: Language): i18n {
  installPluralRules();
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, 'zh-Hans': { translation: zhHans } },
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  void instance.init();
  // The built-in format constructs and retains an `Intl.NumberFormat` for each distinct value.
  // Both languages write numbers alike, so one instance serves every text.
  const numberFormat = new Intl.NumberFormat('en');
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return instance;
}
