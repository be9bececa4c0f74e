import * as z from "zod/mini";
import type { KeyValueStore } from "@/ports";
import { toDrops } from "@shared/amounts";
import type { StakeOverview } from "@shared/api/staking";
import { countField, decimalField } from "@shared/fields";
import { bridged } from "@shared/staking/fees";
import { bridgeMemo } from "@shared/staking/payments";
import type { BridgePins } from "@shared/staking/pins";
import { isInFlight, transactionOf, type OutboxEntry } from "../payments/outboxEntry";
import { StoredRecord } from "../store/record";

// A released format. `nonce` is the approval's.
const draftFormat = z.object({ amountXrp: decimalField, nonce: countField });

/** The amount of a stake between its two signatures. How far it has got is never stored. */
export type StakeDraft = z.infer<typeof draftFormat>;

export function draftsRecord(store: KeyValueStore): StoredRecord<Record<string, StakeDraft>> {
  return new StoredRecord(store, "stakeDrafts", z.record(z.string(), draftFormat), {});
}

/** `outdated`: the approval that ran covers too little, as after a change in the bridge's fees. */
export type DraftStage = "approving" | "stalled" | "outdated" | "ready";

/** Undefined if the approval was never sent, or the deposit has been. */
export function draftStage(
  draft: StakeDraft,
  overview: StakeOverview | undefined,
  outbox: readonly OutboxEntry[],
  pins: BridgePins,
): DraftStage | undefined {
  const nonce = BigInt(draft.nonce);
  // The outbox speaks only for steps that the server has not seen yet.
  const sent = outbox
    .filter(
      (entry) =>
        isInFlight(entry) ||
        (entry.status === "validated" &&
          (entry.effect?.ledgerIndex ?? 0) > (overview?.ledgerIndex ?? 0)),
    )
    .flatMap((entry) => bridgeMemo(transactionOf(entry), pins)?.instruction ?? []);
  if (sent.some((one) => one.step === "deposit" && one.nonce > nonce)) return undefined;
  if (overview?.approval?.nonce === nonce) {
    return overview.allowance < bridged(toDrops(draft.amountXrp), overview.fees)
      ? "outdated"
      : "ready";
  }
  if (overview?.pendingStep?.step === "approve")
    return overview.pendingStep.remedy ? "stalled" : "approving";
  return sent.some((one) => one.step === "approve" && one.nonce === nonce)
    ? "approving"
    : undefined;
}
