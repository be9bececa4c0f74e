import { useState, type ReactElement } from "react";
import { Button, Field, FormScreen, Inline, Pills, Text } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import {
  IMPORT_KINDS,
  readImport,
  type ImportForm,
  type ImportProblems,
} from "@/lib/input/importForm";
import { describeInput } from "@/lib/input/problems";
import { deriveAccount, type Account } from "@/lib/vault/keys";
import { ALGORITHM_NAMES, ALGORITHMS, DEFAULT_PATH } from "@/lib/vault/wallet";
import { SecretArea } from "../common/SecretArea";
import { ImportPreview } from "./ImportPreview";

const FIELDS = {
  Phrase: { label: "Recovery phrase", hint: "Usually 12 or 24 words, in order." },
  Seed: { label: "Family seed", hint: "It starts with s. Capitals matter." },
  Numbers: { label: "Secret numbers", hint: "Xaman's 8 rows of 6 digits, A to H." },
};

export function ImportScreen(): ReactElement {
  const { haptic } = useUi();
  const [form, setForm] = useState<ImportForm>({
    kind: "Phrase",
    secret: "",
    passphrase: "",
    path: DEFAULT_PATH,
  });
  const [advanced, setAdvanced] = useState(false);
  const [problems, setProblems] = useState<ImportProblems>({});
  const [account, setAccount] = useState<Account>();

  const edit = (change: Partial<ImportForm>): void => {
    setForm({ ...form, ...change });
    setProblems({});
  };
  const field = (name: keyof ImportProblems) => ({
    kind: "secret" as const,
    value: form[name],
    onChange: (text: string) => edit({ [name]: text }),
    error: problems[name] && describeInput(problems[name]),
  });
  const derive = useTask(async () => {
    const key = readImport(form);
    if (key.ok) return setAccount(await deriveAccount(key.value.secret, key.value));
    haptic("error");
    setProblems(key.problem);
  }, "No key can be made from this.");

  if (account) return <ImportPreview account={account} onBack={() => setAccount(undefined)} />;
  return (
    <FormScreen
      title="Import a wallet"
      footer={<Button label="Continue" busy={derive.busy} onPress={derive.run} />}
    >
      <Pills
        label="What you have"
        options={IMPORT_KINDS}
        chosen={form.kind}
        onChoose={(kind) => edit({ kind })}
      />
      <SecretArea>
        <Field {...FIELDS[form.kind]} {...field("secret")} lines={6} />
        {!advanced ? (
          <Inline>
            <Button kind="text" icon="sliders" label="Advanced" onPress={() => setAdvanced(true)} />
          </Inline>
        ) : form.kind === "Phrase" ? (
          <>
            <Field
              label="Passphrase"
              hint="Only if you set one. Every character counts, spaces too."
              {...field("passphrase")}
            />
            <Field label="Derivation path" {...field("path")} />
          </>
        ) : (
          <>
            <Text variant="small" tone="muted">
              The same secret gives a different account with each algorithm. Automatic is right for
              most wallets.
            </Text>
            <Pills
              label="Algorithm"
              options={[undefined, ...ALGORITHMS]}
              chosen={form.algorithm}
              onChoose={(algorithm) => edit({ algorithm })}
              nameOf={(algorithm) => (algorithm ? ALGORITHM_NAMES[algorithm] : "Automatic")}
            />
          </>
        )}
      </SecretArea>
    </FormScreen>
  );
}
