import { Decimal, type Drops } from "../amounts";
import { DAY, fromSeconds } from "../time";

/** The vault's totals at one moment. */
export interface SharePrice {
  assets: Drops;
  supply: bigint;
}

/** Rewards arrive in lumps, so a shorter window would mislead. */
export const YIELD_WINDOW = 30 * DAY;

/** Rounds as the vault does: down, with one virtual share and asset (ERC-4626). */
export function shareValue(shares: bigint, { assets, supply }: SharePrice): Drops {
  return (shares * (assets + 1n)) / (supply + 1n);
}

/** The window's change in share price as a yearly percentage, which can be zero or negative. */
export function yearlyYield(then: SharePrice, now: SharePrice): string | null {
  if (then.supply === 0n || then.assets === 0n || now.supply === 0n) return null;
  const growth = new Decimal(String(now.assets * then.supply)).div(
    String(then.assets * now.supply),
  );
  const percent = (growth.toNumber() ** ((365 * DAY) / YIELD_WINDOW) - 1) * 100;
  if (!Number.isFinite(percent)) return null;
  return new Decimal(percent.toFixed(2)).toFixed(2);
}

/** When a withdrawal booked for `period` can be claimed. */
export function periodEnd(
  period: bigint,
  schedule: { epoch: number; duration: number; startingPeriod: bigint },
): number {
  const elapsed = Number(period - schedule.startingPeriod + 1n);
  return fromSeconds(schedule.epoch + elapsed * schedule.duration);
}
