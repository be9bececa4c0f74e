import fc from "fast-check";
import {
  bridged,
  minimumStake,
  paidOut,
  paymentFor,
  stakeCosts,
  stepFee,
} from "@shared/staking/fees";
import { decodeMemo, decodePayoutMemo, encodeMemo } from "@shared/staking/memo";
import { PINS } from "@shared/staking/pins";
import { yearlyYield } from "@shared/staking/vault";
import { FEES } from "../../dev/bridge/chain";
import { ALICE, BOB } from "../../dev/logins";

const pins = PINS.main;
const personalAccount = "0xcec595464771740d5cb5856465ab4905f54a2650";
const context = { pins, address: ALICE.address, personalAccount, executorFee: 200_000n };

const number = fc.bigInt(0n, 2n ** 96n);
const instructions = fc.oneof(
  fc.record({
    step: fc.constantFrom("approve", "deposit", "redeem"),
    nonce: number,
    amount: number,
  }),
  fc.record({ step: fc.constant("request"), nonce: number, shares: number }),
  fc.record({ step: fc.constant("claim"), nonce: number, period: number }),
  fc.record({ step: fc.constant("recover"), depositHash: fc.stringMatching(/^[0-9A-F]{64}$/) }),
);

test("a deposit's memo has the published layout", () => {
  const words = (...values) =>
    values.map((value) => value.replace("0x", "").padStart(64, "0")).join("");
  const layout = [
    "FF000000000000030D40",
    words("20", personalAccount, "1", "120", "140", "0", "0", "0", "2C0", "2E0", "0", "144"),
    `2B2EE783${words("20", "1", "20", pins.contracts.vault, "0", "60", "44")}`,
    `6E553F65${words("5F14D20", personalAccount)}${"00".repeat(56)}${words("0", "0")}`,
  ];
  expect(encodeMemo({ step: "deposit", nonce: 1n, amount: 99_700_000n }, context)).toBe(
    layout.join("").toUpperCase(),
  );
});

test("every memo fits the ledger's limit and decodes to its instruction", () => {
  fc.assert(
    fc.property(instructions, (instruction) => {
      const memo = encodeMemo(instruction, context);
      expect(memo.length / 2).toBeLessThanOrEqual(1_019);
      expect(decodeMemo(memo, pins, ALICE.address).instruction).toEqual({ ...instruction });
    }),
  );
});

test("a memo that pays another wallet or calls another vault is not one of ours", () => {
  expect(
    decodeMemo(encodeMemo({ step: "redeem", nonce: 0n, amount: 1n }, context), pins, BOB.address),
  ).toBeUndefined();
  expect(
    decodeMemo(
      encodeMemo({ step: "deposit", nonce: 0n, amount: 1n }, context),
      PINS.test,
      ALICE.address,
    ),
  ).toBeUndefined();
});

test("a corrupted memo decodes to nothing, or to exactly what it now says", () => {
  fc.assert(
    fc.property(
      instructions,
      fc.nat(),
      fc.stringMatching(/^[0-9A-F]{0,66}$/),
      fc.boolean(),
      (instruction, place, patch, cut) => {
        const memo = encodeMemo(instruction, context);
        const at = 20 + (place % (memo.length - 20));
        const corrupt = memo.slice(0, at) + patch + (cut ? "" : memo.slice(at + patch.length));
        const decoded = decodeMemo(corrupt, pins, ALICE.address);
        expect(
          decoded ? encodeMemo(decoded.instruction, { ...context, ...decoded }) : corrupt,
        ).toBe(corrupt);
        expect(decodePayoutMemo(corrupt)).toBeUndefined();
      },
    ),
    { numRuns: 2_000 },
  );
});

test("fees follow the bridge's rules", () => {
  expect([
    stepFee(FEES),
    minimumStake(FEES),
    bridged(1_000_000_000n, FEES),
    paidOut(99_700_000n, FEES),
  ]).toEqual([300_000n, 10_300_000n, 998_800_000n, 99_500_636n]);
  expect(stakeCosts(500_000_000n, FEES, "3.7")).toEqual({
    deposited: 499_300_000n,
    costIn: 1_000_000n,
    costOut: 1_898_420n,
    daysToEarnBack: 58,
  });
  expect(
    [null, "0", "-2"].map((apy) => stakeCosts(500_000_000n, FEES, apy).daysToEarnBack),
  ).toEqual([undefined, undefined, undefined]);
});

test("a payment worked out from what must arrive never underpays", () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 12n), fc.nat(100), (amount, mintBips) => {
      const fees = { ...FEES, mintBips };
      expect([0n, 1n]).toContain(bridged(paymentFor(amount, fees), fees) - amount);
    }),
  );
});

test("yield can be positive, zero, negative or unknown", () => {
  const then = { assets: 99_700_000n, supply: 99_700_000n };
  const yields = [{ assets: 100_000_000n }, {}, { assets: 99_000_000n }, { supply: 0n }].map(
    (now) => yearlyYield(then, { ...then, ...now }),
  );
  expect(yields).toEqual(["3.72", "0.00", "-8.22", null]);
});
