import { createServices } from "@/lib/services";
import { deriveAccount, watchedAccount } from "@/lib/vault/keys";
import { blankDevice, memoryPorts } from "../../dev/device/memory";
import { ALICE, DEMO } from "../../dev/logins";

const createdAt = "2027-01-01T00:00:00.000Z";
const derived = new Map();

/** A wallet from one of the logins in dev/, or a watched address. */
export async function walletOf({ label = "Watched", phrase, seed, address }) {
  const secret = phrase ? { mnemonic: phrase } : seed && { seed };
  if (secret && !derived.has(address)) derived.set(address, await deriveAccount(secret));
  return { ...(secret ? derived.get(address) : watchedAccount(address)), label, createdAt };
}

export const contactOf = (name, address, destinationTag?) => ({
  id: name,
  name,
  address,
  destinationTag,
  createdAt,
});

export function valueOf(result) {
  if (!result.ok)
    throw new Error(
      `Refused: ${result.problem.kind ?? JSON.stringify(result.problem)} ${result.problem.message ?? ""}`,
    );
  return result.value;
}

/** A device on which the app has been set up, with the demo passcode and no biometrics. */
export async function deviceWith(logins = [ALICE], { contacts = [], settings = {} } = {}) {
  const device = blankDevice();
  const app = createServices(memoryPorts(device));
  const vault = await app.vault.create(DEMO.passcode);
  await vault.add(await Promise.all(logins.map(walletOf)));
  await app.contacts.update(() => [...contacts]);
  await app.settings.update((defaults) => ({ ...defaults, ...settings }));
  return device;
}
