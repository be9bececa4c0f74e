import type { ReactElement } from "react";
import { Notice } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useAccount } from "@/hooks/useAccount";
import { useActiveWallet } from "@/hooks/useApp";
import { describeProblem } from "@/lib/payments/problems";

export function OfflineNotice(): ReactElement | null {
  const { format } = useUi();
  const { offline, funds, fetchedAt, nodeProblem } = useAccount(useActiveWallet().address);
  if (!offline) return null;
  if (nodeProblem)
    return (
      <Notice
        tone="caution"
        title="These figures may be wrong."
        text={describeProblem(nodeProblem, format)}
      />
    );
  return funds && fetchedAt ? (
    <Notice
      tone="caution"
      icon="wifi-off"
      title={`Offline, as of ${format.moment(fetchedAt)}.`}
      text="Nothing can be signed until the ledger answers."
    />
  ) : (
    <Notice
      tone="caution"
      icon="wifi-off"
      title="Offline."
      text="Your balance will show once the ledger can be reached."
    />
  );
}
