import * as z from "zod/mini";
import type { KeyValueStore } from "@/ports";
import { displayCurrencyField } from "@shared/api/market";
import { decimalField, savedAddressField } from "@shared/fields";
import { StoredRecord } from "./record";

export const AUTO_LOCK_MINUTES = [0, 1, 5, 15] as const;
export const THEMES = ["system", "light", "dark"] as const;

const settingsFormat = z.object({
  autoLockMinutes: z.literal(AUTO_LOCK_MINUTES),
  biometricsEnabled: z.boolean(),
  privacyScreen: z.boolean(),
  hideBalances: z.boolean(),
  theme: z.enum(THEMES),
  displayCurrency: displayCurrencyField,
  /** Absent while the build's default node is in use. */
  nodeUrl: z.optional(z.string()),
  slippagePct: decimalField,
  activeAddress: z.optional(savedAddressField),
  disclaimerAcceptedAt: z.optional(z.number()),
  stakingRisksAcceptedAt: z.optional(z.number()),
});
export type Settings = z.infer<typeof settingsFormat>;

export function settingsRecord(store: KeyValueStore): StoredRecord<Settings> {
  return new StoredRecord<Settings>(store, "settings", settingsFormat, {
    autoLockMinutes: 1,
    biometricsEnabled: false,
    privacyScreen: true,
    hideBalances: false,
    theme: "system",
    displayCurrency: "USD",
    slippagePct: "1",
  });
}
