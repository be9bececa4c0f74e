import { pbkdf2Sync } from "node:crypto";
import { verifySignature } from "xrpl";
import { createServices, removeWallet } from "@/lib/services";
import { deriveAccount, newPhrase } from "@/lib/vault/keys";
import { createStretch } from "@/lib/vault/stretch";
import { blankDevice, memoryPorts } from "../../dev/device/memory";
import { ALICE, BOB, DEMO, FRIEND } from "../../dev/logins";
import { addressFor, xrpPayment } from "../../dev/world/world";
import { deviceWith, valueOf, walletOf } from "../support/wallets";

async function launch(device, ports = {}) {
  const app = createServices({ ...memoryPorts(device), ...ports });
  await app.session.start();
  if (app.session.phase.getState() === "locked") await app.vault.sweep();
  return {
    ...app,
    phase: app.session.phase.getState(),
    wallets: () => app.vault.wallets.getState(),
  };
}
const open = async ({ vault }, passcode = DEMO.passcode) =>
  valueOf(await vault.openWithPasscode(passcode));
const paymentFrom = (address) => ({
  ...xrpPayment(address, DEMO.address, 1),
  Fee: "10",
  Sequence: 1,
  LastLedgerSequence: 9,
});

test("a new phrase is 24 words made from 256 bits of the given randomness", () => {
  expect(newPhrase((length) => new Uint8Array(length))).toBe(DEMO.phrase);
});

test("only the right passcode opens the vault, which then signs and reveals", async () => {
  const app = await launch(await deviceWith([ALICE]));
  expect(app.phase).toBe("locked");
  expect((await app.vault.openWithPasscode("000000")).problem).toMatchObject({ triesLeft: 4 });
  const vault = await open(app);
  expect(await vault.reveal(ALICE.address)).toEqual({ mnemonic: ALICE.phrase });
  expect(verifySignature((await vault.sign(paymentFrom(ALICE.address))).blob)).toBe(true);
  vault.close();
  await expect(vault.reveal(ALICE.address)).rejects.toThrow("closed");
});

test("the vault itself refuses a watched address and a transaction with no deadline", async () => {
  const vault = await open(await launch(await deviceWith([ALICE, FRIEND])));
  await expect(vault.sign(paymentFrom(FRIEND.address))).rejects.toThrow("no key");
  await expect(
    vault.sign({ ...paymentFrom(ALICE.address), LastLedgerSequence: undefined }),
  ).rejects.toThrow("incomplete");
});

test("an existing vault is never replaced by a new one", async () => {
  const device = await deviceWith([ALICE]);
  device.records.clear();
  await expect(createServices(memoryPorts(device)).vault.create("111111")).rejects.toThrow(
    "already",
  );
  expect(await (await open(await launch(device))).reveal(ALICE.address)).toEqual({
    mnemonic: ALICE.phrase,
  });
});

test("a duplicate is skipped, but a key joins its watched address and keeps the label", async () => {
  const app = await launch(await deviceWith([BOB, { label: "Cold", address: ALICE.address }]));
  const again = await Promise.all([BOB, { address: BOB.address }, ALICE].map(walletOf));
  expect(valueOf(await (await open(app)).add(again))).toEqual([ALICE.address]);
  expect(app.wallets()).toMatchObject([{ kind: "seed" }, { kind: "mnemonic", label: "Cold" }]);
});

test("the fiftieth wallet is taken and the next refused", async () => {
  const watched = (count, from = 0) =>
    Array.from({ length: count }, (_, index) => ({ address: addressFor(`${from + index}`) }));
  const app = await launch(await deviceWith(watched(49)));
  const add = async (logins) => (await open(app)).add(await Promise.all(logins.map(walletOf)));
  expect((await add(watched(2, 49))).problem.kind).toBe("too-many-wallets");
  expect((await add(watched(1, 49))).ok).toBe(true);
  expect((await add(watched(1, 50))).ok).toBe(false);
  expect(app.wallets()).toHaveLength(50);
});

test("the largest wallet fits the 2,048 bytes that older iOS allows an item", async () => {
  const device = await deviceWith([]);
  const secret = { mnemonic: "mushroom ".repeat(24).trim(), passphrase: '"'.repeat(256) };
  const account = await deriveAccount(secret, { derivationPath: `m${"/2147483647'".repeat(10)}` });
  await (
    await open(await launch(device))
  ).add([{ ...(await walletOf(FRIEND)), ...account, label: "🌊".repeat(64) }]);
  expect(Buffer.byteLength(device.keyStore.get("wallet.0"))).toBeLessThan(2_048);
});

describe("lockout", () => {
  const setUp = async () => {
    const time = { wall: 1e12, up: 500_000 };
    const device = await deviceWith([ALICE]);
    const restart = () =>
      launch(device, { clock: { now: () => time.wall, uptime: () => time.up } });
    const guess = async (passcode = "000000") => (await restart()).vault.openWithPasscode(passcode);
    return { time, device, guess };
  };

  test("waits 30 s after five failures and doubles, across restarts and whatever the date", async () => {
    const { time, guess } = await setUp();
    for (let failure = 1; failure < 5; failure++) expect((await guess()).problem.wait).toBe(0);
    for (const wait of [30_000, 60_000, 120_000]) {
      expect((await guess()).problem.wait).toBe(wait);
      time.wall += 1e9;
      time.up += wait - 1;
      expect((await guess(DEMO.passcode)).problem.wait).toBe(1);
      time.up += 1;
    }
    expect((await guess(DEMO.passcode)).ok).toBe(true);
    expect((await guess()).problem.triesLeft).toBe(4);
  });

  test("starts the wait again after a reboot", async () => {
    const { time, guess } = await setUp();
    for (let failure = 0; failure < 5; failure++) await guess();
    time.up = 7;
    expect((await guess(DEMO.passcode)).problem.wait).toBe(30_000);
    time.up += 30_000;
    expect((await guess(DEMO.passcode)).ok).toBe(true);
  });

  test("counts a damaged record as five failures", async () => {
    const { device, guess } = await setUp();
    device.keyStore.set("tries", "{");
    expect((await guess(DEMO.passcode)).problem.wait).toBe(30_000);
  });

  test("checks no guess that it cannot count", async () => {
    const device = await deviceWith([ALICE]);
    const keyStore = { ...memoryPorts(device).keyStore, setItem: async () => {} };
    await expect(
      (await launch(device, { keyStore })).vault.openWithPasscode(DEMO.passcode),
    ).rejects.toThrow("did not keep");
  });
});

describe("biometrics", () => {
  const setUp = async () => {
    const device = await deviceWith([ALICE]);
    await (await open(await launch(device))).enableBiometrics("");
    return device;
  };

  test("release the key itself, so a wrong or missing copy opens nothing", async () => {
    const device = await setUp();
    const tryThem = async () => (await launch(device)).vault.openWithBiometrics("");
    expect((await tryThem()).ok).toBe(true);
    device.keyStore.set("bio", Buffer.alloc(32).toString("base64"));
    expect((await tryThem()).problem).toBe("stale");
    device.keyStore.delete("bio");
    expect((await tryThem()).problem).toBe("stale");
  });

  test("can set a new passcode when the passcode record is lost", async () => {
    const device = await setUp();
    device.keyStore.delete("head");
    const app = await launch(device);
    expect(app.phase).toBe("keys-missing");
    await valueOf(await app.vault.openWithBiometrics("")).setPasscode("222222");
    expect(await (await open(await launch(device), "222222")).reveal(ALICE.address)).toEqual({
      mnemonic: ALICE.phrase,
    });
  });
});

describe("launch", () => {
  test("opens Onboarding only when everything is empty", async () => {
    expect((await launch(blankDevice())).phase).toBe("new");
  });

  test.each(["head", "wallet.0"])(
    "treats a failed read of %s as an error, and writes nothing",
    async (failing) => {
      const device = await deviceWith([ALICE]);
      device.records.clear();
      const writes = [];
      const ports = memoryPorts(device, (key) => writes.push(key));
      const getItem = (key) =>
        key === failing ? Promise.reject(new Error("locked")) : ports.keyStore.getItem(key);
      expect(
        (await launch(device, { ...ports, keyStore: { ...ports.keyStore, getItem } })).phase,
      ).toBe("storage-unavailable");
      expect(writes).toEqual([]);
    },
  );

  test("loses only one wallet to one lost slot, keeps its place, and takes its key again", async () => {
    const device = await deviceWith([ALICE, BOB]);
    device.keyStore.delete("wallet.0");
    const app = await launch(device);
    const vault = await open(app);
    await vault.add([await walletOf(FRIEND)]);
    expect(app.wallets().map(({ keyMissing }) => keyMissing)).toEqual([true, undefined, undefined]);
    await vault.add([await walletOf(ALICE)]);
    expect(app.wallets().map(({ label }) => label)).toEqual(["Alice", "Bob", "Watched"]);
  });

  test("leaves a record from a newer version alone until the user goes on without it", async () => {
    const device = await deviceWith([ALICE]);
    const newer = '{"version":2,"data":[]}';
    device.records.set("contacts", newer);
    const { phase, session } = await launch(device);
    expect(phase).toBe("records-damaged");
    await session.startWithoutDamaged();
    expect([session.phase.getState(), device.records.get("contacts.damaged")]).toEqual([
      "locked",
      newer,
    ]);
  });
});

describe("a crash before any write loses no key", () => {
  const operations = {
    "adding a wallet": async (app) => (await open(app)).add([await walletOf(DEMO)]),
    "renaming one": (app) => app.vault.rename(ALICE.address, "Other"),
    "removing another": async (app) => removeWallet(app, await open(app), BOB.address),
    "changing the passcode": async (app) => (await open(app)).setPasscode("222222"),
    "turning biometrics on": async (app) => (await open(app)).enableBiometrics(""),
  };

  /** Runs `operation` once for each write that it makes, killing the app just before that write. */
  async function* crashes(makeDevice, operation) {
    for (let allowed = 0, left = -1; left < 0; allowed++) {
      const device = await makeDevice();
      left = allowed;
      const dying = memoryPorts(device, () => {
        if (left-- <= 0) throw new Error("killed");
      });
      await operation(await launch(device, dying)).catch(() => {});
      yield await launch(device);
    }
  }

  test.each(Object.keys(operations))("while %s", async (name) => {
    let runs = 0;
    for await (const app of crashes(() => deviceWith([ALICE, BOB]), operations[name])) {
      const vault = await open(app).catch(() => open(app, "222222"));
      expect(await vault.reveal(ALICE.address)).toEqual({ mnemonic: ALICE.phrase });
      for (const { address } of app.wallets()) expect(await vault.reveal(address)).toBeDefined();
      runs++;
    }
    expect(runs).toBeGreaterThan(2);
  });

  test("while creating the first wallet", async () => {
    const create = async ({ vault }) =>
      (await vault.create(DEMO.passcode)).add([await walletOf(ALICE)]);
    const endings = new Set();
    for await (const app of crashes(blankDevice, create)) {
      for (const { address } of app.wallets())
        expect(await (await open(app)).reveal(address)).toBeDefined();
      endings.add(`${app.phase} ${app.wallets().length}`);
    }
    expect([...endings]).toEqual(["new 0", "locked 0", "locked 1"]);
  });
});

test("erasing leaves nothing, and stops if the store keeps a key", async () => {
  const device = await deviceWith([ALICE]);
  const keyStore = { ...memoryPorts(device).keyStore, removeItem: async () => {} };
  await expect((await launch(device, { keyStore })).session.erase()).rejects.toThrow("kept");
  await (await launch(device)).session.erase();
  expect([device.keyStore.size, device.records.size]).toEqual([0, 0]);
});

test.each([
  ["is wrong", async () => new Uint8Array(32)],
  ["throws", () => Promise.reject(new Error("no native module"))],
])("a fast PBKDF2 that %s is not used", async (_name, fast) => {
  const key = await createStretch(fast)("ﬁ", new Uint8Array(8), 50);
  expect(Buffer.from(key)).toEqual(pbkdf2Sync("fi", new Uint8Array(8), 50, 32, "sha256"));
});
