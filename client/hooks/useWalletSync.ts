import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useStore } from "zustand";
import { NO_TRAIL, type Trail } from "@/lib/account/trails";
import { SECOND } from "@shared/time";
import { isFailing, walletKey } from "./snapshots";
import { useTask, type Task } from "./ui/useTask";
import { useAccount } from "./useAccount";
import { useApp } from "./useApp";

const HISTORY_POLL = 30 * SECOND;
const BETWEEN_OLD_PAGES = 2 * SECOND;

export function useTrail(address: string): Trail {
  return useStore(useApp().trails.record.state, (trails) => trails[address] ?? NO_TRAIL);
}

/** Reads the wallet's named queries again when `sign` changes. */
function useRereadOn(sign: unknown, address: string, names: string[]): void {
  const { client } = useApp().snapshots;
  const seen = useRef(sign);
  const reread = useEffectEvent(() => {
    for (const name of names) void client.invalidateQueries({ queryKey: walletKey(address, name) });
  });
  useEffect(() => {
    if (seen.current !== sign && seen.current !== undefined) reread();
    seen.current = sign;
  }, [sign]);
}

/** Polls the two cheap things, balance and newest history, and reads the rest only when they change. */
export function useWalletSync(address: string): void {
  const { trails } = useApp();
  const { funds } = useAccount(address, true);
  const { newest, gap } = useTrail(address);

  useQuery({
    queryKey: walletKey(address, "trail"),
    queryFn: async () => (await trails.catchUp(address)).newest,
    refetchInterval: HISTORY_POLL,
  });
  useQuery({
    queryKey: walletKey(address, "older trail"),
    queryFn: async () => (await trails.readOlder(address)).gap?.next ?? null,
    enabled: gap !== undefined,
    refetchInterval: ({ state }) => (isFailing(state) ? HISTORY_POLL : BETWEEN_OLD_PAGES),
  });

  useRereadOn(funds?.balance, address, ["trail"]);
  useRereadOn(newest, address, ["account", "lines", "recent", "staking"]);
}

export function useRefresh(): Task<[]> {
  const { client } = useApp().snapshots;
  return useTask(() => client.invalidateQueries());
}
