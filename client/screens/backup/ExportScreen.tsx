import { useState, type ReactElement } from "react";
import {
  Button,
  Field,
  Footnote,
  FormScreen,
  Headline,
  Notice,
  Progress,
  Screen,
} from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useApp, useWallets } from "@/hooks/useApp";
import { useContacts } from "@/hooks/useContacts";
import { useFiles } from "@/hooks/useFiles";
import { useWithVault } from "@/hooks/useVault";
import { gatherBackup } from "@/lib/backup/backup";
import { encryptBackup, isLongEnough } from "@/lib/backup/file";
import { describeBackup } from "@/lib/backup/problems";
import { count } from "@/lib/format";

export function ExportScreen(): ReactElement {
  const { ports, stretch } = useApp();
  const wallets = useWallets();
  const contacts = useContacts();
  const files = useFiles();
  const withVault = useWithVault();
  const [password, setPassword] = useState("");
  const [again, setAgain] = useState("");
  const [encrypting, setEncrypting] = useState(false);
  const [file, setFile] = useState<{ name: string; text: string }>();

  const share = useTask(
    ({ name, text }: NonNullable<typeof file>) => files.share(name, text),
    "The file could not be shared. Try again.",
  );
  const create = useTask(async () => {
    const contents = await withVault("To export your keys", (vault) =>
      gatherBackup(vault, wallets, contacts),
    );
    if (!contents) return;
    setEncrypting(true);
    const text = await encryptBackup(contents, password, { ...ports, stretch }).finally(() =>
      setEncrypting(false),
    );
    const made = {
      name: `tidemoor-backup-${new Date(ports.clock.now()).toISOString().slice(0, 10)}.json`,
      text,
    };
    setFile(made);
    share.run(made);
  }, "The backup could not be made.");

  const holds = `${count(wallets.length, "wallet")} and ${count(contacts.length, "contact")}`;
  if (file) {
    return (
      <Screen
        title="Export backup"
        footer={
          <Button
            kind="outline"
            icon="share"
            label="Share the file again"
            busy={share.busy}
            onPress={() => share.run(file)}
          />
        }
      >
        <Headline icon="archive" title="Check that you have the file">
          {file.name} holds {holds}. Tidemoor cannot tell whether it was saved. Keep it off this
          device, apart from its password.
        </Headline>
      </Screen>
    );
  }

  const ready = isLongEnough(password) && again === password;
  return (
    <FormScreen
      title="Export backup"
      footer={
        <>
          {encrypting && <Progress label="Encrypting" fraction={0.5} />}
          <Footnote>
            {encrypting ? "Encrypting…" : ready ? undefined : "Type the same password twice."}
          </Footnote>
          <Button
            icon="lock"
            label="Export"
            disabled={!ready}
            busy={create.busy}
            onPress={create.run}
          />
        </>
      }
    >
      <Headline title="One encrypted file">It will hold {holds}, keys included.</Headline>
      {wallets.some(({ keyMissing }) => keyMissing) && (
        <Notice
          tone="danger"
          text="A wallet whose key is missing goes in as an address only. Keep your older backups."
        />
      )}
      <Field
        kind="password"
        label="Backup password"
        hint="At least 10 characters. Several unrelated words are best."
        value={password}
        onChange={setPassword}
        error={
          again && !isLongEnough(password) ? describeBackup({ kind: "short-password" }) : undefined
        }
      />
      <Field
        kind="password"
        label="Repeat the password"
        value={again}
        onChange={setAgain}
        error={password.startsWith(again) ? undefined : "The passwords do not match."}
      />
      <Notice
        tone="caution"
        text="Anyone with the file and this password can take your XRP. Without the password, no one can open it."
      />
    </FormScreen>
  );
}
