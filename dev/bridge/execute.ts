import {
  decodeAbiParameters,
  decodeFunctionData,
  encodeAbiParameters,
  encodeEventTopics,
  isAddressEqual,
  parseAbi,
  parseAbiParameters,
  zeroAddress,
} from "viem";
import type { Abi, AbiEvent, Address, Hex } from "viem";
import { attempt } from "@shared/result";
import { mintFee, systemFee } from "@shared/staking/fees";
import { encodePayoutMemo } from "@shared/staking/memo";
import { shareValue } from "@shared/staking/vault";
import { assetManagerAbi, controllerAbi, vaultAbi } from "../../server/staking/abi";
import type { Faults } from "../faults";
import { CONTRACTS, FEES, holderIn, personalAccountOf, RequestStatus, Revert } from "./chain";
import type { ChainState, EventLog, Holder } from "./chain";

// Reads memos with viem and the full signatures, apart from the wallet's own encoder.
const USER_OPERATION = parseAbiParameters(
  "(address, uint256, bytes, bytes, bytes32, uint256, bytes32, bytes, bytes)",
);
const ACCOUNT_ABI = parseAbi([
  "function executeUserOp((address target, uint256 value, bytes data)[] calls) payable",
]);
const CALL_ABI = parseAbi([
  "function approve(address spender, uint256 value)",
  "function deposit(uint256 assets, address receiver)",
  "function redeem(uint256 shares, address receiver, address owner)",
  "function claimWithdraw(uint256 period)",
  "function redeemAmount(uint256 amount, string paymentAddress, address executor)",
]);
const TARGETS = {
  approve: CONTRACTS.fxrp,
  deposit: CONTRACTS.vault,
  redeem: CONTRACTS.vault,
  claimWithdraw: CONTRACTS.vault,
  redeemAmount: CONTRACTS.assetManager,
};

export const AGENT_DEADLINE_SECONDS = 15 * 60;

export interface VaultPayment {
  hash: string;
  sender: string;
  drops: bigint;
  memo: string;
}

export interface Conditions {
  state: ChainState;
  seconds: number;
  period: bigint;
  faults: Faults;
}
type Context = Conditions & { account: Address; holder: Holder };

function need(condition: unknown): asserts condition {
  if (!condition) throw new Revert();
}

function log(
  address: Address,
  abi: Abi,
  eventName: string,
  args: Record<string, unknown>,
): EventLog {
  const event = abi.find((item) => item.type === "event" && item.name === eventName) as AbiEvent;
  const plain = event.inputs.filter(({ indexed }) => !indexed);
  return {
    address,
    topics: encodeEventTopics({ abi: [event], args }) as Hex[],
    data: encodeAbiParameters(
      plain,
      plain.map(({ name = "" }) => args[name]),
    ),
  };
}

function redeemToLedger(context: Context, amount: bigint, paymentAddress: string): EventLog[] {
  const { state, faults, holder, seconds, account: redeemer } = context;
  need(amount >= FEES.minRedemption && amount <= holder.fxrp);
  const taken = faults.shortQueue ? amount / 2n : amount;
  holder.fxrp -= taken;

  const owed = taken - systemFee(taken, FEES);
  const parts = faults.oneAgentDefaults ? [owed - owed / 3n, owed / 3n] : [owed];
  const emit = (name: string, args: Record<string, unknown>): EventLog =>
    log(CONTRACTS.assetManager, assetManagerAbi, name, { redeemer, ...args });

  const requested = parts.map((value, index) => {
    const id = 1_000n + 7n * BigInt(state.requests.size);
    const fee = (value * BigInt(FEES.agentBips)) / 10_000n;
    const doomed = Boolean(faults.agentsDefault) || index === 1;
    const status = RequestStatus.Active;
    state.requests.set(id, { id, status, redeemer, paymentAddress, value, fee, seconds, doomed });
    return emit("RedemptionRequested", {
      agentVault: zeroAddress,
      requestId: id,
      paymentAddress,
      valueUBA: value,
      feeUBA: fee,
      firstUnderlyingBlock: 0n,
      lastUnderlyingBlock: 0n,
      lastUnderlyingTimestamp: BigInt(seconds + AGENT_DEADLINE_SECONDS),
      paymentReference: `0x${encodePayoutMemo(id)}`,
      executor: CONTRACTS.redemptionExecutor,
      executorFeeNatWei: 0n,
    });
  });
  if (taken === amount) return requested;
  return [...requested, emit("RedemptionAmountIncomplete", { remainingAmountUBA: amount - taken })];
}

function runCall(context: Context, target: Address, data: Hex): EventLog[] {
  const { state, faults, holder, account, period } = context;
  const { vault } = state;
  const call = attempt(() => decodeFunctionData({ abi: CALL_ABI, data }));
  need(call && isAddressEqual(target, TARGETS[call.functionName]));
  const parties = { sender: account, receiver: account, owner: account };

  switch (call.functionName) {
    case "approve":
      if (isAddressEqual(call.args[0], CONTRACTS.vault)) holder.allowance = call.args[1];
      return [];
    case "deposit": {
      const [assets, receiver] = call.args;
      need(
        !faults.vaultFull &&
          receiver === account &&
          assets <= holder.fxrp &&
          assets <= holder.allowance,
      );
      const shares = (assets * (vault.supply + 1n)) / (vault.assets + 1n);
      holder.fxrp -= assets;
      holder.allowance -= assets;
      holder.shares += shares;
      state.vault = { assets: vault.assets + assets, supply: vault.supply + shares };
      return [log(target, vaultAbi, "Deposit", { ...parties, assets, shares })];
    }
    case "redeem": {
      const [shares, receiver, owner] = call.args;
      need(shares > 0n && shares <= holder.shares && receiver === account && owner === account);
      const assets = shareValue(shares, vault);
      const amount = assets + (holder.withdrawals.get(period + 1n)?.amount ?? 0n);
      holder.shares -= shares;
      holder.withdrawals.set(period + 1n, { amount, claimed: false });
      state.vault = { assets: vault.assets - assets, supply: vault.supply - shares };
      return [
        log(target, vaultAbi, "WithdrawRequest", {
          ...parties,
          period: period + 1n,
          assets,
          shares,
        }),
      ];
    }
    case "claimWithdraw": {
      const withdrawal = holder.withdrawals.get(call.args[0]);
      need(withdrawal && !withdrawal.claimed && call.args[0] < period);
      withdrawal.claimed = true;
      holder.fxrp += withdrawal.amount;
      return [];
    }
    case "redeemAmount":
      return redeemToLedger(context, call.args[0], call.args[1]);
  }
}

function runOperation(context: Context, payload: Hex): EventLog[] {
  const operation = attempt(() => decodeAbiParameters(USER_OPERATION, payload)[0]);
  need(operation && operation[0] === context.account && operation[1] === context.holder.nonce);
  const calls = attempt(() => decodeFunctionData({ abi: ACCOUNT_ABI, data: operation[3] }).args[0]);
  need(calls);
  context.holder.nonce++;
  return calls.flatMap(({ target, data }) => runCall(context, target, data));
}

/** Mints a payment's FXRP and runs its memo, or reverts and does neither. */
export function execute(
  conditions: Conditions,
  { hash, sender, drops, memo }: VaultPayment,
): EventLog[] {
  const { state, faults } = conditions;
  const account = personalAccountOf(sender);
  const holder = holderIn(state, account);
  state.holders.set(account, holder);

  const skipsMemo = memo === "" || state.released.has(`${account} ${hash}`);
  const [, opcode, fee, payload = ""] = /^(FF|E0)..(.{16})(.*)$/.exec(memo) ?? [];
  const executorFee = skipsMemo ? FEES.executorFee : BigInt(`0x${fee ?? 0}`);
  const amount = drops - mintFee(drops, FEES);
  need(!faults.bridgePaused && executorFee >= FEES.executorFee && amount >= executorFee);
  holder.fxrp += amount - executorFee;
  state.used.add(hash);

  const minted = log(CONTRACTS.controller, controllerAbi, "DirectMintingExecuted", {
    personalAccount: account,
    transactionId: `0x${hash.toLowerCase()}`,
    sourceAddress: sender,
    amount,
    executorFee,
    executor: zeroAddress,
  });
  if (skipsMemo) return [minted];
  if (opcode === "E0") state.released.add(`${account} ${payload}`);
  else return [minted, ...runOperation({ ...conditions, account, holder }, `0x${payload}`)];
  return [minted];
}
