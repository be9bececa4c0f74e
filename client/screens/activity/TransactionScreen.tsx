import type { ReactElement } from "react";
import {
  AddressBlock,
  Card,
  Column,
  CopyFact,
  Fact,
  Hero,
  Notice,
  Panel,
  Screen,
  Text,
  Tile,
} from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useActivity } from "@/hooks/useActivity";
import { useErrand } from "@/hooks/useErrand";
import { usePayouts } from "@/hooks/useStaking";
import { describeFailure } from "@/lib/payments/results";
import { useCounterpartyName } from "./ActivityItem";
import { changeText, changeTone, describeRow, mainChange } from "./describeRow";

const STATUS = { pending: "Pending", validated: "Validated", failed: "Failed", unknown: "Unknown" };
const PARTY = {
  send: "To",
  stake: "To",
  received: "From",
  trust: "Issuer",
  move: "With",
  other: "Other account",
};

export function TransactionScreen(): ReactElement {
  const { format } = useUi();
  const opened = useErrand("Transaction").input;
  const row = useActivity().rows?.find(({ hash }) => hash === opened.hash) ?? opened;
  const name = useCounterpartyName(row);
  const { icon, tone, title } = describeRow(row, format, name, usePayouts().has(row.hash));
  const main = mainChange(row);
  const issuer = main?.asset.issuer;

  return (
    <Screen title="Transaction">
      <Column gap="xs" center>
        <Tile icon={icon} tone={tone} size={56} />
        <Text tone="muted">{title}</Text>
        {main && <Hero tone={changeTone(main)}>{changeText(main, format.amount, format)}</Hero>}
      </Column>
      {row.status === "failed" && (
        <Notice tone="caution" text={describeFailure(row.resultCode, row.fee > 0n)} />
      )}
      {Boolean(row.counterparty ?? issuer) && (
        <Card>
          {row.counterparty !== undefined && (
            <AddressBlock
              label={PARTY[row.kind]}
              address={row.counterparty}
              name={row.step ? "Flare Core Vault" : name}
            />
          )}
          {issuer !== undefined && <AddressBlock label="Token's issuer" address={issuer} />}
        </Card>
      )}
      <Card>
        {row.changes
          .filter((change) => change !== main)
          .map((change, index) => (
            <Fact
              key={index}
              label="Balance change"
              value={changeText(change, format.amount, format)}
            />
          ))}
        <Fact label="Status" value={STATUS[row.status]} />
        {row.status === "failed" && <Fact label="Result code" value={row.resultCode ?? ""} />}
        <Fact label="Date" value={format.dateTime(row.time)} />
        {row.tag !== undefined && <Fact label="Destination tag" value={String(row.tag)} />}
        {row.limit && <Fact label="Limit" value={format.amount(row.limit)} />}
        {row.fee > 0n && <Fact label="Network fee" value={format.xrp(row.fee)} />}
        {row.ledgerIndex !== undefined && (
          <Fact label="Ledger" value={format.exact(row.ledgerIndex)} />
        )}
        <CopyFact label="Hash" value={row.hash} />
      </Card>
      {row.memos.length > 0 && (
        <Panel>
          <Text variant="overline" tone="muted">
            Memo: the sender’s words, not Tidemoor’s
          </Text>
          <Text>{row.memos.join("\n")}</Text>
        </Panel>
      )}
    </Screen>
  );
}
