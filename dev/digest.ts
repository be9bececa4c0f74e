import { createHash } from "node:crypto";

/** A made-up but repeatable 32-byte id, as upper-case hex. */
export function digest(text: string): string {
  return createHash("sha256").update(text).digest("hex").toUpperCase();
}
