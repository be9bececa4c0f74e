import cors from "cors";
import express, { type Express, type Response } from "express";
import type { RpcRequest } from "@shared/ledger/rpc";
import { HOUR } from "@shared/time";
import { answerFlare, type FlareRequest } from "../bridge/rpc";
import type { Command, WorldStatus } from "../faults";
import { answerLedger } from "../ledger/rpc";
import { BASE_FEE } from "../ledger/state";
import { movePrice } from "./tokens";
import type { World } from "./world";

const SPIKED_FEE = 25_000n;

function obey(world: World, command: Command): void {
  if (command.do === "fund") world.fund(command.address, command.xrp);
  if (command.do === "skip") world.skip(command.hours * HOUR);
  if (command.do === "lose") world.bridge.lose(5n);
  if (command.do === "trade") movePrice(world);
  if (command.do === "fault") {
    world.faults[command.fault] = command.on;
    world.ledger.openFee = world.faults.highFee ? SPIKED_FEE : BASE_FEE;
  }
}

/** Breaks off after the headers, because a browser repeats a request that got no answer at all. */
export function hangUp(response: Response): void {
  response.write(" ", () => response.destroy());
}

/** The ledger node at `/`, the Flare node at `/flare`, and the dev panel's controls at `/dev`. */
export function nodeApp(world: World): Express {
  const { faults } = world;
  return express()
    .use(cors({ maxAge: 600 }), express.json({ type: () => true, limit: "1mb" }))
    .post("/", (request, response) => {
      if (faults.silent) return;
      if (faults.offline) return hangUp(response);
      const call = request.body as RpcRequest;
      const switchedOff = faults.noPathFinding ? ["ripple_path_find"] : [];
      const reply = answerLedger(world.ledger, call, { switchedOff });
      if (call.method !== "submit" || !faults.dropSubmitReply) return void response.json(reply);
      faults.dropSubmitReply = false;
      hangUp(response);
    })
    .post("/flare", (request, response) => {
      const body = request.body as FlareRequest | FlareRequest[];
      const answer = (call: FlareRequest): object => answerFlare(world.bridge, call);
      response.json(Array.isArray(body) ? body.map(answer) : answer(body));
    })
    .post("/dev", (request, response) => {
      obey(world, request.body as Command);
      response.json({ id: world.id, clockOffset: world.clockOffset, faults } satisfies WorldStatus);
    });
}
