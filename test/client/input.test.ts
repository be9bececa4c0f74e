import fc from "fast-check";
import { readAmount } from "@/lib/input/amount";
import { readCurrencyCode } from "@/lib/input/currency";
import { readImport } from "@/lib/input/importForm";
import { readNodeUrl } from "@/lib/input/nodeUrl";
import { describeInput } from "@/lib/input/problems";
import { readRecipient, requestText } from "@/lib/input/recipient";
import {
  readPassphrase,
  readPath,
  readPhrase,
  readSecretNumbers,
  readSeed,
} from "@/lib/input/secrets";
import { readTag } from "@/lib/input/tag";
import { readName, readNote } from "@/lib/input/text";
import { deriveAccount, newPhrase } from "@/lib/vault/keys";
import { MAX_DROPS, toXrp } from "@shared/amounts";
import { XRP } from "@shared/assets";
import { RLUSD } from "@shared/networks";
import { ALICE, BOB, FRIEND } from "../../dev/logins";

const outcome = ({ ok, value, problem }) => (ok ? value : problem.kind);
const { address } = FRIEND;

test.each([
  ["1,234.5", ".", "1234.5"],
  ["1.234,5", ",", "1234.5"],
  ["12,5", ".", "12.5"],
  ["2 500 xrp", ".", "2500"],
  ["१२", ".", "12"],
  ["1,500", ",", "1.5"],
  ["1,500", ".", "ambiguous-separator"],
  ["12,34,5", ".", "not-a-number"],
  ["1.5,000", ".", "not-a-number"],
  ["5²", ".", "not-a-number"],
  ["5k", ".", "wrong-unit"],
  ["€5", ".", "wrong-unit"],
  ["0.0000005", ".", "too-precise"],
  ["100000000000", ".", "100000000000"],
  ["100000000000.000001", ".", "out-of-range"],
])("the amount %j with decimal mark %j reads as %s", (text, mark, expected) => {
  const read = outcome(readAmount(text, XRP, mark));
  expect(read.value ?? read).toBe(expected);
});

test("a token named like a number is not taken off the amount", () => {
  expect(readAmount("5100", { ...RLUSD, currency: "100" }, ".").value.value).toBe("5100");
});

test.each([
  [`${address}?dt=0`, { address, tag: 0 }],
  [`XRP:${address}?memo=77`, { address, tag: 77 }],
  [`ripple:${address}?destination_tag=8`, { address, tag: 8 }],
  [`Memo: 104 227\nAddress: ${address}`, { address, tag: 104227 }],
  [`${address}-12`, { address, tag: 12 }],
  [`${address}:12?amount=3`, { address, tag: 12, amount: "3", asset: XRP }],
  [`${address}?dt=1&tag=2`, "ambiguous"],
  [`${address}?amount=1&amount=100`, "ambiguous"],
  [`550123 ${address}`, "ambiguous"],
  [`${address}\nMemo: rent`, "bad-tag"],
  [`xahau:${address}`, "wrong-network"],
  [BOB.seed, "secret"],
  [ALICE.phrase, "secret"],
])("the recipient %j reads as %j", (text, expected) => {
  expect(outcome(readRecipient(text, "main"))).toEqual(expected);
});

test("our scanner reads back every code that Receive can show", () => {
  const amounts = fc.option(fc.bigInt(1n, MAX_DROPS).map(toXrp), { nil: undefined });
  fc.assert(
    fc.property(fc.option(fc.nat(2 ** 32 - 1), { nil: undefined }), amounts, (tag, amount) => {
      const { asset, ...read } = readRecipient(requestText({ address, tag, amount }), "main").value;
      expect(read).toEqual({ address, tag, amount });
    }),
  );
});

test("a phrase reads the same however it was written down", () => {
  const styles = [
    (words) => words.join(",\r\n").toUpperCase(),
    (words) => `\uFEFF ${words.map((word) => word.slice(0, 4)).join("\u00A0")} `,
    (words) =>
      words
        .map((word, index) => `${index + 1}) ${word}`)
        .reverse()
        .join("\t"),
  ];
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 32, maxLength: 32 }),
      fc.constantFrom(...styles),
      (bytes, style) => {
        const phrase = newPhrase(() => bytes);
        expect(outcome(readPhrase(style(phrase.split(" "))))).toBe(phrase);
      },
    ),
  );
});

test("an error names the word or row at fault without quoting it", () => {
  expect(describeInput(readPhrase(ALICE.phrase.replace("wave", "wafe")).problem)).toBe(
    "Word 5 is not a recovery word. Check its spelling.",
  );
  expect(describeInput(readSecretNumbers(`000000 000001${" 000000".repeat(6)}`).problem)).toMatch(
    /^Row B /,
  );
});

test("a secret-number row too large for two bytes is refused although its check digit fits", () => {
  expect(readSecretNumbers(`999990${" 000000".repeat(7)}`).problem).toEqual({
    kind: "checksum",
    position: 1,
  });
});

test("passphrase, path and algorithm each give another account", async () => {
  const blank = { passphrase: "", path: "" };
  const forms = [
    { kind: "Phrase", secret: ALICE.phrase },
    { kind: "Phrase", secret: ALICE.phrase, passphrase: " " },
    { kind: "Phrase", secret: ALICE.phrase, path: "m/44h/144h/1h/0/0" },
    { kind: "Seed", secret: BOB.seed },
    { kind: "Seed", secret: BOB.seed, algorithm: "secp256k1" },
  ];
  const keys = forms.map((form) => readImport({ ...blank, ...form }).value);
  const addresses = (await Promise.all(keys.map((key) => deriveAccount(key.secret, key)))).map(
    (one) => one.address,
  );
  expect([addresses[0], addresses[3]]).toEqual([ALICE.address, BOB.address]);
  expect(new Set(addresses).size).toBe(5);
});

test.each([
  [" Node.Example:51234/ ", false, "https://node.example:51234"],
  ["https://node.example/key/AbC", false, "https://node.example/key/AbC"],
  ["http://node.example", false, "not-https"],
  ["http://localhost:5005", true, "http://localhost:5005"],
  ["wss://node.example", false, "bad-url"],
])("the node address %j (plain HTTP allowed: %s) reads as %s", (text, allowsHttp, expected) => {
  expect(outcome(readNodeUrl(text, allowsHttp))).toBe(expected);
});

test("a name keeps its emoji and loses marks that would reorder the text around it", () => {
  expect(readName("  👩‍👧 Home\u202E\n fund ").value).toBe("👩‍👧 Home fund");
  expect(outcome(readName("\u200D \u200B"))).toBe("empty");
});

test.each([
  ["a name", readName, "⚓🌊".repeat(32)],
  ["a note", readNote, "é".repeat(200)],
  ["a passphrase", readPassphrase, "ß".repeat(128)],
  ["typed text", (text) => readRecipient(text, "main"), address.padStart(4_096)],
])("%s is taken at its limit and refused past it", (_name, read, longest) => {
  expect(read(longest).ok).toBe(true);
  expect(outcome(read(`${longest}x`))).toBe("too-long");
});

describe.each(
  Object.entries({
    xrp: (text) => readAmount(text, XRP, "."),
    token: (text) => readAmount(text, RLUSD, ","),
    recipient: (text) => readRecipient(text, "main"),
    url: (text) => readNodeUrl(text, false),
    ...{
      readTag,
      readPhrase,
      readSeed,
      readSecretNumbers,
      readPath,
      readPassphrase,
      readCurrencyCode,
      readName,
    },
  }),
)("the reader %s", (_name, read) => {
  const pieces = [
    address,
    BOB.seed,
    ALICE.phrase,
    ..."?&=:/.,'-%| \n09",
    "dt",
    "amount",
    "issuer",
    "currency",
    "tag",
    "\uD800",
    "\0",
    "٣",
  ];
  const mixed = fc
    .array(fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: "binary", maxLength: 3 })), {
      maxLength: 12,
    })
    .map((parts) => parts.join(""));
  const repetitive = mixed.map((text) => text.repeat(4_000 / (text.length + 1)));

  test("gives a value or a named refusal for any text", () => {
    fc.assert(
      fc.property(fc.oneof(mixed, repetitive), (text) => {
        const reading = read(text);
        expect(reading.ok || describeInput(reading.problem).length > 10).toBe(true);
      }),
    );
  });
});
