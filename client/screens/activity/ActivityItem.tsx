import { memo, type ReactElement } from "react";
import { Row } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useNames } from "@/hooks/useContacts";
import { useAsk } from "@/hooks/useErrand";
import { useMask } from "@/hooks/useMask";
import type { ActivityRow } from "@/lib/account/activity";
import { changeText, changeTone, describeRow, mainChange } from "./describeRow";

export function useCounterpartyName({ counterparty, kind, tag }: ActivityRow): string | undefined {
  const nameOf = useNames();
  return counterparty && nameOf(counterparty, kind === "send" ? { tag } : undefined);
}

export const ActivityItem = memo(function ActivityItem({
  row,
  isPayout,
  dated,
}: {
  row: ActivityRow;
  isPayout: boolean;
  dated?: boolean;
}): ReactElement {
  const { format } = useUi();
  const mask = useMask();
  const ask = useAsk();
  const change = mainChange(row);
  const time = dated ? format.moment(row.time) : format.time(row.time);
  return (
    <Row
      {...describeRow(row, format, useCounterpartyName(row), isPayout)}
      value={
        change
          ? mask(changeText(change, format.briefAmount, format))
          : row.fee > 0n
            ? "Fee only"
            : ""
      }
      valueTone={changeTone(change)}
      subvalue={row.status === "pending" ? "Pending" : time}
      onPress={() => void ask("Transaction", row)}
    />
  );
});
