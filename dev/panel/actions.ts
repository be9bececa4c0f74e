import { changeSettings, createServices } from "@/lib/services";
import { withContacts } from "@/lib/store/contacts";
import { deriveAccount } from "@/lib/vault/keys";
import type { CorePorts } from "@/lib/services";
import { DEMO, EXCHANGE, FRIEND } from "../logins";

/** Replaces whatever the stand-in device holds with the demo wallet, with biometrics on. */
export async function installDemo(ports: CorePorts): Promise<void> {
  const services = createServices(ports);
  await services.session.erase();
  const now = ports.clock.now();
  const createdAt = new Date(now).toISOString();

  const vault = await services.vault.create(DEMO.passcode);
  await vault.add([
    { ...(await deriveAccount({ mnemonic: DEMO.phrase })), label: DEMO.label, createdAt },
  ]);
  await vault.enableBiometrics("");
  vault.close();

  const contacts = [
    {
      id: "exchange",
      name: EXCHANGE.name,
      address: EXCHANGE.address,
      destinationTag: EXCHANGE.tag,
      createdAt,
    },
    { id: "friend", ...FRIEND, createdAt },
  ];
  await services.contacts.update((all) => withContacts(all, contacts));
  await changeSettings(services, { disclaimerAcceptedAt: now, biometricsEnabled: true });
}

export async function openWalletAddress(ports: CorePorts): Promise<string> {
  const { session, vault, settings } = createServices(ports);
  await session.start();
  const address = settings.data.activeAddress ?? vault.wallets.getState()[0]?.address;
  if (!address) throw new Error("There is no wallet to fund yet");
  return address;
}
