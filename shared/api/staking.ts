import * as z from "zod/mini";
import { bigintField, countField, decimalField, hashField, timeField, xrpField } from "../fields";
import { BLOCKERS } from "../staking/blockers";
import type { FlareAddress } from "../staking/pins";
import { seriesBody } from "./market";

// The backend encodes with these schemas and the phone decodes with them.

const flareAddress = z.custom<FlareAddress>(
  (value) => typeof value === "string" && /^0x[0-9a-fA-F]{40}$/.test(value),
);
const stepName = z.enum(["approve", "deposit", "request", "claim", "redeem", "recover"]);
const status = z.enum(["pending", "active", "unstaking", "completed", "failed"]);

// docs/staking.md says where the money is at each stage.
const stage = z.enum([
  "bridging",
  "delayed",
  "stalled",
  "recovering",
  "earning",
  "requesting",
  "waiting",
  "claimable",
  "claiming",
  "redeemable",
  "paying",
  "late",
  "partial",
  "paid",
  "elsewhere",
  "rejected",
  "recoverable",
  "releasing",
  "stranded",
  "idle",
  "refunded",
  "expired",
  "defaulted",
  "blocked",
]);

/** What to sign next, in numbers only: the phone builds the payment itself. */
const action = z.discriminatedUnion("step", [
  z.object({ step: z.literal("approve"), nonce: bigintField, amount: xrpField }),
  z.object({ step: z.literal("request"), nonce: bigintField, shares: bigintField }),
  z.object({ step: z.literal("claim"), nonce: bigintField, period: bigintField }),
  z.object({ step: z.literal("redeem"), nonce: bigintField, amount: xrpField }),
  z.object({ step: z.literal("recover") }),
]);

const step = z.object({ step: stepName, hash: hashField, sentAt: timeField, ran: z.boolean() });

export const positionBody = z.object({
  id: hashField,
  status,
  stage,
  requestedAt: timeField,
  amountXrp: xrpField,
  depositedXrp: xrpField,
  shares: bigintField,
  /** What is still on its way, in the vault or waiting on Flare. */
  valueXrp: xrpField,
  receivedXrp: xrpField,
  unstakeAvailableAt: z.nullable(timeField),
  recoverBy: z.nullable(timeField),
  delayedUntil: z.nullable(timeField),
  nextAction: z.nullable(action),
  steps: z.array(step),
  payouts: z.array(z.object({ hash: hashField, paidAt: timeField, amountXrp: xrpField })),
  series: z.optional(seriesBody),
});

/** Money on Flare that belongs to no known deposit. */
const stray = z.object({
  kind: z.enum(["shares", "withdrawal", "idle", "payout"]),
  valueXrp: xrpField,
  availableAt: z.nullable(timeField),
  nextAction: z.nullable(action),
});

const bips = countField.check(z.lt(10_000));

const fees = z.object({
  mintBips: bips,
  minMintFee: xrpField,
  executorFee: xrpField,
  systemBips: bips,
  agentBips: bips,
  minRedemption: xrpField,
});

export const paramsBody = z.object({
  minAmount: xrpField,
  maxAmount: xrpField,
  apy: z.nullable(decimalField),
  destination: z.string(),
  memoFormat: z.string(),
  chainId: countField,
  contracts: z.object({
    controller: flareAddress,
    assetManager: flareAddress,
    fxrp: flareAddress,
    vault: flareAddress,
    redemptionExecutor: flareAddress,
  }),
  fees,
  blockers: z.array(z.enum(BLOCKERS)),
  estimatedUnstakeAvailableAt: timeField,
  asOf: timeField,
});

export const overviewBody = z.extend(paramsBody, {
  /** The last ledger whose payments this answer takes into account. */
  ledgerIndex: countField,
  personalAccount: flareAddress,
  nonce: bigintField,
  allowance: xrpField,
  idleFxrp: xrpField,
  shares: bigintField,
  unclaimedWithdrawals: z.array(
    z.object({ period: bigintField, amount: xrpField, availableAt: timeField }),
  ),
  /** An approval that has run and that no deposit has followed. */
  approval: z.nullable(z.object({ hash: hashField, nonce: bigintField, sentAt: timeField })),
  /** The step that has yet to run. Until it does, only its remedy may be signed. */
  pendingStep: z.nullable(z.extend(step, { remedy: z.nullable(action) })),
  positions: z.array(positionBody),
  strays: z.array(stray),
});

export const registrationBody = z.object({ id: hashField, status });

export const unstakeBody = z.extend(registrationBody, {
  nextAction: action,
  unstakeAvailableAt: z.nullable(timeField),
});

export type StepName = z.infer<typeof stepName>;
export type PositionStatus = z.infer<typeof status>;
export type Stage = z.infer<typeof stage>;
export type NextAction = z.infer<typeof action>;
export type PositionStep = z.infer<typeof step>;
export type Position = z.infer<typeof positionBody>;
export type Stray = z.infer<typeof stray>;
export type BridgeFees = z.infer<typeof fees>;
export type StakeParams = z.infer<typeof paramsBody>;
export type StakeOverview = z.infer<typeof overviewBody>;
export type Registration = z.infer<typeof registrationBody>;
export type UnstakeAnswer = z.infer<typeof unstakeBody>;
