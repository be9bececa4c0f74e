import type { ReactElement } from "react";
import { Button, Field } from "@/components";
import { useUi } from "@/hooks/ui/useUi";

interface Props {
  label?: string;
  value: string;
  onChange: (text: string) => void;
  /** What Max fills in. */
  most: string | undefined;
  hint: string | undefined;
  error: string | undefined;
}

export function AmountField({ label = "Amount", most, ...field }: Props): ReactElement {
  const { format } = useUi();
  return (
    <Field {...field} kind="amount" large label={label} placeholder="0">
      <Button
        kind="chip"
        label="Max"
        disabled={!most || most === "0"}
        onPress={() => most && field.onChange(format.editable(most))}
      />
    </Field>
  );
}
