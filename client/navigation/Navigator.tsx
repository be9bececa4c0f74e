import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, useEffect, useMemo, type ReactElement } from "react";
import { navigationTheme } from "@/components/themes";
import { useUi } from "@/hooks/ui/useUi";
import { abandonErrands } from "@/hooks/useErrand";
import { TransactionScreen } from "@/screens/activity/TransactionScreen";
import { ExportScreen } from "@/screens/backup/ExportScreen";
import { RestoreScreen } from "@/screens/backup/RestoreScreen";
import { ContactScreen } from "@/screens/contacts/ContactScreen";
import { ContactsScreen, PickRecipientScreen } from "@/screens/contacts/ContactsScreen";
import { AuthenticateScreen } from "@/screens/lock/AuthenticateScreen";
import { ChangePasscodeScreen } from "@/screens/lock/ChangePasscodeScreen";
import { SetPasscodeScreen } from "@/screens/lock/SetPasscodeScreen";
import { MoveScreen } from "@/screens/move/MoveScreen";
import { CreateScreen } from "@/screens/onboarding/CreateScreen";
import { DisclaimerScreen } from "@/screens/onboarding/DisclaimerScreen";
import { ImportScreen } from "@/screens/onboarding/ImportScreen";
import { WatchScreen } from "@/screens/onboarding/WatchScreen";
import { WelcomeScreen } from "@/screens/onboarding/WelcomeScreen";
import { ReceiveScreen } from "@/screens/receive/ReceiveScreen";
import { ScanScreen } from "@/screens/send/ScanScreen";
import { SendScreen } from "@/screens/send/SendScreen";
import { AboutScreen } from "@/screens/settings/AboutScreen";
import { NodeScreen } from "@/screens/settings/NodeScreen";
import { ResultScreen } from "@/screens/signing/ResultScreen";
import { ReviewScreen } from "@/screens/signing/ReviewScreen";
import { PositionScreen } from "@/screens/staking/PositionScreen";
import { PositionsScreen } from "@/screens/staking/PositionsScreen";
import { StakeProgressScreen } from "@/screens/staking/StakeProgressScreen";
import { StakeRisksScreen } from "@/screens/staking/StakeRisksScreen";
import { StakeScreen } from "@/screens/staking/StakeScreen";
import { AddLineScreen } from "@/screens/tokens/AddLineScreen";
import { PickAssetScreen } from "@/screens/tokens/PickAssetScreen";
import { TokenScreen } from "@/screens/tokens/TokenScreen";
import { TrustLinesScreen } from "@/screens/tokens/TrustLinesScreen";
import { RemoveWalletScreen } from "@/screens/wallets/RemoveWalletScreen";
import { RevealScreen } from "@/screens/wallets/RevealScreen";
import { WalletScreen } from "@/screens/wallets/WalletScreen";
import { AddWalletScreen, WalletsScreen } from "@/screens/wallets/WalletsScreen";
import { Tabs } from "./Tabs";
import type { StackParams } from "./types";

const { Navigator: Stack, Group, Screen } = createNativeStackNavigator<StackParams>();

/** These may be busy with the vault, so a swipe must not take them away. */
const FIXED = { gestureEnabled: false, animation: "fade" } as const;

export const Navigator = memo(function Navigator({
  hasWallet,
}: {
  hasWallet: boolean;
}): ReactElement {
  const { scheme } = useUi();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  useEffect(() => abandonErrands, []);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack screenOptions={{ headerShown: false }}>
        {hasWallet ? (
          <Group>
            <Screen name="Tabs" component={Tabs} />
            <Screen name="Receive" getComponent={() => ReceiveScreen} />
            <Screen name="Send" getComponent={() => SendScreen} />
            <Screen name="PickRecipient" getComponent={() => PickRecipientScreen} />
            <Screen name="PickAsset" getComponent={() => PickAssetScreen} />
            <Screen name="Review" getComponent={() => ReviewScreen} />
            <Screen name="Result" getComponent={() => ResultScreen} />
            <Screen name="Transaction" getComponent={() => TransactionScreen} />
            <Screen name="Stake" getComponent={() => StakeScreen} />
            <Screen name="StakeRisks" getComponent={() => StakeRisksScreen} />
            <Screen name="StakeProgress" getComponent={() => StakeProgressScreen} />
            <Screen name="Positions" getComponent={() => PositionsScreen} />
            <Screen name="Position" getComponent={() => PositionScreen} />
            <Screen name="Token" getComponent={() => TokenScreen} />
            <Screen name="TrustLines" getComponent={() => TrustLinesScreen} />
            <Screen name="AddLine" getComponent={() => AddLineScreen} />
            <Screen name="Move" getComponent={() => MoveScreen} />
            <Screen name="Contacts" getComponent={() => ContactsScreen} />
            <Screen name="Contact" getComponent={() => ContactScreen} />
            <Screen name="Wallets" getComponent={() => WalletsScreen} />
            <Screen name="AddWallet" getComponent={() => AddWalletScreen} />
            <Screen name="Wallet" getComponent={() => WalletScreen} />
            <Screen name="Reveal" getComponent={() => RevealScreen} />
            <Screen name="RemoveWallet" getComponent={() => RemoveWalletScreen} />
            <Screen name="Export" getComponent={() => ExportScreen} />
            <Screen name="ChangePasscode" getComponent={() => ChangePasscodeScreen} />
            <Screen name="Node" getComponent={() => NodeScreen} />
            <Screen name="About" getComponent={() => AboutScreen} />
          </Group>
        ) : (
          <Group>
            <Screen name="Welcome" component={WelcomeScreen} />
            <Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />
            <Screen name="SetPasscode" getComponent={() => SetPasscodeScreen} options={FIXED} />
          </Group>
        )}
        <Screen name="Create" getComponent={() => CreateScreen} />
        <Screen name="Import" getComponent={() => ImportScreen} />
        <Screen name="Watch" getComponent={() => WatchScreen} />
        <Screen name="Restore" getComponent={() => RestoreScreen} />
        <Screen name="Scan" getComponent={() => ScanScreen} />
        <Screen name="Authenticate" getComponent={() => AuthenticateScreen} options={FIXED} />
      </Stack>
    </NavigationContainer>
  );
});
