import { Outbox } from "@/lib/payments/outbox";
import { simulatePaying } from "./paying";
import { simulateStaking } from "./staking";

const RUNS = Number(process.env.SIMULATION_RUNS ?? 240);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 0);
const NO_TIME_LIMIT = 2 ** 31 - 1;

// A staking run takes several times as long as a paying one.
const seeds = Array.from({ length: RUNS }, (_, index) => FIRST_SEED + index);
const stakes = (seed) => seed % 20 === 0;

async function outcomesOf(simulate, chosen) {
  const outcomes = new Set();
  for (const seed of chosen) {
    const reached = await simulate(seed).catch((error) => {
      throw Object.assign(error, { message: `Seed ${seed}: ${error.message}` });
    });
    for (const outcome of reached) outcomes.add(outcome);
  }
  return [...outcomes];
}

test(
  "under faults no key is lost, nothing is paid twice and no result is false",
  async () => {
    expect(
      await outcomesOf(
        simulatePaying,
        seeds.filter((seed) => !stakes(seed)),
      ),
    ).toEqual(expect.arrayContaining(["validated", "failed"]));
  },
  NO_TIME_LIMIT,
);

test(
  "under faults staking conserves the money, and every position finds its way home",
  async () => {
    expect(await outcomesOf(simulateStaking, seeds.filter(stakes))).toEqual(
      expect.arrayContaining(["paid", "stalled"]),
    );
  },
  NO_TIME_LIMIT,
);

test("the simulation catches an outbox that submits before it saves", async () => {
  const { post } = Outbox.prototype;
  const broken = jest.spyOn(Outbox.prototype, "post").mockImplementation(async function (signed) {
    await this.ledger.submit(signed.blob).catch(() => {});
    return post.call(this, signed);
  });
  await expect(outcomesOf(simulatePaying, Array(100).keys())).rejects.toThrow(
    "A bill was paid twice",
  );
  broken.mockRestore();
});
