import { removeWallet } from "@/lib/services";
import { ALICE, BOB, FRIEND } from "../../dev/logins";
import { walletOf } from "../support/wallets";
import { Chaos } from "./chaos";

/** A holder pays three bills, each with its own tag, and pays one again only if the app lets them think it unpaid. */
export async function simulatePaying(seed) {
  const chaos = await Chaos.start(seed, 100);
  const { rig } = chaos;
  const owned = new Map([[BOB.address, { seed: BOB.seed }]]);
  const billOf = new Map();

  async function payBill() {
    const entries = () => rig.app.outbox.record.data;
    const tag = [1, 2, 3].find((bill) =>
      entries().every(({ hash, status }) => billOf.get(hash) !== bill || status === "failed"),
    );
    if (!tag || entries().length > 9) return;
    await chaos.sign(() => rig.sendPlan({ tag }));
    for (const { hash } of entries()) billOf.set(hash, billOf.get(hash) ?? tag);
  }

  async function changePasscode() {
    const next = String(Math.floor(chaos.random() * 900_000) + 100_000);
    await chaos.attempt(async () => (await rig.openVault()).setPasscode(next));
    chaos.calm = true;
    await chaos.waitOutLockout();
    if ((await rig.app.vault.openWithPasscode(next)).ok) rig.passcode = next;
    await chaos.waitOutLockout();
    await rig.openVault();
    chaos.calm = false;
  }

  const toggleWallet = () =>
    chaos.attempt(async () => {
      const vault = await rig.openVault();
      if (owned.delete(ALICE.address)) return removeWallet(rig.app, vault, ALICE.address);
      await vault.add([await walletOf(ALICE)]);
      owned.set(ALICE.address, { mnemonic: ALICE.phrase });
    });

  await walletOf(ALICE);
  for (let steps = 0; steps < 10; steps++) {
    await chaos.pick([payBill, payBill, payBill, payBill, changePasscode, toggleWallet])();
    await chaos.passTime();
    await chaos.waitOutLockout();
    chaos.checkVerdicts();
  }
  await chaos.subside();
  chaos.checkVerdicts();

  const vault = await rig.openVault();
  for (const [address, secret] of owned) expect(await vault.reveal(address)).toEqual(secret);
  const paid = rig.world.ledger.histories
    .get(FRIEND.address)
    .flatMap(({ tx }) => tx.DestinationTag ?? []);
  if (new Set(paid).size < paid.length) throw new Error("A bill was paid twice");
  return rig.app.outbox.record.data.map(({ status }) => status);
}
