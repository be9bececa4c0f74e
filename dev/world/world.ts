import { randomUUID } from "node:crypto";
import { encodeAccountID, type Payment } from "xrpl";
import { toDrops } from "@shared/amounts";
import { stepFee } from "@shared/staking/fees";
import { encodeMemo, type Instruction } from "@shared/staking/memo";
import { PINS } from "@shared/staking/pins";
import { SECOND } from "@shared/time";
import { StandInBridge } from "../bridge/bridge";
import { CORE_VAULT, FEES, holderIn, personalAccountOf, type Holder } from "../bridge/chain";
import { digest } from "../digest";
import type { Faults } from "../faults";
import { GENESIS, StandInLedger } from "../ledger/ledger";

/** An address that nobody holds the key to, for a part in a scene. */
export function addressFor(name: string): string {
  return encodeAccountID(Buffer.from(digest(name), "hex").subarray(0, 20));
}

export function xrpPayment(from: string, to: string, xrp: string | number): Payment {
  return {
    TransactionType: "Payment",
    Account: from,
    Destination: to,
    Amount: String(toDrops(xrp)),
  };
}

/** The stand-in ledger and bridge on one clock, which can be put forward. */
export class World {
  readonly id = randomUUID();
  readonly faults: Faults = {};
  readonly now = (): number => this.realTime() + this.clockOffset;
  readonly ledger: StandInLedger;
  readonly bridge: StandInBridge;

  constructor(
    private readonly realTime: () => number = Date.now,
    public clockOffset = 0,
  ) {
    this.ledger = new StandInLedger(this.now);
    this.bridge = new StandInBridge(this.ledger, this.faults);
  }

  tick(): void {
    this.ledger.close();
    this.bridge.tick();
  }

  /** Lets a few seconds pass at a time, until a payment has crossed the bridge and come back. */
  settle(): void {
    for (let step = 0; step < 4; step++) {
      this.tick();
      this.clockOffset += 4 * SECOND;
    }
  }

  /** What was under way finishes first, as it would have long before the time is up. */
  skip(time: number): void {
    const target = this.clockOffset + time;
    this.settle();
    this.clockOffset = Math.max(this.clockOffset, target - 16 * SECOND);
    this.settle();
  }

  fund(address: string, xrp: string | number): void {
    this.ledger.arrange(xrpPayment(GENESIS, address, xrp));
  }

  balanceOf(address: string): bigint {
    const account = this.ledger.archive.at(this.ledger.validatedIndex).findAccount(address);
    return BigInt(account?.Balance ?? 0);
  }

  onFlare(address: string): Holder {
    return holderIn(this.bridge.chain.pending, personalAccountOf(address));
  }

  /** A staking step as another wallet app would build it. */
  bridgePayment(address: string, instruction: Instruction, drops = stepFee(FEES)): Payment {
    const personalAccount = personalAccountOf(address);
    const MemoData = encodeMemo(instruction, {
      pins: PINS.main,
      address,
      personalAccount,
      ...FEES,
    });
    return {
      ...xrpPayment(address, CORE_VAULT, 0),
      Amount: String(drops),
      Memos: [{ Memo: { MemoData } }],
    };
  }
}
