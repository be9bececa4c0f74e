import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Asset, Token } from "@shared/assets";

export type TabParams = { Home: undefined; Activity: undefined; Settings: undefined };

export type WalletSource = "Create" | "Import" | "Watch" | "Restore";

/** No secret ever goes in here. */
export type StackParams = Record<WalletSource, undefined> & {
  Welcome: undefined;
  Disclaimer: { next: WalletSource };
  SetPasscode: undefined;
  Authenticate: undefined;
  Scan: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Receive: undefined;
  Send: undefined;
  PickRecipient: undefined;
  PickAsset: undefined;
  Review: undefined;
  Result: { hash: string };
  Transaction: undefined;

  Stake: undefined;
  StakeRisks: undefined;
  StakeProgress: undefined;
  Positions: undefined;
  Position: { id: string };

  Token: { asset: Asset };
  TrustLines: undefined;
  AddLine: { token?: Token };
  Move: { from?: Asset; to?: Asset };

  Contacts: undefined;
  Contact: { id?: string; address?: string; tag?: number };
  Wallets: undefined;
  AddWallet: undefined;
  Wallet: { address: string };
  Reveal: { address: string };
  RemoveWallet: { address: string };
  Export: undefined;
  ChangePasscode: undefined;
  Node: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way of typing useNavigation
    interface RootParamList extends StackParams {}
  }
}
