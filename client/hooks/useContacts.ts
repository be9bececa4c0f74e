import { useCallback } from "react";
import { useStore } from "zustand";
import { contactsAt, type Contact } from "@/lib/store/contacts";
import { useApp, useWallets } from "./useApp";

export function useContacts(): Contact[] {
  return useStore(useApp().contacts.state);
}

/** A sender is named by address alone. A recipient needs its tag too: at an exchange, that is who it is. */
export type NameOf = (
  address: string,
  recipient?: { tag: number | undefined },
) => string | undefined;

export function useNames(): NameOf {
  const contacts = useContacts();
  const wallets = useWallets();
  return useCallback(
    (address, recipient) =>
      contactsAt(contacts, address).find(
        ({ destinationTag }) =>
          !recipient || destinationTag === undefined || destinationTag === recipient.tag,
      )?.name ?? wallets.find((wallet) => wallet.address === address)?.label,
    [contacts, wallets],
  );
}
