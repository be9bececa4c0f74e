import { getBalanceChanges, rippleTimeToUnixTime, type TransactionMetadata } from "xrpl";
import * as z from "zod/mini";
import { Decimal, sum } from "../amounts";
import { fromLedgerAmount, xrpAmount, type Amount } from "../assets";
import {
  bigintField,
  countField,
  currencyField,
  hashField,
  hexField,
  tagField,
  tokenValueField,
} from "../fields";
import { attempt } from "../result";

export const SUCCESS = "tesSUCCESS";

export const ledgerAmountField = z.pipe(
  z.union([
    z.string().check(z.regex(/^\d{1,20}$/)),
    z.object({ currency: currencyField, issuer: z.string(), value: tokenValueField }),
  ]),
  z.transform(fromLedgerAmount),
);

/** Other kinds of transaction reuse these names for other things, which we read as absent. */
const anyAmount = z.catch(z.optional(ledgerAmountField), undefined);

export const pathsField = z.array(
  z.array(
    z.object({
      account: z.optional(z.string()),
      currency: z.optional(currencyField),
      issuer: z.optional(z.string()),
    }),
  ),
);
export type Paths = z.infer<typeof pathsField>;

/** The fields that the wallet reads, from a node's reply or from a transaction of its own. */
export const transactionFields = z.pipe(
  z.object({
    TransactionType: z.string(),
    Account: z.string(),
    Fee: bigintField,
    Destination: z.optional(z.string()),
    DestinationTag: z.optional(tagField),
    Amount: anyAmount,
    DeliverMax: anyAmount,
    DeliverMin: anyAmount,
    SendMax: anyAmount,
    LimitAmount: anyAmount,
    Paths: z.optional(pathsField),
    Memos: z.optional(z.array(z.object({ Memo: z.object({ MemoData: z.optional(hexField) }) }))),
    date: z.optional(z.uint32()),
  }),
  z.transform(({ DeliverMax, ...tx }) => ({ ...tx, Amount: DeliverMax ?? tx.Amount })),
);
export type TransactionFields = z.infer<typeof transactionFields>;

export const metaField = z.object({
  TransactionResult: z.string(),
  AffectedNodes: z.array(z.unknown()),
  delivered_amount: anyAmount,
});
export type Meta = z.infer<typeof metaField>;

export const validatedEntry = z.pipe(
  z.object({
    validated: z.literal(true),
    hash: hashField,
    ledger_index: countField,
    close_time_iso: z.optional(z.iso.datetime()),
    tx_json: transactionFields,
    meta: metaField,
  }),
  z.transform(({ hash, ledger_index, close_time_iso, tx_json: tx, meta }) => ({
    hash,
    ledgerIndex: ledger_index,
    time: close_time_iso ? Date.parse(close_time_iso) : rippleTimeToUnixTime(tx.date ?? 0),
    tx,
    meta,
  })),
);
export type LedgerEntry = z.infer<typeof validatedEntry>;

interface NodeFields {
  Account?: string;
  Balance?: string;
  OwnerCount?: number;
}
interface NodeChange {
  LedgerEntryType?: string;
  NewFields?: NodeFields;
  FinalFields?: NodeFields;
  PreviousFields?: NodeFields;
}

/** How far a transaction moved one figure of an account's own record. */
export function accountChange(
  meta: Meta,
  address: string,
  field: "Balance" | "OwnerCount",
): bigint {
  const changeIn = (node: unknown): bigint => {
    const [change] = Object.values(node as Record<string, NodeChange>);
    const after = change?.NewFields ?? change?.FinalFields;
    if (change?.LedgerEntryType !== "AccountRoot" || after?.Account !== address) return 0n;
    const before = change.NewFields ? 0 : (change.PreviousFields?.[field] ?? after[field]);
    return BigInt(after[field] ?? 0) - BigInt(before ?? 0);
  };
  return attempt(() => sum(meta.AffectedNodes.map(changeIn))) ?? 0n;
}

/**
 * What a transaction did to one account's holdings, apart from the network fee.
 * xrpl reports XRP changes through a float, so only its token changes are used.
 */
export function holdingChanges(
  { tx, meta }: Pick<LedgerEntry, "tx" | "meta">,
  address: string,
): Amount[] {
  const drops = accountChange(meta, address, "Balance") + (tx.Account === address ? tx.Fee : 0n);
  const tokens = attempt(() =>
    getBalanceChanges(meta as unknown as TransactionMetadata)
      .find(({ account }) => account === address)
      ?.balances.flatMap(({ currency, issuer, value }) =>
        issuer ? [{ asset: { currency, issuer }, value: new Decimal(value).toFixed() }] : [],
      ),
  );
  return [...(drops === 0n ? [] : [xrpAmount(drops)]), ...(tokens ?? [])];
}
