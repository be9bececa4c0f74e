/** Everything that the dev panel can break on the stand-ins' side, with its label there. */
export const FAULTS = {
  offline: "Offline",
  silent: "Node never answers",
  dropSubmitReply: "Drop the next submit reply",
  highFee: "Fee spike",
  noPathFinding: "Path finding off",
  backendDown: "Backend down",
  bridgePaused: "Bridge paused",
  vaultFull: "Vault full",
  rateLimited: "Bridge delays payments",
  executorsIdle: "Relayers idle",
  noRetries: "Relayers never retry",
  shortQueue: "Only half can be sent back",
  agentsLate: "Agents pay late",
  oneAgentDefaults: "One of two agents defaults",
  agentsDefault: "Agents default",
} as const;

export type Fault = keyof typeof FAULTS;
export type Faults = Partial<Record<Fault, boolean>>;

/** What the stand-ins tell the dev panel about themselves. */
export interface WorldStatus {
  /** Changes when the stand-ins restart, and with them the whole ledger. */
  id: string;
  clockOffset: number;
  faults: Faults;
}

export type Command =
  | { do: "nothing" }
  | { do: "fund"; address: string; xrp: string }
  | { do: "skip"; hours: number }
  | { do: "fault"; fault: Fault; on: boolean }
  | { do: "lose" }
  | { do: "trade" };

export const LEDGER_PORT = 5005;
export const BACKEND_PORT = 5050;
