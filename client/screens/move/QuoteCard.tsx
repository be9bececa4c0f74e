import type { ReactElement } from "react";
import { Card, Fact } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { UNKNOWN } from "@/lib/format";
import { HIGH_IMPACT_PERCENT, stopsOn } from "@/lib/move/plan";
import type { MoveQuote } from "@/lib/move/quote";
import { Decimal } from "@shared/amounts";
import type { Amount } from "@shared/assets";

interface Props {
  quote: MoveQuote;
  minimum: Amount;
  withOutput?: boolean;
}

export function QuoteCard({ quote, minimum, withOutput }: Props): ReactElement {
  const { format } = useUi();
  const { spend, output, impactPercent } = quote;
  const rate = new Decimal(output.value).div(spend.value).precision(6).toFixed();
  const stops = stopsOn(quote.paths, quote);
  return (
    <Card>
      {withOutput && <Fact label="You receive, about" value={format.briefAmount(output)} />}
      <Fact label="Minimum received" value={format.briefAmount(minimum)} />
      <Fact
        label="Rate"
        value={`${format.amount({ ...spend, value: "1" })} = ${format.amount({ ...output, value: rate })}`}
      />
      <Fact label="Path" value={stops.length > 0 ? `Through ${stops.join(" or ")}` : "Direct"} />
      <Fact
        label="Price impact"
        value={impactPercent ? format.percent(impactPercent) : UNKNOWN}
        tone={new Decimal(impactPercent ?? 0).gt(HIGH_IMPACT_PERCENT) ? "danger" : "text"}
      />
    </Card>
  );
}
