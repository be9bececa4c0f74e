import { useMemo, type ReactElement } from "react";
import { Column, Footnote, Hero, Skeleton } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useAccount } from "@/hooks/useAccount";
import { useActiveWallet } from "@/hooks/useApp";
import { useMask } from "@/hooks/useMask";
import { useStaking } from "@/hooks/useStaking";
import { usePrices, type Prices } from "@/hooks/useTokens";
import { UNKNOWN } from "@/lib/format";
import { stakedValue } from "@/lib/staking/position";
import { Decimal } from "@shared/amounts";
import { XRP, xrpAmount } from "@shared/assets";
import type { TrustLine } from "@shared/ledger/accounts";

export function Total({
  held,
  tokenPrices,
}: {
  held: TrustLine[];
  tokenPrices: Prices;
}): ReactElement {
  const { format } = useUi();
  const mask = useMask();
  const { address } = useActiveWallet();
  const { funds, offline } = useAccount(address);
  const { overview, unreported } = useStaking(address);
  const staked = overview ? stakedValue(overview) : 0n;
  const xrp = xrpAmount((funds?.balance ?? 0n) + staked);
  const { worthOf, currency, loading } = usePrices(xrp.value === "0" ? [] : [XRP]);
  const tokens = useMemo(
    () =>
      held.reduce(
        (sum, { token, balance }) =>
          sum.plus(tokenPrices.worthOf({ asset: token, value: balance }) ?? 0),
        new Decimal(0),
      ),
    [held, tokenPrices],
  );

  const money = (value: string | undefined): string =>
    value ? mask(format.money(value, currency)) : UNKNOWN;
  const xrpWorth = funds && worthOf(xrp);
  const caption = (): string => {
    if (!funds) return " ";
    if (!xrpWorth)
      return `${mask(format.briefAmount(xrp))}${loading ? "" : " · prices unavailable"}`;
    if (!overview && unreported.length > 0) return "Staked XRP is not counted yet";
    return staked > 0n
      ? `Includes ${money(worthOf(xrpAmount(staked)))} staked`
      : mask(format.briefAmount(xrp));
  };

  const waiting = funds ? loading : !offline;
  return (
    <Column gap="none" center role="group" aria-label="Total">
      {waiting ? (
        <Skeleton height={50} width={200} />
      ) : (
        <Hero>{money(xrpWorth && tokens.plus(xrpWorth).toFixed())}</Hero>
      )}
      <Footnote>{caption()}</Footnote>
    </Column>
  );
}
