import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Directions, Gesture, GestureDetector } from "react-native-gesture-handler";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { IconButton } from "./Button";
import type { ChoiceProps } from "./Choices";
import { Icon } from "./Icon";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Drawn inside the app's own window, because a native modal would escape the privacy screen. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { colors } = useUi();
  const { bottom } = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.place}
        contentContainerStyle={[styles.sheet, { backgroundColor: colors.card }]}
      >
        <Column gap="none" role="dialog" aria-modal aria-label={title} style={styles.shrink}>
          <GestureDetector gesture={swipeDown}>
            <Inline spread collapsable={false} style={styles.header}>
              <Text variant="subheading" role="heading" style={styles.shrink}>
                {title}
              </Text>
              <IconButton icon="x" label="Close" onPress={onClose} />
            </Inline>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.gutter }]}
          >
            {children}
          </ScrollView>
        </Column>
      </Modal>
    </Portal>
  );
}

/** One of several rows, outlined while it is the chosen one. */
export function Option({
  chosen,
  onPress,
  children,
}: {
  chosen: boolean;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  const { colors } = useUi();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, { borderColor: chosen ? colors.accent : colors.divider }]}
    >
      <Inline>
        <Column fill>{children}</Column>
        {chosen && <Icon name="check" tone="accent" />}
      </Inline>
    </Touchable>
  );
}

export function ChoiceSheet<Value>({
  label,
  options,
  chosen,
  onChoose,
  nameOf = String,
  onClose,
  children,
}: ChoiceProps<Value> & { onClose: () => void; children?: ReactNode }): ReactElement {
  return (
    <Sheet title={label} onClose={onClose}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Option
            key={nameOf(option)}
            chosen={option === chosen}
            onPress={() => {
              onChoose(option);
              onClose();
            }}
          >
            <Text strong>{nameOf(option)}</Text>
          </Option>
        ))}
      </Column>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: "flex-end", marginBottom: 0 },
  sheet: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZE.form,
    maxHeight: "88%",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  shrink: { flexShrink: 1 },
  header: { paddingLeft: SPACE.gutter, paddingRight: SPACE.sm, paddingVertical: SPACE.md },
  content: { paddingHorizontal: SPACE.gutter, gap: SPACE.md },
  option: {
    minHeight: SIZE.button,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    paddingHorizontal: SPACE.lg,
  },
});
