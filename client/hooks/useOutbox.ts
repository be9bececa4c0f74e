import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { isInFlight, isSettled, type OutboxEntry } from "@/lib/payments/outboxEntry";
import { MINUTE, SECOND } from "@shared/time";
import { walletKey } from "./snapshots";
import { useActiveWallet, useApp } from "./useApp";

export function useOutbox(): OutboxEntry[] {
  return useOutboxOf(useActiveWallet().address);
}

export function useOutboxOf(address: string): OutboxEntry[] {
  const entries = useStore(useApp().outbox.record.state);
  return useMemo(() => entries.filter((entry) => entry.address === address), [entries, address]);
}

/** Follows every wallet's open payments while the app is in front, locked or not. */
export function useSettling(): void {
  const { outbox, snapshots } = useApp();
  const unsettled = useStore(outbox.record.state).filter((entry) => !isSettled(entry));
  useQuery({
    queryKey: ["settling"],
    queryFn: () => outbox.settle().then(() => null),
    enabled: unsettled.length > 0,
    staleTime: 0,
    refetchInterval: unsettled.some(isInFlight) ? 1.5 * SECOND : 5 * MINUTE,
  });

  useEffect(
    () =>
      outbox.record.state.subscribe((entries, before) => {
        const ended = entries.filter(
          (entry) =>
            isSettled(entry) && before.some((old) => old.hash === entry.hash && old !== entry),
        );
        for (const { address } of ended)
          void snapshots.client.invalidateQueries({ queryKey: walletKey(address) });
      }),
    [outbox, snapshots],
  );
}
