import { isValidClassicAddress } from "xrpl";
import * as z from "zod/mini";
import { Decimal, toDrops, toXrp } from "./amounts";
import { CURRENCY_CODE } from "./assets";

// Field schemas common to node replies, the backend's API and stored records.

const matching = (pattern: RegExp) => z.string().check(z.regex(pattern));

export const addressField = z.string().check(z.refine(isValidClassicAddress));

/** Skips the checksum, which is too slow for thousands of rows that were checked when saved. */
export const savedAddressField = matching(/^r[1-9A-HJ-NP-Za-km-z]{24,34}$/);

export const hashField = matching(/^[0-9A-F]{64}$/);
export const hexField = matching(/^(?:[0-9A-Fa-f]{2})*$/);
export const currencyField = matching(CURRENCY_CODE);
export const countField = z.int().check(z.nonnegative());
export const tagField = z.uint32();
export const decimalField = matching(/^-?\d{1,120}(?:\.\d{1,220})?$/);

/** A token value as a node writes it, such as `1230000000000000e-27`, made plain. */
export const tokenValueField = z.pipe(
  matching(/^-?\d{1,120}(?:\.\d{1,120})?(?:e[+-]?\d{1,3})?$/),
  z.transform((value) => (value.includes("e") ? new Decimal(value).toFixed() : value)),
);

export const bigintField = z.codec(matching(/^\d{1,78}$/), z.bigint(), {
  decode: BigInt,
  encode: String,
});

/** Decimal XRP on the wire, drops in memory. */
export const xrpField = z.codec(matching(/^\d{1,30}(?:\.\d{1,6})?$/), z.bigint(), {
  decode: toDrops,
  encode: toXrp,
});

/** ISO 8601 on the wire, Unix milliseconds in memory. */
export const timeField = z.codec(z.iso.datetime(), z.number(), {
  decode: Date.parse,
  encode: (time) => new Date(time).toISOString(),
});

export const amountField = z.object({
  asset: z.union([
    z.object({ currency: currencyField, issuer: savedAddressField }),
    z.strictObject({ currency: z.literal("XRP") }),
  ]),
  value: decimalField,
});
