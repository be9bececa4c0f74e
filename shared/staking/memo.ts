// ox is viem's ABI core, and a small fraction of its size in the phone's bundle.
import { decode, encode } from "ox/AbiParameters";
import type { Drops } from "../amounts";
import { attempt } from "../result";
import type { BridgePins, FlareAddress } from "./pins";

type Hex = `0x${string}`;

/** A call that the wallet's account on Flare makes, in the order of `nonce`. */
export type Operation = { nonce: bigint } & (
  | { step: "approve" | "deposit" | "redeem"; amount: Drops }
  | { step: "request"; shares: bigint }
  | { step: "claim"; period: bigint }
);
export type Instruction = Operation | { step: "recover"; depositHash: string };

export interface MemoContext {
  pins: BridgePins;
  /** The paying wallet, which is also where a redemption is paid. */
  address: string;
  personalAccount: FlareAddress;
  executorFee: Drops;
}

const RUN_CALLS = "FF";
const SKIP_MEMO = "E0";
const PAYOUT_PREFIX = "4642505266410002";
const EXECUTE_USER_OP = "0x2b2ee783";
const ZERO_WORD: Hex = `0x${"0".repeat(64)}`;

const SELECTORS = {
  approve: "0x095ea7b3",
  deposit: "0x6e553f65",
  request: "0xba087652",
  claim: "0xb13acedd",
  redeem: "0x01e261f6",
} as const;

const ADDRESS = { type: "address" } as const;
const UINT = { type: "uint256" } as const;
const BYTES = { type: "bytes" } as const;
const WORD = { type: "bytes32" } as const;
const TEXT = { type: "string" } as const;
const CALLS = [{ type: "tuple[]", components: [ADDRESS, UINT, BYTES] }] as const;
const USER_OPERATION = [
  { type: "tuple", components: [ADDRESS, UINT, BYTES, BYTES, WORD, UINT, WORD, BYTES, BYTES] },
] as const;

const withSelector = (selector: Hex, args: Hex): Hex => `${selector}${args.slice(2)}`;
const withoutSelector = (data: Hex): Hex => `0x${data.slice(10)}`;

/** One account is sender, receiver and owner, so a false one reverts and cannot be paid. */
function callOf(operation: Operation, context: MemoContext): [target: FlareAddress, args: Hex] {
  const { fxrp, vault, assetManager, redemptionExecutor } = context.pins.contracts;
  const own = context.personalAccount;
  switch (operation.step) {
    case "approve":
      return [fxrp, encode([ADDRESS, UINT], [vault, operation.amount])];
    case "deposit":
      return [vault, encode([UINT, ADDRESS], [operation.amount, own])];
    case "request":
      return [vault, encode([UINT, ADDRESS, ADDRESS], [operation.shares, own, own])];
    case "claim":
      return [vault, encode([UINT], [operation.period])];
    case "redeem":
      return [
        assetManager,
        encode([UINT, TEXT, ADDRESS], [operation.amount, context.address, redemptionExecutor]),
      ];
  }
}

/** The longest memo, `redeem`, takes 938 of the 1,019 bytes that the ledger allows. */
export function encodeMemo(instruction: Instruction, context: MemoContext): string {
  const walletAndFee = `00${context.executorFee.toString(16).padStart(16, "0")}`;
  if (instruction.step === "recover") {
    return `${SKIP_MEMO}${walletAndFee}${instruction.depositHash}`.toUpperCase();
  }
  const [target, args] = callOf(instruction, context);
  const call = withSelector(SELECTORS[instruction.step], args);
  const calls = withSelector(EXECUTE_USER_OP, encode(CALLS, [[[target, 0n, call]]]));
  const payload = encode(USER_OPERATION, [
    [context.personalAccount, instruction.nonce, "0x", calls, ZERO_WORD, 0n, ZERO_WORD, "0x", "0x"],
  ]);
  return `${RUN_CALLS}${walletAndFee}${payload.slice(2)}`.toUpperCase();
}

export interface DecodedMemo {
  instruction: Instruction;
  personalAccount?: FlareAddress;
}

function operationIn(call: Hex, nonce: bigint): Operation | undefined {
  const word = (index: number): bigint => BigInt(`0x${call.slice(10 + 64 * index).slice(0, 64)}`);
  switch (call.slice(0, 10)) {
    case SELECTORS.approve:
      return { step: "approve", nonce, amount: word(1) };
    case SELECTORS.deposit:
      return { step: "deposit", nonce, amount: word(0) };
    case SELECTORS.request:
      return { step: "request", nonce, shares: word(0) };
    case SELECTORS.claim:
      return { step: "claim", nonce, period: word(0) };
    case SELECTORS.redeem:
      return { step: "redeem", nonce, amount: word(0) };
    default:
      return undefined;
  }
}

/** Recognises exactly the memos that `encodeMemo` writes, by writing them again. */
export function decodeMemo(
  memo: string,
  pins: BridgePins,
  address: string,
): DecodedMemo | undefined {
  const [whole, opcode, fee, payload] = /^(FF|E0)00(.{16})(.+)$/.exec(memo.toUpperCase()) ?? [];
  if (!payload) return undefined;
  if (opcode === SKIP_MEMO) {
    const namesHash = /^[0-9A-F]{64}$/.test(payload);
    return namesHash ? { instruction: { step: "recover", depositHash: payload } } : undefined;
  }
  return attempt(() => {
    const [[personalAccount, nonce, , calls]] = decode(USER_OPERATION, `0x${payload}`);
    const [[first]] = decode(CALLS, withoutSelector(calls));
    const instruction = first && operationIn(first[2], nonce);
    const context = { pins, address, personalAccount, executorFee: BigInt(`0x${fee}`) };
    const exact = instruction && encodeMemo(instruction, context) === whole;
    return exact ? { instruction, personalAccount } : undefined;
  });
}

export function encodePayoutMemo(requestId: bigint): string {
  return `${PAYOUT_PREFIX}${requestId.toString(16).padStart(48, "0")}`.toUpperCase();
}

/** Anyone can write this memo; it proves nothing until it is checked against Flare. */
export function decodePayoutMemo(memo: string): bigint | undefined {
  const isPayout = memo.startsWith(PAYOUT_PREFIX) && /^[0-9a-f]{64}$/i.test(memo);
  return isPayout ? BigInt(`0x${memo.slice(PAYOUT_PREFIX.length)}`) : undefined;
}
