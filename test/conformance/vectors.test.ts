import { ledgerRow } from "@/lib/account/activity";
import { numberFormat } from "@/lib/format/numbers";
import { readAmount } from "@/lib/input/amount";
import { readCurrencyCode } from "@/lib/input/currency";
import { readImport } from "@/lib/input/importForm";
import { readRecipient } from "@/lib/input/recipient";
import {
  readPassphrase,
  readPath,
  readPhrase,
  readSecretNumbers,
  readSeed,
} from "@/lib/input/secrets";
import { readTag } from "@/lib/input/tag";
import { deriveAccount, signWith } from "@/lib/vault/keys";
import { Decimal, toXrp } from "@shared/amounts";
import { fromLedgerAmount, XRP } from "@shared/assets";
import { validatedEntry } from "@shared/ledger/transactions";
import { RLUSD } from "@shared/networks";
import { PINS } from "@shared/staking/pins";
import { valueOf } from "../support/wallets";
import { eachEntry, load } from "./support";

const vectors = (name, ...rest) => eachEntry(name, load(`vectors/${name}.json`), ...rest);

function imported(kind, secret, { passphrase = "", path = "", algorithm }) {
  const key = valueOf(readImport({ kind, secret, passphrase, path, algorithm }));
  return deriveAccount(key.secret, key);
}

const flat = ({ address, tag, amount, asset }) => ({
  address,
  tag,
  amount,
  ...(asset?.issuer && asset),
});

vectors(
  "phrases",
  async ({ address, publicKey, ...entry }) => {
    expect(await imported("Phrase", entry.phrase, entry)).toMatchObject({
      address,
      sealable: { publicKey },
    });
  },
  ({ algorithm }) => algorithm === "ed25519",
);

vectors("seeds", async ({ seed, address, publicKey, algorithm, matchesPrefix }) => {
  const account = await imported("Seed", seed, {
    algorithm: matchesPrefix ? undefined : algorithm,
  });
  expect(account).toMatchObject({ address, algorithm, sealable: { publicKey } });
});

vectors("secret-numbers", async ({ numbers, refusal, address, seed, algorithm }) => {
  if (refusal) return expect(readSecretNumbers(numbers).problem.kind).toBe(refusal);
  expect(await imported("Numbers", numbers, { algorithm })).toMatchObject({
    address,
    sealable: { secret: { seed } },
  });
});

vectors("x-addresses", ({ xAddress, testXAddress, address, tag, refusal }) => {
  if (refusal) return expect(readRecipient(xAddress, "main").problem.kind).toBe("bad-address");
  expect(readRecipient(xAddress, "main").value).toEqual({ address, tag: tag ?? undefined });
  expect(readRecipient(testXAddress, "test").value).toEqual({ address, tag: tag ?? undefined });
  expect(readRecipient(testXAddress, "main").problem.kind).toBe("wrong-network");
});

vectors(
  "signed-transactions",
  async ({ key, tx, blob, hash }) => {
    const keys = key.privateKey
      ? key
      : (await imported(key.seed ? "Seed" : "Phrase", key.seed ?? key.phrase, key)).sealable;
    expect(signWith(keys, tx)).toEqual({ blob, hash });
  },
  ({ key }) => key.phrase && key.algorithm === "ed25519",
);

vectors("payment-uris", (entry) => {
  expect(flat(valueOf(readRecipient(entry.input, "main")))).toEqual(entry.expect);
});

vectors("mainnet-transactions", ({ hash, ledgerIndex, tx, meta, computed }) => {
  const entry = validatedEntry.parse({
    validated: true,
    hash,
    ledger_index: ledgerIndex ?? 0,
    tx_json: tx,
    meta,
  });
  if (computed.delivered && entry.meta.delivered_amount) {
    expect(entry.meta.delivered_amount).toEqual(fromLedgerAmount(computed.delivered));
  }
  for (const account of new Set([
    tx.Account,
    ...computed.balanceChanges.map((change) => change.account),
  ])) {
    const row = ledgerRow(entry, account, PINS.main);
    const expected = computed.balanceChanges
      .filter((change) => change.account === account)
      .map(({ currency, counterparty: issuer, value }) => ({
        asset: { currency, issuer },
        value: new Decimal(value)
          .plus(!issuer && account === tx.Account ? toXrp(BigInt(tx.Fee)) : 0)
          .toFixed(),
      }))
      .filter(({ value }) => value !== "0");
    expect(row.status).toBe(computed.succeeded ? "validated" : "failed");
    expect(new Set(row.changes)).toEqual(new Set(expected));
  }
});

const decimalMark = (languageTag = "en-US") =>
  numberFormat({
    languageTag,
    decimalSeparator: (1.5).toLocaleString(languageTag)[1],
    digitGroupingSeparator: null,
  }).decimalMark;

const recipient = [(text) => readRecipient(text, "main"), flat];
const READERS = {
  phrase: [readPhrase],
  passphrase: [readPassphrase],
  seed: [readSeed],
  secretNumbers: [readSecretNumbers, (rows) => rows.join(" ")],
  path: [readPath],
  xrpAmount: [(text, locale) => readAmount(text, XRP, decimalMark(locale)), ({ value }) => value],
  tokenAmount: [
    (text, locale) => readAmount(text, RLUSD, decimalMark(locale)),
    ({ value }) => value,
  ],
  tag: [readTag, (tag) => tag ?? null],
  recipient,
  scan: recipient,
  currencyCode: [readCurrencyCode],
};

vectors("typed-input", (entry) => {
  const [read, plain = (value) => value] = READERS[entry.field];
  const { ok, value, problem } = read(entry.input, entry.locale);
  expect(
    ok ? { value: plain(value) } : { refusal: problem.kind, position: problem.position },
  ).toEqual(entry.expect);
});
