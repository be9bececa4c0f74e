import { createHash } from "node:crypto";
import { isInFlight } from "@/lib/payments/outboxEntry";
import { directTransport } from "../../dev/world/serve";
import { Rig } from "../support/rig";

const LOST = new Error("lost");
const INJECTED = /killed|^lost$/;

/** A rig whose network, storage and clock go wrong as its seed dictates. */
export class Chaos {
  /** Requests and replies that are still on their way. */
  late = [];
  calm = false;

  static async start(seed, xrp) {
    return new Chaos(seed, await Rig.start(xrp));
  }

  constructor(seed, rig) {
    let draws = 0;
    this.random = () =>
      createHash("sha1").update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
    this.rig = rig;
    rig.beforeWrite = () => this.maybeKill(0.04);
    rig.transport = (request) => this.carry(request);
  }

  chance(odds) {
    return !this.calm && this.random() < odds;
  }

  pick(choices) {
    return choices[Math.floor(this.random() * choices.length)];
  }

  maybeKill(odds) {
    if (!this.chance(odds)) return;
    this.rig.kill();
    throw new Error("killed");
  }

  async carry(request) {
    const odds = request.method === "submit" ? 0.12 : 0.01;
    const deliver = () =>
      directTransport(this.rig.world, { lag: this.chance(0.1) ? this.pick([1, 2, 5, 30]) : 0 })(
        request,
      );
    if (this.chance(odds)) throw LOST;
    if (this.chance(odds)) return { status: 503, data: "Server is overloaded" };
    if (this.chance(odds)) {
      this.late.push(deliver);
      throw LOST;
    }
    const reply = await deliver();
    this.maybeKill(odds);
    if (this.chance(odds)) throw LOST;
    if (request.method === "submit" && this.chance(odds))
      await new Promise((arrive) => this.late.push(arrive));
    return reply;
  }

  /** Lets app code run as far as it can. A call that waits on a late reply is left waiting. */
  async attempt(work) {
    let [result, done, failure] = [];
    work()
      .then(
        (value) => (result = value),
        (error) => (failure = error),
      )
      .finally(() => (done = true));
    for (let turns = 0; !done && turns < 20; turns++) await new Promise(setImmediate);
    await new Promise(setImmediate);
    if (failure && !INJECTED.test(failure.message)) throw failure;
    while (!this.rig.run) await this.relaunch();
    return result;
  }

  async relaunch() {
    await this.rig.launch();
    await this.rig.app.vault.sweep();
  }

  /** As a user would: review, confirm, and review again if the figures changed. */
  sign(planFor) {
    const { rig } = this;
    return this.attempt(async () => {
      const prepared = await rig.prepare(planFor());
      if (!prepared.ok) return;
      if (this.chance(0.1)) rig.world.ledger.openFee = this.pick([10n, 7_200n, 50_000n]);
      const { changed } = (await rig.confirm(prepared.value)).value ?? {};
      if (changed) await rig.confirm(changed);
    });
  }

  async passTime() {
    const { rig } = this;
    for (let ledgers = this.pick([1, 1, 1, 2, 12, 25]); ledgers > 0; ledgers--) {
      rig.world.clockOffset += 4_000;
      rig.world.tick();
    }
    if (this.chance(0.3)) await this.late.shift()?.();
    if (this.chance(0.15)) rig.world.ledger.openFee = this.pick([10n, 10n, 7_200n, 3_000_000n]);
    if (this.chance(0.1)) rig.clockError = this.pick([-4e10, 0, 9e9]);
    if (this.chance(0.1)) await this.relaunch();
    await this.attempt(() => rig.app.outbox.settle());
  }

  /** A kill during a right guess still counts it, so even the owner can be made to wait. */
  async waitOutLockout() {
    const { world, app } = this.rig;
    world.clockOffset += (await app.vault.standing()).wait;
    world.tick();
  }

  /** Ends the faults, lets everything late arrive, and waits for every payment to end. */
  async subside() {
    const { rig } = this;
    this.calm = true;
    rig.world.ledger.openFee = 10n;
    for (const arrive of this.late.splice(0)) await arrive();
    await this.relaunch();
    for (let rounds = 0; rounds < 2 || rig.app.outbox.record.data.some(isInFlight); rounds++) {
      if (rounds > 30) throw new Error("A payment never settled");
      await this.passTime();
    }
  }

  /** Every result that the app reports must be the ledger's own. */
  checkVerdicts() {
    for (const { hash, status } of this.rig.app.outbox.record.data) {
      if (status !== "validated" && status !== "failed") continue;
      const succeeded =
        this.rig.world.ledger.seen.get(hash)?.meta?.TransactionResult === "tesSUCCESS";
      if (succeeded !== (status === "validated")) throw new Error(`A false "${status}"`);
    }
  }
}
