import { useState, type ReactElement } from "react";
import {
  Button,
  Card,
  CardBlock,
  ChoiceSheet,
  Column,
  FormScreen,
  Inline,
  Notice,
  Skeleton,
  Text,
} from "@/components";
import { SPACE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { useApp, useSettings } from "@/hooks/useApp";
import { useAsk } from "@/hooks/useErrand";
import { useMoveQuote } from "@/hooks/useMoveQuote";
import { useReview } from "@/hooks/useReview";
import { useTokenChoices } from "@/hooks/useTokenChoices";
import { useAvailable } from "@/hooks/useTokens";
import { UNKNOWN } from "@/lib/format";
import { minimumReceived, movePlan, SLIPPAGE_CHOICES } from "@/lib/move/plan";
import { describeProblem } from "@/lib/payments/problems";
import { payableAmount } from "@/lib/payments/typedAmount";
import type { ScreenProps } from "@/navigation/types";
import { isToken, sameAsset, XRP } from "@shared/assets";
import { AmountField } from "../common/AmountField";
import { OfflineNotice } from "../common/OfflineNotice";
import { ReviewButton } from "../common/ReviewButton";
import { AssetRow } from "../tokens/AssetRow";
import { QuoteCard } from "./QuoteCard";

export function MoveScreen({ navigation, route }: ScreenProps<"Move">): ReactElement {
  const { format } = useUi();
  const { clock } = useApp().ports;
  const [{ slippagePct }, change] = useSettings();
  const firstToken = useTokenChoices()[0]?.asset ?? XRP;
  const { from: start = XRP, to: end = isToken(start) ? XRP : firstToken } = route.params;
  const [form, setForm] = useState({ from: start, to: end, text: "" });
  const [choosingSlippage, setChoosingSlippage] = useState(false);
  const review = useReview(form);
  const ask = useAsk();

  const { from, to } = form;
  const most = useAvailable(from);
  const { amount, error } = payableAmount(form.text, from, most, format);
  const answer = useMoveQuote(amount && { spend: amount, target: to });
  const quote = answer?.ok ? answer.value : undefined;
  const problem = answer?.ok === false ? answer.problem : undefined;

  const flip = (): void => setForm({ from: to, to: from, text: "" });
  const pick = async (side: "from" | "to"): Promise<void> => {
    const asset = await ask("PickAsset", side === "from" ? "held" : "any");
    if (!asset || sameAsset(asset, form[side])) return;
    if (sameAsset(asset, side === "from" ? to : from)) flip();
    else setForm({ ...form, [side]: asset, text: side === "from" ? "" : form.text });
  };

  return (
    <FormScreen
      title="Move"
      action={
        <Button
          kind="chip"
          icon="sliders"
          label={format.percent(slippagePct)}
          name={`Slippage ${format.percent(slippagePct)}`}
          onPress={() => setChoosingSlippage(true)}
        />
      }
      footer={
        <ReviewButton
          review={review}
          plan={quote && movePlan(quote, slippagePct, clock)}
          hint={!amount ? "Enter an amount." : problem ? "There is no quote." : "Getting a quote…"}
        />
      }
    >
      <OfflineNotice />
      <Card>
        <Column gap="none">
          <AssetRow asset={from} onPress={() => void pick("from")} />
          <AmountField
            label="You pay"
            value={form.text}
            onChange={(text) => setForm({ ...form, text })}
            most={most}
            hint={most && `Up to ${format.amount({ asset: from, value: most })}`}
            error={error}
          />
          <Column center style={{ paddingVertical: SPACE.sm }}>
            <Button kind="chip" icon="repeat" label="Flip" onPress={flip} />
          </Column>
        </Column>
        <AssetRow asset={to} onPress={() => void pick("to")} />
        <CardBlock>
          <Inline spread wrap role="group" aria-label="You receive">
            <Text tone="muted">You receive</Text>
            {amount && !answer ? (
              <Skeleton height={24} width={140} />
            ) : (
              <Text variant="subheading" figures>
                {quote ? format.briefAmount(quote.output) : UNKNOWN}
              </Text>
            )}
          </Inline>
        </CardBlock>
      </Card>
      <Notice tone="danger" text={problem && describeProblem(problem, format)}>
        {problem?.kind === "target-no-line" && isToken(to) && (
          <Inline>
            <Button
              kind="text"
              label="Add the trust line"
              onPress={() => navigation.navigate("AddLine", { token: to })}
            />
          </Inline>
        )}
      </Notice>
      {quote && <QuoteCard quote={quote} minimum={minimumReceived(quote, slippagePct)} />}
      {choosingSlippage && (
        <ChoiceSheet
          label="Slippage"
          options={SLIPPAGE_CHOICES}
          chosen={slippagePct}
          nameOf={format.percent}
          onChoose={(chosen) => change({ slippagePct: chosen })}
          onClose={() => setChoosingSlippage(false)}
        >
          <Text variant="small" tone="muted">
            If the price moves against you by more than this, nothing is converted and only the
            network fee is spent.
          </Text>
        </ChoiceSheet>
      )}
    </FormScreen>
  );
}
