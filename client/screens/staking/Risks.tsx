import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card, Fact, Footnote, Row, Skeleton, Text } from "@/components";
import { RADIUS, SPACE, wash } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import type { StakingView } from "@/hooks/useStaking";

const YIELD = "Variable yield, past 30 days";
const NO_YIELD = "not known";

export function YieldFact({ apy }: { apy: string | null }): ReactElement {
  const { format } = useUi();
  return <Fact label={YIELD} value={apy ? `${format.percent(apy)} a year` : NO_YIELD} />;
}

export function Risks({
  staking: { overview, unavailable },
}: {
  staking: StakingView;
}): ReactElement {
  const { colors, scheme, format } = useUi();
  const claim = overview
    ? `Ask today and you can claim on ${format.date(overview.estimatedUnstakeAvailableAt)}. `
    : "";
  return (
    <>
      <LinearGradient
        colors={[wash("accent", scheme), colors.card]}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.yield, { borderColor: colors.divider }]}
      >
        <Text tone="muted">{YIELD}</Text>
        {overview || unavailable ? (
          <Text variant="hero" figures>
            {overview?.apy ? format.percent(overview.apy) : NO_YIELD}
            {Boolean(overview?.apy) && (
              <Text tone="muted" strong style={styles.unit}>
                {" a year"}
              </Text>
            )}
          </Text>
        ) : (
          <Skeleton height={50} width={160} />
        )}
        <Footnote>Not guaranteed. It can be zero or negative.</Footnote>
      </LinearGradient>
      <Card>
        <Row
          icon="shuffle"
          title="Your XRP leaves the ledger"
          detail="It is bridged to Flare and put in the Firelight vault. This is not native staking."
        />
        <Row
          icon="clock"
          tone="caution"
          title="Unstaking takes 30 to 60 days"
          detail={`${claim}It earns nothing while you wait.`}
        />
        <Row
          icon="alert-triangle"
          tone="danger"
          title="You can get back less, or nothing"
          detail="The vault pays insurance claims from its deposits, even while you unstake. The bridge can fail, and others can change both contracts."
        />
        <Row
          icon="key"
          tone="good"
          title="No new keys, no gas token"
          detail="You sign XRP payments here: two to stake, three to leave."
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  yield: { alignItems: "center", padding: SPACE.lg, borderWidth: 1, borderRadius: RADIUS.card },
  unit: { letterSpacing: 0 },
});
