import type { ErrorRequestHandler } from "express";
import * as z from "zod/mini";
import { ApiError, type ApiErrorCode } from "@shared/api/errors";
import { NodeError } from "@shared/ledger/rpc";

const HTTP_STATUS: Record<ApiErrorCode, number> = {
  "bad-request": 400,
  "not-found": 404,
  refused: 409,
  "too-large": 413,
  "rate-limited": 429,
  unavailable: 503,
};

/** What Express throws for a body or a path that it cannot read. */
const unreadable = z.object({ status: z.int().check(z.gte(400), z.lte(499)) });

/** Wraps whatever a source throws, so that its fields are never taken for Express's own. */
export class SourceFailure extends Error {
  constructor(cause: unknown) {
    // Libraries quote the request in their messages, and requests name users.
    const name = cause instanceof Error ? cause.name : "unknown";
    super(cause instanceof NodeError ? cause.message : name);
  }
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = unreadable.safeParse(error).data?.status;
  if (status === 413) return new ApiError("too-large", "A request body can be at most 4 kB.");
  if (status) return new ApiError("bad-request", "The request's address or body is malformed.");
  return new ApiError("unavailable", "The network cannot be read just now. Try again shortly.");
}

export function errorReplies(log: (line: string) => void): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next();
    const { code, message } = toApiError(error);
    if (code === "unavailable") {
      const cause = error instanceof SourceFailure ? error.message : message;
      log(`unavailable: ${request.method} ${request.route?.path ?? ""}: ${cause}`);
    }
    response.status(HTTP_STATUS[code]).set("Cache-Control", "no-store");
    response.json({ error: code, message });
  };
}
