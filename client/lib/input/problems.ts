import type { Result } from "@shared/result";

export type SecretKind = "phrase" | "seed" | "numbers" | "address";

export type InputProblem =
  | { kind: keyof typeof FIXED_TEXT }
  | { kind: "too-long"; limit: string }
  | { kind: "too-precise"; limit: string }
  | { kind: "out-of-range"; limit: string }
  | { kind: "wrong-unit"; unit: string }
  | { kind: "ambiguous-separator"; whole: string; fraction: string }
  | { kind: "ambiguous"; what: "address" | "tag" | "amount" | "number" }
  | { kind: "wrong-kind"; found: SecretKind }
  | { kind: "unknown-word"; position: number }
  | { kind: "word-count"; count: number }
  | { kind: "digit-count"; count: number }
  | { kind: "checksum"; position?: number };

const FIXED_TEXT = {
  empty: "Fill this in.",
  "not-a-number": "Enter a number, using digits only.",
  "not-positive": "Enter an amount above zero.",
  "not-an-integer": "A tag is a whole number from 0 to 4294967295.",
  "bad-address": "This is not a valid XRP Ledger address. Check each character, or copy it again.",
  "wrong-network": "This address or request is for another network.",
  secret: "This is a secret key or phrase, not an address. Never share it.",
  "bad-tag": "The tag that came with this address is not a number from 0 to 4294967295.",
  "bad-amount": "The amount that came with this address cannot be read.",
  "missing-issuer": "This request names a token but not its issuer.",
  "bad-currency": "A code is 3 to 20 letters or digits, or 40 hexadecimal digits.",
  "imitates-xrp": "XRP needs no trust line. A token with that name is an imitation.",
  "bad-numbering": "The numbers beside the words skip or repeat. Fix them, or leave them out.",
  "bad-seed": "This is not a valid family seed. Capitals matter; check each character.",
  "bad-path": "A path looks like m/44'/144'/0'/0/0, with at most 10 levels.",
  "bad-url": "Enter the node's JSON-RPC address, such as https://node.example.",
  "not-https": "The address must start with https://, so that no one can alter the replies.",
};

const FOUND_TEXT: Record<SecretKind, string> = {
  phrase: "This looks like a recovery phrase. Choose Phrase above.",
  seed: "This looks like a family seed. Choose Seed above.",
  numbers: "These look like secret numbers. Choose Numbers above.",
  address: "This is an address, not a secret. You can add it as a watch-only wallet.",
};

/** Never quotes a secret: a word or row at fault is named by its place. */
export function describeInput(problem: InputProblem): string {
  switch (problem.kind) {
    case "too-long":
      return `Too long: at most ${problem.limit}.`;
    case "too-precise":
      return `Too precise: at most ${problem.limit}.`;
    case "out-of-range":
      return `Too large: at most ${problem.limit}.`;
    case "wrong-unit":
      return `Enter the amount in ${problem.unit}, with no other unit.`;
    case "ambiguous-separator":
      return `This could mean ${problem.whole} or ${problem.fraction}. Type the one you mean.`;
    case "ambiguous":
      return problem.what === "number"
        ? "There is a number beside the address. If it is a tag, put it in the tag field."
        : `This holds more than one ${problem.what}. Keep only the one you mean.`;
    case "wrong-kind":
      return FOUND_TEXT[problem.found];
    case "unknown-word":
      return `Word ${problem.position} is not a recovery word. Check its spelling.`;
    case "word-count":
      return `A phrase has 12, 15, 18, 21 or 24 words. This has ${problem.count}.`;
    case "digit-count":
      return `Secret numbers are 8 rows of 6 digits, 48 in all. This has ${problem.count}.`;
    case "checksum":
      return problem.position
        ? `Row ${"ABCDEFGH"[problem.position - 1]} has a wrong digit, or is out of order.`
        : "These words fail the checksum: one is wrong, or two are swapped.";
    default:
      return FIXED_TEXT[problem.kind];
  }
}

/** The error to show beside a field. One that is merely empty gets none. */
export function errorOf(reading: Result<unknown, InputProblem>): string | undefined {
  return reading.ok || reading.problem.kind === "empty"
    ? undefined
    : describeInput(reading.problem);
}
