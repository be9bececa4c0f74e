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
  const kept = new LRUCache<string, Promise<Value>>({ max, perf: { now }, ttlResolution: 0 });

  // lru-cache's own `fetch` does the same, at several times the memory for each load in flight.
  return (key, load) => {
    const known = kept.get(key);
    if (known) return known;
    const loading = load().then(
      (value) => {
        kept.set(key, Promise.resolve(value), { ttl: typeof ttl === "number" ? ttl : ttl(value) });
        return value;
      },
      (error: unknown) => {
        kept.delete(key);
        throw error;
      },
    );
    kept.set(key, loading, { ttl: 0 });
    return loading;
  };
}
