import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { fundsOf, reserveHolders, type Funds } from "@/lib/account/funds";
import { isInFlight } from "@/lib/payments/outboxEntry";
import { describeProblem, type PaymentProblem } from "@/lib/payments/problems";
import { canSign } from "@/lib/vault/wallet";
import type { AccountState } from "@shared/ledger/accounts";
import type { NodeProblem } from "@shared/ledger/status";
import { MINUTE, SECOND } from "@shared/time";
import { isFailing, KEPT, walletKey } from "./snapshots";
import { useUi } from "./ui/useUi";
import { useActiveWallet, useApp } from "./useApp";

const BALANCE_POLL = 10 * SECOND;

export interface AccountView {
  /** Undefined until the ledger has been read once. */
  funds: Funds | undefined;
  account: AccountState | undefined;
  fetchedAt: number | undefined;
  offline: boolean;
  nodeProblem: NodeProblem | undefined;
}

/** One caller polls; the others share its answers. */
export function useAccount(address: string, polls = false): AccountView {
  const { ledger, ports } = useApp();
  const network = useQuery({
    ...KEPT,
    queryKey: ["network"],
    queryFn: async () => {
      const [status, { fee }] = await Promise.all([ledger.status(), ledger.openLedger()]);
      if (!status.ok) throw new Error("The node is unfit", { cause: status.problem });
      return { ...status.value, fee };
    },
    staleTime: MINUTE,
    refetchInterval: ({ state }) => polls && (isFailing(state) ? BALANCE_POLL : MINUTE),
  });
  const snapshot = useQuery({
    ...KEPT,
    queryKey: walletKey(address, "account"),
    queryFn: async () => ({ account: await ledger.account(address), fetchedAt: ports.clock.now() }),
    refetchInterval: polls && BALANCE_POLL,
  });
  return {
    funds:
      snapshot.data &&
      network.data &&
      fundsOf(snapshot.data.account, network.data, network.data.fee),
    account: snapshot.data?.account,
    fetchedAt: snapshot.data?.fetchedAt,
    offline: isFailing(snapshot) || isFailing(network),
    nodeProblem: network.error?.cause as NodeProblem | undefined,
  };
}

export function useFunds(): Funds | undefined {
  return useAccount(useActiveWallet().address).funds;
}

/** Why the active wallet cannot sign just now, if it cannot. */
export function useSigningBar(): string | undefined {
  const wallet = useActiveWallet();
  const { format } = useUi();
  const { funds, offline, nodeProblem } = useAccount(wallet.address);
  const paying = useStore(useApp().outbox.record.state, (entries) =>
    entries.some((entry) => entry.address === wallet.address && isInFlight(entry)),
  );
  const reasons: (PaymentProblem | false)[] = [
    !canSign(wallet) && { kind: "watch-only" },
    offline && (nodeProblem ?? { kind: "offline" }),
    funds?.activated === false && { kind: "not-activated" },
    paying && { kind: "in-flight" },
  ];
  const reason = reasons.find(Boolean);
  return reason ? describeProblem(reason, format) : undefined;
}

export function useReserveHolders(
  address: string,
  ownerCount: number,
): { name: string; count: number }[] {
  const { ledger } = useApp();
  const { data } = useQuery({
    queryKey: walletKey(address, "objects", ownerCount),
    queryFn: () => ledger.objects(address),
    enabled: ownerCount > 0,
  });
  return reserveHolders(data?.items ?? [], address, ownerCount);
}

/** A look at someone else's account, such as an issuer's. Null if there is none. */
export function useOtherAccount(
  address: string | undefined,
  freshFor = 0,
): { account: AccountState | null | undefined; failed: boolean } {
  const { ledger } = useApp();
  const query = useQuery({
    queryKey: ["other", address],
    queryFn: async () => (await ledger.account(address ?? "")) ?? null,
    enabled: address !== undefined,
    staleTime: freshFor,
    gcTime: 60 * MINUTE,
  });
  return { account: query.data, failed: query.isError };
}
