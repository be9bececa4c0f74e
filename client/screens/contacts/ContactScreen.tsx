import { bytesToHex } from "@noble/hashes/utils.js";
import { useState, type ReactElement } from "react";
import { Button, Field, Footnote, FormScreen, IconButton, Sheet, Text } from "@/components";
import { useTask } from "@/hooks/ui/useTask";
import { useUi } from "@/hooks/ui/useUi";
import { useApp } from "@/hooks/useApp";
import { useContacts } from "@/hooks/useContacts";
import { errorOf } from "@/lib/input/problems";
import { readRecipient } from "@/lib/input/recipient";
import { readTag } from "@/lib/input/tag";
import { readName, readNote } from "@/lib/input/text";
import { EMPTY_FORM, withRecipientText, withRequest, withTagText } from "@/lib/payments/sendForm";
import { contactsAt, withContacts, type Contact } from "@/lib/store/contacts";
import type { ScreenProps } from "@/navigation/types";
import { LIMITS } from "@shared/limits";
import { AddressField } from "../common/AddressField";
import { DiscardGuard } from "../common/DiscardGuard";

export function ContactScreen({ navigation, route }: ScreenProps<"Contact">): ReactElement {
  const { contacts: book, ports } = useApp();
  const { network } = ports.config;
  const { format } = useUi();
  const [contacts] = useState(useContacts());
  const saved = contacts.find(({ id }) => id === route.params.id);
  const [initial] = useState(() => {
    const { address = saved?.address, tag = saved?.destinationTag } = route.params;
    const payee = address ? withRequest(EMPTY_FORM, { address, tag }, format) : EMPTY_FORM;
    return { payee, name: saved?.name ?? "", note: saved?.note ?? "" };
  });
  const [form, setForm] = useState(initial);
  const [deleting, setDeleting] = useState(false);

  const { payee } = form;
  const [name, note, tag, request] = [
    readName(form.name),
    readNote(form.note),
    readTag(payee.tag),
    readRecipient(payee.recipient, network),
  ];
  const twin =
    request.ok && tag.ok
      ? contactsAt(contacts, request.value.address).find(
          (one) => one !== saved && one.destinationTag === tag.value,
        )
      : undefined;
  const full = !saved && contacts.length >= LIMITS.contacts;
  const fields = name.ok &&
    note.ok &&
    tag.ok &&
    request.ok &&
    !twin &&
    !full && {
      name: name.value,
      address: request.value.address,
      destinationTag: tag.value,
      note: note.value || undefined,
    };

  const commit = useTask(async (change: (all: Contact[]) => Contact[]) => {
    await book.update(change);
    navigation.goBack();
  });
  const save = (): void => {
    const {
      id = bytesToHex(ports.randomBytes(12)),
      createdAt = new Date(ports.clock.now()).toISOString(),
    } = saved ?? {};
    if (fields) commit.run((all) => withContacts(all, [{ id, createdAt, ...fields }]));
  };

  return (
    <FormScreen
      title={saved ? "Edit contact" : "New contact"}
      action={
        saved && (
          <IconButton icon="trash-2" label="Delete contact" onPress={() => setDeleting(true)} />
        )
      }
      footer={
        <>
          {!fields && (
            <Footnote>
              {full
                ? `The address book holds at most ${format.exact(LIMITS.contacts)} contacts.`
                : "A contact needs a name and a valid address."}
            </Footnote>
          )}
          <Button label="Save" disabled={!fields} busy={commit.busy} onPress={save} />
        </>
      }
    >
      <Field
        label="Name"
        value={form.name}
        onChange={(text) => setForm({ ...form, name: text })}
        error={errorOf(name)}
      />
      <AddressField
        label="Address"
        value={payee.recipient}
        onChange={(text) =>
          setForm({ ...form, payee: withRecipientText(payee, text, network, format) })
        }
        onScan={(scanned) => setForm({ ...form, payee: withRequest(EMPTY_FORM, scanned, format) })}
        error={twin && `This address and tag are already saved, as “${twin.name}”.`}
      />
      <Field
        kind="digits"
        label="Destination tag (optional)"
        value={payee.tag}
        onChange={(text) => setForm({ ...form, payee: withTagText(payee, text, network) })}
        error={errorOf(tag)}
      />
      <Field
        label="Note (optional)"
        lines={2}
        value={form.note}
        onChange={(text) => setForm({ ...form, note: text })}
        error={errorOf(note)}
      />
      <DiscardGuard edited={form !== initial} isSaved={() => book.data !== contacts} />
      {deleting && (
        <Sheet title="Delete this contact?" onClose={() => setDeleting(false)}>
          <Text tone="muted">
            {saved?.name} will be removed from the address book on this device.
          </Text>
          <Button
            kind="danger"
            label="Delete"
            onPress={() => commit.run((all) => all.filter(({ id }) => id !== saved?.id))}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}
