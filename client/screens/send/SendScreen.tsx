import type { ReactElement } from "react";
import { Button, Card, Field, FormScreen, IconButton, Notice } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useOtherAccount } from "@/hooks/useAccount";
import { useActiveWallet, useApp } from "@/hooks/useApp";
import { useNames } from "@/hooks/useContacts";
import { useAsk } from "@/hooks/useErrand";
import { useReview } from "@/hooks/useReview";
import { useSendForm } from "@/hooks/useSendForm";
import { useSendPlan } from "@/hooks/useSendPlan";
import { useAvailable } from "@/hooks/useTokens";
import { errorOf } from "@/lib/input/problems";
import { readRecipient, type PaymentRequest } from "@/lib/input/recipient";
import { readTag } from "@/lib/input/tag";
import { describeProblem } from "@/lib/payments/problems";
import { recipientProblem } from "@/lib/payments/send";
import { EMPTY_FORM, withRecipientText, withRequest, withTagText } from "@/lib/payments/sendForm";
import { payableAmount } from "@/lib/payments/typedAmount";
import { mostSendable, transferFeePercent } from "@/lib/tokens/transfer";
import { sameAsset } from "@shared/assets";
import { AddressField } from "../common/AddressField";
import { AmountField } from "../common/AmountField";
import { OfflineNotice } from "../common/OfflineNotice";
import { ReviewButton } from "../common/ReviewButton";
import { AssetRow } from "../tokens/AssetRow";
import { FeeFact } from "../common/FeeFact";

export function SendScreen(): ReactElement {
  const { format } = useUi();
  const { network } = useApp().ports.config;
  const { address } = useActiveWallet();
  const [form, setForm] = useSendForm();
  const { asset } = form;
  const review = useReview(form);
  const planFor = useSendPlan();
  const nameOf = useNames();
  const ask = useAsk();

  const request = readRecipient(form.recipient, network);
  const to = request.ok ? request.value.address : undefined;
  const barred = to === undefined ? undefined : recipientProblem(to, address, network);
  const tag = readTag(form.tag);

  const available = useAvailable(asset);
  const issuer = useOtherAccount(asset.issuer).account;
  const transferRate = issuer && to !== asset.issuer ? issuer.transferRate : "1";
  const most =
    available && transferRate !== "1" ? mostSendable(available, transferRate) : available;
  const { amount, error } = payableAmount(form.amount, asset, most, format);

  const fill = (picked: PaymentRequest | undefined): void =>
    picked && setForm(withRequest({ ...form, tag: form.tagFor ? "" : form.tag }, picked, format));
  const pickAsset = async (): Promise<void> => {
    const picked = await ask("PickAsset", "held");
    if (picked && !sameAsset(picked, asset)) setForm({ ...form, asset: picked, amount: "" });
  };
  const tagRefusal = review.refusal?.kind === "tag-required" ? review.refusal.text : undefined;

  return (
    <FormScreen
      title="Send"
      action={
        form !== EMPTY_FORM && (
          <IconButton
            icon="rotate-ccw"
            label="Clear the form"
            small
            onPress={() => setForm(EMPTY_FORM)}
          />
        )
      }
      footer={
        <ReviewButton
          review={tagRefusal ? { ...review, refusal: undefined } : review}
          plan={
            to !== undefined &&
            !barred &&
            tag.ok &&
            amount &&
            planFor({ to, tag: tag.value, amount })
          }
          hint={
            form.recipient && form.amount
              ? "Correct the fields above."
              : "Enter a recipient and an amount."
          }
          onSent={() => setForm(EMPTY_FORM)}
        />
      }
    >
      <OfflineNotice />
      <Card>
        <AssetRow asset={asset} onPress={() => void pickAsset()} />
      </Card>
      <AddressField
        label="Recipient"
        value={form.recipient}
        onChange={(text) => setForm(withRecipientText(form, text, network, format))}
        onScan={fill}
        hint={to && nameOf(to, { tag: tag.ok ? tag.value : undefined })}
        error={barred && describeProblem(barred, format)}
      >
        <Button
          kind="chip"
          icon="book-open"
          label="Contacts"
          onPress={() => void ask("PickRecipient", null).then(fill)}
        />
      </AddressField>
      <Field
        kind="digits"
        label="Destination tag"
        placeholder="If the recipient gave you one"
        value={form.tag}
        onChange={(text) => setForm(withTagText(form, text, network))}
        error={errorOf(tag) ?? tagRefusal}
      />
      <AmountField
        value={form.amount}
        onChange={(text) => setForm({ ...form, amount: text })}
        most={most}
        hint={most && `Up to ${format.amount({ asset, value: most })}`}
        error={error}
      />
      {transferRate !== "1" && (
        <Notice
          text={`The issuer adds a ${format.percent(transferFeePercent({ transferRate }))} fee. Max allows for it.`}
        />
      )}
      <FeeFact />
    </FormScreen>
  );
}
