/** Hides most of the name, because anyone who holds the phone can read the lock screen. */
export function maskEmail(email: string): string {
  const [firstCharacter = ''] = Array.from(email);
  return `${firstCharacter}•••${email.slice(email.lastIndexOf('@'))}`;
}
