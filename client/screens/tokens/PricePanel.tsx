import { useState, type ReactElement } from "react";
import { Card, CardBlock, Column, Fact, Footnote, Hero, Pills, Skeleton } from "@/components";
import { Chart, CHART_HEIGHT } from "@/components/Chart";
import { useUi } from "@/hooks/ui/useUi";
import { usePriceChart, usePrices } from "@/hooks/useTokens";
import { UNKNOWN } from "@/lib/format";
import { CHART_RANGES, type ChartRange } from "@shared/api/market";
import type { Asset } from "@shared/assets";
import { PriceChange } from "./PriceChange";

const rangeName = (range: ChartRange): string => range.replace(/[hd]/, " $&");

function PriceChart({ asset }: { asset: Asset }): ReactElement {
  const [range, setRange] = useState<ChartRange>("24h");
  const { data = [], isPending } = usePriceChart(asset, range);
  return (
    <CardBlock>
      {data.length > 1 ? (
        <Chart label={`Price over ${rangeName(range)}`} series={data} />
      ) : isPending ? (
        <Skeleton height={CHART_HEIGHT + 16} />
      ) : (
        <Footnote>There is no price history for this range.</Footnote>
      )}
      <Pills
        label="Range"
        options={CHART_RANGES}
        chosen={range}
        onChoose={setRange}
        nameOf={rangeName}
      />
    </CardBlock>
  );
}

export function PricePanel({ asset }: { asset: Asset }): ReactElement {
  const { format } = useUi();
  const { quoteOf, currency, loading } = usePrices([asset]);
  const quote = quoteOf(asset);
  const price = (value: string | null | undefined): string =>
    value ? format.price(value, currency) : UNKNOWN;
  if (loading) return <Skeleton height={320} />;
  return (
    <>
      <Column gap="none" center role="group" aria-label="Price">
        <Hero>{price(quote?.price)}</Hero>
        {quote ? (
          <PriceChange quote={quote} suffix=" in 24 h" />
        ) : (
          <Footnote>No price is available.</Footnote>
        )}
      </Column>
      {quote && (
        <Card>
          <PriceChart asset={asset} />
          <Fact label="24 h high" value={price(quote.high)} />
          <Fact label="24 h low" value={price(quote.low)} />
        </Card>
      )}
    </>
  );
}
