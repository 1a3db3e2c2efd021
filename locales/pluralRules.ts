// The package's main entry bundles the rules of about 200 languages.
import getPluralRules, { type Category, type Selector } from 'intl-pluralrules/factory';

/** CLDR's cardinal rules. No text uses ordinals or ranges. `count` is formatted, as in "1,000". */
const CARDINAL_RULES: Record<string, { categories: Category[]; select: Selector }> = {
  en: { categories: ['one', 'other'], select: (count) => (count === '1' ? 'one' : 'other') },
  zh: { categories: ['other'], select: () => 'other' },
};

/** Defines `Intl.PluralRules`, which i18next requires and Hermes lacks. */
export function installPluralRules(): void {
  if (typeof Intl.PluralRules === 'function') return;
  const PluralRules = getPluralRules(
    // The package declares an instance for this parameter, but calls it as a constructor.
    Intl.NumberFormat as unknown as Intl.NumberFormat,
    (language) => CARDINAL_RULES[language]?.select,
    (language) => CARDINAL_RULES[language]?.categories,
    () => () => 'other',
  );
  Object.assign(Intl, { PluralRules });
}
