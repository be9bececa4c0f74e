import { LRUCache } from "lru-cache";

/** Gives the kept value for `key`, or loads it once however many ask. Failures are not kept. */
export type Cache<Value> = (key: string, load: () => Promise<Value>) => Promise<Value>;

export interface Expiry<Value> {
  now: () => number;
  /** In milliseconds; 0 keeps a value until it is crowded out. */
  ttl: number | ((value: Value) => number);
}

export function createCache<Value>(max: number, expiry?: Expiry<Value>): Cache<Value> {
  const { ttl = 0, now = Date.now } = expiry ?? {};
  const kept = new LRUCache<string, { value: Value }, () => Promise<Value>>({
    max,
    perf: { now },
    ttlResolution: 0,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context, options }) => {
      const value = await context();
      options.ttl = typeof ttl === "number" ? ttl : ttl(value);
      return { value };
    },
  });
  return async (key, load) => (await kept.forceFetch(key, { context: load })).value;
}
