import type { Ports } from "@/ports";
import { LedgerClient } from "@shared/ledger/client";
import { httpTransport, type Transport } from "@shared/ledger/rpc";
import { PINS, type BridgePins } from "@shared/staking/pins";
import { Trails } from "./account/trails";
import { Backend } from "./backend";
import { Outbox } from "./payments/outbox";
import { Payments } from "./payments/payments";
import { AutoLock } from "./session/autoLock";
import { Session } from "./session/session";
import { draftsRecord, type StakeDraft } from "./staking/drafts";
import { contactsRecord, type Contact } from "./store/contacts";
import { without, type StoredRecord } from "./store/record";
import { settingsRecord, type Settings } from "./store/settings";
import type { OpenVault } from "./vault/openVault";
import { createStretch, type Stretch } from "./vault/stretch";
import { Vault } from "./vault/vault";

export type CorePorts = Pick<
  Ports,
  "config" | "clock" | "randomBytes" | "fastPbkdf2" | "keyStore" | "biometrics" | "records"
>;

/** The app without its screens. */
export interface Services {
  settings: StoredRecord<Settings>;
  contacts: StoredRecord<Contact[]>;
  stakeDrafts: StoredRecord<Record<string, StakeDraft>>;
  stretch: Stretch;
  vault: Vault;
  ledger: LedgerClient;
  backend: Backend;
  pins: BridgePins;
  outbox: Outbox;
  trails: Trails;
  payments: Payments;
  session: Session;
  autoLock: AutoLock;
}

export function createServices(ports: CorePorts, transport?: Transport): Services {
  const { config, records, clock } = ports;
  const settings = settingsRecord(records);
  const contacts = contactsRecord(records);
  const stakeDrafts = draftsRecord(records);
  const stretch = createStretch(ports.fastPbkdf2);
  const vault = new Vault(ports, stretch);
  const node = transport ?? httpTransport(() => settings.data.nodeUrl ?? config.defaultNodeUrl);
  const ledger = new LedgerClient(node, config.network);
  const outbox = new Outbox(records, ledger, clock);
  const trails = new Trails(records, ledger);
  return {
    settings,
    contacts,
    stakeDrafts,
    stretch,
    vault,
    ledger,
    outbox,
    trails,
    backend: new Backend(config.backendUrl),
    pins: PINS[config.network],
    payments: new Payments(ledger, outbox, vault),
    session: new Session(vault, [settings, contacts, stakeDrafts, outbox.record, trails.record]),
    autoLock: new AutoLock(clock),
  };
}

export function changeSettings({ settings }: Services, change: Partial<Settings>): Promise<void> {
  return settings.update((current) => ({ ...current, ...change }));
}

/** The key goes last, so an interruption leaves a whole wallet and never its orphaned data. */
export async function removeWallet(
  services: Services,
  vault: OpenVault,
  address: string,
): Promise<void> {
  await services.outbox.forget(address);
  await services.trails.forget(address);
  await services.stakeDrafts.update((drafts) => without(drafts, address));
  if (services.settings.data.activeAddress === address)
    await changeSettings(services, { activeAddress: undefined });
  await vault.remove(address);
}
