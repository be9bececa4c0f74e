import { unixTimeToRippleTime } from "xrpl";
import { toXrp } from "@shared/amounts";
import type { RpcRequest } from "@shared/ledger/rpc";
import { toSeconds } from "@shared/time";
import { accountMethods } from "./accountMethods";
import { FIRST_LEDGER, type StandInLedger } from "./ledger";
import { marketMethods } from "./marketMethods";
import { ledgerOf, type Method, type Params } from "./request";
import { BASE_FEE, BASE_RESERVE, OWNER_RESERVE, Refusal } from "./state";
import { transactionMethods } from "./transactionMethods";

const METHODS: Record<string, Method> = {
  ...accountMethods,
  ...transactionMethods,
  ...marketMethods,

  server_info: ({ ledger, newest }) => ({
    info: {
      server_state: "full",
      complete_ledgers: `${FIRST_LEDGER}-${newest}`,
      validated_ledger: {
        seq: newest,
        age: Math.max(0, toSeconds(ledger.now() - (ledger.closed.get(newest)?.time ?? 0))),
        base_fee_xrp: Number(toXrp(BASE_FEE)),
        reserve_base_xrp: Number(toXrp(BASE_RESERVE)),
        reserve_inc_xrp: Number(toXrp(OWNER_RESERVE)),
      },
    },
  }),

  fee: ({ ledger, newest }) => ({
    drops: { base_fee: String(BASE_FEE), open_ledger_fee: String(ledger.openFee) },
    ledger_current_index: newest + 1,
  }),

  ledger_current: ({ newest }) => ({ ledger_current_index: newest + 1 }),

  ledger(call) {
    const { index, stamp } = ledgerOf(call);
    const time = call.ledger.closed.get(index)?.time;
    return {
      ledger: { ledger_index: index, close_time: time && unixTimeToRippleTime(time) },
      ...stamp,
    };
  },
};

export interface NodeTraits {
  /** How many ledgers this node is behind. */
  lag?: number;
  switchedOff?: string[];
}

/** Answers one JSON-RPC request in the shapes of API version 2. */
export function answerLedger(
  ledger: StandInLedger,
  { method, params }: RpcRequest,
  { lag = 0, switchedOff = [] }: NodeTraits = {},
): object {
  try {
    const answer = Object.hasOwn(METHODS, method) ? METHODS[method] : undefined;
    if (!answer) throw new Refusal("unknownCmd");
    if (switchedOff.includes(method)) throw new Refusal("notSupported");
    const newest = Math.max(FIRST_LEDGER, ledger.validatedIndex - lag);
    const result = answer({ ledger, newest, params: (params?.[0] ?? {}) as unknown as Params });
    return { result: { ...result, status: "success" } };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { result: { error: error.code, ...error.details, status: "error" } };
  }
}
