import fc from "fast-check";
import { minimumReceived, movePlan, stopsOn } from "@/lib/move/plan";
import { quoteMove } from "@/lib/move/quote";
import { Decimal, toXrp } from "@shared/amounts";
import { XRP } from "@shared/assets";
import { RLUSD, USDC } from "@shared/networks";
import { addMarket, addPool, GEM, issue, KELP, movePrice, trustLine } from "../../dev/world/tokens";
import { accountsOf, altered, cannedNode } from "../support/cannedNode";
import { Rig } from "../support/rig";
import { valueOf } from "../support/wallets";

describe("quoting on a real node's replies", () => {
  const OFF = "39:22";
  const DRY = altered("39:23", (result) =>
    Object.assign(result, { engine_result: "tecPATH_DRY", meta: undefined }),
  );

  async function quote(scenario, [value, from, to], methods) {
    const { alice, issuer, issuer2 } = accountsOf(scenario);
    const assets = {
      XRP,
      USD: { currency: "USD", issuer },
      EUR: { currency: "EUR", issuer: issuer2 },
    };
    const account_lines = ({ peer }) =>
      altered("21:24", ({ lines: [line] }) =>
        Object.assign(line, { account: peer, currency: peer === issuer ? "USD" : "EUR" }),
      );
    const { ledger } = cannedNode({ account_lines, account_info: "15:6", ...methods });
    const result = await quoteMove(
      ledger,
      alice,
      { spend: { asset: assets[from], value }, target: assets[to] },
      0,
    );
    return result.ok
      ? `${Number(result.value.output.value).toPrecision(8)} via [${stopsOn(result.value.paths, result.value)}]`
      : result.problem.kind;
  }
  const throughXrp =
    (found) =>
    ({ tx_json }) =>
      tx_json.Paths ? found : DRY;

  test.each([
    [
      "path finding misses the route through XRP",
      "25",
      ["10", "USD", "EUR"],
      { ripple_path_find: "25:33", simulate: throughXrp("25:34") },
      "7.2000000 via [XRP]",
    ],
    [
      "path finding offers a worse route",
      "25",
      ["10", "USD", "EUR"],
      { ripple_path_find: "25:43", simulate: throughXrp("25:42") },
      "7.2000000 via [XRP]",
    ],
    [
      "two pools are crossed",
      "26",
      ["10", "USD", "EUR"],
      { ripple_path_find: "26:32", simulate: throughXrp("26:33") },
      "9.0161339 via [XRP]",
    ],
    [
      "both agree",
      "37",
      ["100", "XRP", "USD"],
      { ripple_path_find: "37:21", simulate: "37:20" },
      "49.259864 via []",
    ],
    [
      "path finding is off",
      "39",
      ["100", "XRP", "USD"],
      { ripple_path_find: OFF, simulate: "39:23" },
      "49.259864 via []",
    ],
    [
      "path finding is overloaded",
      "39",
      ["100", "XRP", "USD"],
      { ripple_path_find: "40:16", simulate: "39:23" },
      "49.259864 via []",
    ],
    [
      "dry runs are off",
      "29",
      ["100", "XRP", "USD"],
      { ripple_path_find: "29:17", simulate: OFF },
      "49.259864 via []",
    ],
    [
      "both are off",
      "39",
      ["100", "XRP", "USD"],
      { ripple_path_find: OFF, simulate: OFF },
      "node-cannot-quote",
    ],
    [
      "the quote covers part of the input",
      "27",
      ["10", "USD", "XRP"],
      { ripple_path_find: "27:21", simulate: OFF },
      "low-liquidity",
    ],
    [
      "there is no market",
      "28",
      ["10", "XRP", "USD"],
      { ripple_path_find: "28:13", simulate: DRY },
      "no-path",
    ],
    [
      "the target has no line",
      "27",
      ["10", "XRP", "USD"],
      { ripple_path_find: "27:31", simulate: DRY, account_lines: "20:14" },
      "target-no-line",
    ],
  ])("when %s", async (_name, scenario, order, methods, expected) => {
    expect(await quote(scenario, order, methods)).toBe(expected);
  });
});

describe("on the stand-in ledger", () => {
  let rig;
  beforeEach(async () => {
    rig = await Rig.start(100_000);
    addMarket(rig.world);
    rig.world.ledger.arrange(...[RLUSD, KELP, GEM].map((token) => trustLine(rig.address, token)));
  });
  const quote = (asset, value, target) =>
    quoteMove(rig.app.ledger, rig.address, { spend: { asset, value }, target }, rig.world.now());
  const planFor = (quoted) => movePlan(quoted, "1", rig.app.clock);
  const held = async (token) =>
    (await rig.app.ledger.lines(rig.address, token.issuer)).items[0].balance;

  test("a move spends what was typed, gets at least what was shown, and Max leaves no dust", async () => {
    await fc.assert(
      fc.asyncProperty(fc.bigInt(1_000n, 900_000_000n).map(toXrp), async (typed) => {
        let [asset, value] = [XRP, typed];
        for (const target of [RLUSD, KELP, XRP]) {
          const quoted = valueOf(await quote(asset, value, target));
          const { changes } = (await rig.pay(planFor(quoted))).effect;
          const changeIn = (of) =>
            new Decimal(changes.find((change) => change.asset.issuer === of.issuer).value);
          expect(changeIn(asset).negated().toFixed()).toBe(value);
          expect(changeIn(target).gte(minimumReceived(quoted, "1").value)).toBe(true);
          [asset, value] = [target, target.issuer && (await held(target))];
        }
        expect([await held(RLUSD), await held(KELP)]).toEqual(["0", "0"]);
      }),
      { numRuns: 15 },
    );
  });

  test("a price that moves past the slippage costs only the fee", async () => {
    const [quoted, before] = [valueOf(await quote(XRP, "100", RLUSD)), rig.balance];
    movePrice(rig.world);
    expect(await rig.pay(planFor(quoted))).toMatchObject({
      status: "failed",
      resultCode: "tecPATH_PARTIAL",
    });
    expect(before - rig.balance).toBe(10n);
  });

  test("a quote that expires during review is made again and reviewed again", async () => {
    const prepared = valueOf(await rig.prepare(planFor(valueOf(await quote(XRP, "100", RLUSD)))));
    rig.world.skip(31_000);
    movePrice(rig.world);
    const { changed } = valueOf(await rig.confirm(prepared));
    expect(Number(changed.tx.DeliverMin.value)).toBeLessThan(Number(prepared.tx.DeliverMin.value));
    expect(rig.entry()).toBeUndefined();
  });

  test("price impact needs consent above 5%", async () => {
    expect(await rig.warningsOf(planFor(valueOf(await quote(XRP, "310", KELP))))).toEqual([]);
    expect(await rig.warningsOf(planFor(valueOf(await quote(XRP, "325", KELP))))).toEqual([
      "price-impact",
    ]);
  });

  test("one code between two issuers goes through XRP", async () => {
    const other = { ...RLUSD, issuer: GEM.issuer };
    addPool(rig.world, other, 10_000, 20_000);
    rig.world.ledger.arrange(trustLine(rig.address, other), issue(other, rig.address, "10"));
    const quoted = valueOf(await quote(other, "10", RLUSD));
    expect(stopsOn(quoted.paths, quoted)).toEqual(["XRP"]);
  });

  test("a full line is not blamed on the market", async () => {
    rig.world.ledger.arrange(trustLine(rig.address, USDC, "5"));
    expect((await quote(XRP, "100", USDC)).problem.kind).toBe("target-line-full");
  });
});
