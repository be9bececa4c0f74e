import { TrustSetFlags, type TrustSet } from "xrpl";
import { Decimal } from "@shared/amounts";
import type { Token } from "@shared/assets";
import type { TrustLine } from "@shared/ledger/accounts";
import { accept, refuse } from "@shared/result";
import { assetIdentifier } from "../format/assets";
import type { Plan } from "../payments/plan";
import { lineOf } from "./transfer";

export const DEFAULT_LIMIT = "1000000000";

/** A negative balance is what the wallet has issued, not what it holds. */
export const isHeld = ({ balance }: TrustLine): boolean => !/^-|^0$/.test(balance);

function trustSet(
  Account: string,
  { currency, issuer }: Token,
  value: string,
  Flags: number,
): TrustSet {
  return { TransactionType: "TrustSet", Account, LimitAmount: { currency, issuer, value }, Flags };
}

/** Adds a line, or changes the limit of one that is there. */
export function addLinePlan(token: Token, limit: string): Plan {
  return async ({ ledger, address, funds }) => {
    if (token.issuer === address) return refuse({ kind: "own-address" });
    const [issuer, line] = await Promise.all([
      ledger.account(token.issuer),
      lineOf(ledger, address, token),
    ]);
    if (!issuer) return refuse({ kind: "issuer-absent" });
    if (!line && issuer.refusesLines) return refuse({ kind: "issuer-refuses-lines" });
    if (!line && funds.spendable < funds.ownerReserve)
      return refuse({ kind: "reserve-needed", drops: funds.ownerReserve });

    const { standing } = assetIdentifier(ledger.network)(token);
    return accept({
      tx: trustSet(address, token, limit, TrustSetFlags.tfSetNoRipple),
      warnings: standing === "imitation" || standing === "unlisted" ? [{ kind: standing }] : [],
      forecast: { reserve: funds.reserve + (line ? 0n : funds.ownerReserve) },
    });
  };
}

/** A line frees its reserve only when every setting on our side is back at its default. */
export function removeLinePlan(token: Token): Plan {
  return async ({ ledger, address, account, funds }) => {
    const line = await lineOf(ledger, address, token);
    if (!line) return refuse({ kind: "no-line" });
    if (!new Decimal(line.balance).isZero()) return refuse({ kind: "line-not-empty" });

    const ripple = account.ripplesByDefault
      ? TrustSetFlags.tfClearNoRipple
      : TrustSetFlags.tfSetNoRipple;
    const thaw = line.frozenByHolder
      ? TrustSetFlags.tfClearFreeze | TrustSetFlags.tfClearDeepFreeze
      : 0;
    const quality = line.hasQuality ? { QualityIn: 0, QualityOut: 0 } : {};
    return accept({
      tx: { ...trustSet(address, token, "0", ripple | thaw), ...quality },
      warnings: [],
      forecast: { reserve: funds.reserve - funds.ownerReserve },
    });
  };
}
