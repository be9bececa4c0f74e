import { LedgerClient } from "@shared/ledger/client";
import { httpTransport } from "@shared/ledger/rpc";
import type { NodeStatus } from "@shared/ledger/status";
import type { NetworkName } from "@shared/networks";
import type { Checked } from "../payments/plan";
import { lookupFailure } from "../payments/problems";

export function tryNode(url: string, network: NetworkName): Promise<Checked<NodeStatus>> {
  return new LedgerClient(
    httpTransport(() => url),
    network,
  )
    .status()
    .catch(lookupFailure);
}
