import { decode, getBalanceChanges, rippleTimeToUnixTime } from "xrpl";
import { ledgerRow } from "@/lib/account/activity";
import { reserveHolders } from "@/lib/account/funds";
import { Decimal, toXrp } from "@shared/amounts";
import { assetKey, XRP } from "@shared/assets";
import { LedgerClient } from "@shared/ledger/client";
import { NodeError } from "@shared/ledger/rpc";
import { holdingChanges } from "@shared/ledger/transactions";
import { RLUSD } from "@shared/networks";
import { PINS } from "@shared/staking/pins";
import { StandInLedger } from "../../dev/ledger/ledger";
import { answerLedger } from "../../dev/ledger/rpc";
import { eachEntry, recordings } from "./support";

const sorted = (items, keyOf) => [...items].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));

function rowOf(entry, address) {
  const row = ledgerRow(entry, address, PINS.main);
  return {
    ...row,
    changes: sorted(row.changes, ({ asset }) => assetKey(asset)),
    delivered: entry.meta.delivered_amount,
  };
}

/** For each call that the app makes, all that it takes from the reply. */
const READS = {
  server_info: (node) => node.status(),
  fee: (node) => node.openLedger(),
  account_info: (node, { account }) => node.account(account),
  account_lines: async (node, { account }) =>
    sorted((await node.lines(account)).items, ({ token }) => assetKey(token)),
  account_objects: async (node, { account }) =>
    reserveHolders((await node.objects(account)).items, account, 0),
  deposit_authorized: (node) => node.approves("", ""),
  submit: (node) => node.submit(""),
  amm_info: (node) => node.pool(RLUSD, "validated"),
  ledger: (node) => node.header("validated"),
  async account_tx(node, { account }) {
    const { entries, ...page } = await node.history(account, { limit: 10 });
    return { ...page, rows: entries.map((entry) => rowOf(entry, account)) };
  },
  async tx(node, { transaction }) {
    const { entry, ...lookup } = await node.transaction(transaction);
    return { ...lookup, row: entry && rowOf(entry, entry.tx.Account) };
  },
  async simulate(node) {
    const run = await node.simulate({});
    const changes = run?.meta
      ? holdingChanges({ tx: run.tx_json, meta: run.meta }, run.tx_json.Account)
      : [];
    return [run?.engine_result, sorted(changes, ({ asset }) => assetKey(asset))];
  },
  ripple_path_find: (node) => node.findPaths("", { asset: XRP, value: "1" }, RLUSD),
};

function isOurs({ request, setup }) {
  const params = request?.params?.[0];
  const readsOpenHeader = request?.method === "ledger" && params?.ledger_index === "current";
  const cutDown = setup && request.method !== "submit";
  return (
    request?.method in READS &&
    params?.api_version === 2 &&
    !params.binary &&
    !readsOpenHeader &&
    !cutDown
  );
}

/** What the app's client makes of one reply. A further page is answered as the end of the list. */
function reading({ method, params }, status, data) {
  const replies = [{ status, data }];
  const end = { status: 200, data: { result: { lines: [], account_objects: [] } } };
  return READS[method](
    new LedgerClient(async () => replies.shift() ?? end, "main"),
    params[0],
  ).catch((error) => {
    if (!(error instanceof NodeError)) throw error;
    return { fault: error.fault, code: error.code };
  });
}

function expectRightRow(row, { meta, tx_json: tx, hash }, account) {
  const fee = tx.Account === account ? BigInt(tx.Fee) : 0n;
  const changes = (
    getBalanceChanges(meta).find((change) => change.account === account)?.balances ?? []
  )
    .map(({ value, ...asset }) => ({
      asset,
      value: new Decimal(value).plus(asset.issuer ? 0 : toXrp(fee)).toFixed(),
    }))
    .filter(({ value }) => value !== "0");
  expect(row).toMatchObject({
    hash,
    fee,
    status: meta.TransactionResult === "tesSUCCESS" ? "validated" : "failed",
  });
  expect(row.changes).toEqual(sorted(changes, ({ asset }) => assetKey(asset)));

  const parties =
    tx.TransactionType === "Payment" &&
    !tx.DeliverMax.mpt_issuance_id &&
    `${tx.Account === account} ${tx.Destination === account}`;
  const kinds = {
    "true true": ["move"],
    "true false": ["send", "stake"],
    "false true": ["received"],
    "false false": ["other"],
  };
  if (parties) expect(kinds[parties]).toContain(row.kind);
}

const all = recordings();

eachEntry("the client reads every reply", all, async ({ steps }) => {
  for (const { request, httpStatus, response, note } of steps.filter(isOurs)) {
    const read = await reading(request, httpStatus, response);
    if (httpStatus === 200) expect([note, read?.fault]).not.toEqual([note, "bad-reply"]);
    else expect(read.fault).toBe(httpStatus === 503 ? "busy" : "bad-reply");
    response.result?.transactions?.forEach((entry, index) =>
      expectRightRow(read.rows[index], entry, request.params[0].account),
    );
  }
});

/** Pool arithmetic is compared to ten digits, and what is left of a rounding counts as nothing. */
const roughly = (read) =>
  JSON.stringify(
    read,
    (_key, value) => {
      if (typeof value === "bigint") return String(value);
      return typeof value === "string" && /^-?\d+\.\d{7,}$/.test(value)
        ? new Decimal(value).precision(10, Decimal.ROUND_HALF_UP).decimalPlaces(10).toFixed()
        : value;
    },
    1,
  );

// The rest need order books, a fee queue, regular keys or kinds of transaction that the stand-in lacks.
const REPLAYED = /^(?:0[1-8]|1[0-35-9]|2[0-26]|35|37|42)-/;

eachEntry(
  "the stand-in ledger replays",
  all.filter(({ name }) => REPLAYED.test(name)),
  async ({ steps }) => {
    let now = 0;
    const ledger = new StandInLedger(() => now);
    const pools = steps.flatMap(({ poolAddress }) => poolAddress ?? []);
    const comparable = pools.length > 0 ? roughly : (read) => read;

    for (const [index, step] of steps.entries()) {
      if (step.closeLedger) {
        now = rippleTimeToUnixTime(step.closeTime);
        for (let closed = 0; closed < (step.count ?? 1); closed++) ledger.close(now, step.order);
      }
      if (!isOurs(step)) continue;
      const [{ tx_blob, send_max, account }] = step.request.params;
      // Our pools have other addresses and no shares, and the app asks only for well-formed fixed-input paths.
      if (
        tx_blob &&
        (step.request.method === "simulate" || pools.includes(decode(tx_blob).Destination))
      )
        continue;
      if (account && step.response.result.lines?.some((line) => pools.includes(line.account)))
        continue;
      if (
        step.request.method === "ripple_path_find" &&
        (!send_max || /Malformed/.test(step.response.result.error))
      )
        continue;

      const ours = await reading(
        step.request,
        200,
        JSON.parse(JSON.stringify(answerLedger(ledger, step.request))),
      );
      const real = await reading(step.request, step.httpStatus, step.response);
      expect({ index, read: comparable(ours) }).toEqual({ index, read: comparable(real) });
    }
  },
);
