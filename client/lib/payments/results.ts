const CAUSES: Record<string, string> = {
  tecDST_TAG_NEEDED: "A tag was required",
  tecUNFUNDED_PAYMENT: "There was not enough to spend",
  tecNO_DST: "The account does not exist",
  tecNO_DST_INSUF_XRP: "It was too little to create the account",
  tecNO_PERMISSION: "The other account did not allow it",
  tecPATH_DRY: "There was no open path or trust line",
  tecPATH_PARTIAL: "Less than the minimum would have arrived",
  tecNO_LINE_INSUF_RESERVE: "There was too little XRP for the reserve",
  tecINSUF_RESERVE_LINE: "There was too little XRP for the reserve",
  tecNO_LINE_REDUNDANT: "There was no trust line to change",
  tecFROZEN: "The token is frozen",
  tefMAX_LEDGER: "It expired before the ledger took it",
};

/** A result code's cause in plain words. */
export function causeOf(resultCode = ""): string {
  if (resultCode.startsWith("tem")) return "The node found it malformed";
  return Object.hasOwn(CAUSES, resultCode) ? String(CAUSES[resultCode]) : "The ledger refused it";
}

/** Why a transaction failed, and what that cost. */
export function describeFailure(resultCode: string | undefined, feeSpent: boolean): string {
  return `${causeOf(resultCode)}. ${feeSpent ? "Only the network fee was spent." : "Nothing was spent."}`;
}
