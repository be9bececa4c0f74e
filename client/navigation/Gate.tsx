import { useEffect, type ReactElement } from "react";
import { useStore } from "zustand";
import { useApp, useWallets, WalletContext } from "@/hooks/useApp";
import { useSettling } from "@/hooks/useOutbox";
import { useWalletSync } from "@/hooks/useWalletSync";
import { LockScreen } from "@/screens/lock/LockScreen";
import { StorageProblemScreen } from "@/screens/lock/StorageProblemScreen";
import { Navigator } from "./Navigator";

function WalletSync({ address }: { address: string }): null {
  useWalletSync(address);
  return null;
}

/** While the app is locked the navigator does not exist, so nothing can go "back" past the lock. */
export function Gate(): ReactElement | null {
  const { session, settings, vault, ports, snapshots } = useApp();
  const phase = useStore(session.phase);
  const activeAddress = useStore(settings.state, (current) => current.activeAddress);
  const wallets = useWallets();
  useSettling();

  const started = phase !== "starting";
  useEffect(() => {
    if (!started) return;
    ports.hideSplash();
    if (session.phase.getState() === "locked") void vault.sweep();
  }, [started, ports, session, vault]);

  // After the screens of a removed wallet are gone, or they would fetch it all again.
  useEffect(() => {
    if (session.unlocked) snapshots.keepOnly(wallets.map(({ address }) => address));
  }, [phase, wallets, session, snapshots]);

  if (phase === "starting") return null;
  if (phase === "locked") return <LockScreen />;
  if (phase !== "open" && phase !== "new" && phase !== "adding")
    return <StorageProblemScreen problem={phase} />;

  const wallet =
    phase === "open"
      ? (wallets.find(({ address }) => address === activeAddress) ?? wallets[0])
      : undefined;
  return (
    <WalletContext key={wallet?.address} value={wallet}>
      {wallet && <WalletSync address={wallet.address} />}
      <Navigator hasWallet={wallet !== undefined} />
    </WalletContext>
  );
}
