import { createStore, useStore } from "zustand";
import { EMPTY_FORM, type SendForm } from "@/lib/payments/sendForm";
import { useActiveWallet } from "./useApp";

// In memory, outside the screen, so that fetching a tag from another app and unlocking loses nothing.
const forms = createStore<Record<string, SendForm>>(() => ({}));

export function useSendForm(): [SendForm, (form: SendForm) => void] {
  const { address } = useActiveWallet();
  return [
    useStore(forms, (all) => all[address] ?? EMPTY_FORM),
    (form) => forms.setState({ [address]: form }),
  ];
}
