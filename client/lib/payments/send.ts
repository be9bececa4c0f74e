import type { Payment } from "xrpl";
import { Decimal, toDrops, type Drops } from "@shared/amounts";
import { isToken, toLedgerAmount, type Amount } from "@shared/assets";
import { isKeyless, type AccountState } from "@shared/ledger/accounts";
import type { NetworkName } from "@shared/networks";
import { accept, refuse } from "@shared/result";
import { PINS } from "@shared/staking/pins";
import type { Trail, Trails } from "../account/trails";
import { checkTokenTransfer } from "../tokens/transfer";
import type { Checked, Plan, PlanContext } from "./plan";
import type { PaymentProblem } from "./problems";
import type { Warning } from "./warnings";

type Payee = Trail["payees"][number];

export interface SendOrder {
  to: string;
  tag: number | undefined;
  amount: Amount;
}

/** What the device knows that the ledger does not. */
export interface SendBackground {
  trails: Pick<Trails, "catchUp">;
  contacts: Payee[];
  ownAddresses: string[];
  /** What finishing this wallet's open stakes will cost. */
  neededForStakes: Drops;
}

/** The refusals that need no node, so that the form can show them at once. */
export function recipientProblem(
  to: string,
  own: string,
  network: NetworkName,
): PaymentProblem | undefined {
  if (to === own) return { kind: "own-address" };
  if (to === PINS[network].coreVault) return { kind: "bridge-address" };
  return isKeyless(to) ? { kind: "no-signer" } : undefined;
}

function looksLike(a: string, b: string): boolean {
  const ends = (address: string): string =>
    `${address.slice(0, 3)} ${address.slice(-3)}`.toLowerCase();
  return a !== b && ends(a) === ends(b);
}

function recipientWarnings(
  { to, tag }: SendOrder,
  paid: Payee[],
  { contacts, ownAddresses }: SendBackground,
): Warning[] {
  const warnings: Warning[] = [];
  const known = [...contacts, ...paid, ...ownAddresses.map((address): Payee => ({ address }))];
  const twin = known.find(({ address }) => looksLike(address, to));
  if (twin) warnings.push({ kind: "look-alike", known: twin.address });
  if (!paid.some(({ address }) => address === to)) warnings.push({ kind: "first-payment" });

  // Tag 0 is a real tag, so only `undefined` counts as missing.
  if (tag !== undefined) return warnings;
  const earlier = known.find((one) => one.address === to && one.tag !== undefined)?.tag;
  return [
    ...warnings,
    earlier === undefined ? { kind: "no-tag" } : { kind: "tag-used-before", tag: earlier },
  ];
}

function checkXrp(
  { funds }: PlanContext,
  drops: Drops,
  recipient: AccountState | undefined,
  neededForStakes: Drops,
): Checked<{ warnings: Warning[]; sendMax?: Amount }> {
  if (drops > funds.spendable) return refuse({ kind: "exceeds-spendable" });
  if (!recipient && drops < funds.baseReserve)
    return refuse({ kind: "below-base-reserve", drops: funds.baseReserve });
  if (recipient?.hasNoSigner) return refuse({ kind: "no-signer" });

  const warnings: Warning[] = [];
  if (!recipient) warnings.push({ kind: "creates-account", drops: funds.baseReserve });
  if (recipient?.refusesXrp) warnings.push({ kind: "refuses-xrp" });
  if (funds.spendable - drops < neededForStakes)
    warnings.push({ kind: "starves-stake", drops: neededForStakes });
  return accept({ warnings });
}

export function sendPlan(order: SendOrder, background: SendBackground): Plan {
  const { to, tag, amount } = order;
  return async (context) => {
    const { ledger, address } = context;
    const problem = recipientProblem(to, address, ledger.network);
    if (problem) return refuse(problem);

    const [recipient, trail] = await Promise.all([
      ledger.account(to),
      background.trails.catchUp(address),
    ]);
    if (recipient?.requiresTag && tag === undefined) return refuse({ kind: "tag-required" });
    if (recipient?.approvesSenders && !(await ledger.approves(to, address))) {
      return refuse({ kind: "sender-not-approved" });
    }

    const checked = isToken(amount.asset)
      ? await checkTokenTransfer(context, amount.asset, new Decimal(amount.value), to, recipient)
      : checkXrp(context, toDrops(amount.value), recipient, background.neededForStakes);
    if (!checked.ok) return checked;

    const { warnings, sendMax } = checked.value;
    const tx: Payment = {
      TransactionType: "Payment",
      Account: address,
      Destination: to,
      DestinationTag: tag,
      Amount: toLedgerAmount(amount),
      SendMax: sendMax && toLedgerAmount(sendMax),
    };
    return accept({
      tx,
      warnings: [...recipientWarnings(order, trail.payees, background), ...warnings],
    });
  };
}
