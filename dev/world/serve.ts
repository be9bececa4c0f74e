import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import cors from "cors";
import express, { type Express } from "express";
import { LedgerClient } from "@shared/ledger/client";
import type { Transport } from "@shared/ledger/rpc";
import { createApp } from "../../server/app";
import { Market } from "../../server/market/market";
import { connectSources } from "../../server/sources";
import { answerLedger, type NodeTraits } from "../ledger/rpc";
import { hangUp, nodeApp } from "./nodeApp";
import { poolsWithPast } from "./pools";
import type { World } from "./world";

const RATES = new Map([
  ["EUR", "0.92"],
  ["GBP", "0.79"],
  ["JPY", "151"],
]);

export interface Listening {
  port: number;
  url: string;
  stop(): Promise<void>;
}

export async function listen(
  handler: RequestListener,
  port = 0,
  host = "127.0.0.1",
): Promise<Listening> {
  const server = createServer(handler).listen(port, host);
  await once(server, "listening");
  const bound = (server.address() as AddressInfo).port;
  return {
    port: bound,
    url: `http://127.0.0.1:${bound}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}

/** Reaches the stand-in ledger without a socket, but still through JSON. */
export function directTransport(world: World, traits?: NodeTraits): Transport {
  return async (request) => {
    const reply = answerLedger(world.ledger, JSON.parse(JSON.stringify(request)), traits);
    return { status: 200, data: JSON.parse(JSON.stringify(reply)) };
  };
}

/** The real backend, reading the stand-in nodes. Only price history and rates are made up. */
function backendApp(world: World, nodeUrl: string): Express {
  const nodes = {
    LEDGER_NODE_URL: nodeUrl,
    FLARE_NODE_URL: `${nodeUrl}/flare`,
    NETWORK: "main",
  } as const;
  const pools = poolsWithPast(new LedgerClient(directTransport(world), "main"), world.now);
  const backend = createApp({
    ...connectSources(nodes, world.now),
    market: new Market(pools, async () => RATES, "main", world.now),
    proxyHops: 0,
    requestsPerMinute: 100_000,
    log: () => undefined,
  });
  return express()
    .use(cors(), (_request, response, next) =>
      world.faults.backendDown || world.faults.offline ? hangUp(response) : next(),
    )
    .use(backend);
}

export interface ServeOptions {
  closeEvery: number;
  nodePort?: number;
  backendPort?: number;
  host?: string;
}

export async function serve(
  world: World,
  { closeEvery, nodePort, backendPort, host }: ServeOptions,
): Promise<{ node: Listening; backend: Listening; stop(): Promise<void> }> {
  const node = await listen(nodeApp(world), nodePort, host);
  const backend = await listen(backendApp(world, node.url), backendPort, host);
  const clock = setInterval(() => world.tick(), closeEvery);
  return {
    node,
    backend,
    async stop() {
      clearInterval(clock);
      await Promise.all([backend.stop(), node.stop()]);
    },
  };
}
