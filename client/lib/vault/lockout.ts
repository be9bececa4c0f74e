import * as z from "zod/mini";
import type { Ports } from "@/ports";
import { countField } from "@shared/fields";
import { SECOND } from "@shared/time";
import { parseJson } from "../store/record";
import { writeItem } from "./keyStore";

const KEY = "tries";
const FREE_TRIES = 5;
export const FIRST_WAIT = 30 * SECOND;

// A released format. `at` is the uptime at the last guess.
const triesFormat = z.object({ version: z.literal(1), count: countField, at: z.number() });

export interface Standing {
  failures: number;
  triesLeft: number;
  wait: number;
}

/** Slows down passcode guessing. It goes by uptime, so changing the date shortens nothing. */
export class Lockout {
  constructor(private readonly ports: Pick<Ports, "keyStore" | "clock">) {}

  async standing(): Promise<Standing> {
    const text = await this.ports.keyStore.getItem(KEY);
    const now = this.ports.clock.uptime();
    const { count, at } =
      text === null
        ? { count: 0, at: now }
        : (parseJson(text, triesFormat) ?? { count: FREE_TRIES, at: Infinity });
    if (count < FREE_TRIES) return { failures: count, triesLeft: FREE_TRIES - count, wait: 0 };

    // After a reboot there is no telling how long has passed, so the wait starts again.
    if (now < at) await this.save(count);
    const wait = FIRST_WAIT * 2 ** (count - FREE_TRIES) - Math.max(0, now - at);
    return { failures: count, triesLeft: 0, wait: Math.max(0, wait) };
  }

  save(count: number): Promise<void> {
    return writeItem(this.ports.keyStore, KEY, {
      version: 1,
      count,
      at: this.ports.clock.uptime(),
    });
  }

  clear(): Promise<void> {
    return this.ports.keyStore.removeItem(KEY);
  }
}
