import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, Column, Inline, Mark, Row, Screen, Text } from "@/components";
import { SPACE } from "@/constants/theme";
import type { ScreenProps, WalletSource } from "@/navigation/types";

const PROMISES = [
  {
    icon: "key",
    tone: "accent",
    title: "Keys stay on this device",
    detail: "No account, no cloud, no tracking",
  },
  {
    icon: "shield",
    tone: "good",
    title: "Checked before you sign",
    detail: "Missing tags and bad addresses are caught",
  },
  {
    icon: "layers",
    tone: "caution",
    title: "Stake if you choose",
    detail: "Fees, risks and the way out, shown first",
  },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const begin = (next: WalletSource) => () => navigation.navigate("Disclaimer", { next });
  return (
    <Screen
      footer={
        <>
          <Button label="Create a wallet" onPress={begin("Create")} />
          <Button kind="outline" label="Import a wallet" onPress={begin("Import")} />
          <Inline gap="xxl" center wrap>
            <Button kind="text" label="Watch-only" onPress={begin("Watch")} />
            <Button kind="text" label="Restore backup" onPress={begin("Restore")} />
          </Inline>
        </>
      }
    >
      <Column style={styles.body}>
        <Column gap="sm" center style={styles.brand}>
          <Mark size={96} />
          <Text variant="title" role="heading">
            Tidemoor
          </Text>
          <Text tone="muted" center>
            Your XRP, held by you alone.
          </Text>
        </Column>
        {PROMISES.map((promise) => (
          <Card key={promise.title}>
            <Row {...promise} />
          </Card>
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: "center" },
  brand: { paddingVertical: SPACE.gutter },
});
