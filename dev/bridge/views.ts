import {
  decodeFunctionData,
  encodeFunctionResult,
  getAbiItem,
  getAddress,
  zeroAddress,
  zeroHash,
} from "viem";
import type { Abi, Address, Hex } from "viem";
import { sum } from "@shared/amounts";
import { attempt } from "@shared/result";
import { encodePayoutMemo } from "@shared/staking/memo";
import { toSeconds } from "@shared/time";
import {
  assetManagerAbi,
  controllerAbi,
  forbiddenListAbi,
  fxrpAbi,
  vaultAbi,
} from "../../server/staking/abi";
import type { StandInBridge } from "./bridge";
import {
  CONTRACTS,
  CORE_VAULT,
  FEES,
  holderIn,
  PERIOD_SECONDS,
  personalAccountOf,
  Revert,
} from "./chain";
import type { RedemptionRequest } from "./chain";
import { AGENT_DEADLINE_SECONDS } from "./execute";

type Getters = Record<string, (...args: never[]) => unknown>;

const VAULT_LIMIT = 25_000_000_000_000n;
const SUPPLY_CAP = 170_000_000_000_000n;
const FORBIDDEN_LIST = personalAccountOf("forbidden list");

const BLANKS: Record<string, unknown> = {
  address: zeroAddress,
  bytes32: zeroHash,
  string: "",
  bool: false,
};
const SETTINGS = {
  ...Object.fromEntries(
    getAbiItem({ abi: assetManagerAbi, name: "getSettings" }).outputs[0].components.map(
      ({ name, type }) => [name, BLANKS[type] ?? 0],
    ),
  ),
  assetMintingGranularityUBA: 1n,
  mintingCapAMG: SUPPLY_CAP,
  redemptionFeeBIPS: FEES.agentBips,
};

function describeRequest(request: RedemptionRequest | undefined): object {
  if (!request) throw new Revert();
  return {
    ...request,
    redemptionRequestId: request.id,
    agentVault: zeroAddress,
    paymentReference: `0x${encodePayoutMemo(request.id)}`,
    valueUBA: request.value,
    feeUBA: request.fee,
    poolFeeShareBIPS: 0,
    firstUnderlyingBlock: 0n,
    lastUnderlyingBlock: 0n,
    lastUnderlyingTimestamp: request.seconds + AGENT_DEADLINE_SECONDS,
    timestamp: request.seconds,
    poolSelfClose: false,
    transferToCoreVault: false,
    executor: CONTRACTS.redemptionExecutor,
    executorFeeNatWei: 0n,
  };
}

function contractsAt(bridge: StandInBridge, block: number): Record<Address, [Abi, Getters]> {
  const { chain, faults } = bridge;
  const state = chain.stateAt(block);
  const period = chain.periodAt(chain.secondsOf(block));
  const stateThen = (seconds: number) => chain.stateAt(Math.min(block, chain.blockAt(seconds)));
  const holder = (account: Address) => holderIn(state, account);
  const hashOf = (id: Hex): string => id.slice(2).toUpperCase();

  const controller: Getters = {
    getPersonalAccount: personalAccountOf,
    getNonce: (account: Address) => holder(account).nonce,
    isTransactionIdUsed: (id: Hex) => state.used.has(hashOf(id)),
    getExecutor: () => zeroAddress,
    isPaused: () => false,
    getVaults: () => [[1n], [CONTRACTS.vault], [1]],
  };
  const assetManager: Getters = {
    getSettings: () => SETTINGS,
    fAsset: () => CONTRACTS.fxrp,
    directMintingPaymentAddress: () => CORE_VAULT,
    directMintingDelayState(id: Hex) {
      const until = bridge.waiting.find(({ hash }) => hash === hashOf(id))?.delayedUntil;
      return until ? [until > chain.now() ? 1 : 2, toSeconds(until), 0n] : [0, 0n, 0n];
    },
    getDirectMintingFeeBIPS: () => FEES.mintBips,
    getDirectMintingMinimumFeeUBA: () => FEES.minMintFee,
    getDirectMintingExecutorFeeUBA: () => FEES.executorFee,
    minimumRedeemAmountUBA: () => FEES.minRedemption,
    effectiveSystemRedemptionFeeBIPS: () => FEES.systemBips,
    getForbiddenAddressList: () => FORBIDDEN_LIST,
    emergencyPaused: () => Boolean(faults.bridgePaused),
    redemptionQueue: () => [[[1n, zeroAddress, SUPPLY_CAP]], 0n],
    redemptionRequestInfo: (id: bigint) => describeRequest(state.requests.get(id)),
  };
  const vault: Getters = {
    paused: () => false,
    maxDeposit: () => (faults.vaultFull ? 0n : VAULT_LIMIT - state.vault.assets),
    isBlocklisted: () => false,
    balanceOf: (account: Address) => holder(account).shares,
    balanceOfAt: (account: Address, seconds: number) =>
      holderIn(stateThen(seconds), account).shares,
    totalAssets: () => state.vault.assets,
    totalSupply: () => state.vault.supply,
    totalAssetsAt: (seconds: number) => stateThen(seconds).vault.assets,
    totalSupplyAt: (seconds: number) => stateThen(seconds).vault.supply,
    currentPeriod: () => period,
    nextPeriodEnd: () => chain.genesisSeconds + Number(period + 2n) * PERIOD_SECONDS,
    periodConfigurationAtNumber: () => ({
      epoch: chain.genesisSeconds,
      duration: PERIOD_SECONDS,
      startingPeriod: 0n,
    }),
    withdrawalsOf: (of: bigint, account: Address) =>
      holder(account).withdrawals.get(of)?.amount ?? 0n,
    isWithdrawClaimed: (of: bigint, account: Address) =>
      Boolean(holder(account).withdrawals.get(of)?.claimed),
  };
  const fxrp: Getters = {
    allowance: (account: Address) => holder(account).allowance,
    balanceOf: (account: Address) => holder(account).fxrp,
    balanceOfAt: (account: Address, at: bigint) =>
      holderIn(chain.stateAt(Math.min(block, Number(at))), account).fxrp,
    totalSupply: () => state.vault.assets + sum([...state.holders.values()].map((one) => one.fxrp)),
  };
  return {
    [CONTRACTS.controller]: [controllerAbi, controller],
    [CONTRACTS.assetManager]: [assetManagerAbi, assetManager],
    [CONTRACTS.vault]: [vaultAbi, vault],
    [CONTRACTS.fxrp]: [fxrpAbi, fxrp],
    [FORBIDDEN_LIST]: [
      forbiddenListAbi,
      { isForbidden: () => false, isForbiddenEvmAddress: () => false },
    ],
  };
}

/** Answers an `eth_call`. */
export function view(bridge: StandInBridge, block: number, to: Address, data: Hex): Hex {
  const [abi = [], getters] = contractsAt(bridge, block)[getAddress(to)] ?? [];
  const call = attempt(() => decodeFunctionData({ abi, data }));
  const getter = call && getters?.[call.functionName];
  if (!call || !getter) throw new Revert();
  const result = getter(...((call.args ?? []) as never[]));
  return encodeFunctionResult({ abi, functionName: call.functionName, result });
}
