import type { Request, RequestHandler } from "express";
import * as z from "zod/mini";
import { ApiError } from "@shared/api/errors";
import { REQUEST_TIMEOUT, SECOND } from "@shared/time";
import { within } from "../within";
import { SourceFailure } from "./errors";

/** Shorter than the app's own time-out, so that the app hears the reason. */
const ANSWER_TIMEOUT = REQUEST_TIMEOUT - 2 * SECOND;

/** Bounds the memory that a slow node can tie up, for each endpoint. */
const MOST_UNFINISHED = 256;

export function checked<Value>(schema: z.ZodMiniType<Value>, input: unknown, fix: string): Value {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new ApiError("bad-request", fix);
  return parsed.data;
}

/** Work that outlasts the time-out carries on and fills the caches for the next try. */
export function endpoint<Value extends object>(
  body: z.ZodMiniType<Value>,
  answer: (request: Request) => Promise<NoInfer<Value>>,
  cacheControl: (value: Value) => string = () => "no-store",
): RequestHandler {
  let unfinished = 0;
  return async (request, response) => {
    if (unfinished >= MOST_UNFINISHED)
      throw new ApiError("unavailable", "The server is busy. Try again shortly.");
    const work = answer(request).finally(() => unfinished--);
    unfinished++;
    const value = await within(ANSWER_TIMEOUT, work).catch((error: unknown) => {
      throw error instanceof ApiError ? error : new SourceFailure(error);
    });
    if (!value) throw new ApiError("unavailable", "The network is slow. Try again shortly.");
    response.set("Cache-Control", cacheControl(value)).json(z.encode(body, value));
  };
}
