import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useIsCramped, useUi } from "@/hooks/ui/useUi";
import { Icon } from "./Icon";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option;
  onChoose: (option: Option) => void;
  nameOf?: (option: Option) => string;
}

export function Pills<Option>({
  label,
  options,
  chosen,
  onChoose,
  nameOf = String,
}: ChoiceProps<Option>): ReactElement {
  const { colors } = useUi();
  const variant = useIsCramped() ? "caption" : "small";
  return (
    <Inline gap="xs" wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={nameOf(option)}
          role="radio"
          aria-checked={option === chosen}
          onPress={() => onChoose(option)}
          style={styles.grow}
        >
          <Column
            center
            style={[
              styles.pill,
              { backgroundColor: option === chosen ? colors.brand : colors.raised },
            ]}
          >
            <Text variant={variant} strong tone={option === chosen ? "onBrand" : "text"}>
              {nameOf(option)}
            </Text>
          </Column>
        </Touchable>
      ))}
    </Inline>
  );
}

export function Checkbox({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
      <Inline gap="md">
        <Icon
          name={checked ? "check-square" : "square"}
          tone={checked ? "accent" : "muted"}
          size={24}
        />
        <Text variant="small" strong style={styles.label}>
          {label}
        </Text>
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  label: { flex: 1 },
  pill: { minHeight: 36, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.pill },
});
