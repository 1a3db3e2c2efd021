import { createI18n, resolveLanguage } from '.';
import { en } from './en';
import { zhHans } from './zh-Hans';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text) {
  return [...new Set(Array.from(text.matchAll(/{{(\w+)/g), (match) => match[1]))].sort();
}

const englishTexts = Object.fromEntries(flattenTexts(en));
const chineseTexts = Object.fromEntries(flattenTexts(zhHans));

test('both languages have the same keys', () => {
  expect(Object.keys(chineseTexts).sort()).toEqual(Object.keys(englishTexts).sort());
});

test('both languages use the same placeholders', () => {
  // An English singular may spell its count out, and Chinese has no singular.
  const keys = Object.keys(englishTexts).filter((key) => !key.endsWith('_one'));
  const differingKeys = keys.filter(
    (key) =>
      getPlaceholders(englishTexts[key]).join() !== getPlaceholders(chineseTexts[key]).join(),
  );
  expect(differingKeys).toEqual([]);
});

test('a name that looks like a placeholder or a nested key stays text', () => {
  const label = '{{label}} $t(common.save) <b>';
  expect(createI18n('en').t('common.increase', { label })).toBe(`Increase ${label}`);
});

test.each(['en', 'zh-Hans'])('%s groups the digits of a count', (language) => {
  expect(createI18n(language).t('common.orderCount', { count: 1234567 })).toContain('1,234,567');
});

test('a new count constructs no number format', () => {
  const { t } = createI18n('en');
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');
  t('common.orderCount', { count: 7 });
  expect(constructorSpy).not.toHaveBeenCalled();
  constructorSpy.mockRestore();
});

test.each([
  ['zh-Hans-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hans'],
  ['fr-FR', 'en'],
])('the device language %s resolves to %s', (languageTag, expected) => {
  expect(resolveLanguage(languageTag)).toBe(expected);
});
