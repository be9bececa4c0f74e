import { useState, type ReactElement, type ReactNode } from "react";
import { Button, Column, Field, Inline } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useApp } from "@/hooks/useApp";
import { useAsk } from "@/hooks/useErrand";
import { errorOf } from "@/lib/input/problems";
import { readRecipient, type PaymentRequest } from "@/lib/input/recipient";

const USUAL_LENGTH = 33;

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onScan?: (request: PaymentRequest) => void;
  error?: string;
  hint?: string;
  children?: ReactNode;
}

/** An address that can be typed, pasted or scanned. */
export function AddressField({
  value,
  onChange,
  onScan,
  error,
  children,
  ...field
}: Props): ReactElement {
  const { ports } = useApp();
  const { toast } = useUi();
  const ask = useAsk();
  const [leftAs, setLeftAs] = useState<string>();

  const paste = useTask(async () => {
    const text = await ports.clipboard.paste();
    if (!text) return toast("There is nothing to paste.");
    setLeftAs(text);
    onChange(text);
  }, "The clipboard could not be read.");
  const scan = async (): Promise<void> => {
    const request = await ask("Scan", null);
    if (request && onScan) onScan(request);
    else if (request) onChange(request.address);
  };

  const stillTyping = value !== leftAs && value.length < USUAL_LENGTH && /^[rXT]\w*$/.test(value);
  const misread = stillTyping ? undefined : errorOf(readRecipient(value, ports.config.network));
  return (
    <Column gap="sm">
      <Field
        {...field}
        kind="code"
        lines={2}
        placeholder="r… or X…"
        value={value}
        onChange={onChange}
        onBlur={() => setLeftAs(value)}
        error={misread ?? error}
      />
      <Inline wrap>
        <Button kind="chip" icon="clipboard" label="Paste" onPress={paste.run} />
        <Button kind="chip" icon="maximize" label="Scan" onPress={() => void scan()} />
        {children}
      </Inline>
    </Column>
  );
}
