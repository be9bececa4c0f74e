import type { Log } from "viem";
import type { BridgePayment } from "@shared/staking/payments";
import { toSeconds } from "@shared/time";
import { controllerAbi } from "./abi";
import type { AccountView } from "./account";
import { blocksAround, firstReached, type BlockTime } from "./search";

// Nodes cannot search logs by hash over any useful range. But a step that ran changed a balance
// whose history can be read, so we find the change first and then ask for that moment's logs.

export interface Execution {
  logs: Log[];
  balanceBefore: bigint;
}

interface BalanceHistory {
  start: number;
  /** Later points, rising, at which a change would show before anything could undo it. */
  marks: number[];
  balanceAt(point: number): Promise<bigint>;
  blocksAt(point: number): Promise<[from: number, to: number]>;
}

/** Each transfer from a stranger is a change that leads nowhere. */
const MAX_CHANGES = 12;
/**
 * In seconds or blocks after a payment. The first is past the rounding of a ledger's close time,
 * which can hide the step before; most steps have run by the second.
 */
const EARLY_MARKS = [16, 256];
const LATER_MARKS = 8;

async function blockTime({ flare }: AccountView, block: number): Promise<BlockTime> {
  const { timestamp } = await flare.client.getBlock({ blockNumber: BigInt(block) });
  return { block, seconds: Number(timestamp) };
}

function blocksOfSecond(view: AccountView, seconds: number): Promise<[number, number]> {
  const { head } = view;
  const timeOf = (block: number): Promise<BlockTime> => blockTime(view, block);
  const newest = { block: Number(head.at.blockNumber), seconds: head.seconds };
  const stepBack = async (blocks: number): Promise<BlockTime> => {
    const found = await timeOf(Math.max(0, newest.block - blocks));
    return found.seconds < seconds || found.block === 0 ? found : stepBack(blocks * 2);
  };
  return stepBack(Math.max(0, head.seconds - seconds) + 2).then((oldest) =>
    blocksAround(seconds, oldest, newest, timeOf),
  );
}

async function findExecution(
  { flare, account }: AccountView,
  hash: string,
  history: BalanceHistory,
): Promise<Execution | undefined> {
  let from = history.start;
  for (let changes = 0; changes < MAX_CHANGES; changes++) {
    const points = [from, ...history.marks.filter((mark) => mark > from)];
    const balances = await Promise.all(points.map(history.balanceAt));
    const [balanceBefore = 0n] = balances;
    const index = balances.findIndex((balance) => balance !== balanceBefore);
    const [low, high] = [points[index - 1], points[index]];
    if (low === undefined || high === undefined) return undefined;

    from = await firstReached(
      low,
      high,
      async (at) => (await history.balanceAt(at)) !== balanceBefore,
    );
    const [fromBlock, toBlock] = await history.blocksAt(from);
    const [event] = await flare.client.getContractEvents({
      address: flare.pins.contracts.controller,
      abi: controllerAbi,
      eventName: "DirectMintingExecuted",
      args: { personalAccount: account, transactionId: `0x${hash.toLowerCase()}` },
      fromBlock: BigInt(fromBlock),
      toBlock: BigInt(toBlock),
    });
    if (!event) continue;
    const { logs } = await flare.client.getTransactionReceipt({ hash: event.transactionHash });
    return { logs, balanceBefore };
  }
  return undefined;
}

function marksBetween(start: number, end: number, signings: number[]): number[] {
  const candidates = [...EARLY_MARKS.map((offset) => start + offset), ...signings];
  return [...candidates.filter((mark) => mark < end).sort((a, b) => a - b), end];
}

/** For a step that changed the account's vault shares. */
export function findByShares(
  view: AccountView,
  payment: BridgePayment,
  later: readonly BridgePayment[],
): Promise<Execution | undefined> {
  const start = toSeconds(payment.time);
  const signings = later.slice(0, LATER_MARKS).map(({ time }) => toSeconds(time));
  return findExecution(view, payment.hash, {
    start,
    marks: marksBetween(start, view.head.seconds, signings),
    balanceAt: (seconds) => view.flare.vault.balanceOfAt([view.account, seconds], view.head.at),
    blocksAt: (seconds) => blocksOfSecond(view, seconds),
  });
}

/** For a step that changed the account's FXRP, whose history is kept by block. */
export async function findByFxrp(
  view: AccountView,
  payment: BridgePayment,
  later: readonly BridgePayment[],
): Promise<Execution | undefined> {
  const [start = 0, ...signings] = await Promise.all(
    [payment, ...later.slice(0, 1)].map(async ({ time }) => {
      const seconds = toSeconds(time);
      const [from, to] = await blocksOfSecond(view, seconds);
      return firstReached(
        from - 1,
        to,
        async (block) => (await blockTime(view, block)).seconds >= seconds,
      );
    }),
  );
  return findExecution(view, payment.hash, {
    start,
    marks: marksBetween(start, Number(view.head.at.blockNumber), signings),
    balanceAt: (block) => view.flare.fxrp.balanceOfAt([view.account, BigInt(block)], view.head.at),
    blocksAt: async (block) => [block, block],
  });
}
