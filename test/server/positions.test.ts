import { AccountSetAsfFlags as Flag } from "xrpl";
import { positionPlan, strayPlan } from "@/lib/staking/plans";
import { paidOut } from "@shared/staking/fees";
import { encodePayoutMemo } from "@shared/staking/memo";
import { DAY, HOUR, MINUTE } from "@shared/time";
import { FEES, holderIn, personalAccountOf } from "../../dev/bridge/chain";
import { answerFlare } from "../../dev/bridge/rpc";
import { FRIEND } from "../../dev/logins";
import { xrpPayment } from "../../dev/world/world";
import { Rig, stakingServer } from "../support/rig";

let rig, world, faults;
beforeEach(async () => {
  rig = await Rig.start(1_000);
  ({ world } = rig);
  ({ faults } = world);
});

/** Asks a server that has seen it all and one that has just started. They must agree. */
async function standing(id) {
  expect(await stakingServer(world).overview(rig.address)).toEqual(await rig.overview());
  return rig.standing(id);
}

async function readyToSendBack(xrp = 100) {
  const id = await rig.stake(xrp);
  await rig.advance(id);
  world.skip(61 * DAY);
  await rig.advance(id);
  return id;
}

function byAnotherApp(instruction, drops?) {
  world.ledger.impersonate(
    world.bridgePayment(
      rig.address,
      { nonce: world.onFlare(rig.address).nonce, ...instruction },
      drops,
    ),
  );
  world.settle();
}

function changeShares(by) {
  world.bridge.chain.transact((state) => {
    holderIn(state, personalAccountOf(rig.address)).shares += by;
    return [];
  });
  world.settle();
}

test("100 XRP goes all the way home, and the balance matches the fee rules to the drop", async () => {
  const id = await rig.stake(100);
  expect(await standing(id)).toBe("active earning request");
  world.skip(40 * DAY);
  const { valueXrp, series } = await rig.server.position(id);
  expect(valueXrp).toBeGreaterThan(99_700_000n);
  expect(series.map(([, value]) => Number(value))).toEqual(
    series.map(([, value]) => Number(value)).sort((a, b) => a - b),
  );

  const { unstakeAvailableAt } = await rig.server.unstake(id);
  expect(await standing(id)).toBe("active earning request");
  await rig.advance(id);
  expect(await rig.server.position(id)).toMatchObject({
    stage: "waiting",
    valueXrp,
    unstakeAvailableAt,
  });
  world.skip(unstakeAvailableAt - world.now() - MINUTE);
  await expect(rig.server.unstake(id)).rejects.toThrow("The waiting period has not ended yet.");
  world.skip(2 * MINUTE);
  expect(await standing(id)).toBe("unstaking claimable claim");
  await rig.advance(id);
  expect(await standing(id)).toBe("unstaking redeemable redeem");
  await rig.advance(id);
  expect(await standing(id)).toBe("completed paid");

  const afterSystemFee = valueXrp - (valueXrp * 2n) / 10_000n;
  const received = afterSystemFee - (afterSystemFee * 18n) / 10_000n;
  expect((await rig.server.position(id)).receivedXrp).toBe(received);
  expect(rig.balance).toBe(1_000_000_000n - 100_000_000n - 4n * 300_000n - 5n * 10n + received);
});

test("a loss shows while earning and while waiting", async () => {
  const id = await rig.stake(100);
  world.bridge.lose(10n);
  world.settle();
  await rig.advance(id);
  world.bridge.lose(10n);
  world.settle();
  expect(Number((await rig.server.position(id)).valueXrp)).toBeCloseTo(80_757_000, -1);
  expect(Number((await rig.overview()).apy)).toBeLessThan(0);
});

test("two positions that leave in one period take one claim and one payout, split to the drop", async () => {
  const ids = [await rig.stake(100), await rig.stake(33.333333), await rig.stake(50)];
  await rig.advance(ids[1]);
  await rig.advance(ids[0]);
  world.skip(61 * DAY);
  await rig.advance(ids[0]);
  const before = rig.balance;
  await rig.advance(ids[1]);
  expect(await Promise.all(ids.map(standing))).toEqual([
    "completed paid",
    "completed paid",
    "active earning request",
  ]);
  const [first, second] = (await rig.overview()).positions;
  expect(first.receivedXrp + second.receivedXrp).toBe(rig.balance - before + 300_010n);
});

describe("a deposit that does not run", () => {
  test("stalls after 30 minutes, blocks other steps, and comes home by recovery", async () => {
    const other = await rig.stake(50);
    const id = await rig.stake(100, { vaultFull: true });
    expect(await standing(id)).toBe("pending bridging");
    world.skip(31 * MINUTE);
    expect([await standing(id), await standing(other)]).toEqual([
      "pending stalled recover",
      "active earning",
    ]);
    await rig.advance(id);
    expect(await standing(id)).toBe("failed idle redeem");
    await rig.advance(id);
    expect(await standing(id)).toBe("failed refunded");
    expect((await rig.server.position(id)).receivedXrp).toBe(99_500_636n);
  });

  test("still runs if the vault has room again days later", async () => {
    const id = await rig.stake(100, { vaultFull: true });
    world.skip(9 * DAY);
    faults.vaultFull = false;
    world.skip(3 * DAY);
    expect(await standing(id)).toBe("active earning request");
  });

  test("is active if it ran just ahead of its recovery", async () => {
    const id = await rig.stake(100, { executorsIdle: true });
    world.skip(HOUR);
    await rig.advance(id);
    expect(await standing(id)).toBe("pending recovering");
    faults.executorsIdle = false;
    world.settle();
    expect(await standing(id)).toBe("active earning request");
  });

  test("keeps its deadline while no one sends it again, and is still followed afterwards", async () => {
    const id = await rig.stake(100, { vaultFull: true, noRetries: true });
    world.skip(HOUR);
    await rig.advance(id);
    expect(await standing(id)).toBe("failed releasing");
    world.skip(HOUR);
    const { stage, recoverBy, requestedAt } = await rig.server.position(id);
    expect([stage, recoverBy]).toEqual(["stranded", requestedAt + 14 * DAY]);
    world.skip(14 * DAY);
    expect(await standing(id)).toBe("failed expired");
    faults.noRetries = false;
    world.settle();
    expect(await standing(id)).toBe("failed idle redeem");
  });

  test("is delayed, not stalled, under the rate limit", async () => {
    const id = await rig.stake(100, { rateLimited: true });
    world.skip(HOUR);
    expect(await standing(id)).toBe("pending delayed");
    world.skip(2 * HOUR);
    expect(await standing(id)).toBe("active earning request");
  });

  test("is recoverable when another step takes its nonce", async () => {
    const id = await rig.stake(100, { vaultFull: true });
    byAnotherApp({ step: "approve", amount: 1n });
    expect(await standing(id)).toBe("failed recoverable recover");
    await rig.advance(id);
    expect(await standing(id)).toBe("failed idle redeem");
  });

  test("is rejected when the ledger refuses it", async () => {
    byAnotherApp({ step: "deposit", amount: 1n }, 5_000_000_000n);
    expect((await rig.overview()).positions).toMatchObject([
      { status: "failed", stage: "rejected", valueXrp: 0n },
    ]);
  });
});

test("each stalled unstake step can be signed again, and runs once", async () => {
  const id = await rig.stake(100);
  for (const [step, moving] of [
    ["request", "requesting"],
    ["claim", "claiming"],
    ["redeem", "paying"],
  ]) {
    faults.executorsIdle = true;
    await rig.advance(id);
    expect(await standing(id)).toBe(`unstaking ${moving}`);
    world.skip(HOUR);
    expect(await standing(id)).toBe(`unstaking stalled ${step}`);
    await rig.advance(id);
    faults.executorsIdle = false;
    world.skip(61 * DAY);
  }
  expect([await standing(id), world.onFlare(rig.address).nonce]).toEqual(["completed paid", 5n]);
});

describe("a payout", () => {
  test("is paying, then late, then paid; a forged one changes nothing", async () => {
    const id = await readyToSendBack();
    faults.agentsLate = true;
    await rig.advance(id);
    for (const requestId of [1_000n, 5n]) {
      world.ledger.arrange({
        ...xrpPayment(FRIEND.address, rig.address, 1),
        Memos: [{ Memo: { MemoData: encodePayoutMemo(requestId) } }],
      });
    }
    expect(await standing(id)).toBe("unstaking paying");
    world.skip(HOUR);
    expect(await rig.server.position(id)).toMatchObject({ stage: "late", payouts: [] });
    faults.agentsLate = false;
    world.settle();
    expect(await rig.server.position(id)).toMatchObject({ stage: "paid", payouts: { length: 1 } });
  });

  test("that the queue could take only half of offers the rest again", async () => {
    const id = await readyToSendBack();
    faults.shortQueue = true;
    await rig.advance(id);
    expect(await standing(id)).toBe("unstaking partial redeem");
    faults.shortQueue = false;
    await rig.advance(id);
    expect(await standing(id)).toBe("completed paid");
    expect(Number((await rig.server.position(id)).receivedXrp)).toBeCloseTo(99_500_636, -1);
  });

  test.each([
    ["agentsDefault", 0],
    ["oneAgentDefaults", 1],
  ])("with %s is defaulted, with %i payouts", async (fault, count) => {
    const id = await readyToSendBack(12);
    faults[fault] = true;
    await rig.advance(id);
    expect(await standing(id)).toBe("unstaking paying");
    world.skip(HOUR);
    expect(await standing(id)).toBe("failed defaulted");
    expect((await rig.server.position(id)).payouts).toHaveLength(count);
  });

  test("that the wallet turned away is blocked", async () => {
    const id = await readyToSendBack();
    await rig.pay(positionPlan(rig.app, id), () => rig.setFlag(rig.address, Flag.asfRequireDest));
    expect(await standing(id)).toBe("failed blocked");
  });

  test("below the bridge's minimum is topped up by its own payment, which is never offered twice", async () => {
    const id = await rig.stake(10.3);
    world.bridge.lose(70n);
    world.settle();
    await rig.advance(id);
    world.skip(61 * DAY);
    await rig.advance(id);
    faults.executorsIdle = true;
    await rig.advance(id);
    world.skip(HOUR);
    expect(await standing(id)).toBe("unstaking stalled");
    expect((await rig.overview()).strays).toMatchObject([{ kind: "payout" }]);
    faults.executorsIdle = false;
    world.settle();
    expect([await standing(id), world.onFlare(rig.address).fxrp]).toEqual(["completed paid", 0n]);
  });
});

describe("outside changes", () => {
  test("shares from a stranger neither hide a deposit nor join it", async () => {
    const id = await rig.stake(100, { executorsIdle: true });
    for (let gifts = 0; gifts < 3; gifts++) changeShares(2_000_000n);
    faults.executorsIdle = false;
    world.skip(HOUR);
    expect(await standing(id)).toBe("active earning request");
    expect((await rig.overview()).strays).toMatchObject([
      { kind: "shares", nextAction: { shares: 6_000_000n } },
    ]);
  });

  test("shares taken by another app come off the oldest position", async () => {
    const ids = [await rig.stake(20), await rig.stake(100)];
    changeShares(-50_000_000n);
    expect(await standing(ids[0])).toBe("completed elsewhere");
    await rig.advance(ids[1]);
    expect([await standing(ids[1]), world.onFlare(rig.address).shares]).toEqual([
      "unstaking waiting",
      0n,
    ]);
  });
});

describe("with a node that is down or lacks history", () => {
  const forgetful = (since) => async (request) => {
    const reply = await rig.transport(request);
    const { result } = reply.data;
    if (result.transactions)
      result.transactions = result.transactions.filter((entry) => entry.ledger_index > since);
    return reply;
  };

  test("the status is unavailable, never failed", async () => {
    const id = await rig.stake(100);
    const stale = (call) =>
      answerFlare(
        world.bridge,
        call.params?.[0] === "latest" ? { ...call, params: ["0x1"] } : call,
      );
    for (const nodes of [{ ledger: forgetful(Infinity) }, { flare: stale }]) {
      await expect(stakingServer(world, nodes).position(id)).rejects.toMatchObject({
        code: "unavailable",
      });
    }
    await expect(rig.server.position("A".repeat(64))).rejects.toMatchObject({
      code: "unavailable",
    });
  });

  test("a Flare node that falls a few blocks back does not empty a position", async () => {
    const before = `0x${world.bridge.chain.head.toString(16)}`;
    const id = await rig.stake(100);
    let latest = "latest";
    const flare = (call) =>
      answerFlare(
        world.bridge,
        call.params?.[0] === "latest" ? { ...call, params: [latest] } : call,
      );
    rig.server = stakingServer(world, { flare });
    await rig.overview();
    latest = before;
    world.settle();
    expect(await rig.standing(id)).toBe("active earning request");
  });

  test("shares with no known deposit are still brought home", async () => {
    await rig.stake(100);
    rig.server = stakingServer(world, { ledger: forgetful(world.ledger.validatedIndex) });
    const before = rig.balance;
    let value;
    for (const kind of ["shares", "withdrawal", "idle"]) {
      const { positions, strays } = await rig.overview();
      expect([positions, strays]).toMatchObject([[], [{ kind }]]);
      value = strays[0].valueXrp;
      await rig.pay(strayPlan(rig.app, strays[0]));
      world.skip(61 * DAY);
    }
    expect(rig.balance - before).toBe(paidOut(value, FEES) - 3n * 300_010n);
    expect((await rig.overview()).strays).toEqual([]);
  });
});
