import type { Position, PositionStatus, Stage, StakeOverview, StepName } from "@shared/api/staking";
import type { Instruction } from "@shared/staking/memo";
import type { Format } from "../format";

export const STEP_TEXT: Record<StepName, { action: string; record: string; effect: string }> = {
  approve: {
    action: "Approve the vault",
    record: "Staking approval",
    effect:
      "Step 1 of 2. This small payment proves that the bridge is working. Your stake stays in your wallet until you sign the deposit.",
  },
  deposit: {
    action: "Deposit",
    record: "Staked",
    effect:
      "Step 2 of 2. Your XRP leaves the ledger for the vault on Flare. Yield is variable, and unstaking takes 30 to 60 days.",
  },
  request: {
    action: "Unstake",
    record: "Unstake request",
    effect:
      "Earning stops now, and this cannot be undone. After the waiting period you sign twice more to get the XRP back.",
  },
  claim: {
    action: "Claim from the vault",
    record: "Unstake claim",
    effect:
      "This moves the XRP from the vault to your account on Flare. One more signature sends it to this wallet.",
  },
  redeem: {
    action: "Send back to the ledger",
    record: "Send-back request",
    effect:
      "The bridge pays this wallet all that is waiting in your account on Flare, usually within 15 minutes.",
  },
  recover: {
    action: "Start recovery",
    record: "Deposit recovery",
    effect:
      "This cancels the deposit. A relayer must then hand your original payment to the bridge again, which we cannot promise. Once one has, a second signature sends the XRP home.",
  },
};

export function describeInstruction(instruction: Instruction, format: Format): string {
  switch (instruction.step) {
    case "approve":
      return `Allow ${format.xrp(instruction.amount)}`;
    case "deposit":
      return `Deposit ${format.xrp(instruction.amount)} for you`;
    case "request":
      return "Withdraw this stake";
    case "claim":
      return "Claim your withdrawal";
    case "redeem":
      return `Send ${format.xrp(instruction.amount)} home`;
    case "recover":
      return "Cancel the deposit";
  }
}

export const STATUS_TEXT: Record<PositionStatus, string> = {
  pending: "Pending",
  active: "Active",
  unstaking: "Unstaking",
  completed: "Completed",
  failed: "Failed",
};

/** Each stage in a few words, and where the money is meanwhile. */
const STAGE_TEXT: Record<Stage, [summary: string, whereabouts: string]> = {
  bridging: [
    "Crossing the bridge",
    "The bridge holds your XRP and usually puts it in the vault within 2 to 3 minutes.",
  ],
  delayed: [
    "Delayed by the bridge",
    "The bridge limits how much crosses at once. It holds your XRP, and the deposit can run after the delay. Do not send it again.",
  ],
  stalled: [
    "Taking longer than usual",
    "Your XRP is held by the bridge. Wait, or ask for it back.",
  ],
  recovering: [
    "Recovery on its way",
    "The bridge holds your XRP while your request to cancel crosses to Flare.",
  ],
  recoverable: [
    "The deposit cannot run",
    "Another step took its turn. The bridge holds your XRP, and only recovery brings it back.",
  ],
  releasing: [
    "Waiting for a relayer",
    "The deposit is cancelled. The bridge holds your XRP until a relayer hands it your original payment again.",
  ],
  stranded: [
    "No relayer has acted",
    "The deposit is cancelled, but the bridge still holds your XRP. Anyone with a Flare wallet can release it, with the details below.",
  ],
  idle: [
    "Recovered, ready to send back",
    "Your XRP is in your account on Flare and earns nothing. One signature sends it to this wallet.",
  ],
  refunded: [
    "Refunded",
    "The deposit did not go through, and your XRP is back in this wallet, less the bridge's fees.",
  ],
  expired: [
    "The deadline has passed",
    "The bridge holds your XRP, and it did not run within 14 days. Recovery works only if a relayer proved the payment in that time.",
  ],
  rejected: [
    "Refused by the ledger",
    "The deposit never left this wallet. Only the network fee was spent.",
  ],
  earning: [
    "Variable yield",
    "Your XRP is in the vault on Flare. Its value can go down as well as up.",
  ],
  requesting: [
    "Request on its way",
    "Your XRP is still in the vault while the request crosses to Flare.",
  ],
  waiting: [
    "Waiting period",
    "Your XRP is in the vault and no longer earns. Nothing moves until you come back and claim. Home will tell you when it is ready.",
  ],
  claimable: [
    "Ready to claim",
    "Your XRP is waiting in the vault. Two signatures bring it home: claim, then send back.",
  ],
  claiming: ["Claim on its way", "Your XRP is in the vault while the claim crosses to Flare."],
  redeemable: [
    "Ready to send back",
    "Your XRP is in your account on Flare. One more signature sends it to this wallet.",
  ],
  paying: ["On its way home", "The bridge is paying this wallet, usually within 15 minutes."],
  late: [
    "The payout is late",
    "An agent of the bridge owes you this XRP. If it never pays, your account on Flare is due its collateral instead.",
  ],
  partial: [
    "Paid in part",
    "The bridge could not send it all at once. The rest is in your account on Flare: send it back again.",
  ],
  paid: ["Back in your wallet", "The bridge has paid this wallet."],
  defaulted: [
    "An agent did not pay",
    "For the unpaid part, your account on Flare was given collateral tokens instead of XRP. Tidemoor cannot move those; a Flare smart-account app that uses this wallet's key can.",
  ],
  blocked: [
    "The payout was refused",
    "This wallet's settings or address turned the payment away, and by the bridge's rules the agent keeps that part.",
  ],
  elsewhere: [
    "Moved by another app",
    "Another app with this wallet's key took this stake out. Anything it left on Flare is listed with your stakes.",
  ],
};

export function stageSummary({ stage }: Position): string {
  return STAGE_TEXT[stage][0];
}

export function whereabouts(
  position: Position,
  { blockers }: StakeOverview,
  format: Format,
): string {
  const { stage, status, recoverBy } = position;
  if (stage === "stalled" && status !== "pending") {
    const advice = position.nextAction
      ? "Sign the step again: only one copy can run."
      : "It carries XRP of its own, so wait for it: a second copy would be lost.";
    return `Your last step has not run on Flare, so your XRP is where it was before. ${advice}`;
  }
  const cause =
    stage === "stalled" && blockers.includes("vault-full")
      ? "The vault filled up before your deposit ran. "
      : "";
  const deadline =
    recoverBy && stage !== "bridging" && stage !== "expired"
      ? ` It must be settled by ${format.dateTime(recoverBy)}.`
      : "";
  return `${cause}${STAGE_TEXT[stage][1]}${deadline}`;
}

/** What to hand to anyone who can act on Flare. */
export function relayInstructions({ id, recoverBy }: Position, overview: StakeOverview): string {
  return [
    `Please relay XRP Ledger payment ${id} to Flare (chain ${overview.chainId}).`,
    `1. Request an XRPPayment proof of it from the Flare Data Connector before ${new Date(recoverBy ?? 0).toISOString()}.`,
    `2. Call executeDirectMinting with that proof on ${overview.contracts.assetManager}.`,
    `It mints to personal account ${overview.personalAccount}. No key or phrase of the owner's is needed.`,
  ].join("\n");
}
