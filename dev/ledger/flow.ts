import type BigNumber from "bignumber.js";
import { LedgerEntry } from "xrpl";
import { Decimal, toDrops, toTokenValue, toXrp } from "@shared/amounts";
import { amountOf, isToken, sameAsset, XRP } from "@shared/assets";
import type { Amount, Asset, Token } from "@shared/assets";
import { LineEnd } from "./lines";
import { Refusal, reserveFor, type View } from "./state";

const { AccountRootFlags } = LedgerEntry;
const UNLIMITED = new Decimal(Infinity);
const NOTHING = new Decimal(0);

export interface Flow {
  from: string;
  to: string;
  spendAtMost: Amount;
  deliverAtMost: Amount;
  throughXrp: boolean;
}

/** One account handing one asset to the next. Between two legs stands a pool. */
interface Leg {
  from: string;
  to: string;
  asset: Asset;
  /** What the receiving pool keeps, as a fraction. */
  poolFee?: number;
}

export function holding(view: View, address: string, asset: Asset): BigNumber {
  if (!isToken(asset)) return new Decimal(toXrp(BigInt(view.account(address).Balance)));
  if (address === asset.issuer) return UNLIMITED;
  return LineEnd.find(view, address, asset)?.balance ?? NOTHING;
}

export function credit(view: View, address: string, asset: Asset, value: BigNumber): void {
  if (!isToken(asset)) return view.addDrops(address, toDrops(value));
  const line = LineEnd.find(view, address, asset);
  if (!line) return;
  line.balance = line.balance.plus(value);
  line.save(view);
}

function legsOf(view: View, { from, to, spendAtMost, deliverAtMost, throughXrp }: Flow): Leg[] {
  const [source, target] = [spendAtMost.asset, deliverAtMost.asset];
  if (sameAsset(source, target)) return [{ from, to, asset: source }];

  const tokens = [source, target].filter(isToken);
  if (tokens.length === 2 && !throughXrp) throw new Refusal("tecPATH_DRY");
  const legs: Leg[] = [];
  for (const token of tokens) {
    const pool = view.pool(token);
    if (!pool) throw new Refusal("tecPATH_DRY");
    const previous = legs.at(-1);
    const poolFee = pool.TradingFee / 100_000;
    legs.push({
      from: previous?.to ?? from,
      to: pool.Account,
      asset: previous ? XRP : source,
      poolFee,
    });
  }
  return [...legs, { from: legs.at(-1)?.to ?? from, to, asset: target }];
}

function isOpen(view: View, { from, to }: Leg, token: Token): boolean {
  const issuer = view.account(token.issuer, "tecPATH_DRY");
  const holders = [from, to].filter((address) => address !== token.issuer);
  const lines = holders.map((holder) => LineEnd.find(view, holder, token));
  const needsApproval = issuer.Flags & AccountRootFlags.lsfRequireAuth;
  if (lines.some((line) => !line || (needsApproval && !line.peer.has("Auth")))) return false;
  if (holders.length < 2) return true;
  return (
    !(issuer.Flags & AccountRootFlags.lsfGlobalFreeze) &&
    !lines[0]?.peer.has("Freeze") &&
    !lines.every((line) => line?.peer.has("NoRipple"))
  );
}

function transferRate(view: View, { from, to, asset }: Leg): BigNumber {
  const free = !isToken(asset) || [from, to].includes(asset.issuer);
  return new Decimal(free ? 1e9 : view.account(asset.issuer).TransferRate || 1e9).div(1e9);
}

/** Moves as much as the limits allow, directly or through constant-product pools. */
export function runFlow(view: View, flow: Flow): { spent: Amount; delivered: Amount } {
  const legs = legsOf(view, flow);
  const [first, last] = [legs[0], legs.at(-1)];
  if (!first || !last || legs.some((leg) => isToken(leg.asset) && !isOpen(view, leg, leg.asset))) {
    throw new Refusal("tecPATH_DRY");
  }
  const pools = legs.slice(1).map((out, index) => {
    const into = legs[index] ?? first;
    const heldOut = holding(view, out.from, out.asset);
    return {
      kept: new Decimal(1).minus(into.poolFee ?? 0),
      heldIn: holding(view, out.from, into.asset),
      heldOut,
      // A pool rounds in its own favour, to the digits that its balance can hold.
      round: (value: BigNumber): BigNumber =>
        isToken(out.asset)
          ? heldOut.minus(toTokenValue(heldOut.minus(value), "up"))
          : value.decimalPlaces(6),
    };
  });

  const reserve = isToken(first.asset) ? 0 : toXrp(reserveFor(view.account(flow.from).OwnerCount));
  const budget = Decimal.min(
    flow.spendAtMost.value,
    holding(view, flow.from, first.asset).minus(reserve),
  );
  const line = isToken(last.asset) ? LineEnd.find(view, flow.to, last.asset) : undefined;
  const wanted = Decimal.min(
    flow.deliverAtMost.value,
    line?.limit.minus(line.balance) ?? UNLIMITED,
  );
  const rate = transferRate(view, first);

  // What each leg carries if the whole budget is spent, or else just enough for what is wanted.
  let carried = [budget.div(rate)];
  let spent = budget;
  for (const { kept, heldIn, heldOut, round } of pools) {
    const input = kept.times(carried.at(-1) ?? 0);
    carried.push(round(heldOut.times(input).div(heldIn.plus(input))));
  }
  if (carried.at(-1)?.gte(wanted)) {
    carried = [wanted];
    for (const { kept, heldIn, heldOut } of [...pools].reverse()) {
      const [output = NOTHING] = carried;
      carried.unshift(heldIn.times(output).div(heldOut.minus(output)).div(kept));
    }
    spent = rate.times(carried[0] ?? 0);
    if (!isToken(first.asset)) carried[0] = spent = spent.decimalPlaces(6, Decimal.ROUND_UP);
  }

  const delivered = amountOf(last.asset, carried.at(-1) ?? 0);
  if (!new Decimal(delivered.value).gt(0)) throw new Refusal("tecPATH_DRY");
  legs.forEach(({ from, to, asset }, index) => {
    const value = carried[index] ?? NOTHING;
    credit(view, from, asset, (index === 0 ? spent : value).negated());
    credit(view, to, asset, value);
  });
  return { spent: amountOf(first.asset, spent), delivered };
}
