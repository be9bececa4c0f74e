import { AccountSetAsfFlags as Asf, encodeAccountID, LedgerEntry, TrustSetFlags } from "xrpl";
import type { AccountSet, AMMCreate, DepositPreauth, TrustSet } from "xrpl";
import { Decimal } from "@shared/amounts";
import { fromLedgerAmount, isToken, type LedgerAmount } from "@shared/assets";
import { digest } from "../digest";
import { keys, withFlag } from "./entries";
import { credit } from "./flow";
import { LineEnd } from "./lines";
import { Refusal, reserveFor, type View } from "./state";

// The transactions that set accounts, lines and pools up.

const Lsf = LedgerEntry.AccountRootFlags;
const XRP_AS_HEX = "0000000000000000000000005852500000000000";

const ACCOUNT_FLAGS: Partial<Record<number, number>> = {
  [Asf.asfRequireDest]: Lsf.lsfRequireDestTag,
  [Asf.asfRequireAuth]: Lsf.lsfRequireAuth,
  [Asf.asfDisallowXRP]: Lsf.lsfDisallowXRP,
  [Asf.asfDisableMaster]: Lsf.lsfDisableMaster,
  [Asf.asfNoFreeze]: Lsf.lsfNoFreeze,
  [Asf.asfGlobalFreeze]: Lsf.lsfGlobalFreeze,
  [Asf.asfDefaultRipple]: Lsf.lsfDefaultRipple,
  [Asf.asfDepositAuth]: Lsf.lsfDepositAuth,
  [Asf.asfDisallowIncomingTrustline]: Lsf.lsfDisallowIncomingTrustline,
  [Asf.asfAllowTrustLineClawback]: Lsf.lsfAllowTrustLineClawback,
};

export function applyAccountSet(view: View, tx: AccountSet): void {
  const account = view.account(tx.Account);
  const set = withFlag(account.Flags, ACCOUNT_FLAGS[tx.SetFlag ?? 0] ?? 0, true);
  view.put({
    ...account,
    Flags: withFlag(set, ACCOUNT_FLAGS[tx.ClearFlag ?? 0] ?? 0, false),
    Domain: tx.Domain ?? account.Domain,
    TransferRate: tx.TransferRate ?? account.TransferRate,
  });
}

export function checkTrustSet({ Account, LimitAmount: limit }: TrustSet): void {
  if (["XRP", XRP_AS_HEX].includes(limit.currency)) throw new Refusal("temBAD_CURRENCY");
  if (new Decimal(limit.value).lt(0)) throw new Refusal("temBAD_LIMIT");
  if (limit.issuer === Account) throw new Refusal("temDST_IS_SRC");
}

export function applyTrustSet(view: View, tx: TrustSet): void {
  const asks = (flag: TrustSetFlags): boolean => Boolean(Number(tx.Flags) & flag);
  const { Balance, OwnerCount } = view.account(tx.Account);
  const issuer = view.account(tx.LimitAmount.issuer, "tecNO_DST");
  const limit = new Decimal(tx.LimitAmount.value);

  const existing = LineEnd.find(view, tx.Account, tx.LimitAmount);
  if (!existing && issuer.Flags & Lsf.lsfDisallowIncomingTrustline)
    throw new Refusal("tecNO_PERMISSION");
  if (!existing && limit.isZero()) throw new Refusal("tecNO_LINE_REDUNDANT");
  const beforeFee = BigInt(Balance) + BigInt(tx.Fee ?? 0);
  if (!existing && OwnerCount >= 2 && beforeFee < reserveFor(OwnerCount + 1)) {
    throw new Refusal("tecNO_LINE_INSUF_RESERVE");
  }

  const line = existing ?? LineEnd.open(view, tx.Account, tx.LimitAmount);
  line.limit = limit;
  if (asks(TrustSetFlags.tfSetNoRipple)) line.set("NoRipple", true);
  if (asks(TrustSetFlags.tfClearNoRipple)) line.set("NoRipple", false);
  if (asks(TrustSetFlags.tfSetFreeze)) line.set("Freeze", true);
  if (asks(TrustSetFlags.tfClearFreeze)) line.set("Freeze", false);
  if (asks(TrustSetFlags.tfSetfAuth)) line.set("Auth", true);
  line.save(view);
}

export function applyPreauth(view: View, { Account, Authorize = "" }: DepositPreauth): void {
  view.put({ LedgerEntryType: "DepositPreauth", Account, Authorize });
  view.addOwned(Account, 1);
}

/** Pools trade a token against XRP and issue no shares. */
export function applyAmmCreate(view: View, tx: AMMCreate, ledger: number): void {
  const amounts = [tx.Amount, tx.Amount2].map((amount) => fromLedgerAmount(amount as LedgerAmount));
  const [token, second] = amounts.map(({ asset }) => asset).filter(isToken);
  if (!token || second || view.pool(token)) throw new Refusal("tecAMM_FAILED");

  const Account = encodeAccountID(Buffer.from(digest(keys.pool(token)), "hex").subarray(0, 20));
  view.createAccount(
    Account,
    ledger,
    Lsf.lsfDisableMaster | Lsf.lsfDefaultRipple | Lsf.lsfDepositAuth,
  );
  view.put({ LedgerEntryType: "AMM", Account, Asset2: token, TradingFee: tx.TradingFee });

  const line = LineEnd.open(view, Account, token);
  for (const { asset, value } of amounts) {
    credit(view, tx.Account, asset, new Decimal(value).negated());
    if (isToken(asset)) line.balance = new Decimal(value);
    else credit(view, Account, asset, new Decimal(value));
  }
  line.save(view);
}
