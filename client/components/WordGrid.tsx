import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

/** A recovery phrase in two numbered columns. It cannot be selected, and so not copied. */
export function WordGrid({ phrase }: { phrase: string }): ReactElement {
  const backgroundColor = useUi().colors.raised;
  const words = phrase.split(" ");
  const half = Math.ceil(words.length / 2);
  return (
    <Inline wrap style={styles.grid}>
      {[0, half].map((start) => (
        <Column key={start} gap="xs" role="list" style={styles.column}>
          {words.slice(start, start + half).map((word, index) => (
            <Inline
              key={index}
              role="listitem"
              accessible
              style={[styles.word, { backgroundColor }]}
            >
              <Text variant="caption" tone="muted" figures selectable={false} style={styles.number}>
                {start + index + 1}
              </Text>
              <Text strong selectable={false}>
                {word}
              </Text>
            </Inline>
          ))}
        </Column>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "flex-start", rowGap: SPACE.xs },
  column: { flexGrow: 1, minWidth: "48%" },
  word: { minHeight: 36, paddingHorizontal: SPACE.md, borderRadius: RADIUS.input },
  number: { minWidth: 16 },
});
