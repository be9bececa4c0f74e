import { getAddress, toHex, zeroAddress, type Address, type Hex } from "viem";
import { LOG_WINDOW } from "../../server/staking/search";
import type { StandInBridge } from "./bridge";
import { CHAIN_ID, Revert, type Chain, type EventLog } from "./chain";
import { view } from "./views";

export interface FlareRequest {
  id?: number;
  method: string;
  params?: unknown[];
}

interface LogFilter {
  address: Address;
  topics: (Hex | null)[];
  fromBlock: string;
  toBlock: string;
}

function logsOf({ hash, block, logs }: Chain["transactions"][number]): EventLog[] {
  return logs.map((log, index) => ({
    ...log,
    blockNumber: toHex(block),
    transactionHash: hash,
    logIndex: toHex(index),
  }));
}

function methodsOf(bridge: StandInBridge): Record<string, (...params: never[]) => unknown> {
  const { chain } = bridge;
  const blockOf = (tag = "latest"): number => {
    const block = tag === "latest" ? chain.head : Number(tag);
    if (block > chain.head) throw new Error("cannot query unfinalized data");
    return block;
  };
  return {
    eth_chainId: () => toHex(CHAIN_ID),
    eth_getBlockByNumber(tag: string) {
      const block = blockOf(tag);
      return { number: toHex(block), timestamp: toHex(chain.secondsOf(block)), transactions: [] };
    },
    eth_getCode: (address: Address, tag: string) =>
      chain.stateAt(blockOf(tag)).holders.has(getAddress(address)) ? "0x60" : "0x",
    eth_call: ({ to, data }: { to: Address; data: Hex }, tag: string) =>
      view(bridge, blockOf(tag), to, data),
    eth_getLogs({ address, topics, fromBlock, toBlock }: LogFilter) {
      const [from, to] = [blockOf(fromBlock), blockOf(toBlock)];
      if (to - from >= LOG_WINDOW)
        throw new Error(`requested too many blocks, maximum is ${LOG_WINDOW}`);
      return chain.transactions
        .filter(({ block }) => block >= from && block <= to)
        .flatMap(logsOf)
        .filter((log) => getAddress(log.address) === getAddress(address))
        .filter((log) => topics.every((topic, index) => !topic || topic === log.topics[index]));
    },
    eth_getTransactionReceipt(hash: Hex) {
      const found = chain.transactions.find((one) => one.hash === hash);
      if (!found) return null;
      const blockNumber = toHex(found.block);
      return {
        transactionHash: hash,
        blockNumber,
        from: zeroAddress,
        status: "0x1",
        logs: logsOf(found),
      };
    },
  };
}

/** Answers one Ethereum JSON-RPC request. */
export function answerFlare(
  bridge: StandInBridge,
  { id, method, params = [] }: FlareRequest,
): { jsonrpc: string; id?: number; result?: unknown; error?: { code: number; message: string } } {
  try {
    const answer = methodsOf(bridge)[method];
    if (!answer)
      return { jsonrpc: "2.0", id, error: { code: -32601, message: "method not found" } };
    return { jsonrpc: "2.0", id, result: answer(...(params as never[])) };
  } catch (thrown) {
    const error =
      thrown instanceof Revert
        ? { code: 3, message: "execution reverted" }
        : { code: -32000, message: (thrown as Error).message };
    return { jsonrpc: "2.0", id, error };
  }
}
