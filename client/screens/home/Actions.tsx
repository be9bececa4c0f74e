import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Inline, Text, Tile, Touchable } from "@/components";
import { SPACE } from "@/constants/theme";
import { useSigningBar } from "@/hooks/useAccount";

export function Actions(): ReactElement {
  const navigation = useNavigation();
  const bar = useSigningBar();
  const actions = [
    {
      label: "Send",
      icon: "arrow-up-right",
      tone: "accent",
      bar,
      go: () => navigation.navigate("Send"),
    },
    {
      label: "Receive",
      icon: "arrow-down-left",
      tone: "good",
      bar: undefined,
      go: () => navigation.navigate("Receive"),
    },
    {
      label: "Move",
      icon: "repeat",
      tone: "caution",
      bar,
      go: () => navigation.navigate("Move", {}),
    },
    { label: "Stake", icon: "layers", tone: "accent", bar, go: () => navigation.navigate("Stake") },
  ] as const;

  return (
    <Inline gap="none" wrap>
      {actions.map(({ label, icon, tone, bar: reason, go }) => (
        <Touchable
          key={label}
          aria-label={label}
          accessibilityHint={reason}
          disabled={reason !== undefined}
          onPress={go}
          style={styles.action}
        >
          <Tile icon={icon} tone={tone} size={56} />
          <Text variant="caption" strong>
            {label}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, alignItems: "center", gap: SPACE.sm, paddingVertical: SPACE.xs },
});
