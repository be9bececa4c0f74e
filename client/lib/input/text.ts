import { utf8ToBytes } from "@noble/hashes/utils.js";
import { LIMITS } from "@shared/limits";
import { accept, refuse, type Result } from "@shared/result";
import type { InputProblem } from "./problems";

export type Reading<Value> = Result<Value, InputProblem>;

const INVISIBLE = /[\u00AD\u061C\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const DIGIT = /\p{Nd}/u;

export function exceedsBytes(text: string, limit: number): boolean {
  return text.length > limit || utf8ToBytes(text).length > limit;
}

/** Refuses overlong text, and hands the rest on without edge spaces or invisible characters. */
export function readText<Value>(
  text: string,
  read: (clean: string) => Reading<Value>,
): Reading<Value> {
  if (exceedsBytes(text, LIMITS.textBytes)) return refuse({ kind: "too-long", limit: "4 kB" });
  return read(text.replace(INVISIBLE, "").trim());
}

/** Unicode keeps each script's digits in a run from zero to nine. */
export function asciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const code = digit.codePointAt(0) ?? 0;
    let zero = code;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
    return String((code - zero) % 10);
  });
}

export function withoutSpaces(text: string): string {
  return text.replace(/\s/g, "");
}

/** Keeps the joiners that emoji and some scripts need, and drops what can reorder other text. */
function readLine(text: string, limit: number): Reading<string> {
  return readText(text, (visible) => {
    const line = text
      .replace(INVISIBLE, (mark) => (visible && /[\u200C\u200D]/.test(mark) ? mark : ""))
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim()
      .normalize("NFC");
    return [...line].length > limit
      ? refuse({ kind: "too-long", limit: `${limit} characters` })
      : accept(line);
  });
}

export function readName(text: string): Reading<string> {
  const name = readLine(text, LIMITS.nameLength);
  return name.ok && !name.value ? refuse({ kind: "empty" }) : name;
}

export function readNote(text: string): Reading<string> {
  return readLine(text, LIMITS.noteLength);
}

/** For comparing and searching as people expect: without case, accents or curly quotes. */
export function folded(text: string): string {
  const bare = text
    .normalize("NFKD")
    .replace(INVISIBLE, "")
    .replace(/[\u0300-\u036F]/g, "");
  return bare.replace(/[‘’]/g, "'").replace(/\s+/g, " ").trim().toLowerCase();
}
