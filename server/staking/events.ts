import { parseEventLogs, type Address, type Log } from "viem";
import { sum, type Drops } from "@shared/amounts";
import { sameFlareAddress, type BridgePins } from "@shared/staking/pins";
import type { Outcome } from "@shared/staking/readings";
import { assetManagerAbi, vaultAbi } from "./abi";
import type { Execution } from "./receipts";

const from = (contract: Address, logs: Log[]): Log[] =>
  logs.filter(({ address }) => sameFlareAddress(address, contract));

/** What a receipt says that the vault did for `account`. */
export function vaultOutcome(
  { logs, balanceBefore: sharesBefore }: Execution,
  account: Address,
  pins: BridgePins,
): Outcome | undefined {
  const event = parseEventLogs({ abi: vaultAbi, logs: from(pins.contracts.vault, logs) }).find(
    ({ args }) => sameFlareAddress(args.owner, account),
  );
  if (!event) return undefined;
  return event.eventName === "Deposit"
    ? { kind: "deposited", shares: event.args.shares, sharesBefore }
    : { kind: "requested", period: event.args.period, assets: event.args.assets, sharesBefore };
}

export interface RedemptionReceipt {
  requestIds: bigint[];
  unredeemed: Drops;
}

export function redemptionReceipt(
  logs: Log[],
  account: Address,
  pins: BridgePins,
): RedemptionReceipt {
  const events = parseEventLogs({
    abi: assetManagerAbi,
    logs: from(pins.contracts.assetManager, logs),
  }).filter(({ args }) => sameFlareAddress(args.redeemer, account));
  return {
    requestIds: events.flatMap(({ args }) => ("requestId" in args ? [args.requestId] : [])),
    unredeemed: sum(events.map(({ args }) => ("requestId" in args ? 0n : args.remainingAmountUBA))),
  };
}
