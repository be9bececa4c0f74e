import type { ReactElement } from "react";
import { AddressBlock, Card, Fact, Footnote, Notice } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useOtherAccount } from "@/hooks/useAccount";
import { UNKNOWN } from "@/lib/format";
import { describeWarning } from "@/lib/payments/warnings";
import { transferFeePercent } from "@/lib/tokens/transfer";
import { currencyText, type Token } from "@shared/assets";

export function IssuerCard({ token }: { token: Token }): ReactElement {
  const { format } = useUi();
  const { account: issuer } = useOtherAccount(token.issuer);
  const { known, standing } = format.identify(token);
  const power = (has: boolean | undefined): string => (issuer ? (has ? "Yes" : "No") : UNKNOWN);
  const [title, text] = describeWarning({ kind: "imitation" }, format);
  return (
    <>
      {standing === "imitation" && <Notice tone="danger" title={title} text={text} />}
      <Card>
        <AddressBlock label="Issuer" address={token.issuer} name={known?.name} />
        <Fact label="Code" value={currencyText(token.currency)} />
        {known ? (
          <Fact label="Domain" value={known.domain} />
        ) : (
          <Fact label="Domain it claims" value={issuer ? (issuer.domain ?? "None") : UNKNOWN} />
        )}
        <Fact
          label="Transfer fee"
          value={issuer ? format.percent(transferFeePercent(issuer)) : UNKNOWN}
        />
        <Fact label="Can freeze it" value={power(issuer?.canFreeze)} />
        <Fact label="Can claw it back" value={power(issuer?.canClawBack)} />
      </Card>
      <Footnote>A token is an obligation of its issuer, not native XRP.</Footnote>
    </>
  );
}
