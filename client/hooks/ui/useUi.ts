import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";
import { SIZE, type Palette, type Scheme } from "@/constants/theme";
import type { Format } from "@/lib/format";
import type { Ports } from "@/ports";

/** All that the UI kit needs from the app. */
export interface Ui {
  scheme: Scheme;
  colors: Palette;
  format: Format;
  haptic: Ports["haptic"];
  toast(message: string): void;
  copy(text: string, what: string): void;
}

export const UiContext = createContext<Ui | undefined>(undefined);

export function provided<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error("A provider is missing above this component");
  return value;
}

export function useUi(): Ui {
  return provided(useContext(UiContext));
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIZE.wide;
}

/** A small phone, or large text on any phone. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIZE.narrow;
}
