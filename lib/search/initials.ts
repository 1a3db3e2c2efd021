import { pinyin } from 'pinyin-pro';

import { foldSearchText } from './searchText';

/** The columns that searching and sorting by name use. */
export interface NameKeys {
  searchName: string;
  /** Chinese names are spelled in pinyin, so that they sort among Latin ones. */
  sortName: string;
  initials: string;
}

const HAN_RUN = /([\u3400-\u4dbf\u4e00-\u9fff]+)/;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu;

/** Splits a folded name into words; each Han character becomes one pinyin syllable. */
function splitWords(searchName: string, surname: 'head' | 'off'): string[] {
  return searchName.split(HAN_RUN).flatMap((part, index) => {
    const isHanRun = index % 2 === 1;
    if (!isHanRun) return part.match(WORD) ?? [];
    return pinyin(part, {
      type: 'array',
      toneType: 'none',
      v: true,
      surname: index === 1 ? surname : 'off',
    });
  });
}

function buildNameKeys(name: string, surname: 'head' | 'off'): NameKeys {
  const searchName = foldSearchText(name);
  const words = splitWords(searchName, surname);
  return {
    searchName,
    sortName: words.join(' ') || searchName,
    initials: words.map((word) => Array.from(word)[0]).join(''),
  };
}

export function buildProductNameKeys(name: string): NameKeys {
  return buildNameKeys(name, 'off');
}

/** Reads the first character as a surname: 曾 is "zeng", not "ceng". */
export function buildContactNameKeys(name: string): NameKeys {
  return buildNameKeys(name, 'head');
}

/** "Lip balm" → "lb", "长款羽绒服" → "ckyrf". */
export function buildInitials(name: string): string {
  return buildProductNameKeys(name).initials;
}
