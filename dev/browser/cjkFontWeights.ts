import { fontFamilies } from '../../constants/typography';

const CJK_RANGE = 'U+2E80-9FFF, U+F900-FAFF, U+FF00-FFEF';
const BOLD_FONT_NAMES = ['Noto Sans CJK SC Bold', 'PingFang SC Semibold', 'Microsoft YaHei Bold'];

/** Phones take the weight of fallback glyphs from the Poppins file. A browser has to be told. */
export function addCjkFontWeights(): void {
  const sources = BOLD_FONT_NAMES.map((name) => `local("${name}")`).join();
  for (const family of [fontFamilies.semibold, fontFamilies.bold]) {
    document.fonts.add(new FontFace(family, sources, { unicodeRange: CJK_RANGE }));
  }
}
