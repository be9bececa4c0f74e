import { rippleTimeToUnixTime, type Payment } from "xrpl";
import * as z from "zod/mini";
import type { Drops } from "../amounts";
import { isToken, toLedgerAmount, XRP, type Amount, type Asset, type Token } from "../assets";
import { bigintField, countField } from "../fields";
import { LIMITS } from "../limits";
import type { NetworkName } from "../networks";
import type { Result } from "../result";
import { accountReply, linesReply, objectsReply } from "./accounts";
import type { AccountState, LedgerObject, TrustLine } from "./accounts";
import { pathsReply, poolReply, simulationReply } from "./exchange";
import type { FoundPath, Pool, Simulation } from "./exchange";
import { callNode, NodeError, noneOn, type Transport } from "./rpc";
import { judgeNode, serverInfoReply, type NodeProblem, type NodeStatus } from "./status";
import { validatedEntry, type LedgerEntry } from "./transactions";

export interface Listing<Item> {
  items: Item[];
  truncated: boolean;
}
export interface LedgerRange {
  from?: number;
  to?: number;
}
export interface HistoryPage {
  /** Newest first. */
  entries: LedgerEntry[];
  /** The last ledger that the node searched. */
  through: number;
  marker?: unknown;
}
export type Lookup =
  | { state: "validated"; entry: LedgerEntry }
  | { state: "pending" }
  | { state: "absent"; searchedAll: boolean };

const PAGE_SIZE = 400;
/** Pages can be empty, so their number is bounded as well as the number of items. */
const MAX_PAGES = 100;
const SWITCHED_OFF = ["notSupported", "unknownCmd", "notImpl", "noPermission"];

const feeReply = z.object({
  drops: z.object({ open_ledger_fee: bigintField }),
  ledger_current_index: countField,
});
const historyReply = z.object({
  transactions: z.array(validatedEntry),
  ledger_index_max: countField,
  marker: z.optional(z.unknown()),
});
const lookupReply = z.union([validatedEntry, z.object({ validated: z.literal(false) })]);
const submitReply = z.object({ engine_result: z.string() });
const approvalReply = z.object({ deposit_authorized: z.boolean() });
const headerReply = z.object({
  ledger_index: countField,
  ledger: z.object({ close_time: z.uint32() }),
});

/** The JSON-RPC calls that the app and the backend make. Reads always name their ledger. */
export class LedgerClient {
  constructor(
    private readonly transport: Transport,
    readonly network: NetworkName,
  ) {}

  async status(): Promise<Result<NodeStatus, NodeProblem>> {
    return judgeNode(await this.call("server_info", {}, serverInfoReply), this.network);
  }

  async openLedger(): Promise<{ fee: Drops; index: number }> {
    const reply = await this.call("fee", {}, feeReply);
    return { fee: reply.drops.open_ledger_fee, index: reply.ledger_current_index };
  }

  account(
    account: string,
    ledger: "validated" | "current" = "validated",
  ): Promise<AccountState | undefined> {
    const params = { account, ledger_index: ledger, signer_lists: true };
    return this.call("account_info", params, accountReply).catch(noneOn("actNotFound"));
  }

  /** Leaves out lines that only the other side set up. */
  lines(account: string, peer?: string): Promise<Listing<TrustLine>> {
    return this.list("account_lines", { account, peer, ignore_default: true }, linesReply);
  }

  objects(account: string): Promise<Listing<LedgerObject>> {
    return this.list("account_objects", { account }, objectsReply);
  }

  async approves(destination: string, sender: string): Promise<boolean> {
    const params = {
      source_account: sender,
      destination_account: destination,
      ledger_index: "validated",
    };
    return (await this.call("deposit_authorized", params, approvalReply)).deposit_authorized;
  }

  async history(
    account: string,
    { from, to, limit, marker }: LedgerRange & { limit: number; marker?: unknown },
  ): Promise<HistoryPage> {
    const params = { account, ledger_index_min: from, ledger_index_max: to, limit, marker };
    let reply = await this.call("account_tx", params, historyReply);
    for (
      let pages = 1;
      reply.transactions.length === 0 && reply.marker && pages < MAX_PAGES;
      pages++
    ) {
      reply = await this.call("account_tx", { ...params, marker: reply.marker }, historyReply);
    }
    return { entries: reply.transactions, through: reply.ledger_index_max, marker: reply.marker };
  }

  async transaction(hash: string, { from, to }: LedgerRange = {}): Promise<Lookup> {
    try {
      const params = { transaction: hash, min_ledger: from, max_ledger: to };
      const entry = await this.call("tx", params, lookupReply);
      if (!("hash" in entry)) return { state: "pending" };
      if (entry.hash !== hash) throw new NodeError("bad-reply");
      return { state: "validated", entry };
    } catch (error) {
      if (!(error instanceof NodeError) || error.code !== "txnNotFound") throw error;
      return { state: "absent", searchedAll: error.searchedAll };
    }
  }

  /** Gives the node's first opinion as a result code. Only `tem` codes are final. */
  async submit(blob: string): Promise<string> {
    const reply = await this.call("submit", { tx_blob: blob }, submitReply).catch(
      noneOn("invalidTransaction"),
    );
    return reply?.engine_result ?? "temMALFORMED";
  }

  /** Undefined if this node does not offer dry runs. */
  simulate(payment: Payment): Promise<Simulation | undefined> {
    return this.call("simulate", { tx_json: payment }, simulationReply).catch(
      noneOn(...SWITCHED_OFF),
    );
  }

  /** Undefined if this node does not offer path finding. */
  async findPaths(account: string, spend: Amount, target: Asset): Promise<FoundPath[] | undefined> {
    const params = {
      source_account: account,
      destination_account: account,
      destination_amount: isToken(target) ? toLedgerAmount({ asset: target, value: "-1" }) : "-1",
      send_max: toLedgerAmount(spend),
      ledger_index: "validated",
    };
    const reply = await this.call("ripple_path_find", params, pathsReply).catch(
      noneOn(...SWITCHED_OFF),
    );
    return reply?.alternatives;
  }

  pool({ currency, issuer }: Token, ledger: number | "validated"): Promise<Pool | undefined> {
    const params = { asset: XRP, asset2: { currency, issuer }, ledger_index: ledger };
    return this.call("amm_info", params, poolReply).catch(noneOn("actNotFound"));
  }

  async header(ledger: number | "validated"): Promise<{ index: number; time: number }> {
    const reply = await this.call("ledger", { ledger_index: ledger }, headerReply);
    return { index: reply.ledger_index, time: rippleTimeToUnixTime(reply.ledger.close_time) };
  }

  private call<Value>(
    method: string,
    params: Record<string, unknown>,
    schema: z.ZodMiniType<Value>,
  ): Promise<Value> {
    return callNode(this.transport, method, params, schema);
  }

  /** Follows markers at the ledger of the first page. */
  private async list<Item>(
    method: string,
    params: Record<string, unknown>,
    schema: z.ZodMiniType<{ items: Item[]; ledger_index?: number; marker?: unknown }>,
  ): Promise<Listing<Item>> {
    const items: Item[] = [];
    let cursor: Record<string, unknown> | undefined = { ledger_index: "validated" };
    for (let pages = 0; cursor && pages < MAX_PAGES && items.length <= LIMITS.trustLines; pages++) {
      const request: Record<string, unknown> = { ...params, ...cursor, limit: PAGE_SIZE };
      const page = await this.call(method, request, schema).catch(noneOn("actNotFound"));
      items.push(...(page?.items ?? []));
      cursor = page?.marker ? { ledger_index: page.ledger_index, marker: page.marker } : undefined;
    }
    const truncated = cursor !== undefined || items.length > LIMITS.trustLines;
    return { items: items.slice(0, LIMITS.trustLines), truncated };
  }
}
