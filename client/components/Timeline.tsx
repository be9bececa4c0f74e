import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { IconButton } from "./Button";
import { Panel } from "./Card";
import { Icon } from "./Icon";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

const STATES = {
  done: { color: "good", icon: "check", name: "Done" },
  current: { color: "accent", icon: undefined, name: "Now" },
  stuck: { color: "caution", icon: "pause", name: "Held up" },
  failed: { color: "danger", icon: "x", name: "Failed" },
  ahead: { color: "outline", icon: undefined, name: "To come" },
} as const;

export interface Milestone {
  title: string;
  detail: string;
  state: keyof typeof STATES;
  hash?: string;
}

export function Timeline({ milestones }: { milestones: Milestone[] }): ReactElement {
  const { colors, copy } = useUi();
  return (
    <Panel>
      <View role="list">
        {milestones.map(({ title, detail, state, hash }, index) => {
          const { color, icon, name } = STATES[state];
          const last = index === milestones.length - 1;
          const look = icon
            ? { backgroundColor: colors[color] }
            : { borderColor: colors[color], borderWidth: state === "ahead" ? 2 : 7 };
          return (
            <Inline key={index} gap="md" role="listitem" style={styles.milestone}>
              <Column gap="none" style={styles.track}>
                <Column center accessible role="img" aria-label={name} style={[styles.dot, look]}>
                  {icon && <Icon name={icon} size={14} tone="card" />}
                </Column>
                {!last && (
                  <View
                    style={[
                      styles.line,
                      { backgroundColor: state === "done" ? colors.good : colors.divider },
                    ]}
                  />
                )}
              </Column>
              <Column gap="none" fill style={!last && styles.words}>
                <Text strong tone={state === "ahead" ? "muted" : "text"}>
                  {title}
                </Text>
                <Text variant="small" tone="muted">
                  {hash ? `${detail} · ${hash.slice(0, 6)}…` : detail}
                </Text>
              </Column>
              {hash !== undefined && (
                <IconButton
                  icon="copy"
                  label={`Copy the hash: ${title}`}
                  onPress={() => copy(hash, "Hash")}
                  small
                />
              )}
            </Inline>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  milestone: { alignItems: "flex-start" },
  track: { alignSelf: "stretch", alignItems: "center" },
  dot: { width: 22, height: 22, borderRadius: 11 },
  line: { flex: 1, width: 2 },
  words: { paddingBottom: SPACE.lg },
});
