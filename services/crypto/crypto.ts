export interface Crypto {
  /** Returns the lower-case hexadecimal SHA-256 digest of the UTF-8 encoding of `text`. */
  sha256(text: string): Promise<string>;
  /** Returns `byteCount` cryptographically random bytes as lower-case hexadecimal. */
  generateRandomHex(byteCount: number): string;
}
