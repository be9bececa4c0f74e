import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { isDust, ledgerRow, outboxRow, type ActivityRow } from "@/lib/account/activity";
import { MINUTE } from "@shared/time";
import { isFailing, KEPT, walletKey } from "./snapshots";
import { useActiveWallet, useApp } from "./useApp";
import { useNames } from "./useContacts";
import { useOutbox } from "./useOutbox";
import { useTrail } from "./useWalletSync";

const KEPT_ROWS = 40;
const OLDER_PAGE = 120;

export interface Activity {
  /** Newest first, with open payments on top. Undefined until there is something to show. */
  rows: ActivityRow[] | undefined;
  failed: boolean;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

export function useActivity(): Activity {
  const { ledger, pins } = useApp();
  const { address } = useActiveWallet();
  const outbox = useOutbox();

  const readPage = async (options: Parameters<typeof ledger.history>[1]) => {
    const { entries, marker } = await ledger.history(address, options);
    return { rows: entries.map((entry) => ledgerRow(entry, address, pins)), marker };
  };
  const recent = useQuery({
    ...KEPT,
    queryKey: walletKey(address, "recent"),
    queryFn: () => readPage({ limit: KEPT_ROWS }),
    staleTime: MINUTE,
  });

  // Older pages are read as of one ledger, so they never shift and never need reading again.
  const [anchor, setAnchor] = useState<{ to: number | undefined }>();
  const joined =
    anchor !== undefined && (anchor.to ?? Infinity) >= (recent.data?.rows.at(-1)?.ledgerIndex ?? 0);
  const older = useInfiniteQuery({
    queryKey: walletKey(address, "older", anchor),
    queryFn: ({ pageParam }) => readPage({ to: anchor?.to, limit: OLDER_PAGE, marker: pageParam }),
    initialPageParam: undefined as unknown,
    getNextPageParam: ({ marker }) => marker,
    enabled: joined,
    staleTime: "static",
    structuralSharing: false,
  });
  const pages = joined ? older.data?.pages : undefined;

  const rows = useMemo(() => {
    const settled = [recent.data, ...(pages ?? [])].flatMap((page) => page?.rows ?? []);
    const byHash = new Map(settled.map((row) => [row.hash, row]));
    const newest = settled[0]?.ledgerIndex ?? 0;
    const local = outbox
      .filter(({ hash, effect }) => !byHash.has(hash) && (effect?.ledgerIndex ?? Infinity) > newest)
      .map((entry) => outboxRow(entry, pins));
    if (!recent.data && local.length === 0) return undefined;
    const rank = ({ status, time }: ActivityRow): number =>
      status === "pending" ? Number.MAX_SAFE_INTEGER : time;
    return [...local, ...byHash.values()].sort((a, b) => rank(b) - rank(a));
  }, [recent.data, pages, outbox, pins]);

  const hasMore = pages ? older.hasNextPage : Boolean(recent.data?.marker);
  return {
    rows,
    failed: isFailing(recent) || older.isError,
    hasMore,
    loadingMore: older.isFetching,
    loadMore() {
      if (!hasMore || older.isFetching) return;
      if (joined) void older.fetchNextPage();
      else setAnchor({ to: recent.data?.rows[0]?.ledgerIndex });
    },
  };
}

export function useDustTest(): (row: ActivityRow) => boolean {
  const { payees } = useTrail(useActiveWallet().address);
  const nameOf = useNames();
  return useMemo(() => {
    const paid = new Set(payees.map(({ address }) => address));
    return (row) => isDust(row, (sender) => paid.has(sender) || nameOf(sender) !== undefined);
  }, [payees, nameOf]);
}
