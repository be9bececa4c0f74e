import { MAX_DROPS, MAX_TOKEN_VALUE } from "@shared/amounts";
import { amountOf, fromLedgerAmount, isToken, toLedgerAmount, xrpAmount } from "@shared/assets";
import type { Asset } from "@shared/assets";
import { attempt } from "@shared/result";
import { holding, runFlow } from "./flow";
import { ledgerOf, type Method } from "./request";
import { Refusal, View } from "./state";

export const marketMethods: Record<string, Method> = {
  amm_info(call) {
    const { asset, asset2 } = call.params;
    const { view, stamp } = ledgerOf(call);
    const token = [asset, asset2].find(isToken);
    const pool = token && view.pool(token);
    if (!pool) throw new Refusal("actNotFound");
    const reserve = (of: Asset) => toLedgerAmount(amountOf(of, holding(view, pool.Account, of)));
    const amm = { account: pool.Account, amount: reserve(asset), amount2: reserve(asset2) };
    return { amm: { ...amm, trading_fee: pool.TradingFee }, ...stamp };
  },

  /** Fixed input only. Like a stock node, it does not find token → XRP → token. */
  ripple_path_find(call) {
    const { source_account: from, destination_account: to, ...params } = call.params;
    const { view, stamp } = ledgerOf(call);
    view.account(from, "srcActNotFound");
    const { asset } = fromLedgerAmount(params.destination_amount);
    const found = attempt(() =>
      runFlow(new View(view.get), {
        from,
        to,
        spendAtMost: fromLedgerAmount(params.send_max),
        deliverAtMost: isToken(asset) ? amountOf(asset, MAX_TOKEN_VALUE) : xrpAmount(MAX_DROPS),
        throughXrp: false,
      }),
    );
    const alternative = found && {
      paths_computed: [[asset]],
      source_amount: toLedgerAmount(found.spent),
      destination_amount: toLedgerAmount(found.delivered),
    };
    return { alternatives: alternative ? [alternative] : [], ...stamp };
  },
};
