import { Platform, type TextStyle } from "react-native";

const brand = { brand: "#4F46E5", onBrand: "#FFFFFF", scrim: "#000000A6", qrInk: "#000000" };

export const PALETTES = {
  dark: {
    ...brand,
    page: "#0A0E13",
    card: "#121821",
    raised: "#1C2431",
    divider: "#252D3A",
    outline: "#6B748A",
    text: "#F5F7FA",
    muted: "#9BA1B7",
    accent: "#9AA8FF",
    good: "#34D399",
    caution: "#FBBF24",
    danger: "#F87171",
  },
  light: {
    ...brand,
    page: "#F6F7FB",
    card: "#FFFFFF",
    raised: "#ECEEF5",
    divider: "#E1E4EC",
    outline: "#7C8497",
    text: "#0B0F14",
    muted: "#565E70",
    accent: "#4338CA",
    good: "#046C4E",
    caution: "#92400E",
    danger: "#B91C1C",
  },
};

export type Scheme = keyof typeof PALETTES;
export type Palette = (typeof PALETTES)[Scheme];
export type Tone = "text" | "muted" | "accent" | "good" | "caution" | "danger";

/** A faint ground for a tone. The bright, dark-mode hues make the cleaner wash in both schemes. */
export function wash(tone: Tone, scheme: Scheme): string {
  return `${PALETTES.dark[tone === "text" ? "muted" : tone]}${scheme === "dark" ? "1F" : "2E"}`;
}

export const BUTTON_GRADIENT = ["#5B5BF0", "#4338CA"] as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const RADIUS = { input: 12, card: 16, sheet: 24, pill: 999 };
export const SIZE = { target: 44, button: 52, row: 64, form: 560, wide: 768, narrow: 360 };

export const FONTS = {
  text: Platform.select({ web: "Inter, system-ui, sans-serif" }),
  mono: Platform.select({
    ios: "Menlo",
    web: "ui-monospace, Menlo, monospace",
    default: "monospace",
  }),
};

export const TYPE = {
  hero: { fontSize: 42, lineHeight: 50, fontWeight: "700", letterSpacing: -1 },
  title: { fontSize: 32, lineHeight: 40, fontWeight: "700", letterSpacing: -0.5 },
  heading: { fontSize: 24, lineHeight: 32, fontWeight: "700", letterSpacing: -0.25 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;
