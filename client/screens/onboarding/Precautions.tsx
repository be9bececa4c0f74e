import { useState, type ReactElement } from "react";
import {
  Card,
  Checkbox,
  Column,
  Ending,
  Headline,
  Icon,
  Panel,
  Row,
  Screen,
  Text,
  Touchable,
} from "@/components";

const RULES = [
  {
    icon: "eye-off",
    tone: "accent",
    title: "Make sure no one is watching",
    detail: "Whoever has the words has the XRP.",
  },
  {
    icon: "edit-3",
    tone: "good",
    title: "Use pen and paper",
    detail: "No photo, no note app, no cloud.",
  },
  {
    icon: "user-x",
    tone: "danger",
    title: "Never tell anyone",
    detail: "Only a thief will ask, whoever they say they are.",
  },
  {
    icon: "smartphone",
    tone: "caution",
    title: "A new phone needs them",
    detail: "Your keys are left out of this device's own backups.",
  },
] as const;

export function Precautions({ onReveal }: { onReveal: () => void }): ReactElement {
  const [understood, setUnderstood] = useState(false);
  return (
    <Screen title="Create a wallet">
      <Headline title="Your recovery phrase">
        The 24 words that you are about to see are your wallet.
      </Headline>
      <Card>
        {RULES.map((rule) => (
          <Row key={rule.title} {...rule} />
        ))}
      </Card>
      <Ending>
        <Checkbox
          label="If I lose the words, I lose my XRP"
          checked={understood}
          onChange={setUnderstood}
        />
        <Touchable aria-label="Reveal the 24 words" disabled={!understood} onPress={onReveal}>
          <Panel>
            <Column gap="xs" center>
              <Icon name="eye" tone="accent" size={28} />
              <Text strong>
                {understood ? "Tap to reveal the 24 words" : "Tick the box to reveal the words"}
              </Text>
            </Column>
          </Panel>
        </Touchable>
      </Ending>
    </Screen>
  );
}
