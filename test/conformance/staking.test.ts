import {
  decodeFunctionResult,
  encodeFunctionResult,
  getAbiItem,
  parseAbi,
  toEventSelector,
  zeroAddress,
  zeroHash,
} from "viem";
import { distrust } from "@/lib/staking/checks";
import { bridged, mintFee, paidOut, stepFee, systemFee } from "@shared/staking/fees";
import { decodeMemo, decodePayoutMemo, encodeMemo, encodePayoutMemo } from "@shared/staking/memo";
import { MEMO_FORMAT, PINS } from "@shared/staking/pins";
import { periodEnd, yearlyYield } from "@shared/staking/vault";
import { FEES, personalAccountOf, Revert } from "../../dev/bridge/chain";
import { execute } from "../../dev/bridge/execute";
import * as abis from "../../server/staking/abi";
import { vaultOutcome } from "../../server/staking/events";
import { eachEntry, load } from "./support";

const vectors = load("staking/vectors.json") ?? {};
const one = (entry) => entry && [entry];
const pins = PINS.main;
const { xrplAccount: address, personalAccount, executorFeeDrops = 0 } = vectors.context ?? {};
const context = { pins, address, personalAccount, executorFee: BigInt(executorFeeDrops) };

function instructionOf({ nonce, calls: [{ signature, args }] }) {
  const [step, field, place] = {
    approve: ["approve", "amount", 1],
    deposit: ["deposit", "amount", 0],
    redeem: ["request", "shares", 0],
    claimWithdraw: ["claim", "period", 0],
    redeemAmount: ["redeem", "amount", 0],
  }[signature.split("(")[0]];
  return { step, nonce: BigInt(nonce), [field]: BigInt(args[place]) };
}

eachEntry("memos and logs of the route", vectors.recommendedRoute, (entry) => {
  const instruction = instructionOf(entry);
  expect(encodeMemo(instruction, context)).toBe(entry.memoData);
  expect(decodeMemo(entry.memoData, pins, address).instruction).toEqual(instruction);
  expect(bridged(BigInt(entry.amountDrops), FEES)).toBe(
    instruction.step === "deposit" ? instruction.amount : 0n,
  );

  const { event, args } =
    entry.logs.find((log) => ["Deposit", "WithdrawRequest"].includes(log.event)) ?? {};
  const outcomes = {
    Deposit: () => ({ kind: "deposited", shares: BigInt(args.shares), sharesBefore: 0n }),
    WithdrawRequest: () => ({
      kind: "requested",
      period: BigInt(args.period),
      assets: BigInt(args.assets),
      sharesBefore: 0n,
    }),
  };
  const logs = entry.logs.map(({ args: decoded, ...raw }) => raw);
  expect(vaultOutcome({ logs, balanceBefore: 0n }, personalAccount, pins)).toEqual(
    outcomes[event]?.(),
  );
});

eachEntry(
  "recovery memos",
  vectors.recovery,
  ({ memoData, logs, amountDrops }) => {
    const depositHash = logs
      .find(({ event }) => event === "IgnoreMemoSet")
      .args.targetTxId.slice(2)
      .toUpperCase();
    expect(encodeMemo({ step: "recover", depositHash }, context)).toBe(memoData);
    expect(decodeMemo(memoData, pins, address).instruction).toEqual({
      step: "recover",
      depositHash,
    });
    expect(stepFee(FEES)).toBe(BigInt(amountDrops));
  },
  ({ memoData }) => !memoData.startsWith("E0"),
);

eachEntry(
  "memos that must fail or be refused",
  vectors.mustFailOrBeRefused,
  ({ memoData, amountDrops, result }) => {
    if (result.startsWith("reverts")) {
      // The stand-in derives its own account, so the memo is moved onto that one.
      const account = personalAccountOf(address);
      const memo = memoData.replaceAll(
        personalAccount.slice(2).toUpperCase(),
        account.slice(2).toUpperCase(),
      );
      const nonce = result.includes("InvalidNonce")
        ? 0n
        : (decodeMemo(memoData, pins, address)?.instruction.nonce ?? 0n);
      const holder = {
        nonce,
        fxrp: 0n,
        allowance: 10n ** 12n,
        shares: 0n,
        withdrawals: new Map([[2n, { amount: 1n, claimed: false }]]),
      };
      const state = {
        holders: new Map([[account, holder]]),
        vault: { assets: 1n, supply: 1n },
        used: new Set(),
        released: new Set(),
      };
      const run = () =>
        execute(
          { state, period: 2n, faults: {} },
          { hash: zeroHash.slice(2), sender: address, drops: BigInt(amountDrops), memo },
        );
      return expect(run).toThrow(Revert);
    }
    if (result.includes("limit"))
      return expect(decodeMemo(memoData, pins, address)).toBeUndefined();
    const fees = { ...FEES, executorFee: BigInt(`0x${memoData.slice(4, 20)}`) };
    expect(
      distrust({ ...pins, destination: pins.coreVault, memoFormat: MEMO_FORMAT, fees }, pins),
    ).toEqual({ kind: "bridge-fees" });
  },
);

eachEntry("the payout memo", one(vectors.payoutMemo), ({ requestId, memoData }) => {
  expect(decodePayoutMemo(memoData)).toBe(BigInt(requestId));
  expect(encodePayoutMemo(BigInt(requestId))).toBe(memoData);
});

eachEntry(
  "minting fees",
  vectors.mintingFees?.cases,
  ({ paymentDrops, mintingFee, executorFee, depositDrops }) => {
    const { bips, minimumFee } = vectors.mintingFees;
    const fees = {
      mintBips: bips,
      minMintFee: BigInt(minimumFee),
      executorFee: BigInt(executorFee),
    };
    expect([mintFee, bridged].map((part) => String(part(BigInt(paymentDrops), fees)))).toEqual([
      mintingFee,
      depositDrops,
    ]);
  },
);

eachEntry("redemption fees", vectors.redemptionFees?.cases, (entry) => {
  const parts = [systemFee, paidOut].map((part) =>
    String(part(BigInt(entry.redeemDrops), vectors.redemptionFees)),
  );
  expect(parts).toEqual([entry.systemFee, entry.receivedDrops]);
});

eachEntry("the claim date", one(vectors.unstakeAvailableAt), (entry) => {
  const schedule = { ...entry, startingPeriod: BigInt(entry.startingPeriod) };
  expect(periodEnd(BigInt(entry.period), schedule)).toBe(entry.unstakeAvailableAt * 1_000);
});

eachEntry(
  "yield",
  one(vectors.yield),
  ({ assetsThen, supplyThen, assetsNow, supplyNow, apyPercent }) => {
    const price = (assets, supply) => ({ assets: BigInt(assets), supply: BigInt(supply) });
    expect(yearlyYield(price(assetsThen, supplyThen), price(assetsNow, supplyNow))).toBe(
      apyPercent,
    );
  },
);

const OUR_ABIS = {
  controller: abis.controllerAbi,
  assetManager: abis.assetManagerAbi,
  firelightVault: abis.vaultAbi,
  fxrp: abis.fxrpAbi,
  forbiddenAddressList: abis.forbiddenListAbi,
};

eachEntry("ABIs", vectors.abi && Object.keys(OUR_ABIS).map((name) => ({ name })), ({ name }) => {
  const real = parseAbi(vectors.abi[name]);
  for (const item of OUR_ABIS[name].filter((ours) => ours.name !== "getSettings")) {
    expect(real).toContainEqual(item);
    if (item.type === "event")
      expect(Object.values(vectors.eventTopics)).toContain(toEventSelector(item));
  }
});

eachEntry(
  "our shortened getSettings reads the whole struct",
  one(vectors.abi),
  ({ assetManager }) => {
    const abi = parseAbi(assetManager);
    const fields = getAbiItem({ abi, name: "getSettings" }).outputs[0].components;
    const samples = {
      address: zeroAddress,
      bytes32: zeroHash,
      string: "FXRP",
      bool: true,
      "uint256[]": [1n, 2n],
    };
    const result = fields.map(({ type }, index) => samples[type] ?? index);
    const data = encodeFunctionResult({ abi, functionName: "getSettings", result });
    const read = (by) => decodeFunctionResult({ abi: by, functionName: "getSettings", data });
    expect(read(abi)).toMatchObject(read(abis.assetManagerAbi));
  },
);
