import type { IconName } from "@/components";
import type { Tone } from "@/constants/theme";
import type { ActivityRow } from "@/lib/account/activity";
import { shorten, type Format } from "@/lib/format";
import { causeOf } from "@/lib/payments/results";
import { STEP_TEXT } from "@/lib/staking/wording";
import type { Amount } from "@shared/assets";

export interface RowLook {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

const isGain = ({ value }: Amount): boolean => !value.startsWith("-");

/** The one change that a row has room for. */
export function mainChange({ kind, changes }: ActivityRow): Amount | undefined {
  return changes.find((change) => isGain(change) === (kind !== "send")) ?? changes[0];
}

export function changeText(
  change: Amount,
  write: (amount: Amount) => string,
  format: Format,
): string {
  return format.signed(change.value, (value) => write({ ...change, value }));
}

export function changeTone(change: Amount | undefined): Tone {
  return change && isGain(change) ? "good" : "text";
}

function settledLook(row: ActivityRow, format: Format, other: string): RowLook {
  const { kind, step, limit, changes } = row;
  if (kind === "send")
    return { icon: "arrow-up-right", tone: "accent", title: "Sent", detail: `To ${other}` };
  if (kind === "received")
    return { icon: "arrow-down-left", tone: "good", title: "Received", detail: `From ${other}` };
  if (step)
    return {
      icon: "layers",
      tone: "accent",
      title: STEP_TEXT[step].record,
      detail: "To the bridge",
    };
  if (limit) {
    const title = ["Trust line removed", "Trust line changed", "Trust line added"][
      Math.sign(row.ownedChange) + 1
    ];
    return {
      icon: "link",
      tone: "muted",
      title: title ?? "",
      detail: format.identify(limit.asset).label,
    };
  }
  if (kind === "move") {
    const ends = [changes.find((change) => !isGain(change)), changes.find(isGain)];
    const detail = ends
      .flatMap((end) => (end ? format.identify(end.asset).label : []))
      .join(" to ");
    return { icon: "repeat", tone: "caution", title: "Moved", detail };
  }
  const title = row.transactionType.replace(
    /([a-z])([A-Z])/g,
    (_, end: string, start: string) => `${end} ${start.toLowerCase()}`,
  );
  return {
    icon: "box",
    tone: "muted",
    title,
    detail: row.fee > 0n ? "Signed by this wallet" : `By ${other}`,
  };
}

export function describeRow(
  row: ActivityRow,
  format: Format,
  name: string | undefined,
  isPayout: boolean,
): RowLook {
  if (isPayout)
    return { icon: "layers", tone: "good", title: "Staking payout", detail: "Verified on Flare" };
  const look = settledLook(row, format, name ?? shorten(row.counterparty ?? ""));
  const sends = row.kind === "send";
  switch (row.status) {
    case "validated":
      return look;
    case "pending":
      return {
        icon: "clock",
        tone: "caution",
        title: sends ? "Sending" : "Signed",
        detail: sends ? look.detail : "Waiting for the ledger",
      };
    case "unknown":
      return { ...look, icon: "help-circle", tone: "caution", title: "Outcome unknown" };
    case "failed":
      return {
        icon: "x",
        tone: "danger",
        title: sends ? "Not sent" : "Failed",
        detail: causeOf(row.resultCode),
      };
  }
}
