export interface Clipboard {
  copy(text: string): Promise<void>;
  /** Resolves to an empty string when the clipboard holds no text. */
  paste(): Promise<string>;
}
