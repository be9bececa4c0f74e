import * as z from "zod/mini";
import { Decimal } from "../amounts";
import { isToken } from "../assets";
import { countField } from "../fields";
import { ledgerAmountField, metaField, pathsField, transactionFields } from "./transactions";

export const poolReply = z.pipe(
  z.object({
    amm: z.object({
      amount: ledgerAmountField,
      amount2: ledgerAmountField,
      trading_fee: countField,
      asset_frozen: z.optional(z.boolean()),
      asset2_frozen: z.optional(z.boolean()),
    }),
  }),
  z.transform(({ amm }) => {
    const tokenFirst = isToken(amm.amount.asset);
    return {
      xrp: (tokenFirst ? amm.amount2 : amm.amount).value,
      tokens: (tokenFirst ? amm.amount : amm.amount2).value,
      feePct: new Decimal(amm.trading_fee).shiftedBy(-3).toFixed(),
      frozen: Boolean(amm.asset_frozen || amm.asset2_frozen),
    };
  }),
);
/** A pool that trades one token against XRP. */
export type Pool = z.infer<typeof poolReply>;

const foundPath = z.pipe(
  z.object({
    paths_computed: pathsField,
    source_amount: ledgerAmountField,
    destination_amount: z.optional(ledgerAmountField),
  }),
  z.transform((found) => ({
    paths: found.paths_computed,
    spends: found.source_amount,
    delivers: found.destination_amount,
  })),
);
export type FoundPath = z.infer<typeof foundPath>;

export const pathsReply = z.object({ alternatives: z.array(foundPath) });

export const simulationReply = z.object({
  engine_result: z.string(),
  tx_json: transactionFields,
  meta: z.optional(metaField),
});
export type Simulation = z.infer<typeof simulationReply>;
