import * as z from "zod/mini";
import { toDrops, type Drops } from "../amounts";
import { countField } from "../fields";
import { NETWORKS, type NetworkName } from "../networks";
import { accept, refuse, type Result } from "../result";

export interface NodeStatus {
  validatedIndex: number;
  baseReserve: Drops;
  ownerReserve: Drops;
}
export type NodeProblem = { kind: "node-wrong-network" } | { kind: "node-out-of-sync" };

const MAX_LEDGER_AGE_SECONDS = 60;
const SYNCED_STATES = ["full", "proposing", "validating", "tracking"];

const reserveField = z.pipe(
  z.number().check(z.nonnegative()),
  z.transform((xrp: number) => toDrops(xrp)),
);

export const serverInfoReply = z.object({
  info: z.object({
    network_id: z.optional(z.coerce.number()),
    // Clio reports no state.
    server_state: z.optional(z.string()),
    amendment_blocked: z.optional(z.boolean()),
    validated_ledger: z.optional(
      z.object({
        age: z.optional(z.number()),
        seq: countField,
        reserve_base_xrp: reserveField,
        reserve_inc_xrp: reserveField,
      }),
    ),
  }),
});

/** A node's figures count only if, by its own account, it follows our network closely. */
export function judgeNode(
  { info }: z.infer<typeof serverInfoReply>,
  network: NetworkName,
): Result<NodeStatus, NodeProblem> {
  if ((info.network_id ?? NETWORKS.main.id) !== NETWORKS[network].id) {
    return refuse({ kind: "node-wrong-network" });
  }
  const ledger = info.validated_ledger;
  const synced = SYNCED_STATES.includes(info.server_state ?? "full") && !info.amendment_blocked;
  if (!ledger || !synced || (ledger.age ?? 0) > MAX_LEDGER_AGE_SECONDS) {
    return refuse({ kind: "node-out-of-sync" });
  }
  return accept({
    validatedIndex: ledger.seq,
    baseReserve: ledger.reserve_base_xrp,
    ownerReserve: ledger.reserve_inc_xrp,
  });
}
