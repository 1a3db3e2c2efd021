import type {
  PriceListInput,
  PriceListSummary,
  SharedPriceList,
} from '../../lib/priceLists/priceList';
import type { FilePath } from '../files/files';

/** The server's price list routes. Every failure is an `ApiError`. */
export interface PriceListServices {
  publishList(token: string, input: PriceListInput): Promise<PriceListSummary>;
  /** Resolves to null if the account has no live list with this code. */
  republishList(
    token: string,
    code: string,
    input: PriceListInput,
  ): Promise<PriceListSummary | null>;
  /** Also resolves if the account has no live list with this code. */
  revokeList(token: string, code: string): Promise<void>;
  fetchOwnLists(token: string): Promise<PriceListSummary[]>;

  /** Resolves to null for a revoked or unknown code, and to `cachedList` itself if it is current. */
  fetchList(
    code: string,
    cachedList?: SharedPriceList | null,
    signal?: AbortSignal,
  ): Promise<SharedPriceList | null>;
  downloadPhoto(code: string, photoKey: string, path: FilePath): Promise<void>;
  /** Calls `onChange` whenever the list may have changed. Returns the function that stops. */
  watchList(code: string, onChange: () => void): () => void;
}
