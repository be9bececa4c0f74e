import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { ProgressBar } from "react-native-paper";
import { RADIUS, SPACE, type Tone } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { Button } from "./Button";
import { Panel } from "./Card";
import { Tile, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Footnote } from "./Notice";
import { Text } from "./Text";

export function Skeleton({
  height,
  width = "100%",
}: {
  height: number;
  width?: DimensionValue;
}): ReactElement {
  const backgroundColor = useUi().colors.raised;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={{ height, width, backgroundColor, borderRadius: RADIUS.card }}
    />
  );
}

export function Progress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <View aria-hidden style={styles.bar}>
        <ProgressBar animatedValue={Math.min(1, Math.max(0, fraction))} style={styles.bar} />
      </View>
    </View>
  );
}

interface PlaceholderProps {
  title: string;
  detail: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
}

/** Stands where a list would be, and says what to do next. */
export function Placeholder({ title, detail, action }: PlaceholderProps): ReactElement {
  return (
    <Panel>
      <Column gap="xs" center style={styles.roomy}>
        <Text strong center>
          {title}
        </Text>
        <Footnote>{detail}</Footnote>
        {action && <Button kind="text" {...action} />}
      </Column>
    </Panel>
  );
}

interface HeadlineProps {
  title: string;
  /** With an icon the headline is centred beneath it. */
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
}

export function Headline({ title, icon, tone, children }: HeadlineProps): ReactElement {
  const center = icon !== undefined;
  return (
    <Column
      gap={center ? "sm" : "xs"}
      center={center}
      style={center && styles.roomy}
      aria-live="polite"
    >
      {center && <Tile icon={icon} tone={tone} size={80} />}
      <Text variant="heading" role="heading" center={center}>
        {title}
      </Text>
      {children !== undefined && (
        <Text tone="muted" center={center}>
          {children}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
  roomy: { paddingVertical: SPACE.md },
});
