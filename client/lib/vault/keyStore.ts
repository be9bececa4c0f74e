import type { KeyValueStore } from "@/ports";

// The secure store hides some of its failures, so every change is read back.

export async function writeItem(store: KeyValueStore, key: string, value: object): Promise<void> {
  const text = JSON.stringify(value);
  await store.setItem(key, text);
  if ((await store.getItem(key)) !== text) throw new Error(`The secure store did not keep ${key}`);
}

export async function deleteItem(store: KeyValueStore, key: string): Promise<void> {
  await store.removeItem(key);
  if ((await store.getItem(key)) !== null) throw new Error(`The secure store kept ${key}`);
}
