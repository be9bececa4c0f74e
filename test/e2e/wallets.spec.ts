import { readFileSync } from "node:fs";
import { inGroups } from "@/lib/format";
import { deriveAccount } from "@/lib/vault/keys";
import { RLUSD } from "@shared/networks";
import { ALICE, BOB, EXCHANGE, FRIEND, SAMPLE_BACKUP_PASSWORD } from "../../dev/logins";
import { stake } from "../../dev/world/demo";
import { issue, trustLine } from "../../dev/world/tokens";
import { contactOf } from "../support/wallets";
import { expect, test } from "./support/fixtures";

async function chooseFile(app, text) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.tap(/^Choose the backup file/);
  await (
    await chooser
  ).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) });
}

test("acceptance 2: a known phrase gives its reference address", async ({ app }) => {
  await app.launch();
  await app.begin("Import a wallet");
  await app.fill({ "Recovery phrase": `${"abandon ".repeat(11)}about` });
  await app.tap("Continue", "Import this wallet");
  await app.choosePasscode();
  await app.tap("Not now", "Receive");
  await app.sees(inGroups("rHsMGQEkVNJmpGWs8XUBoTBiAAbwxZN5v3"));
});

test("acceptance 3: 24 words with one swapped create no wallet", async ({ app }) => {
  await app.launch();
  await app.begin("Import a wallet");
  await app.fill({ "Recovery phrase": `${"abandon ".repeat(22)}zoo art` });
  await app.tap("Continue");
  await app.sees("These words fail the checksum");
  await app.launch();
  await app.sees("Create a wallet");
});

test("acceptance 7: a watch-only wallet shows balances, tokens and stakes, and cannot send", async ({
  app,
  world,
}) => {
  world.fund(ALICE.address, 500);
  world.ledger.arrange(trustLine(ALICE.address, RLUSD), issue(RLUSD, ALICE.address, "240"));
  stake(world, ALICE.address, 100);
  await app.launch();
  await app.begin("Watch-only");
  await app.fill({ Address: ALICE.address });
  await app.tap("Watch this address");
  await app.choosePasscode();
  await app.tap("Not now");

  await expect(app.button(/^XRP 399\.69997/)).toBeVisible();
  await expect(app.button(/^RLUSD 240 ripple.com \$240/)).toBeVisible();
  for (const action of ["Send", "Move", "Stake"]) await expect(app.button(action)).toBeDisabled();
  await app.tap(/^Staked/, /^Active/);
  await expect(app.button("Unstake")).toBeDisabled();
  await app.tap("Back", "Back", "Receive");
  await app.sees("This device cannot spend from this address.");
});

test("acceptance 10: a backup restores everything after a reinstall, but only with its password", async ({
  app,
  home,
  page,
}) => {
  await home({ wallets: [ALICE, BOB], contacts: [contactOf(EXCHANGE.name, EXCHANGE.address, 0)] });
  await app.tab("Settings");
  await app.tap(/^Export backup/);
  await app.fill({ "Backup password": "too short", "Repeat the password": "too short" });
  await expect(app.button("Export")).toBeDisabled();
  await app.fill({
    "Backup password": "harbour lantern",
    "Repeat the password": "harbour lantern",
  });
  const download = page.waitForEvent("download");
  await app.tap("Export");
  await app.authenticate();
  const file = readFileSync(await (await download).path(), "utf8");

  await app.panel("Reinstall app");
  await app.begin("Restore backup");
  await chooseFile(app, file);
  await app.fill({ "Backup password": "harbour lanterns" });
  await app.tap("Restore");
  await app.sees(/^Cannot decrypt backup$/);
  await app.fill({ "Backup password": "harbour lantern" });
  await app.tap("Restore");
  await app.choosePasscode("999999");
  await app.tap("Not now");
  await expect(app.group("Wallets added")).toContainText("2");
  await app.tap("Done");

  await app.tab("Settings");
  await app.tap(/^Address book/);
  await expect(app.button(/^My exchange.*tag 0$/)).toBeVisible();
  await app.tap("Back", /^Wallets/, /^Bob/, /^Reveal seed/, "Reveal");
  await app.authenticate("999999");
  await app.sees(BOB.seed, "Ed25519");
});

test("restoring from Settings merges, and names a file that is no backup", async ({
  app,
  home,
}) => {
  await home();
  await app.tab("Settings");
  await app.tap(/^Restore backup/);
  await chooseFile(app, "name,address\n");
  await app.sees("This file is not a Tidemoor backup.");
  await chooseFile(
    app,
    `\uFEFF${readFileSync("dev/samples/backup-v1.json", "utf8").replaceAll("\n", "\r\n")}`,
  );
  await app.fill({ "Backup password": SAMPLE_BACKUP_PASSWORD });
  await app.tap("Restore");
  await app.authenticate();
  await expect(app.group("Wallets skipped")).toContainText("1");
  await app.tap("Done");
  await app.sees("2 wallets", "1 contact");
});

test("a duplicate is refused, but a key joins its watch-only wallet", async ({ app, home }) => {
  await home({ xrp: 20, wallets: [{ label: "Cold", address: BOB.address }, ALICE] });
  await app.tap(/^Switch wallet/, "Add wallet", /^Import a wallet/);
  await app.fill({ "Recovery phrase": ALICE.phrase });
  await app.tap("Continue");
  await app.sees("already on this device, as “Alice”");
  await expect(app.button("Import this wallet")).toBeDisabled();

  await app.tap("Back");
  await app.fill({ "Recovery phrase": BOB.seed });
  await app.tap("Continue");
  await app.sees("This looks like a family seed");
  await app.choose("Seed");
  await app.tap("Continue", "Import this wallet");
  await app.authenticate();
  await expect(app.button("Switch wallet: Cold")).toBeVisible();
  await expect(app.button("Send")).toBeEnabled();
});

test.describe("offline", () => {
  test.use({ breaksNetwork: true });

  test("a phrase with a passphrase and path imports, and Reveal shows all three and closes by itself", async ({
    app,
    home,
    page,
    world,
  }) => {
    await page.clock.install();
    await home();
    world.faults.offline = true;
    await app.tap(/^Switch wallet/, "Add wallet", /^Import a wallet/, "Advanced");
    await app.fill({
      "Recovery phrase": ALICE.phrase,
      Passphrase: "Blue Heron",
      "Derivation path": "m/44h/144h/1h/0/0",
    });
    await app.tap("Continue");
    const { address } = await deriveAccount(
      { mnemonic: ALICE.phrase, passphrase: "Blue Heron" },
      { derivationPath: "m/44'/144'/1'/0/0" },
    );
    await app.sees(inGroups(address), "You can still import");
    await app.tap("Import this wallet");
    await app.authenticate();

    await expect(app.button("Switch wallet: Imported")).toBeVisible();
    await app.tab("Settings");
    await app.tap(/^Reveal phrase/, "Reveal");
    await app.authenticate();
    expect((await app.wordsShown()).join(" ")).toBe(ALICE.phrase);
    await app.sees("[Blue Heron]", "m/44'/144'/1'/0/0");
    await page.clock.fastForward("02:01");
    await expect(page.getByText("sausage")).toHaveCount(0);
  });
});

test("wallets are switched, renamed and removed without mixing their data", async ({
  app,
  home,
  page,
  world,
}) => {
  world.fund(BOB.address, 300);
  stake(world, BOB.address, 100);
  await home({ xrp: 20, wallets: [ALICE, BOB] });
  await app.tap("Send");
  await app.fill({ Amount: "7" });
  await app.tap("Back", /^Switch wallet/);
  await app.choose(/^Bob/);
  await expect(app.group("Spendable")).toContainText("198.69997 XRP");
  await app.tap("Send");
  await expect(app.field("Amount")).toHaveValue("");
  await app.tap("Contacts", /^Alice/);
  await app.fill({ Amount: "1" });
  await app.tap("Review");
  await app.sign();
  expect(world.balanceOf(ALICE.address)).toBe(21_000_000n);

  await app.tap("Done", /^Switch wallet/, "Manage wallets", /^Bob/);
  await app.fill({ "Wallet name": "<b>Old</b>" });
  await app.tap("Save name", /^Remove wallet/);
  await expect(app.group("Open stakes left behind")).toContainText(/99\.(69|7) XRP/);
  await expect(app.button("Remove from this device")).toBeDisabled();
  await app.fill({ "Type the wallet's name to confirm": "<b>Old</b>" });
  await app.tap("Remove from this device");
  await app.authenticate();
  await expect(app.button("Switch wallet: Alice")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(BOB.address);

  await app.tap(/^Switch wallet/, "Manage wallets", /^Alice/, /^Remove wallet/);
  await app.fill({ "Type the wallet's name to confirm": "Alice" });
  await app.tap("Remove from this device");
  await app.authenticate();
  await app.sees("Create a wallet");
});

test("a recipient is saved from Result, named afterwards, searched, edited and deleted", async ({
  app,
  home,
  world,
}) => {
  world.fund(FRIEND.address, 5);
  await home({ xrp: 20 });
  await app.tap("Send");
  await app.fill({ Recipient: `${FRIEND.address}?dt=0`, Amount: "1" });
  await app.tap("Review");
  await app.sign();
  await app.tap("Save to address book");
  await app.fill({ Name: "Café", "Note (optional)": "rent" });
  await app.tap("Back", "Keep editing", "Save", "Done", "Send", "Contacts", /^Café/);
  await expect(app.field("Destination tag")).toHaveValue("0");
  await app.fill({ Amount: "1" });
  await app.tap("Review");
  await app.sees("You send", /^Café$/);
  await app.tap("Back", "Back");
  await app.tab("Activity");
  await app.sees("To Café");

  await app.tab("Settings");
  await app.tap(/^Address book/);
  await app.fill({ Search: "CAFE" });
  await app.tap(/^Café/);
  await app.fill({ "Destination tag (optional)": "8" });
  await app.tap("Save", /^Café.*tag 8/, "Delete contact", "Delete");
  await app.sees("Save recipients here");
});

test("a node is tried before it is saved, and can be reset", async ({
  app,
  home,
  page,
  servers,
}) => {
  await page.route(/\?testnet/, (route) =>
    route.fulfill({
      json: { result: { info: { network_id: 1 } } },
      headers: { "access-control-allow-origin": "*" },
    }),
  );
  await home();
  await app.tab("Settings");
  await app.tap(/^Network node/);
  await app.fill({ "Node address": `${servers.node.url}/?testnet` });
  await app.tap("Test and save");
  await app.sees("This node is on another network.");
  await app.fill({ "Node address": `${servers.node.url}/?mine` });
  const used = page.waitForRequest(
    (request) => request.url().endsWith("?mine") && request.postData()?.includes("account_info"),
  );
  await app.tap("Test and save");
  await used;
  await app.tap(/^Network node.*mine$/, "Reset to default");
  await expect(app.button(`Network node ${servers.node.url}`)).toBeVisible();
});
