import { CommonActions } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Button, Checkbox, Ending, Footnote, Notice, Screen } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useApp } from "@/hooks/useApp";
import { useErrand } from "@/hooks/useErrand";
import { useWithVault } from "@/hooks/useVault";
import { intentOf } from "@/lib/payments/intent";
import { describeProblem } from "@/lib/payments/problems";
import { describeWarning, needsConsent, type Warning } from "@/lib/payments/warnings";
import type { ScreenProps } from "@/navigation/types";
import { transactionFields } from "@shared/ledger/transactions";
import { Summary } from "./Summary";

/** The form is not among these, so there is no going back to send it again. */
const KEPT_BELOW_RESULT = ["Tabs", "Positions", "Position"];

export function ReviewScreen({ navigation }: ScreenProps<"Review">): ReactElement {
  const { payments, pins } = useApp();
  const { format, haptic } = useUi();
  const { input, answer } = useErrand("Review");
  const withVault = useWithVault();
  const [prepared, setPrepared] = useState(input);
  const [accepted, setAccepted] = useState<Warning[]>([]);
  const [setback, setSetback] = useState<string>();

  const showResult = (hash: string): void =>
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => KEPT_BELOW_RESULT.includes(name)),
        { name: "Result", params: { hash } },
      ];
      return CommonActions.reset({
        index: routes.length - 1,
        routes: routes as { name: string }[],
      });
    });

  const confirm = useTask(async () => {
    const outcome = await withVault("To sign this transaction", (vault) =>
      payments.send(prepared, vault),
    );
    if (!outcome) return;
    if (outcome.ok && "sent" in outcome.value) {
      const { sent } = outcome.value;
      input.onSent?.();
      return answer(true, () => showResult(sent));
    }
    haptic("error");
    if (!outcome.ok)
      return setSetback(`Nothing was sent. ${describeProblem(outcome.problem, format)}`);
    if ("changed" in outcome.value) setPrepared(outcome.value.changed);
    setSetback("The fee or the figures have changed, so nothing was signed. Review them again.");
  }, "This could not be completed. Look at Activity before you try again.");

  const intent = intentOf(transactionFields.parse(prepared.tx), pins);
  const toAccept = prepared.warnings.filter(needsConsent);
  const unaccepted = toAccept.some((warning) => !accepted.includes(warning));
  const notice = (warning: Warning): ReactElement => {
    const [title, text] = describeWarning(warning, format);
    const toggle = (on: boolean): void =>
      setAccepted(on ? [...accepted, warning] : accepted.filter((one) => one !== warning));
    return (
      <Notice
        key={warning.kind}
        tone={needsConsent(warning) ? "danger" : "caution"}
        title={title}
        text={text}
      >
        {needsConsent(warning) && (
          <Checkbox
            label="I understand, go ahead"
            checked={accepted.includes(warning)}
            onChange={toggle}
          />
        )}
      </Notice>
    );
  };

  return (
    <Screen title="Review">
      {toAccept.map(notice)}
      <Summary intent={intent} prepared={prepared} />
      {prepared.warnings
        .filter((warning) => !needsConsent(warning) && warning.kind !== "first-payment")
        .map(notice)}
      <Ending>
        <Notice tone="danger" text={setback} />
        <Footnote>
          {unaccepted ? "Tick each warning above to go on." : "Payments are final once validated."}
        </Footnote>
        <Button
          icon="lock"
          label={intent.kind === "send" ? "Confirm and send" : "Confirm and sign"}
          disabled={unaccepted}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      </Ending>
    </Screen>
  );
}
