import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";
import { FONTS, RADIUS, SIZE, SPACE, TYPE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

const VERBATIM: TextInputProps = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: "off",
  autoCapitalize: "none",
  importantForAutofill: "no",
  smartInsertDelete: false,
};

const KEYBOARDS = {
  words: {},
  code: VERBATIM,
  // Android keyboards learn from any field that is not marked as a password.
  secret: { ...VERBATIM, keyboardType: Platform.select({ android: "visible-password" }) },
  password: { ...VERBATIM, secureTextEntry: true },
  amount: { ...VERBATIM, inputMode: "decimal" },
  digits: { ...VERBATIM, inputMode: "numeric" },
  url: { ...VERBATIM, inputMode: "url" },
} satisfies Record<string, TextInputProps>;

interface Props extends Pick<TextInputProps, "placeholder" | "onSubmitEditing" | "onBlur"> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  kind?: keyof typeof KEYBOARDS;
  lines?: number;
  large?: boolean;
  error?: string;
  hint?: string;
  /** Controls inside the field, after the text. */
  children?: ReactNode;
}

export function Field({
  label,
  value,
  onChange,
  kind = "words",
  lines,
  large,
  error,
  hint,
  children,
  onBlur,
  ...rest
}: Props): ReactElement {
  const { colors } = useUi();
  const [focused, setFocused] = useState(false);
  const borderColor = error ? colors.danger : focused ? colors.accent : colors.outline;
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="small" tone="muted" strong>
        {label}
      </Text>
      <Inline style={[styles.box, { borderColor, backgroundColor: colors.card }]}>
        <TextInput
          {...KEYBOARDS[kind]}
          {...rest}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          multiline={lines !== undefined}
          placeholderTextColor={colors.muted}
          style={[
            styles.input,
            large && value.length < 12 && styles.large,
            lines !== undefined && {
              minHeight: lines * TYPE.body.lineHeight + 2 * SPACE.md,
              textAlignVertical: "top",
            },
            { color: colors.text },
          ]}
        />
        {children}
      </Inline>
      {message !== undefined && (
        <Text variant="small" tone={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZE.button,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    paddingRight: SPACE.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: SPACE.md,
    fontSize: TYPE.body.fontSize,
    fontFamily: FONTS.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  large: { minHeight: SIZE.row, fontSize: TYPE.heading.fontSize, fontWeight: "700" },
});
