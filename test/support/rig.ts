import { custom } from "viem";
import * as z from "zod/mini";
import { sendPlan } from "@/lib/payments/send";
import { createServices } from "@/lib/services";
import { approvalPlan, depositPlan, positionPlan } from "@/lib/staking/plans";
import { toDrops } from "@shared/amounts";
import { overviewBody, unstakeBody } from "@shared/api/staking";
import { XRP } from "@shared/assets";
import { LedgerClient } from "@shared/ledger/client";
import { answerFlare } from "../../dev/bridge/rpc";
import { memoryPorts } from "../../dev/device/memory";
import { BOB, DEMO, FRIEND } from "../../dev/logins";
import { directTransport } from "../../dev/world/serve";
import { World } from "../../dev/world/world";
import { connectFlare } from "../../server/staking/flare";
import { Staking } from "../../server/staking/staking";
import { deviceWith, valueOf } from "./wallets";

/** A world in which time passes only when a test says so. */
export const stillWorld = () => new World(() => Date.UTC(2027, 0, 7, 12));

export function stakingServer(
  world,
  { ledger = directTransport(world), flare = (call) => answerFlare(world.bridge, call) } = {},
) {
  const request = async (call) => {
    const { result, error } = flare(call);
    if (error) throw error;
    return result;
  };
  return new Staking(
    new LedgerClient(ledger, "main"),
    connectFlare(custom({ request }, { retryCount: 0 }), "main"),
    world.now,
  );
}

const overWire = (body, value) => body.parse(JSON.parse(JSON.stringify(z.encode(body, value))));

/** The app's core and the staking backend against the stand-ins, with no sockets and no screens. */
export class Rig {
  address = BOB.address;
  passcode = DEMO.passcode;
  world = stillWorld();
  server = stakingServer(this.world);
  transport = directTransport(this.world);
  beforeWrite = () => {};
  /** Lets a test play a lying server. */
  tamper = (overview) => overview;

  static async start(xrp = 1_000) {
    const rig = new Rig();
    rig.world.fund(FRIEND.address, 50);
    if (xrp) rig.world.fund(rig.address, xrp);
    rig.device = await deviceWith([BOB]);
    await rig.launch();
    return rig;
  }

  /** Whatever the previous run of the app still tries to write or send now fails. */
  kill() {
    this.run = undefined;
  }

  async launch() {
    const run = (this.run = {});
    const whileAlive = (act) => (argument) => {
      if (this.run !== run) throw new Error("The app was killed");
      return act(argument);
    };
    const ports = memoryPorts(
      this.device,
      whileAlive((key) => this.beforeWrite(key)),
    );
    const clock = { now: () => this.world.now() + (this.clockError ?? 0), uptime: this.world.now };
    const send = whileAlive((request) => this.transport(request));
    this.app = {
      ...createServices({ ...ports, clock }, async (request) => send(request)),
      clock,
      backend: {
        overview: async (address) =>
          this.tamper(overWire(overviewBody, await this.server.overview(address))),
        unstake: async (id) => overWire(unstakeBody, await this.server.unstake(id)),
      },
    };
    await this.app.session.start();
  }

  async openVault() {
    return valueOf(await this.app.vault.openWithPasscode(this.passcode));
  }

  sendPlan({ to = FRIEND.address, tag, value = "5", asset = XRP, ...background } = {}) {
    const known = { trails: this.app.trails, contacts: [], ownAddresses: [], neededForStakes: 0n };
    return sendPlan({ to, tag, amount: { asset, value } }, { ...known, ...background });
  }

  prepare(plan) {
    return this.app.payments.prepare(this.address, plan);
  }

  async refusalOf(plan) {
    return (await this.prepare(plan)).problem?.kind;
  }

  async warningsOf(plan) {
    return valueOf(await this.prepare(plan)).warnings.map(({ kind }) => kind);
  }

  async confirm(prepared) {
    const outcome = await this.app.payments.send(prepared, await this.openVault());
    await new Promise(setImmediate);
    return outcome;
  }

  /** Signs a plan, and returns its outbox entry once the ledger has closed. */
  async pay(plan, beforeClose = () => {}) {
    const { sent } = valueOf(await this.confirm(valueOf(await this.prepare(plan))));
    beforeClose();
    this.world.settle();
    await this.app.outbox.settle();
    return this.entry(sent);
  }

  entry(hash = this.app.outbox.record.data[0]?.hash) {
    return this.app.outbox.record.data.find((entry) => entry.hash === hash);
  }

  get balance() {
    return this.world.balanceOf(this.address);
  }

  setFlag(Account, SetFlag) {
    this.world.ledger.arrange({ TransactionType: "AccountSet", Account, SetFlag });
  }

  /** Returns the position's id. `faults` strike after the deposit is signed. */
  async stake(xrp, faults = {}) {
    await this.pay(approvalPlan(this.app, toDrops(xrp)));
    const deposit = await this.pay(depositPlan(this.app, toDrops(xrp)), () =>
      Object.assign(this.world.faults, faults),
    );
    return deposit.hash;
  }

  advance(id) {
    return this.pay(positionPlan(this.app, id));
  }

  overview() {
    return this.server.overview(this.address);
  }

  async standing(id) {
    const { status, stage, nextAction } = await this.server.position(id);
    return [status, stage, nextAction?.step].filter(Boolean).join(" ");
  }
}
