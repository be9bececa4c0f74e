import type { ReactElement } from "react";
import { Button, Frame, Icon, Tag } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useTokenChoices } from "@/hooks/useTokenChoices";
import type { ScreenProps } from "@/navigation/types";
import { OfflineNotice } from "../common/OfflineNotice";
import { AssetRow } from "./AssetRow";
import { AssetSearch } from "./AssetSearch";

export function TrustLinesScreen({ navigation }: ScreenProps<"TrustLines">): ReactElement {
  const { format } = useUi();
  return (
    <Frame title="Trust lines">
      <AssetSearch
        choices={useTokenChoices()}
        ifNone="You can add any token by its code and issuer."
        renderChoice={({ asset, balance }) => {
          const { known, label } = format.identify(asset);
          return (
            <AssetRow
              asset={asset}
              title={
                known && !known.name.includes(label)
                  ? `${known.name} (${label})`
                  : (known?.name ?? label)
              }
              trailing={
                balance ? <Tag label="Added" tone="good" /> : <Icon name="plus" tone="accent" />
              }
              onPress={() =>
                balance
                  ? navigation.navigate("Token", { asset })
                  : navigation.navigate("AddLine", { token: asset })
              }
            />
          );
        }}
      >
        <OfflineNotice />
        <Button
          kind="text"
          icon="edit-3"
          label="Enter a code and issuer"
          onPress={() => navigation.navigate("AddLine", {})}
        />
      </AssetSearch>
    </Frame>
  );
}
