import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";
import * as z from "zod/mini";
import type { Ports } from "@/ports";
import { LIMITS } from "@shared/limits";
import { parseJson } from "../store/record";
import { deleteItem, writeItem } from "./keyStore";
import { seal, unseal } from "./seal";
import type { Stretch } from "./stretch";

const KEY = "head";

// A released format.
const headFormat = z.object({
  version: z.literal(1),
  salt: z.base64(),
  rounds: z.int().check(z.positive(), z.lte(LIMITS.backupRounds.max)),
  sealedKey: z.base64(),
  check: z.base64(),
});

function checkValue(vaultKey: Uint8Array): string {
  return base64.encode(hmac(sha256, vaultKey, utf8ToBytes("tidemoor key check")));
}

/** The vault key, sealed under the passcode. */
export class Head {
  constructor(
    private readonly ports: Pick<Ports, "keyStore" | "randomBytes" | "config">,
    private readonly stretch: Stretch,
  ) {}

  async condition(): Promise<"sound" | "absent" | "damaged"> {
    const text = await this.ports.keyStore.getItem(KEY);
    if (text === null) return "absent";
    return parseJson(text, headFormat) ? "sound" : "damaged";
  }

  async open(passcode: string): Promise<Uint8Array | undefined> {
    const head = await this.read();
    if (!head) throw new Error("The vault has no passcode record");
    return unseal(
      await this.stretch(passcode, base64.decode(head.salt), head.rounds),
      head.sealedKey,
      KEY,
    );
  }

  /** Undefined if there is no head to ask. */
  async holds(vaultKey: Uint8Array): Promise<boolean | undefined> {
    const head = await this.read();
    return head && head.check === checkValue(vaultKey);
  }

  async write(vaultKey: Uint8Array, passcode: string): Promise<void> {
    const { keyStore, randomBytes, config } = this.ports;
    const [salt, rounds] = [randomBytes(32), config.passcodeRounds];
    await writeItem(keyStore, KEY, {
      version: 1,
      salt: base64.encode(salt),
      rounds,
      sealedKey: seal(await this.stretch(passcode, salt, rounds), vaultKey, KEY, randomBytes),
      check: checkValue(vaultKey),
    } satisfies z.infer<typeof headFormat>);
  }

  erase(): Promise<void> {
    return deleteItem(this.ports.keyStore, KEY);
  }

  private async read(): Promise<z.infer<typeof headFormat> | undefined> {
    return parseJson((await this.ports.keyStore.getItem(KEY)) ?? "", headFormat);
  }
}
