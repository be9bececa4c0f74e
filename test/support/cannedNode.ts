import { LedgerClient } from "@shared/ledger/client";
import recorded from "../fixtures/replies.json";

// fixtures/replies.json holds replies of a real node (xrpld 3.5.0), by scenario and step.

export const accountsOf = (scenario) => recorded.accounts[scenario];

export function reply(name) {
  if (!recorded.replies[name]) throw new Error(`There is no recorded reply ${name}`);
  return structuredClone(recorded.replies[name]);
}

/** A recorded reply with something in its result changed. */
export function altered(name, change) {
  const copy = reply(name);
  change(copy.data.result);
  return copy;
}

/**
 * A node that gives canned replies. Each method maps to a reply or its name, to a list of them to
 * give in turn, or to a function of the request.
 */
export function cannedNode(methods) {
  const calls = [];
  const transport = async ({ method, params: [params] }) => {
    calls.push({ method, ...params });
    let canned = { server_info: "01:2", fee: "01:4", ...methods }[method];
    if (typeof canned === "function") canned = canned(params);
    if (Array.isArray(canned)) canned = canned.length > 1 ? canned.shift() : canned[0];
    if (!canned) throw new Error("No answer");
    return typeof canned === "string" ? reply(canned) : canned;
  };
  return { ledger: new LedgerClient(transport, "main"), transport, calls };
}
