import type BigNumber from "bignumber.js";
import { Decimal, toTokenValue } from "@shared/amounts";
import { sameAsset, type Amount, type Token } from "@shared/assets";
import type { AccountState, TrustLine } from "@shared/ledger/accounts";
import type { LedgerClient } from "@shared/ledger/client";
import { accept, refuse } from "@shared/result";
import type { Checked, PlanContext } from "../payments/plan";
import type { Warning } from "../payments/warnings";

export async function lineOf(
  ledger: LedgerClient,
  holder: string,
  token: Token,
): Promise<TrustLine | undefined> {
  const { items } = await ledger.lines(holder, token.issuer);
  return items.find((line) => sameAsset(line.token, token));
}

export function transferFeePercent({ transferRate }: Pick<AccountState, "transferRate">): string {
  return new Decimal(transferRate).minus(1).times(100).toFixed();
}

/** The most that can arrive once the issuer has taken its fee. */
export function mostSendable(balance: string, transferRate: string): string {
  return toTokenValue(Decimal.max(0, balance).div(transferRate));
}

/** The ledger gives one code for most of these failures, so only checking first can name the cause. */
export async function checkTokenTransfer(
  { ledger, address }: PlanContext,
  token: Token,
  value: BigNumber,
  to: string,
  recipient: AccountState | undefined,
): Promise<Checked<{ warnings: Warning[]; sendMax?: Amount }>> {
  if (!recipient) return refuse({ kind: "recipient-absent" });
  const toIssuer = to === token.issuer;
  const [ours, theirs, issuer] = await Promise.all([
    lineOf(ledger, address, token),
    toIssuer ? undefined : lineOf(ledger, to, token),
    toIssuer ? recipient : ledger.account(token.issuer),
  ]);
  if (!ours || !issuer) return refuse({ kind: "no-line" });
  if (value.gt(ours.balance)) return refuse({ kind: "exceeds-balance" });
  if (toIssuer) return accept({ warnings: [{ kind: "to-issuer" }] });

  if (ours.frozen || issuer.frozeAll) return refuse({ kind: "frozen" });
  if (!theirs) return refuse({ kind: "recipient-no-line" });
  if (theirs.frozen || theirs.frozenByHolder) return refuse({ kind: "recipient-frozen" });
  if (issuer.approvesHolders && !theirs.approved) return refuse({ kind: "recipient-not-approved" });
  if (ours.issuerBlocksTransfer && theirs.issuerBlocksTransfer)
    return refuse({ kind: "not-transferable" });
  if (value.plus(theirs.balance).gt(theirs.limit)) return refuse({ kind: "recipient-line-full" });

  if (issuer.transferRate === "1") return accept({ warnings: [] });

  const cost = value.times(issuer.transferRate);
  if (cost.gt(ours.balance)) return refuse({ kind: "exceeds-balance" });
  return accept({
    warnings: [{ kind: "transfer-fee", percent: transferFeePercent(issuer) }],
    sendMax: { asset: token, value: toTokenValue(cost, "up") },
  });
}
