import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { changeSettings, type Services } from "@/lib/services";
import type { Settings } from "@/lib/store/settings";
import type { Wallet } from "@/lib/vault/wallet";
import type { Ports } from "@/ports";
import type { Snapshots } from "./snapshots";
import { NOT_SAVED } from "./ui/useTask";
import { provided, useUi } from "./ui/useUi";

export interface AppParts extends Services {
  ports: Ports;
  snapshots: Snapshots;
}

export const AppContext = createContext<AppParts | undefined>(undefined);
export const WalletContext = createContext<Wallet | undefined>(undefined);

export function useApp(): AppParts {
  return provided(useContext(AppContext));
}

/** The wallet on show. Every screen is built anew when it changes. */
export function useActiveWallet(): Wallet {
  return provided(useContext(WalletContext));
}

export function useWallets(): Wallet[] {
  return useStore(useApp().vault.wallets);
}

export function useWalletAt(address: string): Wallet | undefined {
  return useWallets().find((wallet) => wallet.address === address);
}

export function useSettings(): [Settings, (change: Partial<Settings>) => void] {
  const app = useApp();
  const { toast } = useUi();
  return [
    useStore(app.settings.state),
    (change) => void changeSettings(app, change).catch(() => toast(NOT_SAVED)),
  ];
}
