import { useState, type ReactElement } from "react";
import { Keypad } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { PASSCODE_LENGTH } from "@/lib/vault/wallet";

export function NewPasscode({
  busy,
  onChosen,
}: {
  busy: boolean;
  onChosen: (passcode: string) => void;
}): ReactElement {
  const { haptic } = useUi();
  const [first, setFirst] = useState<string>();
  const [mismatch, setMismatch] = useState(false);

  const enter = (passcode: string): void => {
    const differs = first !== undefined && passcode !== first;
    setMismatch(differs);
    setFirst(differs ? undefined : passcode);
    if (differs) haptic("error");
    if (passcode === first) onChosen(passcode);
  };

  return (
    <Keypad
      title={first ? "Repeat the passcode" : "Choose a passcode"}
      length={PASSCODE_LENGTH}
      hint="Six digits that unlock Tidemoor on this device."
      error={mismatch ? "The passcodes did not match. Start again." : undefined}
      busy={busy}
      onComplete={enter}
    />
  );
}
