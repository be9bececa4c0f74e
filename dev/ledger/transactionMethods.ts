import { unixTimeToRippleTime, type Transaction } from "xrpl";
import { apply } from "./engine";
import { FIRST_LEDGER, type Recorded, type Submitted } from "./ledger";
import { accountIn, limitIn, type Method } from "./request";
import { BASE_FEE, Refusal } from "./state";

const MAX_RANGE = 1_000;

/** API version 2 renames a payment's Amount. */
function inVersion2(tx: Transaction): object {
  if (tx.TransactionType !== "Payment") return tx;
  const { Amount, ...rest } = tx;
  return { ...rest, DeliverMax: Amount };
}

function describe(known: Submitted | Recorded): object {
  const { hash, tx } = known;
  if (!("meta" in known)) return { hash, tx_json: inVersion2(tx), validated: false };
  const { meta, ledger, time } = known;
  return {
    hash,
    tx_json: { ...inVersion2(tx), date: unixTimeToRippleTime(time), ledger_index: ledger },
    meta,
    ledger_index: ledger,
    close_time_iso: new Date(time).toISOString().replace(".000", ""),
    validated: true,
  };
}

export const transactionMethods: Record<string, Method> = {
  submit({ ledger, params }) {
    const { code, hash, tx } = ledger.submit(params.tx_blob);
    return { engine_result: code, tx_blob: params.tx_blob, tx_json: { ...tx, hash } };
  },

  simulate({ ledger, params }) {
    const tx = ledger.autofill(params.tx_json);
    const index = ledger.validatedIndex + 1;
    const { code, effect } = apply(ledger.open, tx, index, BASE_FEE);
    return {
      applied: false,
      engine_result: code,
      ledger_index: index,
      meta: effect?.meta,
      tx_json: tx,
    };
  },

  tx({ ledger, newest, params }) {
    const { transaction, min_ledger: from, max_ledger: to } = params;
    const ranged = from !== undefined && to !== undefined;
    if (ranged && to < from) throw new Refusal("invalidLgrRange");
    if (ranged && to - from > MAX_RANGE) throw new Refusal("excessiveLgrRange");

    const known = ledger.seen.get(transaction);
    if (known && !("ledger" in known && known.ledger > newest)) return describe(known);
    if (!ranged) throw new Refusal("txnNotFound");

    // A real node counts only ledgers that hold a transaction as searched.
    const searched = Array.from({ length: to - from + 1 }, (_, offset) => from + offset).every(
      (index) => index <= newest && ledger.closed.get(index)?.transactions.length,
    );
    throw new Refusal("txnNotFound", { searched_all: searched });
  },

  account_tx(call) {
    const { ledger, newest, params } = call;
    const [account, limit] = [accountIn(call), limitIn(call)];
    const bound = (given = -1, otherwise: number): number => (given < 0 ? otherwise : given);
    const from = bound(params.ledger_index_min, FIRST_LEDGER);
    const to = bound(params.ledger_index_max, newest);
    if (from < FIRST_LEDGER || to > newest) throw new Refusal("lgrIdxMalformed");
    if (to < from) throw new Refusal("lgrIdxsInvalid");

    const start = (params.marker as { ledger: number; seq: number } | undefined) ?? {
      ledger: to,
      seq: Infinity,
    };
    const history = ledger.histories.get(account) ?? [];
    const end = history.findLastIndex(
      (one) =>
        one.ledger < start.ledger ||
        (one.ledger === start.ledger && one.meta.TransactionIndex <= start.seq),
    );
    const found = history
      .slice(Math.max(0, end - limit), end + 1)
      .filter((one) => one.ledger >= from)
      .reverse();
    const next = found[limit];
    return {
      account,
      ledger_index_min: from,
      ledger_index_max: to,
      limit,
      marker: next && { ledger: next.ledger, seq: next.meta.TransactionIndex },
      transactions: found.slice(0, limit).map(describe),
      validated: true,
    };
  },
};
