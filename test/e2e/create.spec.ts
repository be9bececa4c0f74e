import { deriveAccount } from "@/lib/vault/keys";
import { FRIEND } from "../../dev/logins";
import { stake } from "../../dev/world/demo";
import { expect, test } from "./support/fixtures";

const PASSCODE = "804173";

async function createWallet(app, biometrics = "Not now") {
  await app.launch();
  await app.begin("Create a wallet");
  const words = await app.revealWords();
  await app.tap("I have written them down");
  await app.confirmWords(words);
  await app.choosePasscode(PASSCODE);
  await app.tap(biometrics);
  await app.sees("Not activated: needs base reserve");
  return { words, ...(await deriveAccount({ mnemonic: words.join(" ") })) };
}

test("acceptance 1: a new wallet is not activated, and only ledger queries leave the device", async ({
  app,
  page,
  requests,
  servers,
}) => {
  const { words, address } = await createWallet(app);
  expect(words).toHaveLength(24);
  await app.tap("Show my address", "Copy address");
  await app.sees("Address copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(address);

  const methods = requests
    .filter(({ url }) => url === `${servers.node.url}/`)
    .map(({ body }) => JSON.parse(body).method);
  expect(new Set(methods)).toEqual(
    new Set(["server_info", "fee", "account_info", "account_lines", "account_tx"]),
  );
  expect(requests.filter(({ url }) => url.startsWith(servers.backend.url))).toEqual([]);
});

test("a newcomer creates, funds and sends, and no secret is stored or sent in the clear", async ({
  app,
  page,
  requests,
}) => {
  const { words, sealable } = await createWallet(app, "Use Face ID");
  await app.panel("Fund open wallet");
  await expect(app.group("Spendable")).toContainText("998.99999 XRP");
  await app.tap("Send");
  await app.fill({ Recipient: FRIEND.address, Amount: "25" });
  await app.tap("Review");
  await app.sees("This payment creates the account.");
  await app.tap("Confirm and send");
  await app.sees("The payment has arrived");

  await expect.poll(() => page.evaluate(() => localStorage.snapshots)).toContain("974999990");
  const exposed =
    `${await page.evaluate(() => JSON.stringify(localStorage))} ${JSON.stringify(requests)}`.toLowerCase();
  expect(exposed).toContain("wallet.0");
  const key = Buffer.from(sealable.privateKey.slice(2), "hex");
  for (const secret of [key.toString("hex"), key.toString("base64")])
    expect(exposed).not.toContain(secret.toLowerCase());
  expect(exposed).not.toMatch(new RegExp(`\\b${PASSCODE}\\b`));
  for (let start = 0; start < 22; start++)
    expect(exposed).not.toMatch(new RegExp(words.slice(start, start + 3).join("\\W+")));
});

test("the phrase blocks capture, offers no copy, and must be confirmed", async ({ app, page }) => {
  await app.launch();
  await app.tap("Create a wallet");
  await expect(app.button("Continue")).toBeDisabled();
  await app.tick();
  await app.tap("Continue");
  const words = await app.revealWords();
  await expect(page.getByRole("button", { name: /copy/i })).toHaveCount(0);
  await app.tap("Dev panel");
  await app.sees("Screen capture is blocked");

  await app.tap("I have written them down");
  await app.confirmWords(Array(24).fill("tidemoor"));
  await app.sees(/This is not word \d+/);
  await app.tap("Back");
  expect(await app.wordsShown()).toEqual(words);
  await app.tap("Back");
  await app.sees("Screen capture is allowed");
});

test("a wallet imported again from its words has the same address and its stakes", async ({
  app,
  page,
  world,
}) => {
  const { words, address } = await createWallet(app);
  world.fund(address, 500);
  stake(world, address, 100);
  for (let dust = 0; dust < 30; dust++) world.fund(address, "0.000001");

  await app.panel("Reinstall app");
  await app.begin("Import a wallet");
  await app.fill({ "Recovery phrase": words.join("\n") });
  await app.tap("Continue");
  await expect(app.group("Balance")).toContainText("399.70001 XRP");
  await app.tap("Import this wallet");
  await app.choosePasscode();
  await app.tap("Not now");
  await expect(page.getByRole("button", { name: /^Staked 99\.(69|7) Active/ })).toBeVisible();
});

test("the dev panel loads the demo wallet in one click, and a new ledger clears what the old one said", async ({
  app,
  world,
}) => {
  await app.launch();
  await app.panel("Load demo wallet");
  await app.sees("Savings", "Not activated");
  await app.panel("Fund open wallet");
  await expect.poll(() => app.page.evaluate(() => localStorage.trails)).toContain("newest");
  await app.page.evaluate(() => localStorage.setItem("stakeDrafts", '{"version":1,"data":{}}'));
  world.id = "restarted";
  await expect.poll(() => app.page.evaluate(() => localStorage.stakeDrafts)).toBeUndefined();
  await app.sees("Savings");
});
