import type { ReactElement, ReactNode } from "react";
import { AddressBlock, Card, Column, Fact, Footnote, Hero, Notice, Tag, Text } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useNames } from "@/hooks/useContacts";
import { useWorth } from "@/hooks/useTokens";
import { outlayOf, type Intent } from "@/lib/payments/intent";
import type { Prepared } from "@/lib/payments/plan";
import { describeWarning } from "@/lib/payments/warnings";
import { describeInstruction, STEP_TEXT } from "@/lib/staking/wording";
import { larger, toDrops } from "@shared/amounts";
import { isToken, type Amount } from "@shared/assets";
import { QuoteCard } from "../move/QuoteCard";

interface Props<Kind = Intent["kind"]> {
  intent: Extract<Intent, { kind: Kind }>;
  prepared: Prepared;
}

function Figure({
  label,
  amount,
  text = "",
}: {
  label: string;
  amount?: Amount;
  text?: string;
}): ReactElement {
  const { format } = useUi();
  return (
    <Column gap="none" center>
      <Text tone="muted">{label}</Text>
      <Hero>{amount ? format.amount(amount) : text}</Hero>
      <Footnote>{useWorth(amount)}</Footnote>
    </Column>
  );
}

function Costs({
  intent,
  prepared: { tx, funds, forecast },
  children,
}: Props & { children?: ReactNode }): ReactElement {
  const { format } = useUi();
  const outlay = outlayOf(intent);
  const fee = BigInt(tx.Fee ?? 0);
  const drops = outlay && !isToken(outlay.asset) ? toDrops(outlay.value) : 0n;
  // Spendable always leaves out one more fee, as it does on Home.
  const left = funds.balance - drops - 2n * fee - (forecast?.reserve ?? funds.reserve);
  return (
    <Card>
      {children}
      <Fact label="Network fee" value={format.xrp(fee)} />
      {drops > 0n && <Fact label="Total" value={format.xrp(drops + fee)} />}
      <Fact label="Spendable afterwards" value={format.xrp(larger(0n, left))} />
    </Card>
  );
}

function SendSummary({ intent, prepared }: Props<"send">): ReactElement {
  const { format } = useUi();
  const { to, tag, amount, costsUpTo } = intent;
  const first = prepared.warnings.find(({ kind }) => kind === "first-payment");
  const doubted = prepared.warnings.some(({ kind }) =>
    ["creates-account", "refuses-xrp", "look-alike"].includes(kind),
  );
  return (
    <>
      <Figure label="You send" amount={amount} />
      <Card>
        <AddressBlock label="To" address={to} name={useNames()(to, { tag })}>
          {first && <Tag tone="caution" label={describeWarning(first, format)[0]} />}
        </AddressBlock>
        {isToken(amount.asset) && (
          <AddressBlock label="Token's issuer" address={amount.asset.issuer} />
        )}
      </Card>
      <Costs intent={intent} prepared={prepared}>
        <Fact label="Destination tag" value={tag === undefined ? "None" : String(tag)} />
        {costsUpTo && <Fact label="With the issuer's fee" value={format.amount(costsUpTo)} />}
      </Costs>
      {!doubted && (
        <Notice
          tone="good"
          text={`The account exists and accepts ${format.identify(amount.asset).label}.`}
        />
      )}
    </>
  );
}

function TrustSummary({ intent, prepared }: Props<"trust">): ReactElement {
  const { format } = useUi();
  const { asset, value } = intent.limit;
  const { label, known } = format.identify(asset);
  const { funds, forecast } = prepared;
  return (
    <>
      <Figure label={value === "0" ? "Remove the trust line for" : "Trust line for"} text={label} />
      <Card>
        <AddressBlock label="Issuer" address={asset.issuer ?? ""} name={known?.domain} />
      </Card>
      <Costs intent={intent} prepared={prepared}>
        <Fact label="Limit" value={format.amount(intent.limit)} />
        <Fact label="Reserve now" value={format.xrp(funds.reserve)} />
        <Fact label="Reserve afterwards" value={format.xrp(forecast?.reserve ?? funds.reserve)} />
      </Costs>
    </>
  );
}

function StakeSummary({ intent, prepared }: Props<"stake">): ReactElement {
  const { format } = useUi();
  const { action, effect } = STEP_TEXT[intent.instruction.step];
  const { claimAt, returns } = prepared.forecast ?? {};
  return (
    <>
      <Figure label={`${action}: you pay`} amount={intent.amount} />
      <Card>
        <AddressBlock label="To" address={intent.to} name="Flare Core Vault">
          <Tag tone="good" icon="check-circle" label="Built into this app" />
        </AddressBlock>
      </Card>
      <Costs intent={intent} prepared={prepared}>
        <Fact label="Memo" value={describeInstruction(intent.instruction, format)} />
        {claimAt !== undefined && <Fact label="Earliest claim" value={format.date(claimAt)} />}
        {returns !== undefined && <Fact label="You receive, about" value={format.xrp(returns)} />}
      </Costs>
      <Notice text={effect} />
    </>
  );
}

/** Drawn from the very transaction that gets signed. */
export function Summary({ intent, prepared }: Props): ReactElement | null {
  if (intent.kind === "send") return <SendSummary intent={intent} prepared={prepared} />;
  if (intent.kind === "trust") return <TrustSummary intent={intent} prepared={prepared} />;
  if (intent.kind === "stake") return <StakeSummary intent={intent} prepared={prepared} />;
  const quote = prepared.forecast?.quote;
  if (intent.kind !== "move" || !quote || !intent.minimum)
    throw new Error("This transaction cannot be shown for review");
  return (
    <>
      <Figure label="You pay" amount={intent.spend} />
      <QuoteCard quote={{ ...quote, paths: intent.paths }} minimum={intent.minimum} withOutput />
      <Costs intent={intent} prepared={prepared} />
    </>
  );
}
