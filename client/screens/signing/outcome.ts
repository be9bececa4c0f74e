import type { IconName, Milestone } from "@/components";
import type { Tone } from "@/constants/theme";
import type { Format } from "@/lib/format";
import type { Intent } from "@/lib/payments/intent";
import { isInFlight, type OutboxEntry } from "@/lib/payments/outboxEntry";
import { describeFailure } from "@/lib/payments/results";

function successText(intent: Intent, { effect }: OutboxEntry): string {
  if (intent.kind === "stake")
    return "The ledger has it. The bridge usually runs it within 2 to 3 minutes.";
  if (intent.kind === "move") return "The conversion is done and final.";
  if (intent.kind !== "trust") return "The payment has arrived and is final.";
  if (intent.limit.value !== "0") return "The trust line is set.";
  return (effect?.ownedChange ?? 0) < 0
    ? "The trust line is removed, and its reserve is free again."
    : "The limit is now 0, but the line is still there and holds its reserve. A balance may have just arrived on it.";
}

export function describeOutcome(
  entry: OutboxEntry,
  intent: Intent,
): { icon: IconName; tone: Tone; title: string; text: string } {
  const { status, resultCode, effect } = entry;
  if (status === "validated")
    return { icon: "check", tone: "good", title: "Validated", text: successText(intent, entry) };
  if (status === "failed") {
    const text = describeFailure(resultCode, Boolean(effect));
    return { icon: "x", tone: "danger", title: "Failed", text };
  }
  if (status === "unknown") {
    const text =
      "Its deadline has passed, and this node cannot say whether it went through. Check your balance, or look up the hash, before you pay again.";
    return { icon: "help-circle", tone: "caution", title: "Outcome unknown", text };
  }
  const lead =
    status === "submitted" && !resultCode
      ? "The connection dropped, so this may have gone through."
      : "This usually takes a few seconds.";
  return {
    icon: "clock",
    tone: "caution",
    title: "Pending",
    text: `${lead} Don't send it again: we keep checking, also after a restart.`,
  };
}

export function milestonesOf(entry: OutboxEntry, format: Format): Milestone[] {
  const { status, signedAt, submittedAt, settledAt = 0 } = entry;
  const endings = {
    validated: { title: "In a validated ledger", state: "done" },
    failed: { title: "Did not go through", state: "failed" },
    unknown: { title: "Deadline passed", state: "stuck" },
  } as const;
  const sending = status === "signed";
  return [
    { title: "Signed on this device", detail: format.moment(signedAt), state: "done" },
    {
      title: "Submitted",
      detail: sending ? "Sending to the node" : format.moment(submittedAt ?? signedAt),
      state: sending ? "current" : "done",
    },
    isInFlight(entry)
      ? {
          title: "Waiting for the ledger",
          detail: "Checking every few seconds",
          state: sending ? "ahead" : "current",
        }
      : { ...endings[status as keyof typeof endings], detail: format.moment(settledAt) },
  ];
}
