import { convertHexToString, parseAccountRootFlags } from "xrpl";
import * as z from "zod/mini";
import { Decimal } from "../amounts";
import { bigintField, countField, currencyField, hexField, tokenValueField } from "../fields";

/** Well-known addresses that no key leads to. */
const KEYLESS_ADDRESSES = [
  "rrrrrrrrrrrrrrrrrrrrrhoLvTp",
  "rrrrrrrrrrrrrrrrrrrrBZbvji",
  "rrrrrrrrrrrrrrrrrNAMEtxvNvQ",
  "rrrrrrrrrrrrrrrrrrrn5RM1rHd",
];

export function isKeyless(address: string): boolean {
  return KEYLESS_ADDRESSES.includes(address);
}

const accountInfo = z.object({
  account_data: z.object({
    Balance: bigintField,
    Flags: countField,
    OwnerCount: countField,
    Sequence: countField,
    Domain: z.optional(hexField),
    RegularKey: z.optional(z.string()),
    TransferRate: z.optional(countField),
  }),
  signer_lists: z.optional(z.array(z.unknown())),
  ledger_index: z.optional(countField),
  validated: z.optional(z.boolean()),
});

export const accountReply = z.pipe(
  accountInfo,
  z.transform(({ account_data: root, ...reply }) => {
    const flags = parseAccountRootFlags(root.Flags);
    const hasOtherSigner =
      (root.RegularKey !== undefined && !isKeyless(root.RegularKey)) ||
      Boolean(reply.signer_lists?.length);
    return {
      balance: root.Balance,
      ownerCount: root.OwnerCount,
      sequence: root.Sequence,
      /** The ledger that was read, if the node vouches that it is final. */
      validatedIndex: reply.validated ? reply.ledger_index : undefined,
      requiresTag: Boolean(flags.lsfRequireDestTag),
      refusesXrp: Boolean(flags.lsfDisallowXRP),
      approvesSenders: Boolean(flags.lsfDepositAuth),
      masterKeyDisabled: Boolean(flags.lsfDisableMaster),
      hasNoSigner: Boolean(flags.lsfDisableMaster) && !hasOtherSigner,
      ripplesByDefault: Boolean(flags.lsfDefaultRipple),
      approvesHolders: Boolean(flags.lsfRequireAuth),
      refusesLines: Boolean(flags.lsfDisallowIncomingTrustline),
      frozeAll: Boolean(flags.lsfGlobalFreeze),
      canFreeze: !flags.lsfNoFreeze,
      canClawBack: Boolean(flags.lsfAllowTrustLineClawback),
      /** What a sender pays for each unit of this issuer's tokens that arrives. */
      transferRate: new Decimal(root.TransferRate || 1e9).shiftedBy(-9).toFixed(),
      /** The account's own unverified claim. Anything but a plain name is dropped. */
      domain: convertHexToString(root.Domain ?? "").match(/^[!-~]+$/)?.[0],
    };
  }),
);
export type AccountState = z.infer<typeof accountReply>;

const flag = z._default(z.boolean(), false);

const line = z.pipe(
  z.object({
    account: z.string(),
    currency: currencyField,
    balance: tokenValueField,
    limit: tokenValueField,
    no_ripple_peer: flag,
    peer_authorized: flag,
    freeze_peer: flag,
    freeze: flag,
    quality_in: z.optional(countField),
    quality_out: z.optional(countField),
  }),
  z.transform((raw) => ({
    token: { currency: raw.currency, issuer: raw.account },
    balance: raw.balance,
    limit: raw.limit,
    issuerBlocksTransfer: raw.no_ripple_peer,
    approved: raw.peer_authorized,
    frozen: raw.freeze_peer,

    frozenByHolder: raw.freeze,
    hasQuality: Boolean(raw.quality_in || raw.quality_out),
  })),
);
export type TrustLine = z.infer<typeof line>;

const page = { ledger_index: z.optional(countField), marker: z.optional(z.unknown()) };

export const linesReply = z.pipe(
  z.object({ ...page, lines: z.array(line) }),
  z.transform(({ lines, ...rest }) => ({ ...rest, items: lines })),
);

const ledgerObject = z.object({
  LedgerEntryType: z.string(),
  Flags: z.optional(countField),
  Account: z.optional(z.string()),
  Owner: z.optional(z.string()),
  LowLimit: z.optional(z.object({ issuer: z.string() })),
});
export type LedgerObject = z.infer<typeof ledgerObject>;

export const objectsReply = z.pipe(
  z.object({ ...page, account_objects: z.array(ledgerObject) }),
  z.transform(({ account_objects, ...rest }) => ({ ...rest, items: account_objects })),
);
