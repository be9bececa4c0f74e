import { draftStage } from "@/lib/staking/drafts";
import {
  approvalPlan,
  depositPlan,
  positionPlan,
  remedyPlan,
  strayPlan,
} from "@/lib/staking/plans";
import { hasEnded } from "@/lib/staking/position";
import { sum, toDrops } from "@shared/amounts";
import { bridged, minimumStake } from "@shared/staking/fees";
import { decodePayoutMemo } from "@shared/staking/memo";
import { PROOF_WINDOW } from "@shared/staking/readings";
import { shareValue } from "@shared/staking/vault";
import { DAY, HOUR } from "@shared/time";
import { FEES, RequestStatus } from "../../dev/bridge/chain";
import { stakingServer } from "../support/rig";
import { Chaos } from "./chaos";

const BRIDGE_FAULTS = [
  "bridgePaused",
  "vaultFull",
  "rateLimited",
  "executorsIdle",
  "noRetries",
  "shortQueue",
  "agentsLate",
  "oneAgentDefaults",
];
const ROUNDING = 100;

/** What the wallet truly has anywhere between the Core Vault and its own address. */
function trulyAway({ world, address }) {
  const { shares, fxrp, withdrawals } = world.onFlare(address);
  const { vault, requests } = world.bridge.chain.pending;
  return sum([
    fxrp,
    shareValue(shares, vault),
    ...[...withdrawals.values()].map(({ amount, claimed }) => (claimed ? 0n : amount)),
    ...[...requests.values()].map(({ status, value }) =>
      status === RequestStatus.Active ? value : 0n,
    ),
    // By the bridge's rules, a top-up that no one ran in time is lost. Deposits stay on the books.
    ...world.bridge.waiting
      .filter(({ drops, time }) => drops >= minimumStake(FEES) || world.now() < time + PROOF_WINDOW)
      .map(({ drops }) => bridged(drops, FEES)),
  ]);
}

async function checkMoney(rig) {
  const { positions, strays } = await rig.overview();
  const reported = sum([...positions, ...strays].map(({ valueXrp }) => valueXrp));
  const gap = Number(reported - trulyAway(rig));
  if (Math.abs(gap) > ROUNDING)
    throw new Error(
      `The positions are off by ${gap} drops: ${positions.map(({ stage }) => stage)}`,
    );

  const payouts = rig.world.ledger.histories
    .get(rig.address)
    .filter(({ tx }) => decodePayoutMemo(tx.Memos?.[0].Memo.MemoData ?? ""));
  const [received, arrived] = [
    sum(positions.map(({ receivedXrp }) => receivedXrp)),
    sum(payouts.map(({ tx }) => BigInt(tx.Amount))),
  ];
  if (received > arrived) throw new Error("A position reports XRP that never arrived");
}

/** All that the app offers its user to sign. */
async function offers(rig) {
  const overview = await rig.overview();
  const draft = rig.app.stakeDrafts.data[rig.address];
  const stage = draft && draftStage(draft, overview, rig.app.outbox.record.data, rig.app.pins);
  const draftPlan = { ready: depositPlan, outdated: approvalPlan }[stage];
  return [
    draftPlan && (() => draftPlan(rig.app, toDrops(draft.amountXrp))),
    overview.pendingStep?.remedy && (() => remedyPlan(rig.app)),
    ...overview.positions.map(
      ({ id, nextAction }) => nextAction && (() => positionPlan(rig.app, id)),
    ),
    ...overview.strays.map((stray) => stray.nextAction && (() => strayPlan(rig.app, stray))),
  ].filter(Boolean);
}

/** A holder stakes and unstakes while the bridge, the backend and the phone all misbehave. */
export async function simulateStaking(seed) {
  const chaos = await Chaos.start(seed, 5_000);
  const { rig } = chaos;
  const { world } = rig;
  const stages = new Set();

  for (let steps = 0; steps < 22; steps++) {
    const offered = await offers(rig);
    const stakeMore = () => approvalPlan(rig.app, toDrops(chaos.pick([10.3, 50, 50, 333.333333])));
    await chaos.sign(
      offered.length === 0 || chaos.chance(0.15)
        ? stakeMore
        : chaos.chance(0.5)
          ? offered[0]
          : chaos.pick(offered),
    );

    for (const fault of BRIDGE_FAULTS)
      world.faults[fault] = chaos.chance(world.faults[fault] ? 0.55 : 0.07);
    if (chaos.chance(0.08)) world.bridge.lose(chaos.pick([1n, 60n]));
    if (chaos.chance(0.15)) rig.server = stakingServer(world);
    await chaos.passTime();
    world.skip(chaos.pick([0, 0, HOUR, 3 * HOUR, 15 * DAY, 45 * DAY]));
    await chaos.attempt(() => rig.app.outbox.settle());
    await chaos.waitOutLockout();
    world.skip(0);

    chaos.checkVerdicts();
    await checkMoney(rig);
    for (const { stage } of (await rig.overview()).positions) stages.add(stage);
  }

  for (const fault of BRIDGE_FAULTS) world.faults[fault] = false;
  await chaos.subside();
  for (let steps = 0; ; steps++) {
    world.skip(61 * DAY);
    await rig.app.outbox.settle();
    const [next] = await offers(rig);
    if (!next) break;
    if (steps > 40) throw new Error("The offered steps never lead home");
    await chaos.sign(next);
  }

  await checkMoney(rig);
  const { positions } = await rig.overview();
  // A deposit that no one proved within 14 days is lost by the bridge's rules, and reported as such.
  const lost = positions.filter(({ stage }) => stage === "expired");
  expect(positions.filter((position) => !hasEnded(position))).toEqual(lost);
  expect(trulyAway(rig)).toBe(sum(lost.map(({ valueXrp }) => valueXrp)));
  expect(positions.map(({ stage }) => stage)).not.toContain("elsewhere");
  return [...stages, ...positions.map(({ stage }) => stage)];
}
