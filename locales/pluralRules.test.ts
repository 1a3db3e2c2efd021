import { createI18n } from '.';

const COUNTS = [0, 1, -1, 1.5, 2, 11, 21, 1000, 1001];
const NativePluralRules = Intl.PluralRules;

function translateCounts(language) {
  const i18n = createI18n(language);
  i18n.addResources(language, 'translation', { sample_one: 'one', sample_other: 'other' });
  return COUNTS.map((count) => i18n.t('sample', { count }));
}

afterEach(() => {
  Intl.PluralRules = NativePluralRules;
});

test.each(['en', 'zh-Hans'])(
  'without Intl.PluralRules, %s selects the forms of CLDR',
  (language) => {
    const expected = COUNTS.map((count) => new NativePluralRules(language).select(count));
    delete Intl.PluralRules;

    expect(translateCounts(language)).toEqual(expected);
  },
);
