import { useState, type ReactElement } from "react";
import { Button, Field, FormScreen, Notice } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useApp, useSettings } from "@/hooks/useApp";
import { tryNode } from "@/lib/account/tryNode";
import { readNodeUrl } from "@/lib/input/nodeUrl";
import { describeInput } from "@/lib/input/problems";
import { changeSettings } from "@/lib/services";
import type { ScreenProps } from "@/navigation/types";

const FINDINGS: Record<string, string> = {
  "node-wrong-network": "This node is on another network.",
  "node-out-of-sync": "This node is out of sync with the network.",
  "node-busy": "This node is too busy to answer.",
};

export function NodeScreen({ navigation }: ScreenProps<"Node">): ReactElement {
  const app = useApp();
  const { config } = app.ports;
  const { toast } = useUi();
  const [settings] = useSettings();
  const [text, setText] = useState(settings.nodeUrl ?? config.defaultNodeUrl);
  const [error, setError] = useState<string>();

  const adopt = async (nodeUrl: string | undefined): Promise<void> => {
    await changeSettings(app, { nodeUrl });
    void app.snapshots.client.invalidateQueries();
    toast(nodeUrl ? "Node saved" : "Using the default node");
    if (navigation.isFocused()) navigation.goBack();
  };
  const reset = useTask(() => adopt(undefined));
  const save = useTask(async () => {
    const url = readNodeUrl(text, config.allowsPlainHttp);
    if (!url.ok) return setError(describeInput(url.problem));
    const status = await tryNode(url.value, config.network);
    if (!status.ok)
      return setError(
        FINDINGS[status.problem.kind] ?? "No XRP Ledger node answered at this address.",
      );
    await adopt(url.value === config.defaultNodeUrl ? undefined : url.value);
  });

  return (
    <FormScreen
      title="Network node"
      footer={
        <>
          <Button label="Test and save" busy={save.busy} onPress={save.run} />
          {settings.nodeUrl !== undefined && (
            <Button kind="text" label="Reset to default" onPress={reset.run} />
          )}
        </>
      }
    >
      <Field
        kind="url"
        label="Node address"
        hint="An XRP Ledger node that speaks JSON-RPC."
        value={text}
        onChange={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        error={error}
      />
      <Notice
        tone="caution"
        title="Choose a node that you trust."
        text="It never gets your keys, but it sees your IP address and your wallets, and it could show you a false balance or result."
      />
    </FormScreen>
  );
}
