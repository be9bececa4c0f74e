import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button, Card, Column, Fact, Footnote, Inline, Notice, Screen } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useFunds, useSigningBar } from "@/hooks/useAccount";
import { useMask } from "@/hooks/useMask";
import { useReview } from "@/hooks/useReview";
import { useSendForm } from "@/hooks/useSendForm";
import { useSendPlan } from "@/hooks/useSendPlan";
import { useLine, useWorth } from "@/hooks/useTokens";
import { UNKNOWN } from "@/lib/format";
import { describeProblem } from "@/lib/payments/problems";
import { isHeld, removeLinePlan } from "@/lib/tokens/trustLines";
import type { ScreenProps } from "@/navigation/types";
import { isToken, sameAsset, xrpAmount } from "@shared/assets";
import type { TrustLine } from "@shared/ledger/accounts";
import { OfflineNotice } from "../common/OfflineNotice";
import { ReviewButton } from "../common/ReviewButton";
import { IssuerCard } from "./IssuerCard";
import { PricePanel } from "./PricePanel";

function LineActions({ line }: { line: TrustLine }): ReactElement {
  const { token, balance } = line;
  const navigation = useNavigation();
  const review = useReview(balance);
  const planFor = useSendPlan();
  const barred = review.bar !== undefined;
  const giveBack = (): void =>
    review.start(
      planFor({ to: token.issuer, tag: undefined, amount: { asset: token, value: balance } }),
    );
  return (
    <>
      <ReviewButton
        review={review}
        kind="danger"
        label="Remove trust line"
        plan={balance === "0" && removeLinePlan(token)}
        hint="To remove the line, first send, move or return its balance."
      />
      {isHeld(line) && (
        <Button
          kind="text"
          label="Return the balance to the issuer"
          disabled={barred}
          onPress={giveBack}
        />
      )}
      <Button
        kind="text"
        label="Change limit"
        disabled={barred}
        onPress={() => navigation.navigate("AddLine", { token })}
      />
    </>
  );
}

export function TokenScreen({ navigation, route }: ScreenProps<"Token">): ReactElement {
  const { asset } = route.params;
  const { format } = useUi();
  const mask = useMask();
  const funds = useFunds();
  const line = useLine(asset);
  const bar = useSigningBar();
  const [form, setForm] = useSendForm();

  const balance = isToken(asset)
    ? line && { asset, value: line.balance }
    : funds && xrpAmount(funds.balance);
  const worth = useWorth(balance);
  const send = (): void => {
    if (!sameAsset(form.asset, asset)) setForm({ ...form, asset, amount: "" });
    navigation.navigate("Send");
  };

  return (
    <Screen
      title={format.identify(asset).label}
      footer={
        <>
          <Footnote>{bar}</Footnote>
          <Inline>
            <Column fill>
              <Button label="Send" disabled={bar !== undefined} onPress={send} />
            </Column>
            <Column fill>
              <Button
                kind="outline"
                label="Move"
                disabled={bar !== undefined}
                onPress={() =>
                  navigation.navigate(
                    "Move",
                    balance?.value === "0" ? { to: asset } : { from: asset },
                  )
                }
              />
            </Column>
          </Inline>
        </>
      }
    >
      <OfflineNotice />
      <PricePanel asset={asset} />
      {line?.frozen && <Notice tone="caution" text={describeProblem({ kind: "frozen" }, format)} />}
      <Card>
        <Fact label="Balance" value={balance ? mask(format.amount(balance)) : UNKNOWN} />
        <Fact label="Value" value={worth ? mask(worth) : UNKNOWN} />
        {line && <Fact label="Limit" value={format.exact(line.limit)} />}
        {!isToken(asset) && funds && (
          <Fact label="Spendable" value={mask(format.xrp(funds.spendable))} />
        )}
      </Card>
      {isToken(asset) && <IssuerCard token={asset} />}
      {line && <LineActions line={line} />}
    </Screen>
  );
}
