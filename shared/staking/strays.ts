import { sum } from "../amounts";
import type { Stray } from "../api/staking";
import type { Readings } from "./readings";
import type { Redemption } from "./redemption";
import { redeemAll } from "./stages";
import type { Stake } from "./trace";
import { shareValue } from "./vault";

/** What the wallet has on Flare beyond what its known deposits account for. */
export function straysOf(
  stakes: readonly Stake[],
  redemptions: Iterable<Redemption>,
  readings: Readings,
): Stray[] {
  const { nonce, now } = readings;
  const heldAt = (place: Stake["place"]): bigint =>
    sum(stakes.map((stake) => (stake.place === place ? stake.held : 0n)));
  const shares = readings.shares - heldAt("vault");

  const withdrawals = readings.withdrawals
    .filter((one) => !one.claimed && !stakes.some(({ withdrawal }) => withdrawal === one))
    .map(({ period, amount, availableAt }): Stray => ({
      kind: "withdrawal",
      valueXrp: amount,
      availableAt,
      nextAction: now >= availableAt ? { step: "claim", nonce, period } : null,
    }));

  const traced = new Set(stakes.flatMap(({ exits }) => exits.map((exit) => exit.redemption)));
  const owed = sum([...redemptions].map((one) => (traced.has(one) ? 0n : one.owed)));

  const strays: Stray[] = [
    {
      kind: "shares",
      valueXrp: shareValue(shares, readings.price),
      availableAt: null,
      nextAction: { step: "request", nonce, shares },
    },
    ...withdrawals,
    {
      kind: "idle",
      valueXrp: readings.idleFxrp - heldAt("idle"),
      availableAt: null,
      nextAction: redeemAll(readings),
    },
    { kind: "payout", valueXrp: owed, availableAt: null, nextAction: null },
  ];
  return strays.filter(({ valueXrp }) => valueXrp > 0n);
}
