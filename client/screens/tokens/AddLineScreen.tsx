import { useState, type ReactElement } from "react";
import { Card, Field, FormScreen, Notice } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useFunds } from "@/hooks/useAccount";
import { useApp } from "@/hooks/useApp";
import { useReview } from "@/hooks/useReview";
import { useLine } from "@/hooks/useTokens";
import { readAmount } from "@/lib/input/amount";
import { readCurrencyCode } from "@/lib/input/currency";
import { errorOf } from "@/lib/input/problems";
import { readRecipient } from "@/lib/input/recipient";
import { addLinePlan, DEFAULT_LIMIT } from "@/lib/tokens/trustLines";
import type { ScreenProps } from "@/navigation/types";
import { AddressField } from "../common/AddressField";
import { ReviewButton } from "../common/ReviewButton";
import { AssetRow } from "./AssetRow";
import { IssuerCard } from "./IssuerCard";

export function AddLineScreen({ route }: ScreenProps<"AddLine">): ReactElement {
  const given = route.params.token;
  const { format } = useUi();
  const { network } = useApp().ports.config;
  const funds = useFunds();
  const [form, setForm] = useState<{ code: string; issuer: string; limit?: string }>({
    code: "",
    issuer: "",
  });
  const review = useReview(form);

  const code = readCurrencyCode(form.code);
  const issuer = readRecipient(form.issuer, network);
  const token = given ?? {
    currency: code.ok ? code.value : "",
    issuer: issuer.ok ? issuer.value.address : "",
  };
  const named = Boolean(token.currency && token.issuer);
  const line = useLine(token);
  const limitText = form.limit ?? format.editable(line?.limit ?? DEFAULT_LIMIT);
  const limit = readAmount(limitText, token, format.decimalMark);

  return (
    <FormScreen
      title={line ? "Change limit" : "Add a trust line"}
      footer={
        <ReviewButton
          review={review}
          plan={named && limit.ok && addLinePlan(token, limit.value.value)}
          hint="Enter a code, an issuer and a limit."
        />
      }
    >
      {given ? (
        <Card>
          <AssetRow asset={given} />
        </Card>
      ) : (
        <>
          <Field
            kind="code"
            label="Currency code"
            hint="Capitals matter."
            value={form.code}
            onChange={(text) => setForm({ ...form, code: text })}
            error={errorOf(code)}
          />
          <AddressField
            label="Issuer"
            value={form.issuer}
            onChange={(text) => setForm({ ...form, issuer: text })}
          />
        </>
      )}
      <Field
        kind="amount"
        label="Limit"
        hint="The most of this token that you are willing to hold."
        value={limitText}
        onChange={(text) => setForm({ ...form, limit: text })}
        error={errorOf(limit)}
      />
      {funds && !line && (
        <Notice
          icon="anchor"
          text={`A trust line holds ${format.xrp(funds.ownerReserve)} in reserve until you remove it.`}
        />
      )}
      {named && <IssuerCard token={token} />}
    </FormScreen>
  );
}
