import { validateMnemonic } from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";
import { checkChecksum, secretToEntropy } from "@xrplf/secret-numbers";
import { decodeSeed, encodeSeed, isValidAddress } from "xrpl";
import { LIMITS } from "@shared/limits";
import { accept, attempt, refuse } from "@shared/result";
import { DEFAULT_PATH, type Algorithm } from "../vault/wallet";
import type { SecretKind } from "./problems";
import { asciiDigits, exceedsBytes, readText, withoutSpaces, type Reading } from "./text";

const PHRASE_LENGTHS = [12, 15, 18, 21, 24];
const HARDENED = 2 ** 31;

const bareCode = (text: string): string => withoutSpaces(text).replace(/["'“”‘’.]/g, "");

/** BIP39 words differ in their first four letters, which is all that steel backups hold. */
export function recoveryWord(typed: string): string | undefined {
  return wordlist.find((word) => (typed.length < 4 ? word === typed : word.startsWith(typed)));
}

export function guessKind(text: string): SecretKind | undefined {
  const code = bareCode(text);
  if (code.length < 50 && attempt(() => decodeSeed(code))) return "seed";
  if (code.length < 50 && isValidAddress(code)) return "address";
  if (/^\d{48}$/.test(text.replace(/[\sA-H:,.-]/g, ""))) return "numbers";
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  const isPhrase = !text.includes("=") && words.slice(0, 30).filter(recoveryWord).length >= 10;
  return isPhrase ? "phrase" : undefined;
}

function readSecret<Value>(
  text: string,
  kind: SecretKind,
  read: (clean: string) => Reading<Value>,
): Reading<Value> {
  return readText(text, (clean) => {
    if (!clean) return refuse({ kind: "empty" });
    const found = guessKind(clean) ?? kind;
    return found === kind ? read(clean) : refuse({ kind: "wrong-kind", found });
  });
}

/** A numbered list may have been copied across its columns, so the numbers set the order. */
function inNumberedOrder(tokens: string[]): string[] | undefined {
  const words = tokens.filter((token) => !/^\d/.test(token));
  const numbers = tokens.filter((token) => /^\d/.test(token)).map(Number);
  if (numbers.length === 0) return words;
  const ordered = words.flatMap((_, index) => words[numbers.indexOf(index + 1)] ?? []);
  return ordered.length === words.length && numbers.length === words.length ? ordered : undefined;
}

export function readPhrase(text: string): Reading<string> {
  return readSecret(text, "phrase", (clean) => {
    const tokens = asciiDigits(clean.normalize("NFKC"))
      .toLowerCase()
      .match(/\d+|\p{L}+/gu);
    const typed = inNumberedOrder(tokens ?? []);
    if (!typed) return refuse({ kind: "bad-numbering" });

    const words = typed.map(recoveryWord);
    if (words.includes(undefined))
      return refuse({ kind: "unknown-word", position: words.indexOf(undefined) + 1 });
    if (!PHRASE_LENGTHS.includes(words.length))
      return refuse({ kind: "word-count", count: words.length });
    const phrase = words.join(" ");
    return validateMnemonic(phrase, wordlist) ? accept(phrase) : refuse({ kind: "checksum" });
  });
}

/** Every character counts, spaces included: any change gives another wallet. */
export function readPassphrase(text: string): Reading<string> {
  return readText(text, () => {
    const passphrase = text.normalize("NFKD");
    const tooLong = exceedsBytes(passphrase, LIMITS.passphraseBytes);
    return tooLong
      ? refuse({ kind: "too-long", limit: `${LIMITS.passphraseBytes} bytes` })
      : accept(passphrase);
  });
}

export function readPath(text: string): Reading<string> {
  return readText(text, (clean) => {
    if (!clean) return accept(DEFAULT_PATH);
    const levels = withoutSpaces(asciiDigits(clean))
      .replace(/[hH‘’′`´]/g, "'")
      .replace(/^m\//i, "")
      .split("/");
    const valid = levels.every(
      (level) => /^\d{1,10}'?$/.test(level) && parseInt(level, 10) < HARDENED,
    );
    if (!valid || levels.length > LIMITS.pathDepth) return refuse({ kind: "bad-path" });
    return accept(`m/${levels.map((level) => level.replace(/^0+(?=\d)/, "")).join("/")}`);
  });
}

/** `algorithm` is what the seed's prefix says; a plain `s…` seed can be used either way. */
export function readSeed(text: string): Reading<{ seed: string; algorithm: Algorithm }> {
  return readSecret(text, "seed", (clean) => {
    if (!guessKind(clean)) return refuse({ kind: "bad-seed" });
    const seed = bareCode(clean);
    return accept({ seed, algorithm: decodeSeed(seed).type ?? "secp256k1" });
  });
}

/** Gives the eight rows of six digits. */
export function readSecretNumbers(text: string): Reading<string[]> {
  return readSecret(text, "numbers", (clean) => {
    const digits = asciiDigits(clean).replace(/\D/g, "");
    if (digits.length !== 48) return refuse({ kind: "digit-count", count: digits.length });
    const rows: string[] = digits.match(/.{6}/g) ?? [];
    // A row holds two bytes. The library would silently cut a larger one.
    const wrong = rows.findIndex(
      (row, index) => !checkChecksum(index, row) || Number(row.slice(0, 5)) > 0xffff,
    );
    return wrong === -1 ? accept(rows) : refuse({ kind: "checksum", position: wrong + 1 });
  });
}

export function seedOfNumbers(rows: string[], algorithm: Algorithm): string {
  return encodeSeed(secretToEntropy(rows), algorithm);
}
