import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE, wash, type Tone } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { Icon, type IconName } from "./Icon";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

const ICONS: Partial<Record<Tone, IconName>> = {
  good: "check-circle",
  caution: "alert-triangle",
  danger: "alert-circle",
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  children?: ReactNode;
}

/** Draws nothing without a title or text, so a message that may be absent needs no condition. */
export function Notice({
  tone = "accent",
  icon,
  title,
  text,
  children,
}: Props): ReactElement | null {
  const backgroundColor = wash(tone, useUi().scheme);
  if (!title && !text) return null;
  return (
    <Inline
      gap="md"
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? "info"} tone={tone} size={18} />
      <Column gap="none" fill>
        <Text variant="small">
          {title !== undefined && (
            <Text variant="small" strong>
              {title}{" "}
            </Text>
          )}
          {text}
        </Text>
        {children}
      </Column>
    </Inline>
  );
}

export function Tag({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactElement {
  const backgroundColor = wash(tone, useUi().scheme);
  return (
    <Inline gap="xs" style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} strong>
        {label}
      </Text>
    </Inline>
  );
}

/** Small print beside a button or under a list. */
export function Footnote({ children }: { children: string | undefined }): ReactElement | null {
  if (!children) return null;
  return (
    <Text variant="small" tone="muted" center>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "flex-start", padding: SPACE.md, borderRadius: RADIUS.input },
  tag: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    maxWidth: "100%",
  },
});
