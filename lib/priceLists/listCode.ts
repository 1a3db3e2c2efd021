const CODE = /^[A-Z0-9]{8}$/;
/** The web page, `/l/CODE`, or the deep link, `tallybox://list/CODE`. */
const CODE_IN_LINK = /\/L(?:IST)?\/([A-Z0-9]{8})(?![A-Z0-9])/;
const SEPARATORS = /[\s\p{Cf}-]/gu;

/** Finds the code in typed text, a link, or a whole shared message. Case and spaces are ignored. */
export function parseListCode(text: string): string | null {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  const compactText = upperCaseText.replace(SEPARATORS, '');
  if (CODE.test(compactText)) return compactText;
  return (CODE_IN_LINK.exec(upperCaseText) ?? CODE_IN_LINK.exec(compactText))?.[1] ?? null;
}

/** "ABCD 2345", which is easier to read aloud. */
export function formatListCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
