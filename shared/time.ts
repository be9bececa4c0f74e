// Times are Unix milliseconds everywhere but on the wire.
export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const REQUEST_TIMEOUT = 10 * SECOND;

export function pause(time: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, time));
}

export function toSeconds(time: number): number {
  return Math.floor(time / SECOND);
}

export function fromSeconds(seconds: number | bigint): number {
  return Number(seconds) * SECOND;
}

/** The last `count` multiples of `step` up to `end`, oldest first. */
export function boundaries(end: number, step: number, count: number): number[] {
  const last = Math.floor(end / step) * step;
  return Array.from({ length: count }, (_, index) => last - (count - 1 - index) * step);
}
