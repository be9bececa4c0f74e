import { useEffect, type ReactElement } from "react";
import { Button, Card, CopyFact, Fact, Headline, Screen, Timeline } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useApp } from "@/hooks/useApp";
import { useNames } from "@/hooks/useContacts";
import { useOutbox } from "@/hooks/useOutbox";
import { intentOf } from "@/lib/payments/intent";
import { isSettled, transactionOf } from "@/lib/payments/outboxEntry";
import type { ScreenProps } from "@/navigation/types";
import { SUCCESS } from "@shared/ledger/transactions";
import { describeOutcome, milestonesOf } from "./outcome";

export function ResultScreen({ navigation, route }: ScreenProps<"Result">): ReactElement | null {
  const { hash } = route.params;
  const { pins } = useApp();
  const { format, haptic } = useUi();
  const nameOf = useNames();
  const entry = useOutbox().find((one) => one.hash === hash);

  const status = entry?.status;
  useEffect(() => {
    if (status === "validated") haptic("success");
    if (status === "failed") haptic("error");
  }, [status, haptic]);
  if (!entry) return null;

  const tx = transactionOf(entry);
  const intent = intentOf(tx, pins);
  const { text, ...headline } = describeOutcome(entry, intent);
  const step =
    intent.kind === "stake" && status === "validated" ? intent.instruction.step : undefined;
  const stranger =
    intent.kind === "send" && status === "validated" && !nameOf(intent.to, { tag: intent.tag })
      ? intent
      : undefined;
  const changes = intent.kind === "move" ? (entry.effect?.changes ?? []) : [];

  return (
    <Screen
      title="Result"
      onBack={false}
      footer={
        <>
          {stranger && (
            <Button
              kind="text"
              icon="user-plus"
              label="Save to address book"
              onPress={() =>
                navigation.navigate("Contact", { address: stranger.to, tag: stranger.tag })
              }
            />
          )}
          {step === "approve" && (
            <Button
              label="Continue to step 2"
              onPress={() => navigation.replace("StakeProgress")}
            />
          )}
          {step === "deposit" && (
            <Button
              label="See the position"
              onPress={() => navigation.replace("Position", { id: hash })}
            />
          )}
          <Button
            kind="outline"
            label="Done"
            onPress={() => navigation.isFocused() && navigation.goBack()}
          />
        </>
      }
    >
      <Headline {...headline}>{text}</Headline>
      <Timeline milestones={milestonesOf(entry, format)} />
      <Card>
        {"amount" in intent && <Fact label="Amount" value={format.amount(intent.amount)} />}
        {changes.map(({ asset, value }, index) => (
          <Fact
            key={index}
            label={value.startsWith("-") ? "Spent" : "Received"}
            value={format.amount({ asset, value: value.replace("-", "") })}
          />
        ))}
        {entry.effect && <Fact label="Network fee" value={format.xrp(tx.Fee)} />}
        {(entry.resultCode ?? SUCCESS) !== SUCCESS && (
          <Fact
            label={isSettled(entry) ? "Result code" : "First reply, not final"}
            value={entry.resultCode ?? ""}
          />
        )}
        <CopyFact label="Hash" value={hash} />
      </Card>
    </Screen>
  );
}
