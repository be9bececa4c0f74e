import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import {
  Card,
  CardSlice,
  Field,
  Frame,
  IconButton,
  List,
  Placeholder,
  Row,
  SectionTitle,
} from "@/components";
import { useActiveWallet, useWallets } from "@/hooks/useApp";
import { useContacts } from "@/hooks/useContacts";
import { useErrand } from "@/hooks/useErrand";
import { shorten } from "@/lib/format";
import { searchContacts, type Contact } from "@/lib/store/contacts";
import type { ScreenProps } from "@/navigation/types";
import { WalletRow } from "../wallets/WalletRow";

interface Props {
  title: string;
  onChoose: (contact: Contact) => void;
  children?: ReactNode;
}

function ContactList({ title, onChoose, children }: Props): ReactElement {
  const navigation = useNavigation();
  const contacts = useContacts();
  const [query, setQuery] = useState("");
  const found = searchContacts(contacts, query);
  const add = (): void => navigation.navigate("Contact", {});

  return (
    <Frame title={title} action={<IconButton icon="plus" label="Add a contact" onPress={add} />}>
      <List
        data={found}
        above={
          <>
            {contacts.length > 0 && (
              <Field
                kind="code"
                label="Search"
                placeholder="Name, address or note"
                value={query}
                onChange={setQuery}
              />
            )}
            {!query && children}
          </>
        }
        ListEmptyComponent={
          contacts.length > 0 ? (
            <Placeholder title="No match" detail="Try part of a name, an address or a note." />
          ) : (
            <Placeholder
              title="Save recipients here"
              detail="A saved address and tag cannot be mistyped."
              action={{ label: "Add", onPress: add }}
            />
          )
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === found.length - 1}>
            <Row
              icon="user"
              title={item.name}
              detail={`${shorten(item.address)}${item.destinationTag === undefined ? "" : ` · tag ${item.destinationTag}`}`}
              onPress={() => onChoose(item)}
            />
          </CardSlice>
        )}
      />
    </Frame>
  );
}

export function ContactsScreen({ navigation }: ScreenProps<"Contacts">): ReactElement {
  return (
    <ContactList
      title="Address book"
      onChoose={({ id }) => navigation.navigate("Contact", { id })}
    />
  );
}

export function PickRecipientScreen(): ReactElement {
  const { answer } = useErrand("PickRecipient");
  const active = useActiveWallet();
  const others = useWallets().filter((wallet) => wallet !== active);
  return (
    <ContactList
      title="Choose a recipient"
      onChoose={({ address, destinationTag: tag }) => answer({ address, tag })}
    >
      {others.length > 0 && (
        <>
          <SectionTitle>Your wallets</SectionTitle>
          <Card>
            {others.map((wallet) => (
              <WalletRow
                key={wallet.address}
                wallet={wallet}
                onPress={() => answer({ address: wallet.address })}
              />
            ))}
          </Card>
          <SectionTitle>Address book</SectionTitle>
        </>
      )}
    </ContactList>
  );
}
