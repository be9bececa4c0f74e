import { sum } from "../amounts";
import type { Stray } from "../api/staking";
import type { BridgePayment } from "./payments";
import { isLive, topUpIn, type Readings } from "./readings";
import type { Redemption } from "./redemption";
import { redeemAll } from "./stages";
import { partOf, type Stake } from "./trace";
import { shareValue } from "./vault";

/** What the wallet has on Flare beyond what its known deposits account for. */
export function straysOf(
  stakes: readonly Stake[],
  redemptions: Iterable<Redemption>,
  payments: readonly BridgePayment[],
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

  const owed = sum([
    ...[...redemptions].map((redemption) => redemption.owed),
    ...stakes.flatMap(({ exits }) => exits.map((exit) => -partOf(exit, exit.redemption.owed))),
    ...payments.map((payment) => (isLive(payment, readings) ? topUpIn(payment, readings) : 0n)),
  ]);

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
