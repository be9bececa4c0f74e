import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import type { Trail } from "@/lib/account/trails";
import { draftStage, type DraftStage } from "@/lib/staking/drafts";
import { hasEnded, isMoving } from "@/lib/staking/position";
import { toDrops, type Drops } from "@shared/amounts";
import type { Series } from "@shared/api/market";
import type { Position, StakeOverview } from "@shared/api/staking";
import { MINUTE, SECOND } from "@shared/time";
import { isFailing, KEPT, walletKey } from "./snapshots";
import { useActiveWallet, useApp } from "./useApp";
import { useOutboxOf } from "./useOutbox";
import { useTrail } from "./useWalletSync";

const BUSY_POLL = 3 * SECOND;

export interface StakingView {
  /** The last known state, which outlives a restart. */
  overview: StakeOverview | undefined;
  unavailable: boolean;
  failure: string | undefined;
  /** The server has not seen the wallet's latest step yet. */
  behind: boolean;
  draft: { payment: Drops; stage: DraftStage } | undefined;
  /** Deposits in the wallet's own history that the server has not reported on. */
  unreported: Trail["deposits"];
}

/** Unless `opened`, the server is asked only about a wallet that has staked. */
export function useStaking(address: string, opened = false): StakingView {
  const { backend, stakeDrafts, pins } = useApp();
  const { deposits, lastBridgeLedger } = useTrail(address);
  const saved = useStore(stakeDrafts.state, (drafts) => drafts[address]);
  const sent = useOutboxOf(address);

  const stageIn = (overview?: StakeOverview): DraftStage | undefined =>
    saved && draftStage(saved, overview, sent, pins);
  const isBehind = (overview?: StakeOverview): boolean =>
    (overview?.ledgerIndex ?? 0) < lastBridgeLedger;

  const query = useQuery({
    ...KEPT,
    queryKey: walletKey(address, "staking"),
    queryFn: () => backend.overview(address),
    enabled: ({ state: { data } }) =>
      opened ||
      deposits.length > 0 ||
      Boolean(stageIn(data) || data?.strays.length || data?.positions.length),
    staleTime: opened ? 0 : undefined,
    refetchInterval({ state }) {
      const { data } = state;
      if (!data || isFailing(state)) return 5 * BUSY_POLL;
      const running =
        data.pendingStep !== null && data.asOf - data.pendingStep.sentAt < 10 * MINUTE;
      if (
        running ||
        isBehind(data) ||
        data.positions.some(isMoving) ||
        stageIn(data) === "approving"
      )
        return BUSY_POLL;
      return (
        (opened ||
          data.strays.length > 0 ||
          !data.positions.every(hasEnded) ||
          Boolean(stageIn(data))) &&
        MINUTE
      );
    },
  });

  const overview = query.data;
  const stage = stageIn(overview);
  return {
    overview,
    unavailable: isFailing(query),
    failure: query.error?.message,
    behind: isBehind(overview),
    draft: saved && stage && { payment: toDrops(saved.amountXrp), stage },
    unreported: deposits.filter(({ hash }) => !overview?.positions.some(({ id }) => id === hash)),
  };
}

/** The hashes of incoming payments that Flare confirms as payouts. A memo alone proves nothing. */
export function usePayouts(): ReadonlySet<string> {
  const positions = useStaking(useActiveWallet().address).overview?.positions;
  return useMemo(
    () => new Set(positions?.flatMap(({ payouts }) => payouts.map(({ hash }) => hash))),
    [positions],
  );
}

export function useValueHistory({ id, valueXrp }: Position): {
  series: Series | undefined;
  failed: boolean;
} {
  const { backend } = useApp();
  const query = useQuery({
    queryKey: walletKey(useActiveWallet().address, "position", id, String(valueXrp)),
    queryFn: () => backend.position(id),
  });
  return { series: query.data?.series, failed: query.isError };
}

/** Tells the server of a deposit that it has not reported on, and gives its refusal, if any. */
export function useRegistration(id: string): string | undefined {
  const { backend } = useApp();
  return useQuery({
    queryKey: walletKey(useActiveWallet().address, "registration", id),
    queryFn: () => backend.register(id),
    refetchInterval: 5 * BUSY_POLL,
  }).error?.message;
}
