import { useState, type ReactElement } from "react";
import { Button, Field, FormScreen, Headline } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { recoveryWord } from "@/lib/input/secrets";
import { folded } from "@/lib/input/text";
import { SecretArea } from "../common/SecretArea";

interface Props {
  phrase: string;
  places: number[];
  onConfirmed: () => void;
}

export function ConfirmWords({ phrase, places, onConfirmed }: Props): ReactElement {
  const { haptic } = useUi();
  const [typed, setTyped] = useState<Record<number, string>>({});
  const [checked, setChecked] = useState(false);

  const words = phrase.split(" ");
  const isRight = (place: number): boolean =>
    recoveryWord(folded(typed[place] ?? "").replace(/[.,]$/, "")) === words[place];
  const check = (): void => {
    setChecked(true);
    if (places.every(isRight)) onConfirmed();
    else haptic("error");
  };

  return (
    <FormScreen title="Step 2 of 3" footer={<Button label="Confirm words" onPress={check} />}>
      <Headline title="Check your copy">Type these three words from your paper.</Headline>
      <SecretArea>
        {places.map((place) => (
          <Field
            key={place}
            kind="secret"
            label={`Word ${place + 1}`}
            value={typed[place] ?? ""}
            onChange={(text) => setTyped({ ...typed, [place]: text })}
            error={
              checked && !isRight(place)
                ? `This is not word ${place + 1}. Go back and compare your copy.`
                : undefined
            }
          />
        ))}
      </SecretArea>
    </FormScreen>
  );
}
