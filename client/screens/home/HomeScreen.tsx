import { useMemo, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Column, Frame, Inline } from "@/components";
import { SIZE, SPACE } from "@/constants/theme";
import { useIsWide } from "@/hooks/ui/useUi";
import { useLines, usePrices } from "@/hooks/useTokens";
import { isHeld } from "@/lib/tokens/trustLines";
import { RecentActivity } from "../activity/RecentActivity";
import { OfflineNotice } from "../common/OfflineNotice";
import { StakedCard } from "../staking/StakedCard";
import { Actions } from "./Actions";
import { HomeHeader } from "./HomeHeader";
import { TokenList } from "./TokenList";
import { Total } from "./Total";
import { WalletNotices } from "./WalletNotices";
import { XrpCard } from "./XrpCard";

export function HomeScreen(): ReactElement {
  const wide = useIsWide();
  const lines = useLines().data?.items;
  const held = useMemo(() => (lines ?? []).filter(isHeld), [lines]);
  const prices = usePrices(held.map(({ token }) => token));

  const summary = (
    <>
      <Total held={held} tokenPrices={prices} />
      <Actions />
      <OfflineNotice />
      <WalletNotices />
      <XrpCard />
      <StakedCard />
    </>
  );
  return (
    <Frame>
      <HomeHeader />
      {wide ? (
        <Inline gap="none" style={styles.columns}>
          <Column fill>
            <ScrollView contentContainerStyle={styles.summary}>{summary}</ScrollView>
          </Column>
          <Column fill>
            <TokenList held={held} prices={prices} below={<RecentActivity />} />
          </Column>
        </Inline>
      ) : (
        <TokenList held={held} prices={prices} above={summary} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    alignItems: "stretch",
    alignSelf: "center",
    width: "100%",
    maxWidth: 2 * SIZE.form,
  },
  summary: { gap: SPACE.md, paddingLeft: SPACE.gutter, paddingVertical: SPACE.md },
});
