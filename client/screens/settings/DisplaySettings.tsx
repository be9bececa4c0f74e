import { useState, type ReactElement } from "react";
import { Card, ChoiceSheet, Footnote, Row } from "@/components";
import { useSettings } from "@/hooks/useApp";
import { useCurrencies } from "@/hooks/useTokens";
import { THEMES } from "@/lib/store/settings";

const THEME_NAMES = { system: "Same as the device", light: "Light", dark: "Dark" };

function CurrencySheet({ onClose }: { onClose: () => void }): ReactElement {
  const [{ displayCurrency: chosen }, change] = useSettings();
  const { data = ["USD", "XRP"], isError } = useCurrencies();
  return (
    <ChoiceSheet
      label="Display currency"
      options={[...new Set([...data, chosen])]}
      chosen={chosen}
      onChoose={(displayCurrency) => change({ displayCurrency })}
      onClose={onClose}
    >
      {isError && (
        <Footnote>The full list needs the Tidemoor server, which did not answer.</Footnote>
      )}
    </ChoiceSheet>
  );
}

export function DisplaySettings(): ReactElement {
  const [settings, change] = useSettings();
  const [choosing, setChoosing] = useState<"theme" | "currency">();
  const close = (): void => setChoosing(undefined);
  return (
    <>
      <Card>
        <Row
          icon="moon"
          title="Theme"
          detail={THEME_NAMES[settings.theme]}
          onPress={() => setChoosing("theme")}
        />
        <Row
          icon="dollar-sign"
          tone="good"
          title="Display currency"
          detail={settings.displayCurrency}
          onPress={() => setChoosing("currency")}
        />
      </Card>
      {choosing === "theme" && (
        <ChoiceSheet
          label="Theme"
          options={THEMES}
          chosen={settings.theme}
          nameOf={(theme) => THEME_NAMES[theme]}
          onChoose={(theme) => change({ theme })}
          onClose={close}
        />
      )}
      {choosing === "currency" && <CurrencySheet onClose={close} />}
    </>
  );
}
