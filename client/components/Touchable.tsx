import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { SIZE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Under every control: large enough for a thumb, and it shows and signals the press. */
export function Touchable({ style, onPress, role = "button", ...rest }: Props): ReactElement {
  const { haptic } = useUi();
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={() => {
        haptic("choice");
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target, justifyContent: "center" },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
