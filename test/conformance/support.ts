import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT = process.env.CONFORMANCE_DIR ?? "../shared";
if (!existsSync(ROOT))
  throw new Error("Set CONFORMANCE_DIR to the folder that holds the vectors and recordings.");

/** Undefined if the folder does not hold the file. */
export function load(file) {
  const full = path.join(ROOT, file);
  return existsSync(full) ? JSON.parse(readFileSync(full, "utf8")) : undefined;
}

export function recordings() {
  const folder = path.join(ROOT, "ledger/recordings");
  const files = existsSync(folder)
    ? readdirSync(folder).filter((file) => file.endsWith(".json"))
    : [];
  return files.map((name) => ({ name, ...load(`ledger/recordings/${name}`) }));
}

/** One test an entry. `skips` picks out entries for what the app does not offer. */
export function eachEntry(title, entries, check, skips = () => false) {
  describe(title, () => {
    if (!entries?.length) test.skip("is not in the folder", () => {});
    entries?.forEach((entry, index) =>
      (skips(entry) ? test.skip : test)(
        `${index} ${entry.name ?? entry.field ?? entry.kind ?? ""}`,
        async () => check(entry),
      ),
    );
  });
}
