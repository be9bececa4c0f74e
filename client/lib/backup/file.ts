import { gcm } from "@noble/ciphers/aes.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";
import * as z from "zod/mini";
import type { PickedFile, Ports } from "@/ports";
import { LIMITS } from "@shared/limits";
import { accept, attempt, refuse, type Result } from "@shared/result";
import { contactFormat } from "../store/contacts";
import { parseJson } from "../store/record";
import { NONCE_BYTES } from "../vault/seal";
import type { Stretch } from "../vault/stretch";
import { secretFormat, walletFormat } from "../vault/wallet";
import type { BackupProblem } from "./problems";

// A released format, described in docs/backup.md.

const VERSION = 1;

const fileFormat = z.object({
  version: z.literal(VERSION),
  salt: z.string(),
  iv: z.string(),
  kdfIterations: z.int(),
  ciphertext: z.string(),
});
const laterFormat = z.object({ version: z.int().check(z.gt(VERSION)), ciphertext: z.string() });

const contentsFormat = z.object({
  wallets: z.array(z.extend(walletFormat, { secret: z.optional(secretFormat) })),
  contacts: z.array(contactFormat),
});

export type BackupFile = z.infer<typeof fileFormat>;
export type BackupContents = z.infer<typeof contentsFormat>;

export function isLongEnough(password: string): boolean {
  return [...password.normalize("NFKC")].length >= LIMITS.backupPasswordLength;
}

export async function encryptBackup(
  contents: BackupContents,
  password: string,
  { stretch, randomBytes }: { stretch: Stretch; randomBytes: Ports["randomBytes"] },
): Promise<string> {
  if (!isLongEnough(password)) throw new Error("The backup password is too short");
  const [salt, iv, rounds] = [randomBytes(32), randomBytes(NONCE_BYTES), LIMITS.backupRounds.min];
  const sealed = gcm(await stretch(password, salt, rounds), iv).encrypt(
    utf8ToBytes(JSON.stringify(contents)),
  );
  const file: BackupFile = {
    version: VERSION,
    salt: base64.encode(salt),
    iv: base64.encode(iv),
    kdfIterations: rounds,
    ciphertext: base64.encode(sealed),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export async function readBackupFile(
  picked: PickedFile,
): Promise<Result<BackupFile, BackupProblem>> {
  if (picked.size > LIMITS.backupBytes) return refuse({ kind: "too-large" });
  // No field holds white space, so whatever an editor or mail program added in or around it can go.
  const text = (await picked.text()).replace(/\s/g, "");
  const json = text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1);
  const file = parseJson(json, fileFormat);
  if (!file) {
    if (parseJson(json, laterFormat)) return refuse({ kind: "newer-version" });
    return refuse({ kind: text.includes("kdfIterations") ? "damaged" : "not-a-backup" });
  }
  const { min, max } = LIMITS.backupRounds;
  return file.kdfIterations < min || file.kdfIterations > max
    ? refuse({ kind: "bad-rounds" })
    : accept(file);
}

export async function decryptBackup(
  file: BackupFile,
  password: string,
  stretch: Stretch,
): Promise<Result<BackupContents, BackupProblem>> {
  const salt = attempt(() => base64.decode(file.salt));
  const key = salt && (await stretch(password, salt, file.kdfIterations));
  const plain =
    key && attempt(() => gcm(key, base64.decode(file.iv)).decrypt(base64.decode(file.ciphertext)));
  if (!plain) return refuse({ kind: "cannot-decrypt" });
  const contents = parseJson(new TextDecoder().decode(plain), contentsFormat);
  return contents ? accept(contents) : refuse({ kind: "bad-contents" });
}
