import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/constants/theme";

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | "none";
  center?: boolean;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

const gapOf = (gap: Props["gap"] = "md"): number => (gap === "none" ? 0 : SPACE[gap]);

export function Column({ gap, center, fill, style, ...rest }: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[{ gap: gapOf(gap) }, center && styles.center, fill && styles.fill, style]}
    />
  );
}

export function Inline({
  gap = "sm",
  center,
  fill,
  spread,
  wrap,
  style,
  ...rest
}: Props & { spread?: boolean; wrap?: boolean }): ReactElement {
  return (
    <View
      {...rest}
      style={[
        styles.inline,
        { columnGap: gapOf(gap) },
        center && styles.center,
        fill && styles.fill,
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center" },
  center: { alignItems: "center", justifyContent: "center" },
  fill: { flex: 1, minWidth: 0 },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
