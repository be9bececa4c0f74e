import { getAddress, type Address, type Hex } from "viem";
import type { BridgeFees } from "@shared/api/staking";
import { PINS } from "@shared/staking/pins";
import { DAY, toSeconds } from "@shared/time";
import { digest } from "../digest";

export const { contracts: CONTRACTS, coreVault: CORE_VAULT, chainId: CHAIN_ID } = PINS.main;
export const PERIOD_SECONDS = toSeconds(30 * DAY);
const BLOCK_SECONDS = 1.1;

export const FEES: BridgeFees = {
  mintBips: 10,
  minMintFee: 100_000n,
  executorFee: 200_000n,
  systemBips: 2,
  agentBips: 18,
  minRedemption: 5_000_000n,
};

export interface Holder {
  nonce: bigint;
  fxrp: bigint;
  allowance: bigint;
  shares: bigint;
  withdrawals: Map<bigint, { amount: bigint; claimed: boolean }>;
}

export enum RequestStatus {
  Active = 0,
  Defaulted = 1,
  Paid = 2,
  Blocked = 4,
}

export interface RedemptionRequest {
  id: bigint;
  status: RequestStatus;
  redeemer: Address;
  paymentAddress: string;
  value: bigint;
  fee: bigint;
  seconds: number;
  /** This agent will never pay. */
  doomed: boolean;
}

export interface ChainState {
  holders: Map<Address, Holder>;
  vault: { assets: bigint; supply: bigint };
  used: Set<string>;
  /** Payments that may mint without running their calls, as `account hash`. */
  released: Set<string>;
  requests: Map<bigint, RedemptionRequest>;
}

export interface EventLog {
  address: Address;
  topics: Hex[];
  data: Hex;
}

export class Revert extends Error {}

export function personalAccountOf(address: string): Address {
  return getAddress(`0x${digest(address).slice(0, 40).toLowerCase()}`);
}

export function holderIn(state: ChainState, account: Address): Holder {
  const blank = { nonce: 0n, fxrp: 0n, allowance: 0n, shares: 0n, withdrawals: new Map() };
  return state.holders.get(account) ?? blank;
}

/** Blocks follow from the clock. Each transaction keeps the state after it, for reading the past. */
export class Chain {
  readonly genesisSeconds: number;
  readonly transactions: { hash: Hex; block: number; logs: EventLog[]; state: ChainState }[] = [];
  private readonly genesis: ChainState = {
    holders: new Map(),
    vault: { assets: 5_000_000_000_000n, supply: 5_000_000_000_000n },
    used: new Set(),
    released: new Set(),
    requests: new Map(),
  };

  constructor(readonly now: () => number) {
    this.genesisSeconds = toSeconds(now() - 80 * DAY);
  }

  get head(): number {
    return this.blockAt(toSeconds(this.now()));
  }

  /** The state after every transaction so far, including any in the block to come. */
  get pending(): ChainState {
    return this.stateAt(Infinity);
  }

  secondsOf(block: number): number {
    return this.genesisSeconds + Math.floor(block * BLOCK_SECONDS);
  }

  /** The last block at or before a time. */
  blockAt(seconds: number): number {
    const block = Math.ceil((seconds - this.genesisSeconds) / BLOCK_SECONDS);
    return this.secondsOf(block) > seconds ? block - 1 : block;
  }

  periodAt(seconds: number): bigint {
    return BigInt(Math.floor((seconds - this.genesisSeconds) / PERIOD_SECONDS));
  }

  stateAt(block: number): ChainState {
    return this.transactions.findLast((one) => one.block <= block)?.state ?? this.genesis;
  }

  /** All or nothing: false if `work` reverts. */
  transact(
    work: (state: ChainState, seconds: number) => EventLog[],
    block = this.head + 1,
  ): boolean {
    const mined = Math.max(block, this.transactions.at(-1)?.block ?? 0);
    const state = structuredClone(this.pending);
    try {
      const logs = work(state, this.secondsOf(mined));
      const hash: Hex = `0x${digest(`flare ${this.transactions.length}`).toLowerCase()}`;
      this.transactions.push({ hash, block: mined, logs, state });
      return true;
    } catch (error) {
      if (error instanceof Revert) return false;
      throw error;
    }
  }
}
