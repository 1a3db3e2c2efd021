import type { PriceListInput, PriceListSummary } from '../../lib/priceLists/priceList';
import { ApiError } from '../../services/api/apiError';
import type { GeneralServices } from '../../services/generalServices';
import type { PriceListServices } from '../../services/priceLists/priceListServices';

interface StoredList {
  input: PriceListInput;
  summary: PriceListSummary;
}

/** The state of the in-memory server, which has one account. Phones given the same one share it. */
export interface FakeListServer {
  /** Live lists by code. */
  lists: Map<string, StoredList>;
  watchers: Set<{ code: string; onChange: () => void }>;
  publicationCount: number;
  /** Fails every request while it is set. */
  failure: ApiError | null;
}

export interface FakePriceListServices extends PriceListServices {
  server: FakeListServer;
}

export function createFakePriceListServices(
  { files, network, serverUrl }: Pick<GeneralServices, 'files' | 'network' | 'serverUrl'>,
  server: FakeListServer = {
    lists: new Map(),
    watchers: new Set(),
    publicationCount: 0,
    failure: null,
  },
): FakePriceListServices {
  async function openConnection(): Promise<void> {
    if (!(await network.isOnline())) throw new ApiError('offline');
    if (server.failure) throw server.failure;
  }

  function notifyWatchers(code: string): void {
    for (const watcher of [...server.watchers]) if (watcher.code === code) watcher.onChange();
  }

  function storeList(code: string, input: PriceListInput): PriceListSummary {
    const { level, title, currency, items } = input;
    server.publicationCount += 1;
    // The count keeps two publications within one millisecond in order.
    const publishedAt = Date.now() + server.publicationCount;
    const summary = {
      code,
      url: `${serverUrl}/l/${code}`,
      level,
      title,
      currency,
      itemCount: items.length,
      publishedAt,
    };
    server.lists.set(code, { input, summary });
    notifyWatchers(code);
    return summary;
  }

  return {
    server,

    async publishList(_token, input) {
      await openConnection();
      return storeList(`FAKE${2222 + server.publicationCount}`, input);
    },

    async republishList(_token, code, input) {
      await openConnection();
      return server.lists.has(code) ? storeList(code, input) : null;
    },

    async revokeList(_token, code) {
      await openConnection();
      server.lists.delete(code);
      notifyWatchers(code);
    },

    async fetchOwnLists() {
      await openConnection();
      return [...server.lists.values()].map((list) => list.summary);
    },

    async fetchList(code, cachedList) {
      await openConnection();
      const list = server.lists.get(code);
      if (!list) return null;
      const { title, currency, publishedAt } = list.summary;
      const entityTag = `"${publishedAt}"`;
      if (cachedList?.entityTag === entityTag) return cachedList;
      return { code, title, currency, entityTag, updatedAt: publishedAt, items: list.input.items };
    },

    async downloadPhoto(_code, _photoKey, path) {
      await openConnection();
      await files.writeBytes(path, Uint8Array.of(0xff, 0xd8, 0xff));
    },

    watchList(code, onChange) {
      const watcher = { code, onChange };
      server.watchers.add(watcher);
      return () => void server.watchers.delete(watcher);
    },
  };
}
