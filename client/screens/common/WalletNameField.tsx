import type { ReactElement } from "react";
import { Field } from "@/components";
import { describeInput } from "@/lib/input/problems";
import { readName } from "@/lib/input/text";

export function WalletNameField(field: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const name = readName(field.value);
  return (
    <Field
      {...field}
      label="Wallet name"
      error={name.ok ? undefined : describeInput(name.problem)}
    />
  );
}
