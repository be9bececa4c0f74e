import { isValidClassicAddress } from "xrpl";
import { LIMITS } from "@shared/limits";
import { accept, refuse, type Result } from "@shared/result";
import { readPassphrase, readPath, readPhrase, readSeed } from "../input/secrets";
import { recipientKey, withContacts, type Contact } from "../store/contacts";
import type { StoredRecord } from "../store/record";
import { deriveAccount, watchedAccount, type Account } from "../vault/keys";
import type { NewWallet, OpenVault } from "../vault/openVault";
import { canSign, walletFormat, type Wallet } from "../vault/wallet";
import type { BackupContents } from "./file";
import type { BackupProblem } from "./problems";

/** A backup whose every address has been derived again from its secret. */
export interface VerifiedBackup {
  wallets: NewWallet[];
  contacts: Contact[];
}

export type RestoreSummary = Record<"wallets" | "contacts", { added: number; skipped: number }>;

export async function gatherBackup(
  vault: OpenVault,
  wallets: Wallet[],
  contacts: Contact[],
): Promise<BackupContents> {
  const withSecrets = wallets.map(async (wallet) => ({
    ...walletFormat.parse(wallet),
    secret: canSign(wallet) ? await vault.reveal(wallet.address) : undefined,
  }));
  return { wallets: await Promise.all(withSecrets), contacts };
}

async function accountOf({
  secret,
  ...wallet
}: BackupContents["wallets"][number]): Promise<Account | undefined> {
  if (!secret)
    return isValidClassicAddress(wallet.address) ? watchedAccount(wallet.address) : undefined;
  const readings =
    "seed" in secret
      ? [readSeed(secret.seed)]
      : [
          readPhrase(secret.mnemonic),
          readPassphrase(secret.passphrase ?? ""),
          readPath(wallet.derivationPath ?? ""),
        ];
  return readings.every(({ ok }) => ok)
    ? deriveAccount(secret, wallet).catch(() => undefined)
    : undefined;
}

export async function verifyBackup(
  { wallets, contacts }: BackupContents,
  onChecked?: (wallets: number) => void,
): Promise<Result<VerifiedBackup, BackupProblem>> {
  if (wallets.length > LIMITS.wallets) return refuse({ kind: "too-many-wallets" });
  if (contacts.length > LIMITS.contacts) return refuse({ kind: "too-many-contacts" });
  if (!contacts.every(({ address }) => isValidClassicAddress(address)))
    return refuse({ kind: "bad-contents" });

  const verified: NewWallet[] = [];
  for (const wallet of wallets) {
    const account = await accountOf(wallet);
    const sound = account?.address === wallet.address && account.kind === wallet.kind;
    if (!sound || verified.some(({ address }) => address === wallet.address))
      return refuse({ kind: "bad-contents" });
    verified.push({ ...account, label: wallet.label, createdAt: wallet.createdAt });
    onChecked?.(verified.length);
  }
  return accept({ wallets: verified, contacts });
}

/** Adds what is absent and overwrites nothing, so repeating it finishes an interrupted restore. */
export async function restoreBackup(
  backup: VerifiedBackup,
  vault: OpenVault,
  book: StoredRecord<Contact[]>,
): Promise<Result<RestoreSummary, BackupProblem>> {
  const present = new Set(book.data.flatMap((contact) => [contact.id, recipientKey(contact)]));
  const absent = backup.contacts.filter(
    (one) => !present.has(one.id) && !present.has(recipientKey(one)),
  );
  if (book.data.length + absent.length > LIMITS.contacts)
    return refuse({ kind: "too-many-contacts" });

  const added = await vault.add(backup.wallets);
  if (!added.ok) return added;
  await book.update((contacts) => withContacts(contacts, absent));

  const tally = (count: number, of: unknown[]) => ({ added: count, skipped: of.length - count });
  return accept({
    wallets: tally(added.value.length, backup.wallets),
    contacts: tally(absent.length, backup.contacts),
  });
}
