import { create } from 'zustand';

export interface DateRequest {
  /** A local day, `YYYY-MM-DD`. */
  initialDate: string;
  title?: string;
  settleRequest: (date: string | null) => void;
}

export const useDateStore = create<{ request: DateRequest | null }>(() => ({ request: null }));

/** Opens the platform's date picker. Resolves with the chosen local day, or null when cancelled. */
export function requestDate(initialDate: string, title?: string): Promise<string | null> {
  return new Promise((resolve) => {
    function settleRequest(date: string | null): void {
      useDateStore.setState({ request: null });
      resolve(date);
    }
    useDateStore.setState({ request: { initialDate, title, settleRequest } });
  });
}
