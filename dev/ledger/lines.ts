import type BigNumber from "bignumber.js";
import { decodeAccountID, LedgerEntry } from "xrpl";
import { Decimal, TOKEN_DIGITS } from "@shared/amounts";
import type { Token } from "@shared/assets";
import { keyOf, keys, withFlag, type RippleState } from "./entries";
import type { View } from "./state";

const { AccountRootFlags, RippleStateFlags } = LedgerEntry;
const NO_ACCOUNT = "rrrrrrrrrrrrrrrrrrrrBZbvji";

type SideFlag = "Reserve" | "Auth" | "NoRipple" | "Freeze";

/** A trust line as one of its two accounts sees it. Changes take effect on `save`. */
export class LineEnd {
  constructor(
    private readonly state: RippleState,
    private readonly side: "Low" | "High",
  ) {}

  static of(state: RippleState, address: string): LineEnd {
    return new LineEnd({ ...state }, state.LowLimit.issuer === address ? "Low" : "High");
  }

  static find(view: View, holder: string, token: Token): LineEnd | undefined {
    const state = view.get(keys.line(holder, token)) as RippleState | undefined;
    return state && LineEnd.of(state, holder);
  }

  static open(view: View, holder: string, { currency, issuer }: Token): LineEnd {
    const holderIsLow = Buffer.compare(decodeAccountID(holder), decodeAccountID(issuer)) < 0;
    const zero = (account: string) => ({ currency, issuer: account, value: "0" });
    const end = LineEnd.of(
      {
        LedgerEntryType: "RippleState",
        Balance: zero(NO_ACCOUNT),
        LowLimit: zero(holderIsLow ? holder : issuer),
        HighLimit: zero(holderIsLow ? issuer : holder),
        Flags: 0,
      },
      holder,
    );
    end.peer.set("NoRipple", !end.peer.ripplesByDefault(view));
    return end;
  }

  get peer(): LineEnd {
    return new LineEnd(this.state, this.side === "Low" ? "High" : "Low");
  }

  get address(): string {
    return this.state[`${this.side}Limit`].issuer;
  }

  get currency(): string {
    return this.state.Balance.currency;
  }

  get limit(): BigNumber {
    return new Decimal(this.state[`${this.side}Limit`].value);
  }

  set limit(value: BigNumber) {
    const field = `${this.side}Limit` as const;
    this.state[field] = { ...this.state[field], value: value.toFixed() };
  }

  get balance(): BigNumber {
    return new Decimal(this.state.Balance.value).times(this.side === "Low" ? 1 : -1);
  }

  set balance(value: BigNumber) {
    const kept = value.precision(TOKEN_DIGITS, Decimal.ROUND_HALF_EVEN);
    const low = kept.times(this.side === "Low" ? 1 : -1);
    this.state.Balance = { ...this.state.Balance, value: low.toFixed() };
  }

  has(flag: SideFlag): boolean {
    return (this.state.Flags & RippleStateFlags[`lsf${this.side}${flag}`]) !== 0;
  }

  set(flag: SideFlag, on: boolean): void {
    this.state.Flags = withFlag(this.state.Flags, RippleStateFlags[`lsf${this.side}${flag}`], on);
  }

  /** Each side that differs from the defaults owes a reserve. A line that none owes is deleted. */
  save(view: View): void {
    const ends = [this, this.peer];
    for (const end of ends) {
      const owes =
        end.limit.gt(0) ||
        end.balance.gt(0) ||
        end.has("Freeze") ||
        end.has("NoRipple") === end.ripplesByDefault(view);
      if (owes !== end.has("Reserve")) view.addOwned(end.address, owes ? 1 : -1);
      end.set("Reserve", owes);
    }
    const kept = ends.some((end) => end.has("Reserve"));
    view.changes.set(keyOf(this.state), kept ? { ...this.state } : undefined);
  }

  private ripplesByDefault(view: View): boolean {
    return (view.account(this.address).Flags & AccountRootFlags.lsfDefaultRipple) !== 0;
  }
}
