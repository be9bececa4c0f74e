import fc from "fast-check";
import { blocksAround, firstReached } from "../../server/staking/search";

test("the first point that holds is found in any range", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(1e9),
      fc.integer({ min: 1, max: 5e6 }),
      fc.nat(5e6),
      async (low, before, after) => {
        const first = low + before;
        expect(await firstReached(low, first + after, async (point) => point >= first)).toBe(first);
      },
    ),
  );
});

test("a block is found within the 30-block limit, also where the pace changed", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 6e7 }),
      fc.nat(6e7),
      fc.constantFrom(0.4, 1, 1.1),
      async (wanted, bend, pace) => {
        const timeOf = async (block) => ({
          block,
          seconds: Math.ceil(Math.min(block, bend) * 1.8 + Math.max(0, block - bend) * pace),
        });
        const [from, to] = await blocksAround(
          (await timeOf(wanted)).seconds,
          await timeOf(0),
          await timeOf(6e7),
          timeOf,
        );
        expect([from <= wanted, wanted <= to, to - from < 30]).toEqual([true, true, true]);
      },
    ),
  );
});
