import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import {
  AddressBlock,
  Button,
  Card,
  Column,
  Field,
  Footnote,
  FormScreen,
  Notice,
} from "@/components";
import { RADIUS, SPACE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { useAccount } from "@/hooks/useAccount";
import { useActiveWallet } from "@/hooks/useApp";
import { readAmount } from "@/lib/input/amount";
import { errorOf } from "@/lib/input/problems";
import { requestText } from "@/lib/input/recipient";
import { readTag } from "@/lib/input/tag";
import { canSign } from "@/lib/vault/wallet";
import { XRP } from "@shared/assets";

const CODE_SIZE = 200;

export function ReceiveScreen(): ReactElement {
  const { colors, format, copy } = useUi();
  const wallet = useActiveWallet();
  const { address } = wallet;
  const { funds, account } = useAccount(address);
  const [tagText, setTagText] = useState("");
  const [amountText, setAmountText] = useState("");

  const tag = readTag(tagText);
  const amount = readAmount(amountText, XRP, format.decimalMark);
  const request =
    tag.ok &&
    !errorOf(amount) &&
    requestText({ address, tag: tag.value, amount: amount.ok ? amount.value.value : undefined });

  return (
    <FormScreen
      title="Receive"
      footer={<Button icon="copy" label="Copy address" onPress={() => copy(address, "Address")} />}
    >
      {(!canSign(wallet) || account?.masterKeyDisabled) && (
        <Notice
          tone="caution"
          title="This device cannot spend from this address."
          text="Receive here only if you hold its key elsewhere."
        />
      )}
      <Column center>
        {request ? (
          <View
            accessible
            role="img"
            aria-label="QR code of this address"
            style={[styles.code, { backgroundColor: colors.onBrand }]}
          >
            <QRCode
              value={request}
              size={CODE_SIZE}
              color={colors.qrInk}
              backgroundColor={colors.onBrand}
            />
          </View>
        ) : (
          <Column center style={[styles.code, { backgroundColor: colors.raised }]}>
            <Footnote>Fix the tag or amount to see the code.</Footnote>
          </Column>
        )}
      </Column>
      <Card>
        <AddressBlock label="Your address" address={address} />
      </Card>
      {funds?.activated === false && (
        <Notice
          text={`The first payment must be at least ${format.xrp(funds.baseReserve)}, which activates the address.`}
        />
      )}
      <Field
        kind="digits"
        label="Destination tag (optional)"
        value={tagText}
        onChange={setTagText}
        error={errorOf(tag)}
        hint={
          account?.requiresTag
            ? "This account refuses payments without a tag."
            : "This wallet needs no tag."
        }
      />
      <Field
        kind="amount"
        label="Amount in XRP (optional)"
        value={amountText}
        onChange={setAmountText}
        error={errorOf(amount)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    width: CODE_SIZE + 2 * SPACE.gutter,
    aspectRatio: 1,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
  },
});
