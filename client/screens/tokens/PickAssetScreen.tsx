import { useState, type ReactElement } from "react";
import { CardSlice, Field, Frame, List, Placeholder } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useFunds } from "@/hooks/useAccount";
import { useErrand } from "@/hooks/useErrand";
import { useTokenChoices } from "@/hooks/useTokenChoices";
import { toXrp } from "@shared/amounts";
import { assetKey, XRP } from "@shared/assets";
import { AssetRow } from "./AssetRow";

export function PickAssetScreen(): ReactElement {
  const { format } = useUi();
  const { input, answer } = useErrand("PickAsset");
  const [query, setQuery] = useState("");
  const xrp = { asset: XRP, balance: toXrp(useFunds()?.balance ?? 0n) };
  const tokens = useTokenChoices(query).filter(
    ({ balance }) => input === "any" || (balance ?? "0") !== "0",
  );
  const choices = "xrp".includes(query.trim().toLowerCase()) ? [xrp, ...tokens] : tokens;

  return (
    <Frame title="Choose an asset">
      <List
        data={choices}
        keyExtractor={({ asset }) => assetKey(asset)}
        above={
          <Field
            kind="code"
            label="Search"
            placeholder="Name, code or issuer"
            value={query}
            onChange={setQuery}
          />
        }
        ListEmptyComponent={<Placeholder title="No match" detail="Try another name or code." />}
        renderItem={({ item: { asset, balance }, index }) => (
          <CardSlice first={index === 0} last={index === choices.length - 1}>
            <AssetRow
              asset={asset}
              value={balance && format.brief(balance)}
              onPress={() => answer(asset)}
            />
          </CardSlice>
        )}
      />
    </Frame>
  );
}
