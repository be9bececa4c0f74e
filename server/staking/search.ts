/** How many points one round trip reads. */
const PROBES = 15;

/**
 * The first of the whole numbers in (low, high] at which `reached` holds, given that it holds at
 * `high`. Each round reads many points in one batch, so a month of seconds takes six rounds.
 */
export async function firstReached(
  low: number,
  high: number,
  reached: (point: number) => Promise<boolean>,
): Promise<number> {
  if (high - low <= 1) return high;
  const count = Math.min(PROBES, high - low - 1);
  const points = Array.from(
    { length: count },
    (_, index) => low + Math.floor(((high - low) * (index + 1)) / (count + 1)),
  );
  const index = (await Promise.all(points.map(reached))).indexOf(true);
  const before = index === -1 ? points.at(-1) : points[index - 1];
  return firstReached(before ?? low, points[index] ?? high, reached);
}

export interface BlockTime {
  block: number;
  seconds: number;
}

/** Public Flare nodes answer `eth_getLogs` for at most this many blocks. */
export const LOG_WINDOW = 30;

/**
 * At most LOG_WINDOW blocks that hold those of one second. Blocks come at a nearly even pace, so
 * interpolating finds them in a few rounds; the midpoint bounds the worst case.
 */
export async function blocksAround(
  seconds: number,
  low: BlockTime,
  high: BlockTime,
  timeOf: (block: number) => Promise<BlockTime>,
): Promise<[from: number, to: number]> {
  const span = high.block - low.block;
  if (span <= LOG_WINDOW) return [low.block + 1, high.block];

  const guess =
    low.block + Math.round((span * (seconds - low.seconds)) / (high.seconds - low.seconds));
  const blocks = [guess - LOG_WINDOW / 2, guess + LOG_WINDOW / 2, low.block + Math.floor(span / 2)]
    .filter((block) => block > low.block && block < high.block)
    .sort((a, b) => a - b);
  const probes = await Promise.all(blocks.map(timeOf));

  const hit = probes.find((probe) => probe.seconds === seconds);
  if (hit) {
    const to = Math.min(high.block, hit.block + LOG_WINDOW / 2);
    return [Math.max(low.block, to - LOG_WINDOW) + 1, to];
  }
  const earlier = probes.findLast((probe) => probe.seconds < seconds) ?? low;
  const later = probes.find((probe) => probe.seconds > seconds) ?? high;
  return blocksAround(seconds, earlier, later, timeOf);
}
