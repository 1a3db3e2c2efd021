const PHONE_NUMBER = /\+?\d[\d ().-]{3,}\d/;

/** Returns the `tel:` URL of the first number in free text, or null when there is none. */
export function buildCallUrl(phoneText: string): string | null {
  const match = PHONE_NUMBER.exec(phoneText.normalize('NFKC'));
  return match && `tel:${match[0].replace(/[^\d+]/g, '')}`;
}
