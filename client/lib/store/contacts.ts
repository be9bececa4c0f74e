import * as z from "zod/mini";
import type { KeyValueStore } from "@/ports";
import { savedAddressField, tagField } from "@shared/fields";
import { LIMITS } from "@shared/limits";
import { folded } from "../input/text";
import { textUpTo } from "../vault/wallet";
import { StoredRecord } from "./record";

export const contactFormat = z.object({
  id: textUpTo(LIMITS.nameLength),
  name: textUpTo(LIMITS.nameLength),
  address: savedAddressField,
  destinationTag: z.optional(tagField),
  note: z.optional(textUpTo(LIMITS.noteLength)),
  createdAt: z.iso.datetime(),
});
export type Contact = z.infer<typeof contactFormat>;

/** Kept in the order of their names. */
export function contactsRecord(store: KeyValueStore): StoredRecord<Contact[]> {
  return new StoredRecord<Contact[]>(store, "contacts", z.array(contactFormat), []);
}

/** At an exchange, many recipients share one address and differ only by tag. */
export function recipientKey({
  address,
  destinationTag,
}: Pick<Contact, "address" | "destinationTag">): string {
  return `${address} ${destinationTag ?? ""}`;
}

const searchTexts = new WeakMap<Contact, string>();

function searchText(contact: Contact): string {
  const text =
    searchTexts.get(contact) ??
    folded(`${contact.name} ${contact.note ?? ""} ${recipientKey(contact)}`);
  searchTexts.set(contact, text);
  return text;
}

export function searchContacts(contacts: Contact[], query: string): Contact[] {
  const wanted = folded(query);
  return wanted ? contacts.filter((contact) => searchText(contact).includes(wanted)) : contacts;
}

/** Adds contacts, or replaces those with the same id. */
export function withContacts(contacts: Contact[], changed: Contact[]): Contact[] {
  const byId = new Map([...contacts, ...changed].map((contact) => [contact.id, contact]));
  return [...byId.values()].sort((a, b) => (searchText(a) < searchText(b) ? -1 : 1));
}

const indexes = new WeakMap<Contact[], Map<string, Contact[]>>();

export function contactsAt(contacts: Contact[], address: string): Contact[] {
  let index = indexes.get(contacts);
  if (!index) {
    indexes.set(contacts, (index = new Map()));
    for (const contact of contacts) {
      if (!index.get(contact.address)?.push(contact)) index.set(contact.address, [contact]);
    }
  }
  return index.get(address) ?? [];
}
