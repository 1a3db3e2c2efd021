export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** Returns the address as the server stores it, or null. Chinese keyboards type ＠ and 。 */
export function parseEmail(text: string): string | null {
  const email = text.normalize('NFKC').replace(/。/g, '.').trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the digits of a partly typed code, or the code within a pasted sentence. */
export function extractCode(text: string): string {
  const numbers = text.normalize('NFKC').match(/\d+/g) ?? [];
  return (
    numbers.find((number) => number.length === CODE_LENGTH) ??
    numbers.join('').slice(0, CODE_LENGTH)
  );
}
