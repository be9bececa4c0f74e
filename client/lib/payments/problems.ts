import type { Drops } from "@shared/amounts";
import { ApiError } from "@shared/api/errors";
import { NodeError } from "@shared/ledger/rpc";
import { refuse, type Result } from "@shared/result";
import { BLOCKER_TEXT, type Blocker } from "@shared/staking/blockers";
import type { Format } from "../format";

const FIXED_TEXT = {
  // Any payment
  "watch-only": "This device holds no key for this wallet, so it cannot sign.",
  offline: "You are offline, so nothing can be signed.",
  "in-flight": "An earlier payment is still pending. Wait for its result first.",
  "not-activated": "This wallet is not activated yet. Receive XRP first.",
  "key-disabled":
    "This account's master key is switched off, so this key can no longer sign for it.",
  "fee-unaffordable": "There is not enough XRP left to pay the network fee.",
  "node-unreachable": "The ledger node did not answer, so this could not be checked. Try again.",
  "node-busy": "The ledger node is busy. Try again in a moment.",
  "node-wrong-network": "The ledger node is on another network. Change it in Settings.",
  "node-out-of-sync": "The ledger node is out of sync. Try again, or change it in Settings.",
  "not-saved": "This device could not sign and save the payment, so nothing was sent.",
  "exceeds-spendable": "Exceeds spendable",
  "exceeds-balance": "Exceeds balance",
  // Sending
  "own-address": "This is this wallet's own address.",
  "bridge-address": "This is the staking bridge, and a plain payment to it can be lost. Use Stake.",
  "tag-required": "This recipient requires a destination tag.",
  "sender-not-approved": "This recipient takes payments only from senders it has approved.",
  "no-signer": "No one can sign for this account, so XRP sent to it is lost for good.",
  "recipient-absent": "This account does not exist yet, so it cannot hold tokens.",
  "recipient-no-line": "The recipient has no trust line for this token.",
  "recipient-line-full": "This would take the recipient past their trust line's limit.",
  "recipient-not-approved": "The issuer has not approved the recipient to hold this token.",
  "recipient-frozen": "The recipient's trust line for this token is frozen.",
  frozen: "The issuer has frozen this token. It can only be returned to the issuer.",
  "not-transferable": "The issuer does not let holders pay each other in this token.",
  // Trust lines
  "issuer-absent": "There is no account at this issuer address.",
  "issuer-refuses-lines": "This issuer accepts no new trust lines.",
  "no-line": "This wallet has no trust line for that token.",
  "line-not-empty": "A trust line can be removed only when its balance is 0.",
  // Move
  "same-asset": "Choose two different assets.",
  "target-no-line": "Add a trust line for this token before you move into it.",
  "target-line-full": "This would pass your trust line's limit. Raise the limit first.",
  "target-not-approved": "The issuer has not approved this wallet to hold this token.",
  "no-path": "No path: nobody on the ledger trades these two right now.",
  "low-liquidity": "There is too little liquidity for this amount. Try a smaller one.",
  "node-cannot-quote": "This ledger node gives no quotes. Change it in Settings.",
  // Staking
  "bridge-mismatch":
    "The server describes a different bridge from the one built into this app, so nothing will be signed.",
  "bridge-fees": "The bridge's fees are above this app's safety limit, so nothing will be signed.",
  "flare-account-changed":
    "The server gives a different account on Flare from the one this wallet used before, so nothing will be signed.",
  "payout-blocked":
    "This wallet's settings refuse plain XRP payments (it requires a tag or approval, or declines XRP), so the payout would be lost.",
  "catching-up": "The staking status has not caught up with your last step. Try again in a moment.",
  "step-pending": "An earlier staking step has not run on Flare yet.",
  "approval-needed": "No approval covers this deposit. Approve it again first.",
  "nothing-to-sign": "There is nothing to sign for this just now.",
  "not-our-deposit": "That deposit is not in this wallet's history, so nothing will be signed.",
};

const AMOUNT_TEXT = {
  "fee-too-high": (xrp: string) =>
    `The network fee is ${xrp}, above the 2 XRP limit. Try again later.`,
  "below-base-reserve": (xrp: string) =>
    `This account does not exist yet. Send at least the base reserve, ${xrp}, to create it.`,
  "reserve-needed": (xrp: string) => `A trust line needs ${xrp} spendable for its reserve.`,
  "step-unaffordable": (xrp: string) => `This step needs ${xrp} spendable. Receive some XRP first.`,
  "below-minimum-stake": (xrp: string) => `The minimum stake is ${xrp}.`,
  "above-vault-room": (xrp: string) => `The vault has room for only ${xrp}.`,
  "above-stakeable": (xrp: string) =>
    `You can stake up to ${xrp}. The rest pays for approving and unstaking.`,
};

export type PaymentProblem =
  | { kind: keyof typeof FIXED_TEXT }
  | { kind: keyof typeof AMOUNT_TEXT; drops: Drops }
  | { kind: "bridge-blocked"; blocker: Blocker }
  | { kind: "backend"; message: string };

export function describeProblem(problem: PaymentProblem, format: Format): string {
  if ("drops" in problem) return AMOUNT_TEXT[problem.kind](format.xrp(problem.drops));
  if (problem.kind === "bridge-blocked") return BLOCKER_TEXT[problem.blocker];
  return problem.kind === "backend" ? problem.message : FIXED_TEXT[problem.kind];
}

/** A look-up that fails blocks the payment; it never counts as a pass. */
export function lookupFailure(error: unknown): Result<never, PaymentProblem> {
  if (error instanceof ApiError) return refuse({ kind: "backend", message: error.message });
  if (!(error instanceof NodeError)) throw error;
  return refuse({ kind: error.fault === "busy" ? "node-busy" : "node-unreachable" });
}
