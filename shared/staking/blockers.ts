import type { StepName } from "../api/staking";

const BRIDGE = ["contracts-changed", "bridge-paused", "supply-cap", "address-forbidden"] as const;
const VAULT = [...BRIDGE, "vault-paused", "vault-blocklisted"] as const;
const ENTRY = [...VAULT, "pinned-executor", "vault-full"] as const;

/** Conditions on Flare under which a payment would be taken but not carried out. */
export const BLOCKERS = [...ENTRY, "queue-empty"] as const;
export type Blocker = (typeof BLOCKERS)[number];

const STOPS: Record<StepName, readonly Blocker[]> = {
  approve: ENTRY,
  deposit: ENTRY,
  request: VAULT,
  claim: VAULT,
  redeem: [...BRIDGE, "queue-empty"],
  recover: BRIDGE,
};

export function blockerOf(step: StepName, blockers: readonly Blocker[]): Blocker | undefined {
  return STOPS[step].find((blocker) => blockers.includes(blocker));
}

export const BLOCKER_TEXT: Record<Blocker, string> = {
  "contracts-changed": "The bridge has changed its addresses. Update Tidemoor before you go on.",
  "bridge-paused": "The bridge is paused. Try again once it reopens.",
  "supply-cap": "The bridge has reached its limit and takes no payments for now.",
  "address-forbidden": "The bridge's operators have blocked this address.",
  "vault-paused": "The vault is paused. Try again once it reopens.",
  "vault-blocklisted": "The vault's operators have blocked this address.",
  "pinned-executor":
    "Another app has tied this wallet's account on Flare to one relayer, so Tidemoor cannot stake from it.",
  "vault-full": "The vault is full and takes no deposits for now.",
  "queue-empty": "The bridge has no XRP ready to pay out just now. Try again later.",
};
