import type { ReactElement } from "react";
import { Column, Footnote, Mark, Screen, SectionTitle, Text } from "@/components";
import { useApp } from "@/hooks/useApp";
import { Disclaimers } from "../onboarding/DisclaimerScreen";

export function AboutScreen(): ReactElement {
  const { version, network } = useApp().ports.config;
  return (
    <Screen title="About">
      <Column gap="xs" center>
        <Mark size={64} />
        <Text variant="heading">Tidemoor</Text>
        <Footnote>{`Version ${version} · ${network} network`}</Footnote>
      </Column>
      <SectionTitle>Disclaimers</SectionTitle>
      <Disclaimers />
    </Screen>
  );
}
