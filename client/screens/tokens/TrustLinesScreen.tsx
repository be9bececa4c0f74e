import { useState, type ReactElement } from "react";
import { Button, CardSlice, Field, Frame, Icon, List, Placeholder, Tag } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useTokenChoices } from "@/hooks/useTokenChoices";
import type { ScreenProps } from "@/navigation/types";
import { assetKey } from "@shared/assets";
import { OfflineNotice } from "../common/OfflineNotice";
import { AssetRow } from "./AssetRow";

export function TrustLinesScreen({ navigation }: ScreenProps<"TrustLines">): ReactElement {
  const { format } = useUi();
  const [query, setQuery] = useState("");
  const choices = useTokenChoices(query);
  return (
    <Frame title="Trust lines">
      <List
        data={choices}
        keyExtractor={({ asset }) => assetKey(asset)}
        above={
          <>
            <OfflineNotice />
            <Field
              kind="code"
              label="Search"
              placeholder="Name, code or issuer"
              value={query}
              onChange={setQuery}
            />
            <Button
              kind="text"
              icon="edit-3"
              label="Enter a code and issuer"
              onPress={() => navigation.navigate("AddLine", {})}
            />
          </>
        }
        ListEmptyComponent={
          <Placeholder
            title="No listed token matches"
            detail="You can add any token by its code and issuer."
          />
        }
        renderItem={({ item: { asset, balance }, index }) => {
          const { known, label } = format.identify(asset);
          return (
            <CardSlice first={index === 0} last={index === choices.length - 1}>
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
            </CardSlice>
          );
        }}
      />
    </Frame>
  );
}
