import type BigNumber from "bignumber.js";
import { PaymentFlags, type Payment } from "xrpl";
import { Decimal, MAX_DROPS, MIN_TOKEN_VALUE, toXrp } from "@shared/amounts";
import {
  amountOf,
  isToken,
  sameAsset,
  toLedgerAmount,
  type Amount,
  type Asset,
} from "@shared/assets";
import type { LedgerClient } from "@shared/ledger/client";
import { holdingChanges, SUCCESS, type Paths } from "@shared/ledger/transactions";
import { accept, refuse } from "@shared/result";
import type { Checked } from "../payments/plan";
import { lineOf } from "../tokens/transfer";

export interface MoveOrder {
  spend: Amount;
  target: Asset;
}

export interface MoveQuote extends MoveOrder {
  output: Amount;
  /** Undefined for the ledger's direct route. */
  paths: Paths | undefined;
  /** How much worse the rate is than a tiny trade's. Undefined if the trade is itself too tiny. */
  impactPercent: string | undefined;
  quotedAt: number;
}

interface Trial {
  paths: Paths | undefined;
  spent: BigNumber;
  received: BigNumber;
}

const THROUGH_XRP: Paths = [[{ currency: "XRP" }]];
const PROBE_FRACTION = "0.001";
/** Balances keep 16 digits, so a spend read from them can be off in the last ones. */
const ROUNDING = "1e-14";
/** A route through XRP trades whole drops, and may leave a fraction of one unspent. */
const NEARLY_ALL = "0.999999";

export function ceilingFor(asset: Asset): string {
  return isToken(asset) ? "1e80" : toXrp(MAX_DROPS);
}

/** A payment to oneself that spends `spend` on as much of the target as it buys, up to `upTo`. */
export function conversion(
  address: string,
  spend: Amount,
  upTo: Amount,
  paths: Paths | undefined,
): Payment {
  return {
    TransactionType: "Payment",
    Account: address,
    Destination: address,
    Amount: toLedgerAmount(upTo),
    SendMax: toLedgerAmount(spend),
    Flags: PaymentFlags.tfPartialPayment,
    Paths: paths,
  };
}

/** Undefined if the node offers no dry runs. */
async function dryRun(
  ledger: LedgerClient,
  address: string,
  { spend, target }: MoveOrder,
  paths: Paths | undefined,
): Promise<Trial | undefined> {
  const run = await ledger.simulate(
    conversion(address, spend, amountOf(target, ceilingFor(target)), paths),
  );
  if (!run) return undefined;
  const changes =
    run.meta && run.engine_result === SUCCESS
      ? holdingChanges({ tx: run.tx_json, meta: run.meta }, address)
      : [];
  const changeIn = (asset: Asset): BigNumber =>
    new Decimal(changes.find((one) => sameAsset(one.asset, asset))?.value ?? 0);
  return { paths, spent: changeIn(spend.asset).negated(), received: changeIn(target) };
}

async function foundRoutes(
  ledger: LedgerClient,
  address: string,
  { spend, target }: MoveOrder,
): Promise<Trial[] | undefined> {
  return (await ledger.findPaths(address, spend, target))?.map(({ paths, spends, delivers }) => ({
    paths: paths.length > 0 ? paths : undefined,
    spent: new Decimal(spends.value),
    received: new Decimal(delivers?.value ?? 0),
  }));
}

/** Path finding can be off, and misses the route through XRP, so that and the direct one are tried too. */
async function tryRoutes(
  ledger: LedgerClient,
  address: string,
  order: MoveOrder,
): Promise<Trial[] | undefined> {
  const { spend, target } = order;
  const twoTokens = isToken(spend.asset) && isToken(target);
  // Between two issuers of one code, the direct route is rippling and not a trade.
  const sameCode = twoTokens && spend.asset.currency === target.currency;
  const routes = [...(sameCode ? [] : [undefined]), ...(twoTokens ? [THROUGH_XRP] : [])];

  const finding = sameCode ? Promise.resolve(undefined) : foundRoutes(ledger, address, order);
  const [found, ...runs] = await Promise.all([
    finding.catch(() => undefined),
    ...routes.map((paths) => dryRun(ledger, address, order, paths)),
  ]);
  const tried = runs.filter((run) => run !== undefined);
  return tried.length > 0 ? [...tried, ...(found ?? [])] : finding;
}

async function impactOf(
  ledger: LedgerClient,
  address: string,
  order: MoveOrder,
  best: Trial,
): Promise<string | undefined> {
  const spend = amountOf(order.spend.asset, new Decimal(order.spend.value).times(PROBE_FRACTION));
  if (MIN_TOKEN_VALUE.gt(spend.value)) return undefined;
  const small = { ...order, spend };
  const probe =
    (await dryRun(ledger, address, small, best.paths)) ??
    (await foundRoutes(ledger, address, small))?.[0];
  if (!probe?.received.gt(0)) return undefined;
  const ratio = best.received.div(order.spend.value).div(probe.received.div(spend.value));
  return Decimal.max(0, new Decimal(1).minus(ratio).times(100)).toFixed(4);
}

export async function quoteMove(
  ledger: LedgerClient,
  address: string,
  order: MoveOrder,
  now: number,
): Promise<Checked<MoveQuote>> {
  const { spend, target } = order;
  if (sameAsset(spend.asset, target)) return refuse({ kind: "same-asset" });
  const [source, line, trials] = await Promise.all([
    isToken(spend.asset) ? lineOf(ledger, address, spend.asset) : undefined,
    isToken(target) ? lineOf(ledger, address, target) : undefined,
    tryRoutes(ledger, address, order),
  ]);
  if (isToken(target) && !line) return refuse({ kind: "target-no-line" });
  if (source?.frozen) return refuse({ kind: "frozen" });
  if (!trials) return refuse({ kind: "node-cannot-quote" });

  const whole = new Decimal(spend.value)
    .times(NEARLY_ALL)
    .minus(new Decimal(source?.balance ?? 0).times(ROUNDING));
  const delivering = trials
    .filter(({ received }) => received.gt(0))
    .sort((a, b) => b.received.comparedTo(a.received) ?? 0);
  const best = delivering.find(({ spent }) => spent.gte(whole));
  if (best) {
    const impactPercent = await impactOf(ledger, address, order, best);
    return accept({
      ...order,
      output: amountOf(target, best.received),
      paths: best.paths,
      impactPercent,
      quotedAt: now,
    });
  }

  if (line) {
    const filled = new Decimal(line.balance).plus(delivering[0]?.received ?? 0);
    if (filled.times(new Decimal(ROUNDING).plus(1)).gte(line.limit))
      return refuse({ kind: "target-line-full" });
    const unapproved = !line.approved && (await ledger.account(line.token.issuer))?.approvesHolders;
    if (unapproved) return refuse({ kind: "target-not-approved" });
  }
  return refuse({ kind: delivering.length > 0 ? "low-liquidity" : "no-path" });
}
