import type { BridgePayment, ClaimedPayout } from "@shared/staking/payments";
import { sameFlareAddress } from "@shared/staking/pins";
import type { AgentRequest, Outcome, Payout } from "@shared/staking/readings";
import { fromSeconds, SECOND } from "@shared/time";
import { createCache, type Cache } from "../cache";
import type { AccountView } from "./account";
import { redemptionReceipt, type RedemptionReceipt } from "./events";
import { noneIfReverted } from "./flare";
import { findByFxrp } from "./receipts";

/** Forged payouts cost their sender almost nothing, so only the largest claims are checked. */
const MAX_CLAIMS = 200;

/** By the asset manager's status number. A paid request is open until we see its payout. */
const REQUEST_STATES = ["open", "defaulted", "open", "defaulted", "blocked", "blocked"] as const;

export class Payouts {
  private readonly verified: Cache<Payout | undefined>;
  private readonly receipts: Cache<RedemptionReceipt | undefined>;

  constructor(now: () => number) {
    const keepFinds = { now, ttl: (found: unknown) => (found ? 0 : 20 * SECOND) };
    this.verified = createCache<Payout | undefined>(20_000, keepFinds);
    this.receipts = createCache<RedemptionReceipt | undefined>(10_000, keepFinds);
  }

  async verify(view: AccountView, address: string, claims: ClaimedPayout[]): Promise<Payout[]> {
    const largest = [...claims].sort((a, b) => Number(b.paid - a.paid)).slice(0, MAX_CLAIMS);
    const checked = await Promise.all(
      largest.map((claim) => this.verified(claim.hash, () => this.check(view, address, claim))),
    );
    const payouts = checked.filter((one) => one !== undefined).sort((a, b) => a.time - b.time);
    return payouts.filter(
      (one) => one === payouts.find((first) => first.requestId === one.requestId),
    );
  }

  /** Which agents owe a redemption, and how each stands. Undefined if that history is gone. */
  async agents(
    view: AccountView,
    payment: BridgePayment,
    later: readonly BridgePayment[],
  ): Promise<Outcome | undefined> {
    const receipt = await this.receipts(payment.hash, async () => {
      const execution = await findByFxrp(view, payment, later).catch(noneIfReverted);
      return execution && redemptionReceipt(execution.logs, view.account, view.flare.pins);
    });
    if (!receipt?.requestIds.length) return undefined;

    const requests = receipt.requestIds.map(async (id): Promise<AgentRequest> => {
      const request = await view.flare.assetManager.redemptionRequestInfo([id], view.head.at);
      return {
        id,
        state: REQUEST_STATES[request.status] ?? "open",
        value: request.valueUBA,
        deadline: fromSeconds(request.lastUnderlyingTimestamp),
      };
    });
    const read = await Promise.all(requests).catch(noneIfReverted);
    return read && { kind: "redeemed", requests: read, unredeemed: receipt.unredeemed };
  }

  private async check(
    { flare, head, account }: AccountView,
    address: string,
    claim: ClaimedPayout,
  ): Promise<Payout | undefined> {
    const request = await flare.assetManager
      .redemptionRequestInfo([claim.requestId], head.at)
      .catch(noneIfReverted);
    const genuine =
      request &&
      sameFlareAddress(request.redeemer, account) &&
      request.paymentAddress === address &&
      claim.paid >= request.valueUBA - request.feeUBA;
    if (!genuine) return undefined;
    return { ...claim, value: request.valueUBA, requestedAt: fromSeconds(request.timestamp) };
  }
}
