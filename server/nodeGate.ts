import { Semaphore } from "async-mutex";
import * as z from "zod/mini";
import { isOverloaded, type RpcReply, type Transport } from "@shared/ledger/rpc";
import { SECOND } from "@shared/time";

const AT_ONCE = 8;
const MOST_WAITING = 600;
const BACK_OFF = 5 * SECOND;
const BUSY: RpcReply = { status: 503, data: "" };

const loadWarning = z.object({ result: z.object({ warning: z.literal("load") }) });

/** Bounds the calls in flight and in waiting, and leaves a struggling node alone for a while. */
export function gated(transport: Transport, now: () => number): Transport {
  const lanes = new Semaphore(AT_ONCE);
  let waiting = 0;
  let quietUntil = 0;

  const send: Transport = async (request) => {
    if (now() < quietUntil) return BUSY;
    const reply = await transport(request).catch(() => BUSY);
    if (isOverloaded(reply) || loadWarning.safeParse(reply.data).success) {
      quietUntil = now() + BACK_OFF;
    }
    return reply;
  };

  return async (request) => {
    if (waiting >= MOST_WAITING) return BUSY;
    waiting++;
    return lanes.runExclusive(() => send(request)).finally(() => waiting--);
  };
}
