import { AccountSetAsfFlags as Flag } from "xrpl";
import { draftStage } from "@/lib/staking/drafts";
import { approvalPlan, depositPlan, positionPlan, remedyPlan } from "@/lib/staking/plans";
import { toDrops } from "@shared/amounts";
import { decodeMemo } from "@shared/staking/memo";
import { PINS } from "@shared/staking/pins";
import { DAY, HOUR } from "@shared/time";
import { personalAccountOf } from "../../dev/bridge/chain";
import { FRIEND } from "../../dev/logins";
import { stake } from "../../dev/world/demo";
import { Rig } from "../support/rig";
import { valueOf } from "../support/wallets";

const THIEF = personalAccountOf("thief");

let rig;
beforeEach(async () => {
  rig = await Rig.start(1_000);
});
const approve = (xrp = 100) => approvalPlan(rig.app, toDrops(xrp));
const deposit = (xrp = 100) => depositPlan(rig.app, toDrops(xrp));
const lie = (change) => (rig.tamper = (overview) => ({ ...overview, ...change(overview) }));

test("the phone builds a plain payment to the pinned address", async () => {
  const { Memos, ...tx } = valueOf(await rig.prepare(approve())).tx;
  expect(tx).toEqual({
    TransactionType: "Payment",
    Account: rig.address,
    Destination: PINS.main.coreVault,
    Amount: "300000",
    Fee: "10",
  });
  expect(decodeMemo(Memos[0].Memo.MemoData, PINS.main, rig.address).instruction).toEqual({
    step: "approve",
    nonce: 0n,
    amount: 99_700_000n,
  });
});

test.each([
  ["another destination", () => ({ destination: FRIEND.address }), "bridge-mismatch"],
  ["another memo format", () => ({ memoFormat: "fsa-ff-v2" }), "bridge-mismatch"],
  ["another chain", () => ({ chainId: 114 }), "bridge-mismatch"],
  ...Object.keys(PINS.main.contracts).map((name) => [
    `another ${name}`,
    ({ contracts }) => ({ contracts: { ...contracts, [name]: THIEF } }),
    "bridge-mismatch",
  ]),
  ...Object.entries({
    executorFee: 1_000_001n,
    minMintFee: 1_000_001n,
    mintBips: 101,
    agentBips: 101,
    systemBips: 101,
    minRedemption: 50_000_001n,
  }).map(([name, value]) => [
    `too high a ${name}`,
    ({ fees }) => ({ fees: { ...fees, [name]: value } }),
    "bridge-fees",
  ]),
  ["another account on Flare", () => ({ personalAccount: THIEF }), "flare-account-changed"],
  ["a state from before our last step", () => ({ ledgerIndex: 3 }), "catching-up"],
])("with a server that gives %s, nothing is signed", async (_name, change, refusal) => {
  const id = await rig.stake(100);
  await rig.pay(approve());
  lie(change);
  for (const plan of [approve(), deposit(), positionPlan(rig.app, id), remedyPlan(rig.app)]) {
    expect(await rig.refusalOf(plan)).toBe(refusal);
  }
});

test("a server cannot make us recover someone else's deposit", async () => {
  rig.world.fund(FRIEND.address, 500);
  stake(rig.world, FRIEND.address, 100);
  const { positions } = await rig.server.overview(FRIEND.address);
  lie(() => ({ positions }));
  rig.app.backend.unstake = async () => ({ nextAction: { step: "recover" } });
  expect(await rig.refusalOf(positionPlan(rig.app, positions[0].id))).toBe("not-our-deposit");
});

test("a stake lies between the bridge's minimum and a Max that keeps seven steps and their fees", async () => {
  const refusals = await Promise.all(
    ["10.299999", "10.3", "996.89992", "996.899921"].map((xrp) => rig.refusalOf(approve(xrp))),
  );
  expect(refusals).toEqual(["below-minimum-stake", undefined, undefined, "above-stakeable"]);
  const id = await rig.stake("996.89992");
  expect(rig.balance).toBe(1_000_000n + 6n * 300_010n);
  expect(await rig.standing(id)).toBe("active earning request");
});

test.each(["bridgePaused", "vaultFull"])("%s stops both signatures", async (fault) => {
  await rig.pay(approve());
  rig.world.faults[fault] = true;
  rig.world.settle();
  expect([await rig.refusalOf(approve()), await rig.refusalOf(deposit())]).toEqual([
    "bridge-blocked",
    "bridge-blocked",
  ]);
});

test.each([Flag.asfRequireDest, Flag.asfDepositAuth, Flag.asfDisallowXRP])(
  "account flag %i stops staking and the last step",
  async (flag) => {
    const id = await rig.stake(100);
    rig.setFlag(rig.address, flag);
    expect(await rig.refusalOf(approve())).toBe("payout-blocked");
    await rig.advance(id);
    rig.world.skip(61 * DAY);
    await rig.advance(id);
    expect(await rig.refusalOf(positionPlan(rig.app, id))).toBe("payout-blocked");
  },
);

test("the deposit is offered only once its approval has run, and only once", async () => {
  const stage = async () => {
    await rig.launch();
    return draftStage(
      rig.app.stakeDrafts.data[rig.address],
      await rig.overview(),
      rig.app.outbox.record.data,
      PINS.main,
    );
  };
  expect(await rig.refusalOf(deposit())).toBe("approval-needed");
  await rig.prepare(approve());
  expect(await stage()).toBeUndefined();

  rig.world.faults.executorsIdle = true;
  await rig.pay(approve());
  expect([
    await stage(),
    await rig.refusalOf(deposit()),
    await rig.refusalOf(remedyPlan(rig.app)),
  ]).toEqual(["approving", "step-pending", "nothing-to-sign"]);

  rig.world.skip(HOUR);
  expect(await stage()).toBe("stalled");
  await rig.pay(remedyPlan(rig.app), () => (rig.world.faults.executorsIdle = false));
  expect([await stage(), await rig.refusalOf(deposit(101))]).toEqual(["ready", "approval-needed"]);

  await rig.pay(deposit());
  expect([await stage(), await rig.refusalOf(deposit())]).toEqual([undefined, "approval-needed"]);
});

test("if an old, smaller approval runs in place of the new one, the draft asks for another", async () => {
  rig.world.faults.executorsIdle = true;
  await rig.pay(approve(20));
  rig.world.bridge.waiting[0].proven = true;
  rig.world.skip(15 * DAY);
  await rig.pay(approve(100), () => (rig.world.faults.executorsIdle = false));
  expect(
    draftStage(rig.app.stakeDrafts.data[rig.address], await rig.overview(), [], PINS.main),
  ).toBe("outdated");
});

test("an approval that no one ran within 14 days ends its draft", async () => {
  rig.world.faults.executorsIdle = true;
  await rig.pay(approve());
  rig.world.skip(15 * DAY);
  expect(
    draftStage(
      rig.app.stakeDrafts.data[rig.address],
      await rig.overview(),
      rig.app.outbox.record.data,
      PINS.main,
    ),
  ).toBeUndefined();
});
