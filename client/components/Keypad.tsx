import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import {
  ActivityIndicator,
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from "react-native";
import { SPACE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { Icon } from "./Icon";
import { Column, Inline } from "./Layout";
import { Mark } from "./Mark";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROWS = ["123", "456", "789"];
const SHORT_SCREEN = 700;

interface Props {
  title: string;
  length: number;
  hint?: string;
  error?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Fills the key to the left of zero. */
  extra?: { label: string; onPress: () => void };
  onComplete: (digits: string) => void;
}

/** Digits go through our own keys, so no third-party keyboard sees them. A hardware keyboard works too. */
export function Keypad({
  title,
  length,
  hint,
  error,
  busy,
  disabled,
  extra,
  onComplete,
}: Props): ReactElement {
  const { colors } = useUi();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const digits = useRef("");
  const [filled, setFilled] = useState(0);

  const press = (key: string): void => {
    if (busy || disabled || !/^(?:\d|Backspace)$/.test(key)) return;
    const typed = key === "Backspace" ? digits.current.slice(0, -1) : digits.current + key;
    digits.current = typed.length === length ? "" : typed;
    setFilled(digits.current.length);
    if (typed.length === length) onComplete(typed);
  };

  const onKeyDown = useEffectEvent(({ key }: KeyboardEvent) => press(key));
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);

  const size = short ? 56 : 76;
  const key = [styles.key, { width: size, height: size }];
  const digitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => press(digit)}
      style={[key, { backgroundColor: colors.raised }]}
    >
      <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <Column gap={short ? "sm" : "xl"} center style={styles.pad}>
      <Column gap={short ? "sm" : "lg"} center>
        {!short && <Mark size={64} />}
        <Text variant="heading" role="heading" center>
          {title}
        </Text>
        <Inline
          gap="lg"
          accessible
          role="img"
          aria-label={busy ? "Checking" : `${filled} of ${length} digits entered`}
          style={styles.dots}
        >
          {busy ? (
            <ActivityIndicator color={colors.accent} aria-hidden />
          ) : (
            Array.from({ length }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  index < filled
                    ? { backgroundColor: colors.accent }
                    : { borderWidth: 2, borderColor: colors.outline },
                ]}
              />
            ))
          )}
        </Inline>
        <Text
          variant="small"
          tone={error ? "danger" : "muted"}
          center
          aria-live="polite"
          style={styles.message}
        >
          {error ?? hint}
        </Text>
      </Column>
      <Column gap={short ? "sm" : "md"}>
        {ROWS.map((row) => (
          <Inline key={row} gap="xl">
            {[...row].map(digitKey)}
          </Inline>
        ))}
        <Inline gap="xl">
          {extra ? (
            <Touchable onPress={extra.onPress} style={key}>
              <Text
                variant={short ? "caption" : "small"}
                tone="accent"
                strong
                center
                maxFontSizeMultiplier={1.2}
                style={styles.extra}
              >
                {extra.label}
              </Text>
            </Touchable>
          ) : (
            <View style={key} />
          )}
          {digitKey("0")}
          <Touchable aria-label="Delete digit" onPress={() => press("Backspace")} style={key}>
            <Icon name="delete" size={24} />
          </Touchable>
        </Inline>
      </Column>
      {Platform.OS !== "web" && (
        // On a phone, hardware keys reach only a focused field. It holds one blank for Backspace to take.
        <TextInput
          autoFocus
          aria-hidden
          showSoftInputOnFocus={false}
          autoComplete="off"
          autoCorrect={false}
          inputMode="none"
          value=" "
          onChangeText={(text) => press(text.at(-1) ?? "Backspace")}
          style={styles.hidden}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1 },
  dots: { height: SPACE.xl },
  dot: { width: 18, height: 18, borderRadius: 9 },
  message: { minHeight: 40 },
  key: { alignItems: "center", borderRadius: 40 },
  digit: { fontWeight: "500" },
  extra: { width: 92, maxWidth: 92 },
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
