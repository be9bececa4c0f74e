import { useState, type ReactElement } from "react";
import {
  Button,
  Card,
  Fact,
  Field,
  Footnote,
  FormScreen,
  Headline,
  Notice,
  Progress,
  Row,
  Screen,
} from "@/components";
import { useBackHandler } from "@/hooks/ui/useBackHandler";
import { useTask } from "@/hooks/ui/useTask";
import { useApp } from "@/hooks/useApp";
import { useFiles } from "@/hooks/useFiles";
import { useWithVault } from "@/hooks/useVault";
import { restoreBackup, verifyBackup, type RestoreSummary } from "@/lib/backup/backup";
import { decryptBackup, readBackupFile, type BackupFile } from "@/lib/backup/file";
import { describeBackup, type BackupProblem } from "@/lib/backup/problems";
import type { ScreenProps } from "@/navigation/types";

function Restored({
  summary: { wallets, contacts },
  onDone,
}: {
  summary: RestoreSummary;
  onDone: () => void;
}): ReactElement {
  useBackHandler(onDone);
  return (
    <Screen title="Restore backup" onBack={false} footer={<Button label="Done" onPress={onDone} />}>
      <Headline icon="check" tone="good" title="Backup restored">
        Whatever was already on this device was skipped, and is unchanged.
      </Headline>
      <Card>
        <Fact label="Wallets added" value={String(wallets.added)} />
        <Fact label="Wallets skipped" value={String(wallets.skipped)} />
        <Fact label="Contacts added" value={String(contacts.added)} />
        <Fact label="Contacts skipped" value={String(contacts.skipped)} />
      </Card>
    </Screen>
  );
}

export function RestoreScreen({ navigation }: ScreenProps<"Restore">): ReactElement {
  const { stretch, contacts, session } = useApp();
  const files = useFiles();
  const withVault = useWithVault();
  const [chosen, setChosen] = useState<{ name: string; file: BackupFile }>();
  const [password, setPassword] = useState("");
  const [problem, setProblem] = useState<BackupProblem>();
  const [progress, setProgress] = useState({ done: 0, of: 0 });
  const [summary, setSummary] = useState<RestoreSummary>();

  const choose = useTask(async () => {
    const picked = await files.pick();
    if (!picked) return;
    const file = await readBackupFile(picked);
    setChosen(file.ok ? { name: picked.name, file: file.value } : undefined);
    setProblem(file.ok ? undefined : file.problem);
  }, "That file could not be read as text, so it is not a Tidemoor backup.");

  const restore = useTask(async (file: BackupFile) => {
    setProblem(undefined);
    setProgress({ done: 0, of: 0 });
    const contents = await decryptBackup(file, password, stretch);
    if (!contents.ok) return setProblem(contents.problem);

    const verified = await verifyBackup(contents.value, (done) =>
      setProgress({ done, of: contents.value.wallets.length }),
    );
    if (!verified.ok) return setProblem(verified.problem);
    if (!navigation.isFocused()) return;

    const restored = await withVault("To restore this backup", (vault) =>
      restoreBackup(verified.value, vault, contacts),
    );
    if (!restored?.ok) return setProblem(restored?.problem);
    navigation.setOptions({ gestureEnabled: false });
    setSummary(restored.value);
  }, "The restore was interrupted. Nothing is lost: restore the file again to finish.");

  const finish = (): void => {
    navigation.popToTop();
    session.followWallets();
  };
  if (summary) return <Restored summary={summary} onDone={finish} />;

  const message = problem && describeBackup(problem);
  const aboutPassword = problem?.kind === "cannot-decrypt";
  const working = progress.of
    ? `Checked ${progress.done} of ${progress.of} wallets`
    : "Decrypting…";
  return (
    <FormScreen
      title="Restore backup"
      footer={
        <>
          {restore.busy && (
            <Progress label="Restoring" fraction={(progress.done + 1) / (progress.of + 2)} />
          )}
          <Footnote>
            {restore.busy
              ? working
              : chosen && password
                ? undefined
                : "Choose the file and type its password."}
          </Footnote>
          <Button
            label="Restore"
            disabled={!chosen || !password}
            busy={restore.busy}
            onPress={() => chosen && restore.run(chosen.file)}
          />
        </>
      }
    >
      <Card>
        <Row
          icon="file"
          title={chosen?.name ?? "Choose the backup file"}
          detail={chosen ? "Tap to choose another" : "Its name starts with tidemoor-backup"}
          onPress={choose.run}
        />
      </Card>
      {!aboutPassword && <Notice tone="danger" text={message} />}
      <Field
        kind="password"
        label="Backup password"
        value={password}
        onChange={setPassword}
        error={aboutPassword ? message : undefined}
      />
      {aboutPassword && (
        <Notice text="Either the password is wrong or the file has been altered. Nothing on this device was changed." />
      )}
    </FormScreen>
  );
}
