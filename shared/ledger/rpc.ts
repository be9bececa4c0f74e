import axios from "axios";
import * as z from "zod/mini";
import { REQUEST_TIMEOUT } from "../time";

export interface RpcRequest {
  method: string;
  params: [Record<string, unknown>];
}
export interface RpcReply {
  status: number;
  data: unknown;
}
export type Transport = (request: RpcRequest) => Promise<RpcReply>;

export type NodeFault = "unreachable" | "busy" | "bad-reply" | "refused";

/** Its message never holds the request, so it is safe to log. */
export class NodeError extends Error {
  constructor(
    readonly fault: NodeFault,
    readonly code?: string,
    readonly searchedAll = false,
  ) {
    super(`Ledger node: ${fault}`);
    this.name = "NodeError";
  }
}

export function httpTransport(url: () => string, timeout = REQUEST_TIMEOUT): Transport {
  return (request) => axios.post(url(), request, { timeout, validateStatus: null });
}

const refusal = z.object({ error: z.string(), searched_all: z.optional(z.boolean()) });
const envelope = z.object({ result: z.looseObject({}) });
const BUSY_CODES = ["slowDown", "tooBusy"];

export function isOverloaded({ status }: RpcReply): boolean {
  return status === 503 || status === 429;
}

/** Makes one call. Anything but a reply that fits `schema` is a NodeError. */
export async function callNode<Value>(
  transport: Transport,
  method: string,
  params: Record<string, unknown>,
  schema: z.ZodMiniType<Value>,
): Promise<Value> {
  const reply = await transport({ method, params: [{ api_version: 2, ...params }] }).catch(() => {
    throw new NodeError("unreachable");
  });
  if (isOverloaded(reply)) throw new NodeError("busy");

  const result = envelope.safeParse(reply.data).data?.result;
  if (reply.status !== 200 || !result) throw new NodeError("bad-reply");

  const refused = "error" in result && refusal.safeParse(result).data;
  if (refused) {
    const fault = BUSY_CODES.includes(refused.error) ? "busy" : "refused";
    throw new NodeError(fault, refused.error, refused.searched_all);
  }

  const parsed = schema.safeParse(result);
  if (!parsed.success) throw new NodeError("bad-reply");
  return parsed.data;
}

/** A rejection handler that reads the named refusals as "there is none". */
export function noneOn(...codes: string[]): (error: unknown) => undefined {
  return (error) => {
    if (error instanceof NodeError && codes.includes(error.code ?? "")) return undefined;
    throw error;
  };
}
