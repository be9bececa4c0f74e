import { createServices } from "@/lib/services";
import { memoryPorts } from "../../dev/device/memory";
import { ALICE, BOB, DEMO, EXCHANGE, FRIEND } from "../../dev/logins";
import records from "../../dev/samples/records-v1.json";
import keyStore from "../../dev/samples/vault-v1.json";
import { valueOf } from "../support/wallets";

// The samples are what version 1 wrote. They never change, and must open in every release.

async function launch() {
  const app = createServices(
    memoryPorts({
      keyStore: new Map(Object.entries(keyStore)),
      records: new Map(Object.entries(records)),
    }),
  );
  await app.session.start();
  return app;
}

test("the version 1 vault opens by passcode and by biometrics", async () => {
  const { vault } = await launch();
  expect(await vault.standing()).toMatchObject({ failures: 1 });
  expect(
    vault.wallets.getState().map(({ label, kind, address }) => [label, kind, address]),
  ).toEqual([
    ["Bob", "seed", BOB.address],
    ["Alice", "mnemonic", ALICE.address],
    ["Watched", "watch", FRIEND.address],
  ]);
  expect(await valueOf(await vault.openWithPasscode(DEMO.passcode)).reveal(ALICE.address)).toEqual({
    mnemonic: ALICE.phrase,
  });
  expect(await valueOf(await vault.openWithBiometrics("")).reveal(BOB.address)).toEqual({
    seed: BOB.seed,
  });
});

test("the version 1 records open whole", async () => {
  const { session, settings, contacts, stakeDrafts, outbox, trails } = await launch();
  expect(session.phase.getState()).toBe("locked");
  for (const record of [settings, contacts, stakeDrafts, outbox.record, trails.record]) {
    expect(record.data).toEqual(JSON.parse(records[record.key]).data);
  }
  expect(contacts.data).toMatchObject([{ address: EXCHANGE.address, destinationTag: 0 }]);
  expect(outbox.record.data.map(({ status }) => status)).toEqual([
    "submitted",
    "validated",
    "validated",
  ]);
});
