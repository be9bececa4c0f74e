import type { ComponentType } from "react";
import type { NetworkName } from "@shared/networks";

export interface BuildConfig {
  version: string;
  network: NetworkName;
  defaultNodeUrl: string;
  /** Without one there are no prices and no staking. */
  backendUrl: string | undefined;
  allowsPlainHttp: boolean;
  passcodeRounds: number;
}

/** A read that fails throws; null means that nothing is stored. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface RecordStore extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
}

/** One value that only the user's face or finger releases. */
export interface BiometricStore {
  /** Such as "Face ID". Undefined if this device cannot guard a value that way. */
  name(): Promise<string | undefined>;
  /** Throws if the user cancels or is not recognised. Null after re-enrolment. */
  read(prompt: string): Promise<string | null>;
  write(value: string, prompt: string): Promise<void>;
  clear(): Promise<void>;
}

/** The marks come from the device's region settings, which can differ from its language's. */
export interface Locale {
  languageTag: string;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

export interface Clock {
  now(): number;
  /** Milliseconds that setting the date cannot move. */
  uptime(): number;
}

/** PBKDF2-SHA256 giving 32 bytes. */
export type Pbkdf2 = (
  password: Uint8Array,
  salt: Uint8Array,
  rounds: number,
) => Promise<Uint8Array>;

export interface ScreenGuard {
  /** Capture stays blocked while any reason is in force. */
  blockCapture(reason: string, blocked: boolean): Promise<void>;
  hideInSwitcher(hidden: boolean): Promise<void>;
}

export interface Camera {
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
  Viewfinder: ComponentType<{ onCode: (text: string) => void; onFailure: () => void }>;
}

export interface PickedFile {
  name: string;
  size: number;
  text(): Promise<string>;
}

export interface Files {
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  share(name: string, text: string): Promise<void>;
  pick(): Promise<PickedFile | undefined>;
  /** Deletes the copies that sharing and picking leave behind. */
  clearCopies(): Promise<void>;
}

/** All that an entry point hands to the app. */
export interface Ports {
  config: BuildConfig;
  locale: Locale;
  clock: Clock;
  randomBytes(length: number): Uint8Array;
  fastPbkdf2: Pbkdf2 | undefined;
  keyStore: KeyValueStore;
  biometrics: BiometricStore;
  records: RecordStore;
  screenGuard: ScreenGuard;
  camera: Camera;
  files: Files;
  clipboard: { copy(text: string): Promise<void>; paste(): Promise<string> };
  haptic(kind: "choice" | "success" | "error"): void;
  /** Returns the function that stops listening. */
  onConnectionChange(listener: () => void): () => void;
  hideSplash(): void;
}
