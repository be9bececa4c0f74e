import fc from "fast-check";
import { AccountSetAsfFlags as Flag, decode } from "xrpl";
import { checkTokenTransfer, mostSendable } from "@/lib/tokens/transfer";
import { addLinePlan, removeLinePlan } from "@/lib/tokens/trustLines";
import { holdingValue } from "@/lib/tokens/value";
import { Decimal, toTokenValue } from "@shared/amounts";
import { RLUSD } from "@shared/networks";
import { ALICE, FRIEND } from "../../dev/logins";
import { addMarket, GEM, issue, KELP, trustLine } from "../../dev/world/tokens";
import { accountsOf, altered, cannedNode } from "../support/cannedNode";
import { Rig } from "../support/rig";

describe("checks on a real node's replies", () => {
  function check(
    scenario,
    {
      ours,
      theirs = ours,
      issuerInfo = "15:6",
      value = 1,
      currency = "USD",
      issuerName = "issuer",
      to = "bob",
    },
  ) {
    const accounts = accountsOf(scenario);
    const { ledger } = cannedNode({
      account_info: issuerInfo,
      account_lines: ({ account }) => (account === accounts.alice ? ours : theirs),
    });
    return checkTokenTransfer(
      { ledger, address: accounts.alice },
      { currency, issuer: accounts[issuerName] },
      new Decimal(value),
      accounts[to],
      {},
    );
  }

  test.each([
    ["recipient-no-line", "20", { ours: "20:26", theirs: "20:14" }],
    ["recipient-line-full", "20", { ours: "20:26" }],
    ["not-transferable", "20", { ours: "20:31", currency: "EUR", issuerName: "issuer2" }],
    ["frozen", "21", { ours: "21:14", theirs: "21:24" }],
    ["frozen", "21", { ours: "21:24", issuerInfo: "21:25" }],
    ["recipient-frozen", "21", { ours: "21:24", theirs: "21:14" }],
    [
      "recipient-not-approved",
      "22",
      {
        ours: altered("22:17", ({ lines }) => (lines[0].balance = "10")),
        theirs: "22:12",
        issuerInfo: "22:7",
      },
    ],
    ["exceeds-balance", "21", { ours: "21:24", value: "100.0000000000001" }],
    ["exceeds-balance", "21", { ours: "21:24", value: 100, issuerInfo: "19:13" }],
  ])("name the cause %s", async (kind, scenario, setting) => {
    expect((await check(scenario, setting)).problem).toEqual({ kind });
  });

  test("let a frozen token go back to its issuer", async () => {
    expect((await check("21", { ours: "21:14", to: "issuer" })).value).toEqual({
      warnings: [{ kind: "to-issuer" }],
    });
  });

  test("add the issuer's fee to SendMax", async () => {
    expect(
      (await check("21", { ours: "21:24", value: 10, issuerInfo: "19:13" })).value,
    ).toMatchObject({
      sendMax: { value: "10.02" },
      warnings: [{ kind: "transfer-fee", percent: "0.2" }],
    });
  });
});

describe("on the stand-in ledger", () => {
  let rig;
  beforeEach(async () => {
    rig = await Rig.start(20);
    addMarket(rig.world);
  });
  const lines = async () => (await rig.app.ledger.lines(rig.address)).items;
  const hold = (token, value) =>
    rig.world.ledger.arrange(
      ...[rig.address, FRIEND.address].map((holder) =>
        trustLine(holder, token, "9999999999999999e80"),
      ),
      issue(token, rig.address, value),
    );

  test.each([false, true])(
    "removing a line frees its reserve (DefaultRipple: %s)",
    async (ripples) => {
      if (ripples) rig.setFlag(rig.address, Flag.asfDefaultRipple);
      expect((await rig.pay(addLinePlan(RLUSD, "100"))).effect.ownedChange).toBe(1);
      expect((await rig.pay(removeLinePlan(RLUSD))).effect.ownedChange).toBe(-1);
      expect(await lines()).toEqual([]);
    },
  );

  test("a line needs the owner reserve to be spendable, an issuer, and no balance to be removed", async () => {
    hold(GEM, "1e-81");
    expect(await rig.refusalOf(removeLinePlan(GEM))).toBe("line-not-empty");
    expect(await rig.refusalOf(addLinePlan({ currency: "ABC", issuer: ALICE.address }, "1"))).toBe(
      "issuer-absent",
    );
    await rig.pay(rig.sendPlan({ value: "18.599971" }));
    expect(await rig.refusalOf(addLinePlan(RLUSD, "1"))).toBe("reserve-needed");
    rig.world.fund(rig.address, "0.000001");
    expect(await rig.refusalOf(addLinePlan(RLUSD, "1"))).toBeUndefined();
  });

  test("adding a token with a borrowed name needs consent", async () => {
    expect(await rig.warningsOf(addLinePlan({ ...RLUSD, issuer: GEM.issuer }, "1"))).toEqual([
      "imitation",
    ]);
  });

  test("a line that a stranger put there is not a holding", async () => {
    rig.world.ledger.arrange(trustLine(FRIEND.address, { currency: "USD", issuer: rig.address }));
    expect(await lines()).toEqual([]);
  });

  test.each(["1e-81", "1.23e-12", "1234567890.123456", "9999999999999999e80"])(
    "%s is signed and delivered exactly",
    async (written) => {
      const value = new Decimal(written).toFixed();
      hold(GEM, value);
      const { blob, effect } = await rig.pay(rig.sendPlan({ asset: GEM, value }));
      expect(new Decimal(decode(blob).Amount.value).toFixed()).toBe(value);
      expect(effect.changes).toEqual([{ asset: GEM, value: `-${value}` }]);
    },
  );

  test("Max of a token with a transfer fee goes through", async () => {
    hold(KELP, "850");
    expect(
      (await rig.pay(rig.sendPlan({ asset: KELP, value: mostSendable("850", "1.002") }))).status,
    ).toBe("validated");
    expect(Number((await lines())[0].balance)).toBeLessThan(1e-12);
  });
});

test("Max plus the issuer's fee never passes the balance", () => {
  const balances = fc
    .tuple(fc.bigInt(1n, 10n ** 16n - 1n), fc.integer({ min: -30, max: 10 }))
    .map(([digits, power]) => `${digits}e${power}`);
  fc.assert(
    fc.property(balances, fc.integer({ min: 1e9, max: 2e9 }), (balance, billionths) => {
      const rate = new Decimal(billionths).div(1e9);
      expect(
        new Decimal(toTokenValue(rate.times(mostSendable(balance, rate.toFixed())), "up")).lte(
          balance,
        ),
      ).toBe(true);
    }),
  );
});

test("a thin token is worth what selling it would bring, listed or not", () => {
  const thin = { price: "0.25", pool: { xrp: "6000", tokens: "24000", feePct: "0" } };
  expect([true, false].map((listed) => holdingValue("24000", thin, listed).toFixed())).toEqual([
    "3000",
    "3000",
  ]);
  expect(holdingValue("1e30", thin, false).lte(6_000)).toBe(true);
  expect(
    holdingValue(
      "240",
      { price: "1", pool: { xrp: "2000000", tokens: "4000000", feePct: "0.3" } },
      true,
    ).toFixed(),
  ).toBe("240");
});
