import { Outbox } from "@/lib/payments/outbox";
import { blankDevice, memoryPorts } from "../../dev/device/memory";
import { directTransport } from "../../dev/world/serve";
import { accountsOf, altered, cannedNode, reply } from "../support/cannedNode";
import { Rig } from "../support/rig";
import { valueOf } from "../support/wallets";

describe("against a real node's replies", () => {
  const account = (Sequence, ledger_index, validated = true) =>
    altered("42:7", (result) =>
      Object.assign(result, {
        ledger_index,
        validated,
        account_data: { ...result.account_data, Sequence },
      }),
    );

  async function statusAfter(methods, hash = "0".repeat(64)) {
    const { records, clock } = memoryPorts(blankDevice());
    const outbox = new Outbox(
      records,
      cannedNode({ account_info: account(3, 10), ...methods }).ledger,
      clock,
    );
    await outbox.post({
      hash,
      address: accountsOf("42").alice,
      blob: "00",
      sequence: 3,
      firstLedger: 4,
      lastLedger: 24,
    });
    await new Promise(setImmediate);
    await outbox.settle();
    const [{ status, resultCode }] = outbox.record.data;
    return `${status} ${resultCode}`;
  }
  const hashIn = (name) => reply(name).data.result.hash;

  test.each([
    ["42:3", "submitted tesSUCCESS"],
    ["14:13", "submitted terQUEUED"],
    ["14:16", "submitted telCAN_NOT_QUEUE_FEE"],
    ["11:6", "submitted terPRE_SEQ"],
    ["10:4", "submitted tefPAST_SEQ"],
    ["12:3", "submitted tefMAX_LEDGER"],
    ["08:7", "submitted tecNO_PERMISSION"],
    ["40:16", "submitted undefined"],
    ["38:28", "failed temBAD_SEND_XRP_MAX"],
    ["38:26", "failed temMALFORMED"],
  ])("the submit reply %s leaves a payment %s", async (submit, expected) => {
    expect(await statusAfter({ submit, tx: "12:6" })).toBe(expected);
  });

  test("the validated ledger overrules a good first reply, and a bad one", async () => {
    expect(await statusAfter({ submit: "42:3", tx: "42:6" }, hashIn("42:6"))).toBe(
      "failed tecDST_TAG_NEEDED",
    );
    expect(await statusAfter({ submit: "14:13", tx: "14:23" }, hashIn("14:23"))).toBe(
      "validated tesSUCCESS",
    );
  });

  test("another transaction's result is not taken for ours", async () => {
    expect(await statusAfter({ tx: "14:23" })).toBe("submitted undefined");
  });

  test.each([
    ["the whole range was searched", "12:52", account(3, 10), "failed"],
    ["the last ledger is validated with the sequence unused", "12:53", account(3, 24), "failed"],
    ["the last ledger is one short", "12:53", account(3, 23), "submitted"],
    [
      "the account was read from a ledger that is not validated",
      "12:53",
      account(3, 30, false),
      "submitted",
    ],
    ["the sequence is used but the deadline has not passed", "12:49", account(4, 23), "submitted"],
    [
      "the sequence is used, the deadline has passed and the node cannot tell",
      "12:63",
      account(4, 24),
      "unknown",
    ],
    ["the node is overloaded", "40:16", "40:17", "submitted"],
  ])("when %s, the payment is (%s) %#", async (_name, tx, account_info, status) => {
    expect(await statusAfter({ tx, account_info })).toMatch(status);
  });
});

describe("against the stand-in ledger", () => {
  let rig, node, prepared;
  beforeEach(async () => {
    rig = await Rig.start(20);
    node = rig.transport;
    prepared = valueOf(await rig.prepare(rig.sendPlan()));
  });

  const onSubmit = (handle) =>
    (rig.transport = (request) => (request.method === "submit" ? handle(request) : node(request)));
  async function restartAndSettle() {
    rig.transport = node;
    await rig.launch();
    await rig.app.outbox.settle();
    rig.world.tick();
    await rig.app.outbox.settle();
  }

  test("nothing is sent if saving fails", async () => {
    const submit = jest.fn();
    onSubmit(submit);
    rig.beforeWrite = (key) => {
      if (key === "outbox") throw new Error("disk full");
    };
    expect((await rig.confirm(prepared)).problem.kind).toBe("not-saved");
    expect(submit).not.toHaveBeenCalled();
  });

  test.each([
    ["the request is lost", () => Promise.reject(new Error("lost"))],
    ["the reply is lost", (request) => node(request).then(() => Promise.reject(new Error("lost")))],
    ["the app is killed as it submits", (request) => node(request).finally(() => rig.kill())],
  ])("if %s, the same blob is sent again and paid once", async (_name, submit) => {
    onSubmit(submit);
    const { sent } = valueOf(await rig.confirm(prepared));
    await restartAndSettle();
    expect(rig.app.outbox.record.data).toMatchObject([{ hash: sent, status: "validated" }]);
    expect(rig.balance).toBe(14_999_990n);
  });

  test("a lost payment is sent again about once a ledger, not at every check", async () => {
    const submit = jest.fn(() => Promise.reject(new Error("lost")));
    onSubmit(submit);
    await rig.confirm(prepared);
    for (let seconds = 0; seconds <= 4; seconds++, rig.world.clockOffset += 1_000)
      await rig.app.outbox.settle();
    expect(submit.mock.calls).toEqual([submit.mock.calls[0], submit.mock.calls[0]]);
  });

  test("a second payment waits for the first, until that has provably expired", async () => {
    onSubmit(() => Promise.reject(new Error("lost")));
    await rig.confirm(prepared);
    for (let ledgers = 0; ledgers <= 20; ledgers++) {
      await rig.app.outbox.settle();
      expect(await rig.refusalOf(rig.sendPlan())).toBe("in-flight");
      rig.world.tick();
    }
    await restartAndSettle();
    expect([rig.entry().status, rig.balance, await rig.refusalOf(rig.sendPlan())]).toEqual([
      "failed",
      20_000_000n,
      undefined,
    ]);
  });

  test("a node that has not seen our last payment does not make us reuse its sequence", async () => {
    const first = await rig.pay(rig.sendPlan());
    rig.transport = directTransport(rig.world, { lag: 4 });
    await rig.confirm(prepared);
    expect(rig.entry().sequence).toBe(first.sequence + 1);
  });
});
