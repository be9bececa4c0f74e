import type { ReactElement } from "react";
import { Text } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import type { MarketQuote } from "@shared/api/market";

export function PriceChange({
  quote: { change24hPct },
  suffix = "",
}: {
  quote: MarketQuote;
  suffix?: string;
}): ReactElement | null {
  const { format } = useUi();
  if (change24hPct === null) return null;
  return (
    <Text variant="small" figures tone={change24hPct.startsWith("-") ? "danger" : "good"}>
      {format.signed(change24hPct, format.percent)}
      {suffix}
    </Text>
  );
}
