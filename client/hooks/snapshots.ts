import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import type { Ports } from "@/ports";
import { SECOND } from "@shared/time";

/** Marks a query whose last answer is kept on the device, to paint from at the next launch. */
export const KEPT = { meta: { kept: true }, gcTime: Infinity };

/** Android gives all records 6 MB together, and a payment must always find room to be saved. */
const MAX_CHARACTERS = 1_500_000;

export function walletKey(address: string, ...rest: unknown[]): unknown[] {
  return ["wallet", address, ...rest];
}

/** True from a failed fetch until the next good one, also while a retry is under way. */
export function isFailing(query: { errorUpdatedAt: number; dataUpdatedAt: number }): boolean {
  return query.errorUpdatedAt > query.dataUpdatedAt;
}

function serialize({ clientState, ...header }: PersistedClient): string {
  const texts = clientState.queries.map(({ state, ...query }) => {
    const settled = {
      ...state,
      status: "success",
      error: null,
      errorUpdatedAt: 0,
      fetchFailureReason: null,
    };
    return JSON.stringify(
      { ...query, state: { ...settled, isInvalidated: true } },
      (_key, value: unknown) => (typeof value === "bigint" ? { bigint: String(value) } : value),
    );
  });
  // Smallest first, so that balances always fit and only the longest lists are left out.
  let room = MAX_CHARACTERS;
  const queries = texts
    .sort((a, b) => a.length - b.length)
    .filter((text) => (room -= text.length) >= 0);
  return [JSON.stringify(header), ...queries].join("\n");
}

function deserialize(text: string): PersistedClient {
  const [header, ...queries] = text
    .split("\n")
    .map((line) =>
      JSON.parse(line, (_key, value) => (value?.bigint ? BigInt(value.bigint) : value)),
    );
  return { ...header, clientState: { mutations: [], queries } };
}

export interface Snapshots {
  client: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, "queryClient">;
  /** Drops what is cached about any other wallet. */
  keepOnly(addresses: string[]): void;
}

/** The query cache. What it keeps on the device is disposable, and is dropped at each new version. */
export function createSnapshots({ records, config }: Ports): Snapshots {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, networkMode: "always", staleTime: 10 * SECOND } },
  });
  const persistOptions: Snapshots["persistOptions"] = {
    persister: createAsyncStoragePersister({
      storage: records,
      key: "snapshots",
      serialize,
      deserialize,
    }),
    maxAge: Infinity,
    buster: config.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.kept) && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: KEPT } },
  };
  return {
    client,
    persistOptions,
    keepOnly: (addresses) =>
      client.removeQueries({
        queryKey: ["wallet"],
        predicate: ({ queryKey }) => !addresses.includes(String(queryKey[1])),
      }),
  };
}
