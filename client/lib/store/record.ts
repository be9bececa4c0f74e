import { Mutex } from "async-mutex";
import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/ports";
import { attempt } from "@shared/result";
import { exceedsBytes } from "../input/text";

/** Android writes a larger value, and then cannot read it back. */
const MAX_BYTES = 2_000_000;

export function parseJson<Value>(text: string, schema: z.ZodMiniType<Value>): Value | undefined {
  return schema.safeParse(attempt(() => JSON.parse(text))).data;
}

/**
 * A value kept on the device as `{ version, data }`. What is in memory has always been saved.
 * Released formats must stay readable: raise `version` and migrate, never reinterpret.
 */
export class StoredRecord<Data> {
  readonly state: StoreApi<Data>;
  private readonly queue = new Mutex();
  private readonly format;

  constructor(
    private readonly store: KeyValueStore,
    readonly key: string,
    schema: z.ZodMiniType<Data>,
    private readonly initial: Data,
  ) {
    this.state = createStore(() => initial);
    this.format = z.object({ version: z.literal(1), data: schema });
  }

  get data(): Data {
    return this.state.getState();
  }

  /** False if what is stored cannot be understood. It is then left as it is. */
  async load(): Promise<boolean> {
    const text = await this.queue.runExclusive(() => this.store.getItem(this.key));
    const stored =
      text === null
        ? { data: this.initial }
        : (parseJson(text, this.format) as { data: Data } | undefined);
    if (stored) this.state.setState(stored.data, true);
    return stored !== undefined;
  }

  /** Starts afresh, keeping the unreadable text under another key. */
  async setAside(): Promise<void> {
    await this.store.setItem(`${this.key}.damaged`, (await this.store.getItem(this.key)) ?? "");
    await this.store.removeItem(this.key);
  }

  update(change: (data: Data) => Data): Promise<void> {
    return this.queue.runExclusive(async () => {
      const data = change(this.data);
      if (data === this.data) return;
      const text = JSON.stringify({ version: 1, data });
      if (exceedsBytes(text, MAX_BYTES)) throw new Error(`The ${this.key} record is full`);
      await this.store.setItem(this.key, text);
      this.state.setState(data, true);
    });
  }
}

export function without<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: removed, ...rest } = record;
  return removed === undefined ? record : rest;
}
