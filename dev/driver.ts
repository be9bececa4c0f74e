import path from "node:path";
import { expect, type Locator, type Page } from "@playwright/test";
import express from "express";
import type { MemoryDevice } from "./device/memory";
import { DEMO } from "./logins";
import { listen, type Listening } from "./world/serve";

/** Serves the web export of the dev entry. */
export function serveExport(): Promise<Listening> {
  return listen(express().use(express.static(path.join(__dirname, "dist"))));
}

type Name = string | RegExp;

/** Uses the app in a browser as a person would, by roles and visible words. */
export class Driver {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  /** Puts a device's contents into the browser, once, before the app first starts. */
  async install({ keyStore, records }: MemoryDevice): Promise<void> {
    const items = [
      ...records,
      ...[...keyStore].map(([key, value]) => [`device.keyStore.${key}`, value] as const),
    ];
    await this.page.addInitScript((entries) => {
      if (location.protocol === "about:" || localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(key, value);
    }, items);
  }

  async launch(): Promise<void> {
    await this.page.goto(this.url);
  }

  /** Kills the app and unlocks it again. */
  async restart(): Promise<void> {
    await this.launch();
    await this.authenticate();
    await expect(this.group("Total")).toBeVisible();
  }

  button(name: Name): Locator {
    return this.page.getByRole("button", { name, exact: true }).first();
  }

  field(name: Name): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  /** A labelled figure. */
  group(name: string): Locator {
    return this.page.getByRole("group", { name, exact: true }).first();
  }

  text(words: Name): Locator {
    return this.page.getByText(words).filter({ visible: true }).first();
  }

  async sees(...all: Name[]): Promise<void> {
    for (const words of all) await expect(this.text(words)).toBeVisible();
  }

  async tap(...names: Name[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(fields)) await this.field(name).fill(text);
  }

  async tab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name }).click();
  }

  async choose(name: Name): Promise<void> {
    await this.page.getByRole("radio", { name, exact: true }).click();
  }

  async tick(): Promise<void> {
    await this.page.getByRole("checkbox", { checked: false }).first().click();
  }

  async keypad(title: string, digits: string): Promise<void> {
    await this.sees(title);
    await expect(this.page.getByRole("img", { name: "0 of 6 digits entered" })).toBeVisible();
    await this.page.keyboard.type(digits);
  }

  authenticate(passcode = DEMO.passcode): Promise<void> {
    return this.keypad("Enter passcode", passcode);
  }

  async choosePasscode(passcode = DEMO.passcode): Promise<void> {
    await this.keypad("Choose a passcode", passcode);
    await this.keypad("Repeat the passcode", passcode);
  }

  /** From Review to a settled Result. */
  async sign(outcome = "Validated"): Promise<void> {
    await this.tap(/^Confirm and/);
    await this.authenticate();
    await expect(this.page.getByRole("heading", { name: outcome })).toBeVisible();
  }

  /** From Welcome, past the disclaimer. */
  async begin(choice: string): Promise<void> {
    await this.tap(choice);
    await this.tick();
    await this.tap("Continue");
  }

  async revealWords(): Promise<string[]> {
    await this.tick();
    await this.tap("Reveal the 24 words");
    return this.wordsShown();
  }

  async wordsShown(): Promise<string[]> {
    const items = this.page.getByRole("listitem");
    await expect(items.first()).toBeVisible();
    return (await items.allTextContents()).map((text) => text.replace(/^\d+/, ""));
  }

  async confirmWords(words: string[]): Promise<void> {
    const fields = this.field(/^Word \d+$/);
    await expect(fields).toHaveCount(3);
    for (const field of await fields.all()) {
      const place = Number((await field.getAttribute("aria-label"))?.split(" ")[1]);
      await field.fill(words[place - 1] ?? "");
    }
    await this.tap("Confirm words");
  }

  async setInFront(inFront: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
      },
      inFront ? "visible" : "hidden",
    );
  }

  async panel(...controls: string[]): Promise<void> {
    await this.tap("Dev panel");
    const panel = this.page.getByRole("region", { name: "Development" });
    for (const name of controls) await panel.getByText(name, { exact: true }).click();
    await this.tap("Dev panel");
  }
}
