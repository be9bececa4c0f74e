import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE, type Tone } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { inGroups, shorten } from "@/lib/format";
import { CardBlock } from "./Card";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  children?: ReactNode;
}

/** A label and its value, as a row of a card. */
export function Fact({ label, value, tone, children }: Props): ReactElement {
  return (
    <Inline gap="md" wrap role="group" aria-label={label} style={styles.fact}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Inline gap="xs" style={styles.value}>
        <Text strong figures tone={tone} style={styles.value}>
          {value}
        </Text>
        {children}
      </Inline>
    </Inline>
  );
}

/** Shows the ends of a long value, and copies all of it. */
export function CopyFact({ label, value }: Pick<Props, "label" | "value">): ReactElement {
  const { copy } = useUi();
  return (
    <Touchable aria-label={`Copy ${label.toLowerCase()}`} onPress={() => copy(value, label)}>
      <Fact label={label} value={shorten(value)}>
        <Icon name="copy" size={16} tone="muted" />
      </Fact>
    </Touchable>
  );
}

interface AddressProps {
  label: string;
  address: string;
  name?: string;
  children?: ReactNode;
}

/** The whole address, in groups that are easy to compare. */
export function AddressBlock({ label, address, name, children }: AddressProps): ReactElement {
  return (
    <CardBlock>
      <Inline spread wrap>
        <Text variant="overline" tone="muted">
          {label}
        </Text>
        {children}
      </Inline>
      {name !== undefined && <Text strong>{name}</Text>}
      <Text mono>{inGroups(address)}</Text>
    </CardBlock>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: SPACE.md - 1 },
  value: { flexShrink: 1, maxWidth: "100%", marginLeft: "auto" },
});
