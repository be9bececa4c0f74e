import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { Column } from "./Layout";
import { Text } from "./Text";

interface SliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useUi().colors.divider }} />;
}

/** One row's part of a card, for lists too long to draw at once. */
export function CardSlice({ first, last, children }: SliceProps): ReactElement {
  const { colors } = useUi();
  return (
    <View
      style={[
        styles.slice,
        first && styles.first,
        last && styles.last,
        { backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      {!first && <Divider />}
      {children}
    </View>
  );
}

/** Rows with a line between each two. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  return (
    <CardSlice first last>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </CardSlice>
  );
}

/** Free content among a card's rows. */
export function CardBlock({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.block}>
      {children}
    </Column>
  );
}

export function Panel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      <CardBlock>{children}</CardBlock>
    </Card>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="overline" tone="muted" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: SPACE.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  block: { paddingVertical: SPACE.lg },
  title: { paddingTop: SPACE.sm },
});
