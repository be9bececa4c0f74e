import { skipToken, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "@react-navigation/native";
import { QUOTE_LIFETIME } from "@/lib/move/plan";
import { quoteMove, type MoveOrder, type MoveQuote } from "@/lib/move/quote";
import type { Checked } from "@/lib/payments/plan";
import { lookupFailure } from "@/lib/payments/problems";
import { walletKey } from "./snapshots";
import { useActiveWallet, useApp } from "./useApp";
import { useSettled } from "./useNow";

/** The quote for exactly this order, asked once typing pauses and again before it expires. */
export function useMoveQuote(order: MoveOrder | undefined): Checked<MoveQuote> | undefined {
  const { ledger, ports } = useApp();
  const { address } = useActiveWallet();
  const terms = JSON.stringify(order);
  const paused = useSettled(terms) === terms;
  const focused = useIsFocused();
  return useQuery({
    queryKey: walletKey(address, "move", terms),
    queryFn: order
      ? () => quoteMove(ledger, address, order, ports.clock.now()).catch(lookupFailure)
      : skipToken,
    enabled: paused && focused,
    refetchInterval: QUOTE_LIFETIME / 2,
    gcTime: 0,
  }).data;
}
