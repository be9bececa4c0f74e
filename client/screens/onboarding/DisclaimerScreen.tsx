import { useState, type ReactElement } from "react";
import { Button, Card, Checkbox, Ending, Row, Screen } from "@/components";
import { DISCLAIMERS } from "@/constants/legal";
import { useApp, useSettings } from "@/hooks/useApp";
import type { ScreenProps } from "@/navigation/types";

export function Disclaimers(): ReactElement {
  return (
    <Card>
      {DISCLAIMERS.map((statement) => (
        <Row key={statement.title} {...statement} />
      ))}
    </Card>
  );
}

export function DisclaimerScreen({ navigation, route }: ScreenProps<"Disclaimer">): ReactElement {
  const { clock } = useApp().ports;
  const [, change] = useSettings();
  const [accepted, setAccepted] = useState(false);

  const proceed = (): void => {
    change({ disclaimerAcceptedAt: clock.now() });
    navigation.replace(route.params.next);
  };

  return (
    <Screen title="Before you start">
      <Disclaimers />
      <Ending>
        <Checkbox label="I have read and accept these" checked={accepted} onChange={setAccepted} />
        <Button label="Continue" disabled={!accepted} onPress={proceed} />
      </Ending>
    </Screen>
  );
}
