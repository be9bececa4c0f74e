import type { ReactElement } from "react";
import { Button, Headline, Notice, Screen } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useApp } from "@/hooks/useApp";
import { WayOut } from "./WayOut";

const LOSSES: Record<string, string> = {
  settings: "Your settings will go back to their defaults.",
  contacts: "Your address book will be empty until you restore a backup.",
  outbox: "A payment that was pending may still go through. Look at Activity before you pay again.",
  stakeDrafts: "A stake between its two signatures must be started again.",
  trails: "Past recipients and stakes will be read again from the ledger.",
};

export function StorageProblemScreen({
  problem,
}: {
  problem: "storage-unavailable" | "records-damaged" | "keys-missing";
}): ReactElement {
  const { session } = useApp();
  const start = useTask(() => session.start());
  const carryOn = useTask(() => session.startWithoutDamaged());
  const retry = <Button label="Retry" busy={start.busy} onPress={start.run} />;

  if (problem === "storage-unavailable") {
    return (
      <WayOut icon="hard-drive" title="Storage unavailable" firstChoice={retry}>
        Tidemoor could not read its storage, and has changed nothing. If Retry does not help,
        restart the device.
      </WayOut>
    );
  }
  if (problem === "keys-missing") {
    return (
      <WayOut icon="key" title="Keys missing" firstChoice={retry}>
        This device has lost the record that opens your wallets. Your XRP is still on the ledger,
        and a recovery phrase or backup brings it back.
      </WayOut>
    );
  }
  return (
    <Screen
      title=""
      footer={
        <>
          {retry}
          <Button kind="outline" label="Continue without it" onPress={carryOn.run} />
        </>
      }
    >
      <Headline icon="file-text" tone="caution" title="Some saved data cannot be read">
        Your keys are not affected. If it was saved by a newer version of Tidemoor, update the app
        instead.
      </Headline>
      {session.damaged.map(({ key }) => (
        <Notice key={key} tone="caution" text={LOSSES[key]} />
      ))}
    </Screen>
  );
}
