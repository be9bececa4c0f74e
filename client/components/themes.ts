import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
// Paper's Babel plugin does not know the MD3 themes by name: importing one bundles all of Paper.
import { configureFonts, DefaultTheme as base, type MD3Theme } from "react-native-paper";
import { FONTS, PALETTES, type Scheme } from "@/constants/theme";

export function paperTheme(scheme: Scheme): MD3Theme {
  const { page, card, raised, text, muted, accent, ...colors } = PALETTES[scheme];
  return {
    ...base,
    dark: scheme === "dark",
    fonts: FONTS.text ? configureFonts({ config: { fontFamily: FONTS.text } }) : base.fonts,
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: page,
      primaryContainer: raised,
      secondaryContainer: raised,
      background: page,
      surface: card,
      surfaceVariant: colors.divider,
      onSurface: text,
      onSurfaceVariant: muted,
      inverseSurface: text,
      inverseOnSurface: page,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        level0: card,
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const { accent, page, card, text, divider, danger } = PALETTES[scheme];
  return {
    ...(scheme === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary: accent,
      background: page,
      card,
      text,
      border: divider,
      notification: danger,
    },
  };
}
