import { AccountSetAsfFlags as Flag, decode } from "xrpl";
import { RLUSD } from "@shared/networks";
import { PINS } from "@shared/staking/pins";
import { ALICE, FRIEND } from "../../dev/logins";
import { addIssuer, issue, trustLine } from "../../dev/world/tokens";
import { xrpPayment } from "../../dev/world/world";
import { Rig } from "../support/rig";
import { valueOf } from "../support/wallets";

let rig;
beforeEach(async () => {
  rig = await Rig.start(20);
});

test("what is signed is what was reviewed, plus Sequence and a deadline 20 ledgers on", async () => {
  const prepared = valueOf(await rig.prepare(rig.sendPlan({ tag: 0 })));
  const { sent } = valueOf(await rig.confirm(prepared));
  const { Sequence, LastLedgerSequence, SigningPubKey, TxnSignature, ...signed } = decode(
    rig.entry(sent).blob,
  );
  expect(signed).toEqual(prepared.tx);
  expect(signed).toMatchObject({ DestinationTag: 0, Amount: "5000000", Fee: "10" });
  expect(LastLedgerSequence).toBe(rig.world.ledger.validatedIndex + 21);
});

test("Max leaves exactly the reserve, and one drop more is refused", async () => {
  expect(await rig.refusalOf(rig.sendPlan({ value: "18.999991" }))).toBe("exceeds-spendable");
  await rig.pay(rig.sendPlan({ value: "18.99999" }));
  expect(rig.balance).toBe(1_000_000n);
});

test("a token can be sent with no spendable XRP", async () => {
  addIssuer(rig.world, RLUSD.issuer);
  rig.world.ledger.arrange(
    trustLine(rig.address, RLUSD),
    trustLine(FRIEND.address, RLUSD),
    issue(RLUSD, rig.address, "5"),
  );
  await rig.pay(rig.sendPlan({ value: "18.79998" }));
  expect((await rig.pay(rig.sendPlan({ asset: RLUSD }))).status).toBe("validated");
});

test.each([
  ["own-address", () => ({ to: rig.address })],
  ["bridge-address", () => ({ to: PINS.main.coreVault })],
  ["no-signer", () => ({ to: "rrrrrrrrrrrrrrrrrrrrrhoLvTp" })],
  ["no-signer", () => rig.setFlag(FRIEND.address, Flag.asfDisableMaster)],
  ["below-base-reserve", () => ({ to: ALICE.address, value: "0.999999" })],
  ["tag-required", () => rig.setFlag(FRIEND.address, Flag.asfRequireDest)],
  ["sender-not-approved", () => rig.setFlag(FRIEND.address, Flag.asfDepositAuth)],
  ["key-disabled", () => rig.setFlag(rig.address, Flag.asfDisableMaster)],
  ["node-out-of-sync", () => void (rig.world.clockOffset += 61_000)],
])("a send is refused as %s", async (kind, arrange) => {
  expect(await rig.refusalOf(rig.sendPlan(arrange()))).toBe(kind);
});

test.each(["server_info", "fee", "account_info", "account_tx", "deposit_authorized"])(
  "a failed %s blocks review",
  async (failing) => {
    rig.setFlag(FRIEND.address, Flag.asfDepositAuth);
    rig.world.ledger.arrange({
      TransactionType: "DepositPreauth",
      Account: FRIEND.address,
      Authorize: rig.address,
    });
    expect(await rig.refusalOf(rig.sendPlan())).toBeUndefined();
    const { transport } = rig;
    rig.transport = (request) =>
      request.method === failing ? { status: 503, data: "" } : transport(request);
    expect(await rig.refusalOf(rig.sendPlan())).toBe("node-busy");
  },
);

test.each([
  [10_000n, false, undefined],
  [10_001n, true, undefined],
  [2_000_000n, true, undefined],
  [2_000_001n, undefined, "fee-too-high"],
])("a fee of %s drops: needs consent %s, refusal %s", async (fee, warns, refusal) => {
  rig.world.ledger.openFee = fee;
  const { value, problem } = await rig.prepare(rig.sendPlan());
  expect([value?.warnings.some(({ kind }) => kind === "high-fee"), problem?.kind]).toEqual([
    warns,
    refusal,
  ]);
});

describe("review warns", () => {
  test("of a first payment, a missing tag and a new account", async () => {
    expect(await rig.warningsOf(rig.sendPlan({ to: ALICE.address, value: "1" }))).toEqual([
      "first-payment",
      "no-tag",
      "creates-account",
    ]);
  });

  test("when a contact has a tag, even tag 0, and this payment has none", async () => {
    expect(
      await rig.warningsOf(rig.sendPlan({ contacts: [{ address: FRIEND.address, tag: 0 }] })),
    ).toContain("tag-used-before");
  });

  test("when an earlier payment had a tag, however much dust has come since", async () => {
    rig.world.ledger.arrange({ ...xrpPayment(rig.address, FRIEND.address, 1), DestinationTag: 7 });
    for (let dust = 0; dust < 450; dust++) rig.world.fund(rig.address, "0.000001");
    await rig.app.trails.catchUp(rig.address);
    while ((await rig.app.trails.readOlder(rig.address)).gap);
    expect(await rig.warningsOf(rig.sendPlan())).toEqual(["tag-used-before"]);
    expect(await rig.warningsOf(rig.sendPlan({ tag: 7 }))).toEqual([]);
  });

  test("of an address that starts and ends like a known one", async () => {
    const twin = `${FRIEND.address.slice(0, 4)}${"x".repeat(26)}${FRIEND.address.slice(-4)}`;
    expect(await rig.warningsOf(rig.sendPlan({ contacts: [{ address: twin }] }))).toContain(
      "look-alike",
    );
  });

  test("of a recipient that declines XRP, and of leaving too little to unstake", async () => {
    rig.setFlag(FRIEND.address, Flag.asfDisallowXRP);
    const plan = rig.sendPlan({ tag: 1, value: "18.5", neededForStakes: 900_030n });
    expect(await rig.warningsOf(plan)).toEqual(["first-payment", "refuses-xrp", "starves-stake"]);
  });
});

describe("between review and signing", () => {
  test("a higher fee signs nothing and asks for a new review", async () => {
    const prepared = valueOf(await rig.prepare(rig.sendPlan()));
    rig.world.ledger.openFee = 7_200n;
    expect(valueOf(await rig.confirm(prepared)).changed.tx.Fee).toBe("7200");
    expect(rig.entry()).toBeUndefined();
  });

  test("a check that now fails signs nothing", async () => {
    const prepared = valueOf(await rig.prepare(rig.sendPlan()));
    rig.setFlag(FRIEND.address, Flag.asfRequireDest);
    expect((await rig.confirm(prepared)).problem.kind).toBe("tag-required");
    expect(rig.entry()).toBeUndefined();
  });

  test("one review is signed once, however often and however late it is confirmed", async () => {
    const prepared = valueOf(await rig.prepare(rig.sendPlan()));
    await Promise.all([rig.confirm(prepared), rig.confirm(prepared)]);
    rig.world.settle();
    await rig.app.outbox.settle();
    await rig.confirm(prepared);
    rig.world.settle();
    expect(rig.balance).toBe(14_999_990n);
  });
});
