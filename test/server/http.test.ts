import { spawn } from "node:child_process";
import { once } from "node:events";
import express from "express";
import fc from "fast-check";
import { Backend } from "@/lib/backend";
import { ApiError } from "@shared/api/errors";
import { assetKey } from "@shared/assets";
import { PINS } from "@shared/staking/pins";
import { BOB } from "../../dev/logins";
import { stake } from "../../dev/world/demo";
import { nodeApp } from "../../dev/world/nodeApp";
import { listen } from "../../dev/world/serve";
import { addMarket, GEM, KELP } from "../../dev/world/tokens";
import { createApp } from "../../server/app";
import { readSettings } from "../../server/settings";
import { connectSources } from "../../server/sources";
import { mutationsOf } from "../support/mutations";
import { stillWorld } from "../support/rig";

const world = stillWorld();
addMarket(world);
world.fund(BOB.address, 500);
stake(world, BOB.address, 100);
const [, approval, id] = world.ledger.histories.get(BOB.address).map(({ hash }) => hash);

const running = [];
afterEach(() => Promise.all(running.splice(0).map((server) => server.stop())));

async function start(handler) {
  running.push(await listen(handler));
  return running.at(-1).url;
}

async function backend({ node = nodeApp(world), requestsPerMinute = 1_000 } = {}) {
  const counted = { calls: 0, log: [] };
  const count = (request, _response, next) => {
    counted.calls += [request.body].flat().length;
    next();
  };
  const nodeUrl = await start(express().use(express.json({ limit: "1mb" }), count, node));
  const sources = connectSources(
    { LEDGER_NODE_URL: nodeUrl, FLARE_NODE_URL: `${nodeUrl}/flare`, NETWORK: "main" },
    world.now,
  );
  const url = await start(
    createApp({
      ...sources,
      proxyHops: 0,
      requestsPerMinute,
      log: (line) => counted.log.push(line),
    }),
  );
  const ask = async (path, body?) => {
    const post = body !== undefined && {
      method: "POST",
      body,
      headers: { "content-type": "application/json" },
    };
    const response = await fetch(url + path, post || {});
    return { status: response.status, headers: response.headers, body: await response.json() };
  };
  return { ask, counted, url };
}

test("the staking endpoints keep the spec's fields", async () => {
  const { ask } = await backend();
  expect((await ask("/v1/stake/params")).body).toMatchObject({
    minAmount: "10.3",
    apy: expect.stringMatching(/^\d\.\d\d$/),
    destination: PINS.main.coreVault,
    memoFormat: "fsa-ff-v1",
  });
  expect(
    (await ask("/v1/stake/positions", JSON.stringify({ depositTxHash: id.toLowerCase() }))).body,
  ).toEqual({ id, status: "active" });
  expect((await ask(`/v1/stake/positions/${id}/unstake`, "")).body).toMatchObject({
    status: "active",
    nextAction: { step: "request", nonce: "2" },
  });

  const { body, headers } = await ask(`/v1/stake/positions/${id}`);
  expect(body).toMatchObject({
    id,
    status: "active",
    unstakeAvailableAt: null,
    amountXrp: "100",
    depositedXrp: "99.7",
  });
  expect(headers.get("cache-control")).toBe("no-store");
});

test("quotes leave out what has no price, and may be cached", async () => {
  const { ask } = await backend();
  const { body, headers } = await ask(
    `/v1/quotes?symbols=XRP, ${assetKey(GEM)},${assetKey(KELP)},XRP`,
  );
  expect(body).toMatchObject([
    { symbol: "XRP", price: "2", fetchedAt: new Date(world.now()).toISOString() },
    { symbol: assetKey(KELP), price: "0.5" },
  ]);
  expect(headers.get("cache-control")).toMatch(/^public, max-age=\d+$/);
});

const symbols = (count) =>
  Array.from({ length: count }, (_, index) =>
    `T${10 + index}.${GEM.issuer}`.replace(/^T(\d{3})/, "$1"),
  );
const bodyOf = (bytes) => JSON.stringify({ depositTxHash: id }).padEnd(bytes);

test.each([
  ["/v1/quotes", undefined, 400],
  ["/v1/quotes?symbols=,", undefined, 400],
  ["/v1/quotes?symbols=XRP&symbols=USD", undefined, 400],
  ["/v1/quotes?symbols=USD.rNotAnAddress", undefined, 400],
  ["/v1/quotes?symbols=XRP&currency=EUR", undefined, 400],
  [`/v1/quotes?symbols=${symbols(50)}`, undefined, 200],
  [`/v1/quotes?symbols=${symbols(51)}`, undefined, 400],
  ["/v1/chart?symbol=XRP&range=1y", undefined, 400],
  ["/v1/stake/params?account=0x12", undefined, 400],
  ["/v1/stake/positions/%E0%A4", undefined, 400],
  [`/v1/stake/positions/${approval}`, undefined, 404],
  [`/v1/stake/positions/${"A".repeat(64)}`, undefined, 503],
  ["/v1/stake/positions", "{", 400],
  ["/v1/stake/positions", "[]", 400],
  ["/v1/stake/positions", bodyOf(4_096), 200],
  ["/v1/stake/positions", bodyOf(4_097), 413],
  ["/v2", undefined, 404],
])("request %# gets its status, and any refusal a message", async (path, sent, expected) => {
  const { status, body } = await (await backend()).ask(path, sent);
  expect(status).toBe(expected);
  if (status !== 200)
    expect(body).toEqual({ error: expect.any(String), message: expect.stringMatching(/\.$/) });
});

test("callers are rate-limited, but the health check is not", async () => {
  const { ask } = await backend({ requestsPerMinute: 2 });
  const statuses = [];
  for (const path of ["/v1/currencies", "/v1/currencies", "/v1/currencies", "/health"])
    statuses.push((await ask(path)).status);
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test("100 identical requests at once cost the same node calls as one", async () => {
  const [one, many] = [await backend(), await backend()];
  await one.ask(`/v1/stake/positions/${id}`);
  const replies = await Promise.all(
    Array.from({ length: 100 }, () => many.ask(`/v1/stake/positions/${id}`)),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  expect(many.counted.calls).toBe(one.counted.calls);
});

test.each([
  ["both nodes", (_request, response) => response.destroy()],
  [
    "the Flare node",
    express()
      .use("/flare", (request, response) => response.status(429).json(request.body))
      .use(nodeApp(world)),
  ],
])(
  "with %s failing, 200 callers hear 'unavailable' and the log names no one",
  async (_name, node) => {
    const { ask, counted } = await backend({ node });
    const paths = [`/v1/stake/positions/${id}`, `/v1/stake/params?account=${BOB.address}`];
    const replies = await Promise.all(
      Array.from({ length: 200 }, (_, index) => ask(paths[index % 2])),
    );
    expect(new Set(replies.map(({ status, body }) => `${status} ${body.error}`))).toEqual(
      new Set(["503 unavailable"]),
    );
    expect(counted.log).toHaveLength(200);
    for (const line of counted.log)
      expect(line).toMatch(/^unavailable: GET \/(positions\/:id|params): [A-Za-z: ]+$/);
  },
);

test("settings are checked at start, each by name", () => {
  expect(
    readSettings({ FLARE_NODE_URL: "wss://flare.example", PORT: "http", NETWORK: " " }).problem,
  ).toEqual([
    "LEDGER_NODE_URL must be an http or https address",
    "FLARE_NODE_URL must be an http or https address",
    "PORT must be a whole number from 0 to 65535",
  ]);
});

test("the real process finishes the request in hand when it is told to stop", async () => {
  const stopMidway = (_request, _response, next) => {
    if (!server.killed) server.kill("SIGTERM");
    setTimeout(next, 100);
  };
  const node = await start(express().use(stopMidway, nodeApp(world)));
  const env = {
    PATH: process.env.PATH,
    LEDGER_NODE_URL: node,
    FLARE_NODE_URL: `${node}/flare`,
    PORT: "0",
  };
  const server = spawn(process.execPath, ["--import", "tsx", "server/index.ts"], { env });
  const exit = once(server, "exit");
  const [url] = String(await once(server.stdout, "data")).match(/http:\S+/);
  expect(
    (await fetch(`${url}/v1/quotes?symbols=XRP`, { headers: { connection: "close" } })).status,
  ).toBe(200);
  expect(await exit).toEqual([0, null]);
});

describe("the app's client", () => {
  test("asks for many symbols in batches of 50", async () => {
    const quotes = await new Backend((await backend()).url).quotes([...symbols(120), "XRP"], "USD");
    expect(quotes).toMatchObject([{ symbol: "XRP" }]);
  });

  test("passes a refusal's message on", async () => {
    await expect(new Backend((await backend()).url).position(approval)).rejects.toThrow(
      "That transaction is not a staking deposit.",
    );
  });

  test("gives a value or an ApiError for any corruption of a reply", async () => {
    const { body } = await (await backend()).ask(`/v1/stake/params?account=${BOB.address}`);
    let served;
    const client = new Backend(
      await start(express().use((_request, response) => response.json(served))),
    );
    await fc.assert(
      fc.asyncProperty(mutationsOf(body), async (corrupt) => {
        served = corrupt;
        const outcome = await client.overview(BOB.address).catch((error) => error);
        expect(outcome instanceof ApiError || typeof outcome.nonce === "bigint").toBe(true);
      }),
    );
  });
});
