import { createDecipheriv, pbkdf2Sync } from "node:crypto";
import { readFileSync } from "node:fs";
import fc from "fast-check";
import { encodeSeed } from "xrpl";
import { gatherBackup, restoreBackup, verifyBackup } from "@/lib/backup/backup";
import { decryptBackup, encryptBackup, isLongEnough, readBackupFile } from "@/lib/backup/file";
import { createServices } from "@/lib/services";
import { deriveAccount } from "@/lib/vault/keys";
import { memoryPorts } from "../../dev/device/memory";
import {
  ALICE,
  BOB,
  DEMO,
  EXCHANGE,
  FRIEND,
  SAMPLE_BACKUP_PASSWORD as PASSWORD,
} from "../../dev/logins";
import { addressFor } from "../../dev/world/world";
import { contactOf, deviceWith, valueOf, walletOf } from "../support/wallets";

const SAMPLE = readFileSync("dev/samples/backup-v1.json", "utf8");
const picked = (text) => ({
  name: "backup.json",
  size: Buffer.byteLength(text),
  text: async () => text,
});
const withField = (change) => JSON.stringify({ ...JSON.parse(SAMPLE), ...change });

async function phone(device, beforeWrite?) {
  const ports = memoryPorts(device, beforeWrite);
  const app = createServices(ports);
  await app.session.start();
  await app.vault.sweep();
  const open = async () => valueOf(await app.vault.openWithPasscode(DEMO.passcode));
  return {
    contents: async () =>
      gatherBackup(await open(), app.vault.wallets.getState(), app.contacts.data),
    seal: (contents, password = PASSWORD) =>
      encryptBackup(contents, password, { ...ports, ...app }),
    async restore(text, password = PASSWORD, onChecked?) {
      const file = await readBackupFile(picked(text));
      const contents = file.ok ? await decryptBackup(file.value, password, app.stretch) : file;
      const verified = contents.ok ? await verifyBackup(contents.value, onChecked) : contents;
      const restored = verified.ok
        ? await restoreBackup(verified.value, await open(), app.contacts)
        : verified;
      return restored.value ?? restored.problem.kind;
    },
  };
}
const newPhone = async () => phone(await deviceWith([]));
const ALL_ADDED = { wallets: { added: 2, skipped: 0 }, contacts: { added: 1, skipped: 0 } };

test("the version 1 sample restores whole", async () => {
  const fresh = await newPhone();
  expect(await fresh.restore(SAMPLE)).toEqual(ALL_ADDED);
  expect(await fresh.contents()).toMatchObject({
    wallets: [
      { label: "Alice", address: ALICE.address, secret: { mnemonic: ALICE.phrase } },
      { label: "Bob", address: BOB.address, algorithm: "ed25519", secret: { seed: BOB.seed } },
    ],
    contacts: [{ name: EXCHANGE.name, address: EXCHANGE.address, destinationTag: 0 }],
  });
});

test("an export opens with node:crypto alone, as docs/backup.md describes", async () => {
  const source = await phone(await deviceWith([ALICE, FRIEND]));
  const password = "cafe\u0301 by the ｓea";
  const file = JSON.parse(await source.seal(await source.contents(), password));
  const [salt, iv, sealed] = [file.salt, file.iv, file.ciphertext].map((text) =>
    Buffer.from(text, "base64"),
  );

  const decipher = createDecipheriv(
    "aes-256-gcm",
    pbkdf2Sync(password.normalize("NFKC"), salt, file.kdfIterations, 32, "sha256"),
    iv,
  );
  decipher.setAuthTag(sealed.subarray(-16));
  const plain = Buffer.concat([decipher.update(sealed.subarray(0, -16)), decipher.final()]);

  expect(file).toMatchObject({ version: 1, kdfIterations: 310_000 });
  expect(JSON.parse(plain.toString()).wallets.map(({ secret }) => secret)).toEqual([
    { mnemonic: ALICE.phrase },
    undefined,
  ]);
});

test.each([
  ["a byte-order mark and CRLF", `\uFEFF${SAMPLE.replaceAll("\n", "\r\n")}`],
  ["other indentation", JSON.stringify(JSON.parse(SAMPLE), null, "\t")],
  ["long lines wrapped", SAMPLE.replace(/.{76}/g, "$&\r\n")],
  ["a mail's words around it", `Here it is:\n${SAMPLE}\nSent from my phone`],
  ["padding up to 5 MB", SAMPLE.padEnd(5_000_000)],
])("a file saved again with %s still restores", async (_name, text) => {
  expect(await (await newPhone()).restore(text)).toEqual(ALL_ADDED);
});

const flipped = (field) =>
  withField({
    [field]: JSON.parse(SAMPLE)[field].replace(/^./, (first) => (first === "A" ? "B" : "A")),
  });

test.each([
  ["a wrong password", SAMPLE, "cannot-decrypt", "tidemoor sample "],
  ["a changed ciphertext", flipped("ciphertext"), "cannot-decrypt", PASSWORD],
  ["a changed salt", flipped("salt"), "cannot-decrypt", PASSWORD],
  ["an iv that is not base64", withField({ iv: "?" }), "cannot-decrypt", PASSWORD],
  [
    "the most rounds allowed, but the wrong number",
    withField({ kdfIterations: 2_000_000 }),
    "cannot-decrypt",
    PASSWORD,
  ],
  ["too many rounds", withField({ kdfIterations: 2_000_001 }), "bad-rounds", PASSWORD],
  ["too few rounds", withField({ kdfIterations: 309_999 }), "bad-rounds", PASSWORD],
  ["a newer version", withField({ version: 2, iv: undefined }), "newer-version", PASSWORD],
  ["a file cut short", SAMPLE.slice(0, 300), "damaged", PASSWORD],
  ["other JSON", '{"version":3}', "not-a-backup", PASSWORD],
  ["a file over 5 MB", SAMPLE.padEnd(5_000_001), "too-large", PASSWORD],
])("%s changes nothing", async (_name, text, problem, password) => {
  const writes = [];
  expect(
    await (
      await phone(await deviceWith([FRIEND]), (key) => writes.push(key))
    ).restore(text, password),
  ).toBe(problem);
  expect(writes).toEqual([]);
});

test("an address that its secret does not give stops the restore before the first write", async () => {
  const source = await phone(await deviceWith([BOB, ALICE]));
  const contents = await source.contents();
  contents.wallets[1].address = FRIEND.address;
  const fresh = await newPhone();
  expect(await fresh.restore(await source.seal(contents))).toBe("bad-contents");
  expect((await fresh.contents()).wallets).toEqual([]);
});

test("restoring merges, and overwrites nothing", async () => {
  const contacts = [
    contactOf("Mine", EXCHANGE.address, 0),
    contactOf("Untagged", EXCHANGE.address),
  ];
  const used = await phone(await deviceWith([{ ...ALICE, label: "Renamed" }], { contacts }));
  expect(await used.restore(SAMPLE)).toEqual({
    wallets: { added: 1, skipped: 1 },
    contacts: { added: 0, skipped: 1 },
  });
  expect(await used.contents()).toMatchObject({
    wallets: [{ label: "Renamed" }, { label: "Bob" }],
    contacts: [{ name: "Mine" }, { name: "Untagged" }],
  });
});

test("a restore interrupted at any write, then repeated, loses nothing", async () => {
  for (let allowed = 0, left = -1; left < 0; allowed++) {
    const device = await deviceWith([DEMO]);
    left = allowed;
    const dying = await phone(device, () => {
      if (left-- <= 0) throw new Error("killed");
    });
    await dying.restore(SAMPLE).catch(() => {});
    const again = await phone(device);
    await again.restore(SAMPLE);
    const { wallets, contacts } = await again.contents();
    expect(wallets.map(({ secret }) => secret.mnemonic ?? secret.seed)).toEqual([
      DEMO.phrase,
      ALICE.phrase,
      BOB.seed,
    ]);
    expect(contacts).toHaveLength(1);
  }
});

test("50 wallets and 2,000 contacts round-trip with progress, and one more of either is refused", async () => {
  const wallets = [];
  for (let index = 0; index < 50; index++) {
    const secret =
      index % 10
        ? { seed: encodeSeed(new Uint8Array(16).fill(index), "secp256k1") }
        : { mnemonic: ALICE.phrase, passphrase: ` é${index}`.normalize("NFKD") };
    const { sealable, ...account } = await deriveAccount(secret, {
      derivationPath: `m/44'/144'/${index}'/0/0`,
    });
    wallets.push({ ...(await walletOf(FRIEND)), ...account, secret });
  }
  const contacts = Array.from({ length: 2_000 }, (_, index) => ({
    ...contactOf(String(index).padStart(4, "0"), addressFor(`${index % 40}`), index),
    note: "海".repeat(200),
  }));
  const fresh = await newPhone();
  const progress = [];
  await fresh.restore(await fresh.seal({ wallets, contacts }), PASSWORD, (done) =>
    progress.push(done),
  );
  expect(await fresh.contents()).toEqual({ wallets, contacts });
  expect(progress).toHaveLength(50);

  expect(await fresh.restore(SAMPLE)).toBe("too-many-contacts");
  expect(
    await fresh.restore(await fresh.seal({ wallets: [await walletOf(FRIEND)], contacts: [] })),
  ).toBe("too-many-wallets");
});

test("a password needs ten characters", () => {
  expect(["123456789", "1234567890", "🌊".repeat(9)].map(isLongEnough)).toEqual([
    false,
    true,
    false,
  ]);
});

test("any file gives a backup or a named refusal", async () => {
  const fields = fc.dictionary(
    fc.constantFrom("version", "salt", "iv", "kdfIterations", "ciphertext"),
    fc.jsonValue(),
  );
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json(), fields.map(withField)), async (text) => {
      const file = await readBackupFile(picked(text));
      const { problem } = file.ok
        ? await decryptBackup(file.value, "", async () => new Uint8Array(32))
        : file;
      expect([
        "not-a-backup",
        "damaged",
        "newer-version",
        "bad-rounds",
        "cannot-decrypt",
      ]).toContain(problem.kind);
    }),
  );
});
