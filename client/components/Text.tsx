import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, useWindowDimensions, type TextProps } from "react-native";
import { FONTS, SIZE, SPACE, TYPE, type Tone } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone | "onBrand";
  strong?: boolean;
  center?: boolean;
  mono?: boolean;
  /** Digits of equal width, for amounts. */
  figures?: boolean;
}

export function Text({
  variant = "body",
  tone = "text",
  strong,
  center,
  mono,
  figures,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useUi();
  return (
    <NativeText
      {...rest}
      style={[
        styles[variant],
        mono ? styles.mono : styles.plain,
        strong && styles.strong,
        center && styles.center,
        figures && styles.figures,
        { color: colors[tone] },
        style,
      ]}
    />
  );
}

/** A screen's main figure, at the largest size that keeps it on one line. */
export function Hero({ children, tone }: { children: string; tone?: Tone }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = (Math.min(width, SIZE.form * 0.7) - 2 * SPACE.gutter) / fontScale;
  const fits = (["hero", "title", "heading"] as const).find(
    (size) => children.length * TYPE[size].fontSize * 0.6 <= room,
  );
  return (
    <Text variant={fits ?? "subheading"} tone={tone} center figures>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  plain: { fontFamily: FONTS.text, maxWidth: "100%" },
  mono: { fontFamily: FONTS.mono, maxWidth: "100%" },
  strong: { fontWeight: "600" },
  center: { textAlign: "center" },
  figures: { fontVariant: ["tabular-nums"] },
});
