import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { wash, type Tone } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import type { Asset } from "@shared/assets";
import { Column } from "./Layout";
import { Text } from "./Text";

export type IconName = keyof typeof Feather.glyphMap;

export function Icon({
  name,
  tone = "text",
  size = 20,
}: {
  name: IconName;
  tone?: Tone | "onBrand" | "card";
  size?: number;
}): ReactElement {
  return <Feather name={name} size={size} color={useUi().colors[tone]} aria-hidden />;
}

interface TileProps {
  icon?: IconName;
  letters?: string;
  tone?: Tone;
  size?: number;
}

/** A coloured icon on a faint wash of itself. */
export function Tile({ icon, letters, tone = "accent", size = 44 }: TileProps): ReactElement {
  const backgroundColor = wash(tone, useUi().scheme);
  return (
    <Column
      center
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      {icon ? (
        <Icon name={icon} tone={tone} size={Math.round(size * 0.45)} />
      ) : (
        <Text variant="caption" tone={tone} strong allowFontScaling={false}>
          {letters}
        </Text>
      )}
    </Column>
  );
}

export function AssetTile({ asset }: { asset: Asset }): ReactElement {
  const { standing, label } = useUi().format.identify(asset);
  if (standing === "imitation") return <Tile icon="alert-triangle" tone="danger" />;
  if (standing === "native") return <Tile letters={label} />;
  return <Tile letters={label.slice(0, 2)} tone={standing === "listed" ? "good" : "caution"} />;
}
