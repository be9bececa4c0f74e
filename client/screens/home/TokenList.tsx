import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import {
  Button,
  CardSlice,
  Footnote,
  Inline,
  List,
  Notice,
  Placeholder,
  Skeleton,
  Text,
} from "@/components";
import { isFailing } from "@/hooks/snapshots";
import { useUi } from "@/hooks/ui/useUi";
import { useSigningBar } from "@/hooks/useAccount";
import { useMask } from "@/hooks/useMask";
import { useLines, type Prices } from "@/hooks/useTokens";
import { useRefresh } from "@/hooks/useWalletSync";
import { count, UNKNOWN } from "@/lib/format";
import { assetKey } from "@shared/assets";
import type { TrustLine } from "@shared/ledger/accounts";
import { LIMITS } from "@shared/limits";
import { AssetRow } from "../tokens/AssetRow";

interface Props {
  held: TrustLine[];
  prices: Prices;
  above?: ReactNode;
  below?: ReactNode;
}

export function TokenList({ held, prices, above, below }: Props): ReactElement {
  const { format } = useUi();
  const mask = useMask();
  const navigation = useNavigation();
  const lines = useLines();
  const refresh = useRefresh();
  const bar = useSigningBar();
  const manage = (): void => navigation.navigate("TrustLines");

  const items = lines.data?.items ?? [];
  const unpriced = held.filter(({ token }) => !prices.quoteOf(token)).length;
  const empty = lines.data ? (
    <Placeholder
      title="No trust lines yet"
      detail={bar ?? "Add one to hold a token such as RLUSD."}
      action={{ label: "Add", onPress: manage, disabled: bar !== undefined }}
    />
  ) : isFailing(lines) ? (
    <Placeholder
      title="Tokens could not be loaded"
      detail="The ledger node did not answer."
      action={{ label: "Retry", onPress: refresh.run }}
    />
  ) : (
    <Skeleton height={68} />
  );

  return (
    <List
      data={items}
      keyExtractor={({ token }) => assetKey(token)}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      ListEmptyComponent={empty}
      above={
        <>
          {above}
          <Inline spread>
            <Text strong role="heading">
              Tokens
            </Text>
            {items.length > 0 && <Button kind="text" label="Manage" onPress={manage} />}
          </Inline>
        </>
      }
      renderItem={({ item: { token, balance }, index }) => {
        const worth = prices.worthOf({ asset: token, value: balance });
        return (
          <CardSlice first={index === 0} last={index === items.length - 1}>
            <AssetRow
              asset={token}
              value={mask(format.brief(balance, 4))}
              subvalue={worth ? mask(format.money(worth, prices.currency)) : UNKNOWN}
              onPress={() => navigation.navigate("Token", { asset: token })}
            />
          </CardSlice>
        );
      }}
      below={
        <>
          {unpriced > 0 && (
            <Footnote>{`The total leaves out ${count(unpriced, "token")} with no price${prices.loading ? " yet" : ""}.`}</Footnote>
          )}
          {lines.data?.truncated && (
            <Notice
              text={`This account has more trust lines than Tidemoor shows, which is at most ${format.exact(LIMITS.trustLines)}.`}
            />
          )}
          {below}
        </>
      }
    />
  );
}
