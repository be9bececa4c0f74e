import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { OpenVault } from "@/lib/vault/openVault";
import { changeSettings } from "@/lib/services";
import { useApp } from "./useApp";
import { useAsk } from "./useErrand";
import { useOnBackground } from "./useLifecycle";

type WithVault = <Value>(
  reason: string,
  work: (vault: OpenVault) => Promise<Value>,
) => Promise<Value | undefined>;

/**
 * Runs `work` after fresh authentication or, on first use, after a passcode is chosen.
 * Undefined if the user turns back first.
 */
export function useWithVault(): WithVault {
  const { session } = useApp();
  const ask = useAsk();
  return async <Value>(reason: string, work: (vault: OpenVault) => Promise<Value>) => {
    let result: Promise<Value> | undefined;
    await ask(session.phase.getState() === "new" ? "SetPasscode" : "Authenticate", {
      reason,
      work(vault) {
        result = work(vault);
        return result.then(
          () => true,
          () => false,
        );
      },
    });
    return result;
  };
}

/** For a flow that keeps the vault open across a step. It closes when the screen or the user goes. */
export function useHeldVault(
  onDropped?: () => void,
): [OpenVault | undefined, (vault: OpenVault | undefined) => void] {
  const { autoLock } = useApp();
  const [vault, setVault] = useState<OpenVault>();
  useOnBackground(() => {
    if (!vault || autoLock.onExcursion) return;
    setVault(undefined);
    onDropped?.();
  });
  useEffect(() => () => vault?.close(), [vault]);
  return [vault, setVault];
}

export function useBiometrics(): {
  name: string | undefined;
  enable(vault: OpenVault): Promise<void>;
} {
  const app = useApp();
  const { data } = useQuery({
    queryKey: ["biometrics"],
    queryFn: async () => (await app.ports.biometrics.name()) ?? null,
  });
  return {
    name: data ?? undefined,
    async enable(vault) {
      await app.autoLock.excursion(() => vault.enableBiometrics(`Turn on ${data ?? "biometrics"}`));
      await changeSettings(app, { biometricsEnabled: true });
    },
  };
}
