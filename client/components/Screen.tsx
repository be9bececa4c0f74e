import { NavigationContext } from "@react-navigation/native";
import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { IconButton } from "./Button";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

interface FrameProps {
  title?: string;
  /** Defaults to going back in the stack; false hides the arrow. */
  onBack?: (() => void) | false;
  action?: ReactNode;
  children: ReactNode;
}

/** The page and its header, clear of the status bar. */
export function Frame({ title, onBack, action, children }: FrameProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const back = onBack ?? (navigation && (() => navigation.isFocused() && navigation.goBack()));
  return (
    <View
      style={[
        styles.page,
        {
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          backgroundColor: useUi().colors.page,
        },
      ]}
    >
      {title !== undefined && (
        <Inline gap="none" style={styles.header}>
          <View style={styles.side}>
            {back && <IconButton icon="arrow-left" label="Back" onPress={back} />}
          </View>
          <Text
            variant="subheading"
            role={title ? "heading" : undefined}
            center
            numberOfLines={2}
            style={styles.page}
          >
            {title}
          </Text>
          <View style={styles.side}>{action}</View>
        </Inline>
      )}
      {children}
    </View>
  );
}

interface ScreenProps extends FrameProps {
  /** Pinned below the content. */
  footer?: ReactNode;
}

export function Screen({ footer, children, ...frame }: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Frame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[
          styles.column,
          styles.content,
          !footer && { paddingBottom: bottom + SPACE.gutter },
        ]}
      >
        {children}
      </ScrollView>
      {footer && (
        <Column gap="sm" style={[styles.column, styles.footer, { marginBottom: bottom }]}>
          {footer}
        </Column>
      )}
    </Frame>
  );
}

/** In place of a footer, for a button that should come only after all above it has been seen. */
export function Ending({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.ending}>
      {children}
    </Column>
  );
}

/** A screen with fields: the focused one and the footer both stay above the keyboard. */
export function FormScreen({ footer, children, ...frame }: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const backgroundColor = useUi().colors.page;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Frame {...frame}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACE.xxl}
        extraKeyboardSpace={-bottom}
        keyboardShouldPersistTaps="handled"
        style={styles.page}
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={{ backgroundColor, paddingBottom: bottom }}
      >
        <Column
          gap="sm"
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.column, styles.footer]}
        >
          {footer}
        </Column>
      </KeyboardStickyView>
    </Frame>
  );
}

interface ListProps<Item> extends FlatListProps<Item> {
  above?: ReactNode;
  below?: ReactNode;
}

/** Draws only the rows near the viewport. */
export function List<Item>({ above, below, ...list }: ListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      initialNumToRender={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.column, { paddingBottom: bottom }]}
      ListHeaderComponent={<Column style={styles.above}>{above}</Column>}
      ListFooterComponent={<Column style={styles.footer}>{below}</Column>}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { minHeight: 56, paddingHorizontal: SPACE.sm },
  side: { minWidth: SIZE.target },
  column: {
    width: "100%",
    maxWidth: SIZE.form,
    alignSelf: "center",
    paddingHorizontal: SPACE.gutter,
  },
  content: { flexGrow: 1, gap: SPACE.md, paddingVertical: SPACE.sm },
  ending: { marginTop: "auto" },
  above: { paddingBottom: SPACE.sm },
  footer: { paddingTop: SPACE.md, paddingBottom: SPACE.lg },
});
