import type { Plan } from "@/lib/payments/plan";
import { sendPlan, type SendOrder } from "@/lib/payments/send";
import { neededForStakes } from "@/lib/staking/checks";
import { useFunds } from "./useAccount";
import { useActiveWallet, useApp } from "./useApp";
import { useStaking } from "./useStaking";

/** Builds a Send's plan with what the device knows: contacts, other wallets and open stakes. */
export function useSendPlan(): (order: SendOrder) => Plan {
  const { trails, contacts, vault } = useApp();
  const { overview, unreported } = useStaking(useActiveWallet().address);
  const fee = useFunds()?.fee ?? 0n;
  return (order) => (context) =>
    sendPlan(order, {
      trails,
      contacts: contacts.data.map(({ address, destinationTag: tag }) => ({ address, tag })),
      ownAddresses: vault.wallets.getState().map(({ address }) => address),
      neededForStakes: neededForStakes(overview, unreported.length, fee),
    })(context);
}
