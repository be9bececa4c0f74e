import { BaseError, createPublicClient, getContract, http } from "viem";
import type { GetContractReturnType, PublicClient, Transport } from "viem";
import type { NetworkName } from "@shared/networks";
import { PINS, type BridgePins } from "@shared/staking/pins";
import { REQUEST_TIMEOUT } from "@shared/time";
import { assetManagerAbi, controllerAbi, fxrpAbi, vaultAbi } from "./abi";

export interface Flare {
  pins: BridgePins;
  client: PublicClient;
  controller: GetContractReturnType<typeof controllerAbi, PublicClient>["read"];
  assetManager: GetContractReturnType<typeof assetManagerAbi, PublicClient>["read"];
  vault: GetContractReturnType<typeof vaultAbi, PublicClient>["read"];
  fxrp: GetContractReturnType<typeof fxrpAbi, PublicClient>["read"];
}

/** The block at which one answer's readings are all made. */
export interface Head {
  at: { blockNumber: bigint };
  seconds: number;
}

/** Calls made together travel as one JSON-RPC batch. */
export function connectFlare(node: string | Transport, network: NetworkName): Flare {
  const transport =
    typeof node === "string"
      ? http(node, { batch: { batchSize: 50 }, timeout: REQUEST_TIMEOUT, retryCount: 0 })
      : node;
  // With ccipRead on, a contract could make this server fetch any address.
  const client = createPublicClient({ transport, ccipRead: false });
  const pins = PINS[network];
  const { controller, assetManager, vault, fxrp } = pins.contracts;
  return {
    pins,
    client,
    controller: getContract({ client, address: controller, abi: controllerAbi }).read,
    assetManager: getContract({ client, address: assetManager, abi: assetManagerAbi }).read,
    vault: getContract({ client, address: vault, abi: vaultAbi }).read,
    fxrp: getContract({ client, address: fxrp, abi: fxrpAbi }).read,
  };
}

const EXECUTION_REVERTED = 3;

/** A rejection handler that reads a contract's own refusal, and nothing else, as "there is none". */
export function noneIfReverted(error: unknown): undefined {
  const isRevert = (cause: unknown): boolean =>
    (cause as { code?: unknown } | undefined)?.code === EXECUTION_REVERTED;
  if (error instanceof BaseError && error.walk(isRevert)) return undefined;
  throw error;
}

/** Waits for named readings together. */
export async function together<Reads extends Record<string, unknown>>(
  reads: Reads,
): Promise<{ [Name in keyof Reads]: Awaited<Reads[Name]> }> {
  const entries = Object.entries(reads).map(async ([name, read]) => [name, await read]);
  return Object.fromEntries(await Promise.all(entries));
}
