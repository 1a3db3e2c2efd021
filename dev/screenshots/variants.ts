import type { Language } from '../../locales';

export type ColorScheme = 'light' | 'dark';

/** One run of a scene. Its variants differ only in the colour scheme, which switches live. */
export interface VariantGroup {
  name: string;
  language: Language;
  isNarrow: boolean;
  variants: { name: string; colorScheme: ColorScheme }[];
}

export const VARIANT_GROUPS: VariantGroup[] = [
  {
    name: 'en',
    language: 'en',
    isNarrow: false,
    variants: [
      { name: 'light-en', colorScheme: 'light' },
      { name: 'dark-en', colorScheme: 'dark' },
    ],
  },
  {
    name: 'zh',
    language: 'zh-Hans',
    isNarrow: false,
    variants: [
      { name: 'light-zh', colorScheme: 'light' },
      { name: 'dark-zh', colorScheme: 'dark' },
    ],
  },
  {
    name: 'narrow',
    language: 'en',
    isNarrow: true,
    variants: [{ name: 'narrow', colorScheme: 'light' }],
  },
];

export const VARIANT_NAMES = VARIANT_GROUPS.flatMap(({ variants }) =>
  variants.map(({ name }) => name),
);
