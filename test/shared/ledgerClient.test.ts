import fc from "fast-check";
import { ledgerRow } from "@/lib/account/activity";
import { XRP } from "@shared/assets";
import { LedgerClient } from "@shared/ledger/client";
import { httpTransport, NodeError } from "@shared/ledger/rpc";
import { RLUSD } from "@shared/networks";
import { PINS } from "@shared/staking/pins";
import { listen } from "../../dev/world/serve";
import { accountsOf, altered, cannedNode, reply } from "../support/cannedNode";
import { mutationsOf } from "../support/mutations";

test("reserves and the fee are read live, in drops", async () => {
  const { ledger } = cannedNode({ fee: "14:11" });
  expect((await ledger.status()).value).toEqual({
    validatedIndex: 4,
    baseReserve: 1_000_000n,
    ownerReserve: 200_000n,
  });
  expect((await ledger.openLedger()).fee).toBe(7_200n);
});

test.each([
  [{ network_id: 0 }, undefined],
  [{ network_id: 1 }, "node-wrong-network"],
  [{ server_state: undefined, clio_version: "2.9.0" }, undefined],
  [{ server_state: "syncing" }, "node-out-of-sync"],
  [{ amendment_blocked: true }, "node-out-of-sync"],
  [{ validated_ledger: undefined }, "node-out-of-sync"],
  [{ age: 60 }, undefined],
  [{ age: 61 }, "node-out-of-sync"],
])("a node that reports %j is judged %s", async (fields, kind) => {
  const server_info = altered("01:2", ({ info }) =>
    Object.assign("age" in fields ? info.validated_ledger : info, fields),
  );
  expect((await cannedNode({ server_info }).ledger.status()).problem?.kind).toBe(kind);
});

test("an unfunded address is no account, and a disabled master key shows", async () => {
  const { ledger, calls } = cannedNode({ account_info: ["02:2", "09:7"] });
  expect(await ledger.account("r")).toBeUndefined();
  expect(await ledger.account("r")).toMatchObject({ masterKeyDisabled: true, hasNoSigner: false });
  expect(calls[0]).toMatchObject({ api_version: 2, ledger_index: "validated" });
});

test.each([
  ["38:3", "bad-reply"],
  ["38:10", "bad-reply"],
  ["38:12", "refused"],
  ["38:16", "refused"],
  ["40:17", "busy"],
  [{ status: 503, data: { error: "slowDown" } }, "busy"],
  [{ status: 200, data: { result: { error: "tooBusy", status: "error" } } }, "busy"],
  [{ status: 200, data: "<html>Sign in to this Wi-Fi</html>" }, "bad-reply"],
])("the reply %j is a %s fault, never an empty account", async (account_info, fault) => {
  await expect(cannedNode({ account_info }).ledger.account("r")).rejects.toMatchObject({ fault });
});

test("a node that never answers times out", async () => {
  const silent = await listen(() => {});
  await expect(
    new LedgerClient(
      httpTransport(() => silent.url, 50),
      "main",
    ).status(),
  ).rejects.toMatchObject({ fault: "unreachable" });
  await silent.stop();
});

test("lines are followed through short and empty pages, at one ledger", async () => {
  const empty = altered("30:33", (result) => (result.lines = []));
  const { ledger, calls } = cannedNode({ account_lines: ["30:33", empty, "30:34", "30:35"] });
  const count = ["30:33", "30:34", "30:35"].flatMap((name) => reply(name).data.result.lines).length;
  expect(await ledger.lines("r")).toMatchObject({ items: { length: count }, truncated: false });
  const pinned = empty.data.result.ledger_index;
  expect(calls.map((call) => call.ledger_index)).toEqual(["validated", pinned, pinned, pinned]);
});

test.each([
  [5_000, false],
  [5_001, true],
])("%i lines: cut short is %s", async (count, truncated) => {
  const account_lines = altered(
    "21:24",
    (result) => (result.lines = Array(count).fill(result.lines[0])),
  );
  expect(await cannedNode({ account_lines }).ledger.lines("r")).toMatchObject({
    items: { length: 5_000 },
    truncated,
  });
});

test("history is followed through an empty page", async () => {
  const empty = altered("24:25", (result) =>
    Object.assign(result, { transactions: [], marker: { ledger: 9, seq: 0 } }),
  );
  const { ledger, calls } = cannedNode({ account_tx: [empty, "24:25"] });
  expect((await ledger.history("r", { limit: 20 })).entries).not.toEqual([]);
  expect(calls[1].marker).toEqual({ ledger: 9, seq: 0 });
});

test("a node whose pages never end does not hang the app", async () => {
  const account_lines = altered("30:33", (result) => (result.lines = []));
  expect(await cannedNode({ account_lines }).ledger.lines("r")).toEqual({
    items: [],
    truncated: true,
  });
});

test("token values with exponents are read exactly", async () => {
  const { items } = await cannedNode({ account_lines: "23:26" }).ledger.lines("r");
  expect(
    Object.fromEntries(items.map(({ token, balance }) => [token.currency, balance])),
  ).toMatchObject({
    AAA: `0.${"0".repeat(80)}1`,
    BBB: "0.00000000000123",
    DDD: "1234567890.123456",
    EEE: "100000000000",
    FFF: "9".repeat(16) + "0".repeat(80),
  });
});

const { alice } = accountsOf("24");
test.each([
  ["01:2", (ledger) => ledger.status()],
  ["01:4", (ledger) => ledger.openLedger()],
  ["15:6", (ledger) => ledger.account(alice)],
  ["23:26", (ledger) => ledger.lines(alice)],
  ["26:48", (ledger) => ledger.pool(RLUSD, 1)],
  ["27:21", (ledger) => ledger.findPaths(alice, { asset: XRP, value: "1" }, RLUSD)],
  ["39:23", (ledger) => ledger.simulate({})],
  [
    "24:25",
    async (ledger) =>
      (await ledger.history(alice, { limit: 9 })).entries.map((entry) =>
        ledgerRow(entry, alice, PINS.main),
      ),
  ],
])("any corruption of reply %s gives a value or a NodeError", async (name, read) => {
  await fc.assert(
    fc.asyncProperty(mutationsOf(reply(name).data), async (data) => {
      const error = await read(new LedgerClient(async () => ({ status: 200, data }), "main")).then(
        () => new NodeError("refused"),
        (thrown) => thrown,
      );
      expect(error).toBeInstanceOf(NodeError);
    }),
  );
});
