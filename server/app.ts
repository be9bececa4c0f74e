import cors from "cors";
import express, { type Express } from "express";
import { rateLimit } from "express-rate-limit";
import helmet from "helmet";
import { ApiError } from "@shared/api/errors";
import { LIMITS } from "@shared/limits";
import { MINUTE } from "@shared/time";
import { errorReplies } from "./http/errors";
import { marketRoutes } from "./market/routes";
import type { Sources } from "./sources";
import { stakingRoutes } from "./staking/routes";

export interface AppOptions extends Sources {
  /** How many proxies stand between the internet and this server. */
  proxyHops: number;
  requestsPerMinute: number;
  log: (line: string) => void;
}

export function createApp(options: AppOptions): Express {
  const app = express();
  app.set("trust proxy", options.proxyHops);
  // The API has no credentials and serves only public facts, so any origin may read it.
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }), cors());

  app.get("/health", (_request, response) => {
    response.set("Cache-Control", "no-store").json({ status: "ok" });
  });

  app.use(
    rateLimit({
      windowMs: MINUTE,
      limit: options.requestsPerMinute,
      standardHeaders: "draft-7",
      legacyHeaders: false,
      // Its self-checks print the caller's address.
      validate: false,
      handler: (_request, _response, next) =>
        next(new ApiError("rate-limited", "Too many requests. Try again in a minute.")),
    }),
  );
  app.use(express.json({ limit: LIMITS.requestBodyBytes }));

  app.use("/v1", marketRoutes(options.market));
  app.use("/v1/stake", stakingRoutes(options.staking));
  app.use(() => {
    throw new ApiError("not-found", "There is no such endpoint.");
  });
  app.use(errorReplies(options.log));
  return app;
}
