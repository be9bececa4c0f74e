import { LedgerEntry, PaymentFlags, type Payment } from "xrpl";
import { Decimal, larger } from "@shared/amounts";
import { fromLedgerAmount, isToken, sameAsset, toLedgerAmount } from "@shared/assets";
import type { Amount, LedgerAmount } from "@shared/assets";
import { keys } from "./entries";
import { runFlow } from "./flow";
import { BASE_RESERVE, Refusal, reserveFor, type View } from "./state";

const read = (amount: Payment["Amount"]): Amount => fromLedgerAmount(amount as LedgerAmount);
const isPartial = (tx: Payment): boolean =>
  Boolean(Number(tx.Flags) & PaymentFlags.tfPartialPayment);

export function checkPayment(tx: Payment): void {
  const [target, source] = [read(tx.Amount), read(tx.SendMax ?? tx.Amount)];
  const least = tx.DeliverMin && read(tx.DeliverMin);
  if ([target, source].some(({ value }) => new Decimal(value).lte(0)))
    throw new Refusal("temBAD_AMOUNT");
  if (
    least &&
    (!isPartial(tx) || new Decimal(least.value).gt(target.value) || least.value === "0")
  ) {
    throw new Refusal("temBAD_AMOUNT");
  }
  if (tx.Account === tx.Destination && sameAsset(source.asset, target.asset) && !tx.Paths) {
    throw new Refusal("temREDUNDANT");
  }
}

function admit(view: View, tx: Payment, ledger: number): void {
  const destination = view.findAccount(tx.Destination);
  if (!destination) {
    if (typeof tx.Amount !== "string") throw new Refusal("tecNO_DST");
    if (BigInt(tx.Amount) < BASE_RESERVE) throw new Refusal("tecNO_DST_INSUF_XRP");
    return view.createAccount(tx.Destination, ledger);
  }
  const { lsfRequireDestTag, lsfDepositAuth } = LedgerEntry.AccountRootFlags;
  if (destination.Flags & lsfRequireDestTag && tx.DestinationTag === undefined) {
    throw new Refusal("tecDST_TAG_NEEDED");
  }
  const approved =
    tx.Account === tx.Destination || view.get(keys.approval(tx.Destination, tx.Account));
  if (destination.Flags & lsfDepositAuth && !approved) throw new Refusal("tecNO_PERMISSION");
}

/** Runs after the fee is taken, and returns what was delivered. */
export function applyPayment(view: View, tx: Payment, ledger: number): LedgerAmount {
  admit(view, tx, ledger);
  const [deliverAtMost, spendAtMost] = [read(tx.Amount), read(tx.SendMax ?? tx.Amount)];

  if (typeof tx.Amount === "string" && !isToken(spendAtMost.asset)) {
    const { Balance, OwnerCount } = view.account(tx.Account);
    const [drops, fee] = [BigInt(tx.Amount), BigInt(tx.Fee ?? 0)];
    if (BigInt(Balance) + fee < drops + larger(reserveFor(OwnerCount), fee)) {
      throw new Refusal("tecUNFUNDED_PAYMENT");
    }
    view.addDrops(tx.Account, -drops);
    view.addDrops(tx.Destination, drops);
    return tx.Amount;
  }

  const throughXrp = Boolean(tx.Paths?.flat().some(({ currency }) => currency === "XRP"));
  const flow = { from: tx.Account, to: tx.Destination, spendAtMost, deliverAtMost, throughXrp };
  const { delivered } = runFlow(view, flow);
  const least = isPartial(tx) ? read(tx.DeliverMin ?? "0") : deliverAtMost;
  if (new Decimal(delivered.value).lt(least.value)) throw new Refusal("tecPATH_PARTIAL");
  return toLedgerAmount(delivered);
}
