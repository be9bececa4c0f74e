import type { Clock } from "@/ports";
import { MINUTE } from "@shared/time";

/** Android counts its own share sheet, picker and prompts as leaving the app. */
const EXCURSION_GRACE = MINUTE;

/** Decides when time away from the app must end in the Lock screen. */
export class AutoLock {
  private away: { wall: number; uptime: number; allowed: number } | undefined;
  private readonly excursions = new Set<Promise<unknown>>();

  constructor(private readonly clock: Clock) {}

  /** True if the app must lock at once. */
  left(minutes: number): boolean {
    const allowed = Math.max(minutes * MINUTE, this.onExcursion ? EXCURSION_GRACE : 0);
    this.away ??= { wall: this.clock.now(), uptime: this.clock.uptime(), allowed };
    return this.away.allowed === 0;
  }

  /** Uptime stops while the phone sleeps and the date can be set back, so either can lock. */
  returned(): boolean {
    const { away, clock } = this;
    this.away = undefined;
    if (!away) return false;
    const byWall = clock.now() - away.wall;
    return byWall < 0 || Math.max(byWall, clock.uptime() - away.uptime) >= away.allowed;
  }

  get onExcursion(): boolean {
    return this.excursions.size > 0;
  }

  excursion<Value>(work: () => Promise<Value>): Promise<Value> {
    const trip = work().finally(() => this.excursions.delete(trip));
    this.excursions.add(trip);
    return trip;
  }

  async afterExcursions(): Promise<void> {
    await Promise.allSettled(this.excursions);
  }
}
