import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { BUTTON_GRADIENT, RADIUS, SIZE, SPACE, wash } from "@/constants/theme";
import { useIsCramped, useUi } from "@/hooks/ui/useUi";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONES = {
  main: "onBrand",
  outline: "text",
  danger: "danger",
  text: "accent",
  chip: "accent",
} as const;

interface Props {
  label: string;
  /** For screen readers, where the label alone says too little. */
  name?: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  name = label,
  onPress,
  kind = "main",
  icon,
  disabled,
  busy,
}: Props): ReactElement {
  const { colors, scheme } = useUi();
  const tone = TONES[kind];
  const squeezed = useIsCramped() && kind === "chip";
  const looks = {
    main: [styles.pill, { backgroundColor: colors.brand }],
    outline: [styles.pill, { borderWidth: 1, borderColor: colors.outline }],
    danger: [styles.pill, { borderWidth: 1, borderColor: colors.danger }],
    text: styles.text,
    chip: [styles.chip, { backgroundColor: wash("accent", scheme) }],
  };
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={name}
      aria-busy={busy}
      style={[styles.button, looks[kind]]}
    >
      {kind === "main" && (
        <LinearGradient
          colors={BUTTON_GRADIENT}
          start={[0, 0]}
          end={[1, 1]}
          style={styles.gradient}
        />
      )}
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && !squeezed && <Icon name={icon} tone={tone} size={kind === "chip" ? 16 : 18} />
      )}
      <Text
        variant={kind === "chip" ? "small" : "body"}
        tone={tone}
        strong
        center
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<Props, "label" | "onPress" | "disabled"> {
  icon: IconName;
  small?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  small,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon name={icon} size={small ? 16 : 22} tone={small ? "muted" : "text"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, borderRadius: RADIUS.pill },
  pill: { minHeight: SIZE.button, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  text: { paddingHorizontal: SPACE.xs },
  chip: { paddingHorizontal: SPACE.md, gap: SPACE.xs, minWidth: 60 },
  gradient: { position: "absolute", inset: 0, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
