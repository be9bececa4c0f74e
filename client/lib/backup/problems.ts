import { LIMITS } from "@shared/limits";

const TEXT = {
  "too-large": "This file is over 5 MB, so it is not a Tidemoor backup.",
  "not-a-backup": "This file is not a Tidemoor backup.",
  "newer-version": "This backup is from a newer version of Tidemoor. Update the app to restore it.",
  "bad-rounds": "This backup's key stretching is outside 310,000 to 2,000,000 rounds.",
  "cannot-decrypt": "Cannot decrypt backup",
  damaged: "Cannot decrypt backup: the file has been edited or cut short. Try another copy of it.",
  "bad-contents": "This backup opened, but what it holds is damaged. Nothing was changed.",
  "too-many-wallets": `That would make more than ${LIMITS.wallets} wallets. Remove some first.`,
  "too-many-contacts": "That would make more than 2,000 contacts. Delete some first.",
  "short-password": `Use at least ${LIMITS.backupPasswordLength} characters.`,
};

export interface BackupProblem {
  kind: keyof typeof TEXT;
}

export function describeBackup({ kind }: BackupProblem): string {
  return TEXT[kind];
}
