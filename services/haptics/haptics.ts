export interface Haptics {
  tap(): void;
  success(): void;
  error(): void;
}
