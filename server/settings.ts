import * as z from "zod/mini";
import { accept, refuse, type Result } from "@shared/result";

const webAddress = z.url({ protocol: /^https?$/, error: "must be an http or https address" });

function wholeNumber(min: number, max: number, fallback: number): z.ZodMiniType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  const inRange = z.int({ error }).check(z.gte(min, { error }), z.lte(max, { error }));
  return z._default(z.pipe(z.coerce.number({ error }), inRange), fallback);
}

const schema = z.object({
  LEDGER_NODE_URL: webAddress,
  FLARE_NODE_URL: webAddress,
  RATES_URL: z.optional(webAddress),
  NETWORK: z._default(z.enum(["main", "test"], { error: "must be main or test" }), "main"),
  HOST: z._default(z.string(), "127.0.0.1"),
  PORT: wholeNumber(0, 65_535, 5050),
  PROXY_HOPS: wholeNumber(0, 10, 0),
  REQUESTS_PER_MINUTE: wholeNumber(1, 10_000_000, 300),
});
export type Settings = z.infer<typeof schema>;

/** A blank value counts as unset. A refusal has one line for each setting at fault. */
export function readSettings(env: Record<string, string | undefined>): Result<Settings, string[]> {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = schema.safeParse(Object.fromEntries(trimmed));
  if (parsed.success) return accept(parsed.data);
  return refuse(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`));
}
