import { accept, refuse, type Result } from "@shared/result";
import type { Algorithm, Secret } from "../vault/wallet";
import type { InputProblem } from "./problems";
import {
  readPassphrase,
  readPath,
  readPhrase,
  readSecretNumbers,
  readSeed,
  seedOfNumbers,
} from "./secrets";

export const IMPORT_KINDS = ["Phrase", "Seed", "Numbers"] as const;

export interface ImportForm {
  kind: (typeof IMPORT_KINDS)[number];
  secret: string;
  passphrase: string;
  path: string;
  /** Unset, a seed's prefix decides; secret numbers are secp256k1, as in Xaman. */
  algorithm?: Algorithm;
}

export interface ImportedKey {
  secret: Secret;
  algorithm?: Algorithm;
  derivationPath?: string;
}

export type ImportProblems = Partial<Record<"secret" | "passphrase" | "path", InputProblem>>;

export function readImport(form: ImportForm): Result<ImportedKey, ImportProblems> {
  if (form.kind === "Seed") {
    const read = readSeed(form.secret);
    if (!read.ok) return refuse({ secret: read.problem });
    return accept({
      secret: { seed: read.value.seed },
      algorithm: form.algorithm ?? read.value.algorithm,
    });
  }
  if (form.kind === "Numbers") {
    const rows = readSecretNumbers(form.secret);
    if (!rows.ok) return refuse({ secret: rows.problem });
    const algorithm = form.algorithm ?? "secp256k1";
    return accept({ secret: { seed: seedOfNumbers(rows.value, algorithm) }, algorithm });
  }
  const [phrase, passphrase, path] = [
    readPhrase(form.secret),
    readPassphrase(form.passphrase),
    readPath(form.path),
  ];
  if (!phrase.ok) return refuse({ secret: phrase.problem });
  if (!passphrase.ok) return refuse({ passphrase: passphrase.problem });
  if (!path.ok) return refuse({ path: path.problem });
  return accept({
    secret: { mnemonic: phrase.value, passphrase: passphrase.value || undefined },
    derivationPath: path.value,
  });
}
