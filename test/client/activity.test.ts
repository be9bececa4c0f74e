import { convertStringToHex } from "xrpl";
import { isDust, ledgerRow } from "@/lib/account/activity";
import { fundsOf, reserveHolders } from "@/lib/account/funds";
import { PINS } from "@shared/staking/pins";
import { accountsOf, altered, cannedNode } from "../support/cannedNode";
import { Rig } from "../support/rig";

async function rowsOf(scenario, account_tx) {
  const { alice } = accountsOf(scenario);
  const { entries } = await cannedNode({ account_tx }).ledger.history(alice, { limit: 50 });
  return entries.map((entry) => ledgerRow(entry, alice, PINS.main));
}
const summary = ({ transactionType, kind, changes }) =>
  [transactionType, kind, ...changes.map(({ asset, value }) => `${value} ${asset.currency}`)].join(
    " ",
  );

test("a partial payment shows what arrived, not what it claimed", async () => {
  const [xrp] = await rowsOf("24", "24:25");
  expect(summary(xrp)).toBe("Payment received 0.002 XRP");
  expect([isDust(xrp, () => false), isDust(xrp, () => true)]).toEqual([true, false]);
});

test("other people's payment through our offer shows only our own changes", async () => {
  const crossed = (await rowsOf("32", "32:20")).find(
    ({ transactionType, kind }) => transactionType === "Payment" && kind === "other",
  );
  expect(crossed.changes.map(({ value }) => Math.sign(value)).sort()).toEqual([-1, 1]);
  expect(crossed.fee).toBe(0n);
});

test("an escrow, a check and a deleted account pay us although they name no amount for us", async () => {
  const rows = [...(await rowsOf("33", "33:17")), ...(await rowsOf("34", "34:17"))];
  const gains = rows
    .filter(({ changes }) => changes[0]?.value > 0)
    .map((row) => row.transactionType);
  expect(gains).toEqual(expect.arrayContaining(["EscrowFinish", "CheckCash", "AccountDelete"]));
});

test("unknown kinds and amounts with no currency code get a plain row", async () => {
  const odd = altered("24:25", ({ transactions: [first, second] }) => {
    Object.assign(first.tx_json, { TransactionType: "VaultTeleport", DeliverMax: { weight: 3 } });
    second.tx_json.DeliverMax = second.meta.delivered_amount = {
      mpt_issuance_id: "00AB",
      value: "1",
    };
    second.meta.AffectedNodes = [];
  });
  expect((await rowsOf("24", odd)).slice(0, 2).map(summary)).toEqual([
    "VaultTeleport other 0.002 XRP",
    "Payment received",
  ]);
});

test("memos are plain text, and binary ones are left out", async () => {
  const history = altered("24:25", ({ transactions: [{ tx_json }] }) => {
    tx_json.Memos = [convertStringToHex("<b>rent\u202E</b>"), "FF0003"].map((MemoData) => ({
      Memo: { MemoData },
    }));
  });
  expect((await rowsOf("24", history))[0].memos).toEqual(["<b>rent</b>"]);
});

test("a huge payment keeps its last drop", async () => {
  const rig = await Rig.start("90000000000.000001");
  const { entries } = await rig.app.ledger.history(rig.address, { limit: 10 });
  expect(summary(ledgerRow(entries[0], rig.address, PINS.main))).toBe(
    "Payment received 90000000000.000001 XRP",
  );
});

test("spendable is the balance less reserve and fee, and never below zero", () => {
  const reserves = { baseReserve: 1_000_000n, ownerReserve: 200_000n };
  expect(fundsOf({ balance: 20_000_000n, ownerCount: 2 }, reserves, 10n)).toMatchObject({
    reserve: 1_400_000n,
    spendable: 18_599_990n,
  });
  expect(fundsOf({ balance: 999_990n, ownerCount: 0 }, reserves, 10n).spendable).toBe(0n);
});

test("objects that other people own are not counted in our reserve", async () => {
  const { alice } = accountsOf("33");
  const { ledger } = cannedNode({ account_objects: "33:8", account_info: "33:9" });
  const [{ items }, { ownerCount }] = [await ledger.objects(alice), await ledger.account(alice)];
  expect(items.length).toBeGreaterThan(1);
  expect(reserveHolders(items, alice, ownerCount)).toEqual([{ name: "Checks", count: 1 }]);
});
