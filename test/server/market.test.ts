import express from "express";
import { LedgerClient } from "@shared/ledger/client";
import { RLUSD, USDC } from "@shared/networks";
import { DAY, HOUR, MINUTE } from "@shared/time";
import { listen } from "../../dev/world/serve";
import { GEM } from "../../dev/world/tokens";
import { LedgerPools } from "../../server/market/ledgerPools";
import { Market } from "../../server/market/market";
import { ratesFrom } from "../../server/market/rates";
import { gated } from "../../server/nodeGate";
import { altered, cannedNode, reply } from "../support/cannedNode";

const START = Date.UTC(2027, 0, 7, 12, 30);
const NEWEST = 90_000_000;
const PACE = 3_850;

/** A node with a real pool's replies: `36:34` for the last ten hours and `36:37` before that. */
function marketOn({ keeps = Infinity, pools = {}, rates = new Map() } = {}) {
  const clock = { time: START };
  const now = () => clock.time;
  const held = (index, answer) => (NEWEST - index > keeps ? "36:43" : answer);
  const { ledger, calls } = cannedNode({
    server_info: altered("01:2", ({ info }) => (info.validated_ledger.seq = NEWEST)),
    ledger({ ledger_index }) {
      const index = ledger_index === "validated" ? NEWEST : ledger_index;
      const close_time = Math.round((START - (NEWEST - index) * PACE - Date.UTC(2000, 0)) / 1_000);
      return held(
        index,
        altered("36:46", (result) =>
          Object.assign(result, { ledger_index: index, ledger: { close_time } }),
        ),
      );
    },
    amm_info: ({ asset2, ledger_index }) =>
      pools[asset2.issuer] ??
      held(ledger_index, (NEWEST - ledger_index) * PACE > 10 * HOUR ? "36:37" : "36:34"),
  });
  return {
    market: new Market(new LedgerPools(ledger, ledger, now), async () => rates, "main", now),
    calls,
    clock,
  };
}

test("XRP's price is the dollar pool's ratio, with the past day's figures", async () => {
  expect(await marketOn().market.quotes(["XRP", "USD"], "USD")).toEqual([
    {
      symbol: "XRP",
      price: "0.44512525",
      change24hPct: "-10.97",
      high: "0.5",
      low: "0.44512525",
      fetchedAt: START,
    },
    { symbol: "USD", price: "1", change24hPct: "0", high: "1", low: "1", fetchedAt: START },
  ]);
});

test("a token's quote carries its pool, whichever way round the node gives it", async () => {
  const [quote] = await marketOn({ pools: { [GEM.issuer]: "26:48" } }).market.quotes([GEM], "XRP");
  expect(quote).toMatchObject({
    price: "2.0001978",
    pool: { xrp: "10000.989096", tokens: "4999.999999755456", feePct: "0.5" },
  });
});

test.each([
  ["no pool", "36:40"],
  ["a frozen pool", altered("36:34", ({ amm }) => (amm.asset2_frozen = true))],
  ["a pool under 5,000 XRP", altered("36:34", ({ amm }) => (amm.amount = "4999999999"))],
])("a token with %s is left out, even with a listed token's code", async (_name, pool) => {
  const quotes = await marketOn({ pools: { [GEM.issuer]: pool } }).market.quotes(
    [{ ...RLUSD, issuer: GEM.issuer }, "XRP"],
    "USD",
  );
  expect(quotes.map(({ symbol }) => symbol)).toEqual(["XRP"]);
});

test("there is no dollar price while the two dollar pools are over 2% apart", async () => {
  const { market } = marketOn({ pools: { [USDC.issuer]: "36:37" } });
  expect([await market.quotes(["XRP"], "USD"), await market.chart("XRP", "7d", "USD")]).toEqual([
    [],
    [],
  ]);
});

test("a chart is sampled on UTC boundaries, and has gaps where the node lacks history", async () => {
  const full = await marketOn().market.chart("XRP", "30d", "USD");
  expect(full).toHaveLength(31);
  expect(full[0]).toEqual([Date.UTC(2026, 11, 9) / 1_000, "0.5"]);

  const { market } = marketOn({ keeps: 3_000 });
  expect(await market.chart("XRP", "24h", "USD")).toHaveLength(4);
  expect(await market.quotes(["XRP"], "USD")).toMatchObject([
    { price: "0.44512525", change24hPct: null },
  ]);
});

test("requests at once share their node calls, a cached reply makes none, and a refresh makes three", async () => {
  const alone = marketOn();
  await alone.market.quotes(["XRP"], "USD");

  const { market, calls, clock } = marketOn();
  await Promise.all(Array.from({ length: 100 }, () => market.quotes(["XRP"], "USD")));
  await market.quotes(["XRP"], "USD");
  await market.chart("XRP", "24h", "USD");
  expect(calls).toHaveLength(alone.calls.length);
  clock.time += 2 * MINUTE;
  await market.quotes(["XRP"], "USD");
  expect(calls).toHaveLength(alone.calls.length + 3);
});

test("other currencies come from the operator's document, unless it is over a week old", async () => {
  const document = await listen(
    express().use((_request, response) =>
      response.json({ base: "EUR", date: "2027-01-06", rates: { USD: 1.25, GBP: 0.5 } }),
    ),
  );
  const clock = { time: START };
  const rates = ratesFrom(document.url, () => clock.time);
  const { market } = marketOn({ rates: await rates() });
  expect(await market.currencies()).toEqual(["USD", "XRP", "EUR", "GBP"]);
  expect(await market.quotes(["USD", "EUR"], "GBP")).toMatchObject([
    { price: "0.4" },
    { price: "0.5" },
  ]);
  await expect(market.quotes(["XRP"], "JPY")).rejects.toMatchObject({ code: "bad-request" });
  clock.time += 7 * DAY;
  expect(await rates()).toBeUndefined();
  await document.stop();
});

test.each(["40:15", "40:16"])(
  "after the node pushes back with reply %s, it is left alone for a while",
  async (name) => {
    const clock = { time: START };
    const node = jest.fn(async () => reply(name));
    const ask = () => ledger.status().catch(() => {});
    const ledger = new LedgerClient(
      gated(node, () => clock.time),
      "main",
    );
    await ask();
    await ask();
    expect(node).toHaveBeenCalledTimes(1);
    clock.time += MINUTE;
    await ask();
    expect(node).toHaveBeenCalledTimes(2);
  },
);
