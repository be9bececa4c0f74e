import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Switch } from "react-native-paper";
import { SIZE, SPACE, type Tone } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { Icon, Tile, type IconName } from "./Icon";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface RowProps {
  title: string;
  detail?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  valueTone?: Tone;
  subvalue?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Figures that do not fit beside the words drop below them, so nothing is ever cut off. */
export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  value,
  valueTone,
  subvalue,
  trailing,
  onPress,
}: RowProps): ReactElement {
  const content = (
    <Inline gap="md" style={styles.row}>
      {icon ? <Tile icon={icon} tone={tone} /> : leading}
      <Column gap="none" fill>
        <Inline spread wrap>
          <Text strong>{title}</Text>
          {value !== undefined && (
            <Text strong figures tone={valueTone}>
              {value}
            </Text>
          )}
        </Inline>
        <Inline spread wrap>
          {detail !== undefined && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
          {subvalue !== undefined && (
            <Text variant="small" tone="muted" figures>
              {subvalue}
            </Text>
          )}
        </Inline>
      </Column>
      {trailing ?? (onPress && value === undefined && <Icon name="chevron-right" tone="muted" />)}
    </Inline>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

export function SwitchRow({
  on,
  onChange,
  ...row
}: RowProps & { on: boolean; onChange: (on: boolean) => void }): ReactElement {
  const { colors } = useUi();
  const toggle = (
    <Switch
      value={on}
      onValueChange={onChange}
      color={colors.accent}
      aria-label={row.title}
      hitSlop={SPACE.md}
    />
  );
  return <Row {...row} trailing={toggle} />;
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, paddingVertical: SPACE.md },
});
