import { changeSettings } from "@/lib/services";
import type { Account } from "@/lib/vault/keys";
import { LIMITS } from "@shared/limits";
import { useTask, type Task } from "./ui/useTask";
import { useUi } from "./ui/useUi";
import { useApp } from "./useApp";
import { useWithVault } from "./useVault";
import { useNavigation, StackActions } from "@react-navigation/native";

export const WALLET_LIMIT_TEXT = `Tidemoor holds at most ${LIMITS.wallets} wallets. Remove one first.`;

/** Saves a wallet after authentication, and opens its Home. */
export function useAddWallet(): Task<[account: Account | Promise<Account>, label: string]> {
  const app = useApp();
  const { toast, haptic } = useUi();
  const navigation = useNavigation();
  const withVault = useWithVault();

  return useTask(async (deriving, label) => {
    const createdAt = new Date(app.ports.clock.now()).toISOString();
    const added = await withVault("To add this wallet", async (vault) =>
      vault.add([{ ...(await deriving), label, createdAt }]),
    );
    if (!added) return;
    if (!added.ok) return toast(WALLET_LIMIT_TEXT);

    haptic("success");
    const showing = changeSettings(app, { activeAddress: added.value[0] });
    if (app.session.phase.getState() === "open")
      navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }));
    app.session.followWallets();
    await showing;
  });
}
