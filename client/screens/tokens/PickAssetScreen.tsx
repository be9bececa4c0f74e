import type { ReactElement } from "react";
import { Frame } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useFunds } from "@/hooks/useAccount";
import { useErrand } from "@/hooks/useErrand";
import { useTokenChoices } from "@/hooks/useTokenChoices";
import { toXrp } from "@shared/amounts";
import { XRP } from "@shared/assets";
import { AssetRow } from "./AssetRow";
import { AssetSearch } from "./AssetSearch";

export function PickAssetScreen(): ReactElement {
  const { format } = useUi();
  const { input, answer } = useErrand("PickAsset");
  const funds = useFunds();
  const tokens = useTokenChoices().filter(
    ({ balance = "0" }) => input === "any" || balance !== "0",
  );
  return (
    <Frame title="Choose an asset">
      <AssetSearch
        choices={[{ asset: XRP, balance: funds && toXrp(funds.balance) }, ...tokens]}
        ifNone="Try another name or code."
        renderChoice={({ asset, balance }) => (
          <AssetRow
            asset={asset}
            value={balance && format.brief(balance)}
            onPress={() => answer(asset)}
          />
        )}
      />
    </Frame>
  );
}
