import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, IconButton, Inline, Text, Touchable } from "@/components";
import { SIZE, SPACE } from "@/constants/theme";
import { useIsCramped, useUi } from "@/hooks/ui/useUi";
import { useAccount } from "@/hooks/useAccount";
import { useActiveWallet, useSettings } from "@/hooks/useApp";
import { useAsk } from "@/hooks/useErrand";
import { useSendForm } from "@/hooks/useSendForm";
import { useRefresh } from "@/hooks/useWalletSync";
import { EMPTY_FORM, withRequest } from "@/lib/payments/sendForm";
import { canSign } from "@/lib/vault/wallet";
import { SwitcherSheet } from "../wallets/SwitcherSheet";

export function HomeHeader(): ReactElement {
  const { colors, format } = useUi();
  const cramped = useIsCramped();
  const wallet = useActiveWallet();
  const { offline } = useAccount(wallet.address);
  const [{ hideBalances }, change] = useSettings();
  const [, setForm] = useSendForm();
  const [switching, setSwitching] = useState(false);
  const navigation = useNavigation();
  const refresh = useRefresh();
  const ask = useAsk();

  const scanToPay = async (): Promise<void> => {
    const request = await ask("Scan", null);
    if (!request) return;
    setForm(withRequest(EMPTY_FORM, request, format));
    navigation.navigate("Send");
  };

  return (
    <Inline gap="none" style={styles.header}>
      <IconButton
        icon={hideBalances ? "eye-off" : "eye"}
        label={hideBalances ? "Show balances" : "Hide balances"}
        onPress={() => change({ hideBalances: !hideBalances })}
      />
      <Touchable
        aria-label={`Switch wallet: ${wallet.label}`}
        onPress={() => setSwitching(true)}
        style={[styles.name, canSign(wallet) && !cramped && styles.centred]}
      >
        <Inline center>
          <View style={[styles.dot, { backgroundColor: offline ? colors.caution : colors.good }]} />
          <Text variant="subheading" numberOfLines={1} style={styles.label}>
            {wallet.label}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Inline>
      </Touchable>
      <IconButton
        icon="refresh-cw"
        label="Refresh"
        small
        disabled={refresh.busy}
        onPress={refresh.run}
      />
      {canSign(wallet) && (
        <IconButton icon="maximize" label="Scan to pay" onPress={() => void scanToPay()} />
      )}
      {switching && <SwitcherSheet onClose={() => setSwitching(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACE.sm },
  name: { flex: 1 },
  centred: { marginLeft: SIZE.target },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
