import { useState, type ReactElement } from "react";
import { Button, Field, FormScreen, Headline, Notice } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useApp } from "@/hooks/useApp";
import { folded } from "@/lib/input/text";

export function EraseForm({ onBack }: { onBack: () => void }): ReactElement {
  const { session, snapshots } = useApp();
  const [typed, setTyped] = useState("");
  const erase = useTask(async () => {
    snapshots.client.clear();
    await session.erase();
  }, "Not everything could be erased. Try again.");

  return (
    <FormScreen
      title="Erase Tidemoor"
      onBack={onBack}
      footer={
        <Button
          kind="danger"
          label="Erase everything"
          disabled={folded(typed) !== "erase"}
          busy={erase.busy}
          onPress={erase.run}
        />
      }
    >
      <Headline title="This deletes every key on this device">
        Your contacts and settings go too. The XRP stays on the ledger.
      </Headline>
      <Notice
        tone="caution"
        text="A wallet without its recovery phrase, seed or a backup is lost for good. No one can recover it."
      />
      <Field kind="code" label="Type ERASE to confirm" value={typed} onChange={setTyped} />
    </FormScreen>
  );
}
