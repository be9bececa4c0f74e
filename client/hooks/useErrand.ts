import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import type { ActivityRow } from "@/lib/account/activity";
import type { PaymentRequest } from "@/lib/input/recipient";
import type { Prepared } from "@/lib/payments/plan";
import type { OpenVault } from "@/lib/vault/openVault";
import type { Asset } from "@shared/assets";
import { provided } from "./ui/useUi";

/** `work` never rejects: the caller collects its result or its error. */
export interface VaultWork {
  reason: string;
  work(vault: OpenVault): Promise<boolean>;
}

/** Screens whose input or answer is secret or not plain data, and so stays out of navigation state. */
export interface Errands {
  Authenticate: [input: VaultWork, answer: true];
  SetPasscode: [input: VaultWork, answer: true];
  Scan: [input: null, answer: PaymentRequest];
  PickRecipient: [input: null, answer: PaymentRequest];
  PickAsset: [input: "held" | "any", answer: Asset];
  Review: [input: Prepared & { onSent?: () => void }, answer: true];
  Transaction: [input: ActivityRow, answer: never];
}
type Name = keyof Errands;

const open = new Map<Name, { input: unknown; finish(answer?: unknown): void }>();

/** The answer is undefined if the user turns back. */
export function useAsk(): <Screen extends Name>(
  name: Screen,
  input: Errands[Screen][0],
) => Promise<Errands[Screen][1] | undefined> {
  const navigation = useNavigation();
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  return (name, input) =>
    new Promise((resolve) => {
      // Slow work can end after its screen has been left, or the app has locked.
      if (open.has(name) || !mounted.current || !navigation.isFocused()) return resolve(undefined);
      const errand = {
        input,
        finish(answer?: unknown): void {
          if (open.get(name) === errand) open.delete(name);
          resolve(answer as Errands[typeof name][1] | undefined);
        },
      };
      open.set(name, errand);
      Keyboard.dismiss();
      navigation.navigate(name as Name);
    });
}

/** Ends errands whose screens never opened, as when the app locks in between. */
export function abandonErrands(): void {
  for (const errand of open.values()) errand.finish();
}

export function useErrand<Screen extends Name>(
  name: Screen,
): {
  input: Errands[Screen][0];
  isWanted(): boolean;
  answer(value: Errands[Screen][1], leave?: () => void): void;
} {
  const navigation = useNavigation();
  const [errand] = useState(() => provided(open.get(name)));
  useEffect(() => () => errand.finish(), [errand]);
  const isWanted = (): boolean => open.get(name) === errand;
  return {
    input: errand.input as Errands[Screen][0],
    isWanted,
    answer(value, leave = () => navigation.goBack()) {
      if (!isWanted()) return;
      errand.finish(value);
      leave();
    },
  };
}
