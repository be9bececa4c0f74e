import type BigNumber from "bignumber.js";
import { LedgerEntry } from "xrpl";
import { TOKEN_DIGITS } from "@shared/amounts";
import { keys, type Entry } from "./entries";
import { LineEnd } from "./lines";
import { accountIn, ledgerOf, limitIn, type Call, type Method } from "./request";

/** Like a real node, writes very small and very large values with an exponent. */
function nodeNumber(value: BigNumber): string {
  const exponent = (value.e ?? 0) - (TOKEN_DIGITS - 1);
  const plain = value.isZero() || exponent === 0 || (exponent >= -25 && exponent <= -5);
  return plain ? value.toFixed() : `${value.shiftedBy(-exponent).toFixed()}e${exponent}`;
}

function describeLine(line: LineEnd): object {
  const { peer } = line;
  return {
    account: peer.address,
    currency: line.currency,
    balance: nodeNumber(line.balance),
    limit: nodeNumber(line.limit),
    limit_peer: nodeNumber(peer.limit),
    no_ripple: line.has("NoRipple") || undefined,
    no_ripple_peer: peer.has("NoRipple") || undefined,
    peer_authorized: peer.has("Auth") || undefined,
    freeze: line.has("Freeze") || undefined,
    freeze_peer: peer.has("Freeze") || undefined,
  };
}

/** Every object counts toward the limit, listed or not, so a page can be short or empty. */
function pageOfObjects(call: Call, field: string, show: (entry: Entry) => object[]): object {
  const account = accountIn(call);
  const { view, stamp } = ledgerOf(call);
  view.account(account);
  const all = call.ledger.archive.objectsOf(account, view);
  const start = Number(call.params.marker ?? 0);
  const end = start + limitIn(call);
  const marker = end < all.length ? String(end) : undefined;
  return { account, ...stamp, marker, [field]: all.slice(start, end).flatMap(show) };
}

export const accountMethods: Record<string, Method> = {
  account_info(call) {
    const account = accountIn(call);
    const { view, stamp } = ledgerOf(call);
    return { account_data: view.account(account), signer_lists: [], ...stamp };
  },

  account_objects: (call) => pageOfObjects(call, "account_objects", (entry) => [entry]),

  account_lines: (call) =>
    pageOfObjects(call, "lines", (entry) => {
      if (entry.LedgerEntryType !== "RippleState") return [];
      const { account, peer, ignore_default } = call.params;
      const line = LineEnd.of(entry, account);
      const hidden =
        (peer && line.peer.address !== peer) || (ignore_default && !line.has("Reserve"));
      return hidden ? [] : [describeLine(line)];
    }),

  deposit_authorized(call) {
    const { source_account: sender, destination_account: owner } = call.params;
    const { view, stamp } = ledgerOf(call);
    const open = !(
      view.account(owner, "dstActNotFound").Flags & LedgerEntry.AccountRootFlags.lsfDepositAuth
    );
    return {
      deposit_authorized: open || Boolean(view.get(keys.approval(owner, sender))),
      ...stamp,
    };
  },
};
