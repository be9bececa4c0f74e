import jsQR from "jsqr";
import { ALICE, BOB, EXCHANGE, FRIEND } from "../../dev/logins";
import { GEM, KELP, trustLine } from "../../dev/world/tokens";
import { xrpPayment } from "../../dev/world/world";
import { expect, test } from "./support/fixtures";

test.beforeEach(({ world }) => world.fund(FRIEND.address, 5_000));

async function review(app, fields = {}) {
  await app.tap("Send");
  await app.fill({ Recipient: FRIEND.address, Amount: "5", ...fields });
  await app.tap("Review");
}

test("acceptance 4: Home shows the reserve and the spendable amount", async ({
  app,
  home,
  world,
}) => {
  world.fund(ALICE.address, "20.00002");
  world.ledger.arrange(trustLine(ALICE.address, GEM), trustLine(ALICE.address, KELP));
  await home();
  await expect(app.button(/^XRP 20 /)).toBeVisible();
  await expect(app.group("Spendable")).toContainText("18.59999 XRP");
  await app.tap("Reserve 1.4 XRP");
  await expect(app.group("Trust lines (2)")).toContainText("0.4 XRP");
  await app.tap("Close", "Hide balances");
  await expect(app.group("Spendable")).toHaveText("Spendable••••");
});

test("acceptance 5: 5 XRP with tag 123 is validated, listed and deducted", async ({
  app,
  home,
  world,
}) => {
  await home({ xrp: 20 });
  await review(app, { "Destination tag": "123" });
  await expect(app.group("Destination tag")).toContainText("123");
  await expect(app.group("Spendable afterwards")).toContainText("13.99998 XRP");
  await app.sign();
  const { hash, tx } = world.ledger.histories.get(ALICE.address).at(-1);
  expect(tx).toMatchObject({ Destination: FRIEND.address, DestinationTag: 123, Amount: "5000000" });
  await app.sees(hash.slice(0, 6));

  await app.tap("Done");
  await expect(app.button(/^XRP 14\.99999 /)).toBeVisible();
  await app.tab("Activity");
  await app.tap(/^Sent −5 XRP/);
  await expect(app.group("Destination tag")).toContainText("123");
});

test("acceptance 6: more than is spendable disables Review", async ({ app, home }) => {
  await home({ xrp: 20 });
  await app.tap("Send");
  await app.fill({ Recipient: FRIEND.address, Amount: "19.99999" });
  await app.sees(/^Exceeds spendable$/);
  await expect(app.button("Review")).toBeDisabled();
  await app.tap("Max");
  await expect(app.field("Amount")).toHaveValue("18.99999");
  await expect(app.button("Review")).toBeEnabled();
});

test("acceptance 9: with the camera denied, the settings prompt shows and typing works", async ({
  app,
  home,
}) => {
  await home({ xrp: 20 });
  await app.panel("Camera denied");
  await app.tap("Send", "Scan");
  await expect(app.button("Open settings")).toBeVisible();
  await app.tap("Type it instead");
  await app.fill({ Recipient: FRIEND.address, Amount: "1" });
  await app.tap("Review");
  await app.sees("You send");
});

test("our scanner reads back the code that Receive draws", async ({ app, home, page, world }) => {
  world.fund(BOB.address, 50);
  await home({ xrp: 20, wallets: [ALICE, BOB] });
  await app.tap("Receive");
  await app.fill({ "Destination tag (optional)": "0", "Amount in XRP (optional)": "12,5" });
  const picture = await page.getByRole("img", { name: /^QR code/ }).screenshot();
  const { pixels, size } = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const canvas = new OffscreenCanvas(image.width, image.width).getContext("2d");
      canvas.drawImage(image, 0, 0);
      return {
        pixels: canvas.getImageData(0, 0, image.width, image.width).data,
        size: image.width,
      };
    },
    [...picture],
  );

  await app.tap("Back", /^Switch wallet/);
  await app.choose(/^Bob/);
  await app.tap("Dev panel");
  await app.fill({ "Text for the scanner": jsQR(pixels, size, size).data });
  await app.tap("Feed scanner", "Dev panel", "Scan to pay");
  await expect(app.field("Recipient")).toHaveValue(ALICE.address);
  await expect(app.field("Destination tag")).toHaveValue("0");
  await expect(app.field("Amount")).toHaveValue("12.5");
});

test("the checks name their cause before anything is signed", async ({ app, home, world }) => {
  world.ledger.arrange({ TransactionType: "AccountSet", Account: FRIEND.address, SetFlag: 1 });
  await home({ xrp: 20 });
  await review(app);
  await app.sees("requires a destination tag");
  await app.fill({ Recipient: EXCHANGE.address, Amount: "0.5" });
  await app.tap("Review");
  await app.sees("Send at least the base reserve, 1 XRP");
  await app.fill({ Recipient: ALICE.address, Amount: "1,000" });
  await app.sees("own address", "This could mean 1000 or 1.");
});

test("a fee that rises after review is reviewed again, and must be accepted", async ({
  app,
  home,
  world,
}) => {
  await home({ xrp: 20 });
  await review(app);
  await app.tap("Confirm and send");
  world.ledger.openFee = 25_000n;
  await app.authenticate();
  await app.sees("nothing was signed", "The fee is 0.025 XRP");
  await expect(app.button("Confirm and send")).toBeDisabled();
  await app.tick();
  await app.sign();
  expect(world.balanceOf(ALICE.address)).toBe(14_975_000n);
});

test("double taps and extra digits sign once", async ({ app, home, page, world }) => {
  await home({ xrp: 20 });
  await app.tap("Send");
  await app.fill({ Recipient: FRIEND.address, Amount: "5" });
  for (const name of ["Review", "Confirm and send"])
    await app.button(name).evaluate((button) => [button.click(), button.click()]);
  await app.authenticate("123456123456");
  await app.sees("The payment has arrived");
  await app.tap("Done", "Send");
  await expect(app.field("Amount")).toHaveValue("");
  expect(await page.evaluate(() => JSON.parse(localStorage.outbox).data.length)).toBe(1);
  expect(world.balanceOf(ALICE.address)).toBe(14_999_990n);
});

test("Activity pages through a long history, filters it, and folds dust away", async ({
  app,
  home,
  page,
  world,
}) => {
  world.fund(ALICE.address, 77);
  world.ledger.arrange(xrpPayment(ALICE.address, GEM.issuer, 3));
  for (let count = 0; count < 170; count++) world.fund(ALICE.address, 1);
  world.fund(ALICE.address, "0.000001");
  await home();
  await app.tab("Activity");
  await app.sees("Today", "1 tiny payment from strangers hidden");
  expect(await page.getByRole("button", { name: /^Received/ }).count()).toBeLessThan(39);
  await app.choose("Sent");
  await expect(app.button(/^Sent −3 XRP/)).toBeVisible();
  await app.choose("Moves");
  await app.sees("No transaction matches this filter.");
});

test.describe("on a bad connection", () => {
  test.use({ breaksNetwork: true });

  test("acceptance 12: offline, Home shows the cached balance and its time, and Send is disabled", async ({
    app,
    home,
    page,
    world,
  }) => {
    await home({ xrp: 20 });
    await expect
      .poll(() => page.evaluate(() => localStorage.snapshots))
      .toMatch(/20000000[^]*baseReserve|baseReserve[^]*20000000/);
    world.faults.offline = true;
    for (let launches = 0; launches < 2; launches++) {
      await app.restart();
      await app.sees(/^Offline, as of .*\d:\d\d/);
      await expect(app.group("Spendable")).toContainText("18.99999 XRP");
      await expect(app.button("Send")).toBeDisabled();
    }
    world.faults.offline = false;
    await app.tap("Refresh");
    await expect(app.button("Send")).toBeEnabled();
  });

  test("a node that never answers counts as offline after the time-out", async ({
    app,
    home,
    world,
  }) => {
    await home({ xrp: 20 });
    await expect(app.group("Spendable")).toBeVisible();
    world.faults.silent = true;
    await app.tap("Refresh");
    await app.sees("Offline, as of");
  });

  test("a payment whose reply is lost stays pending through a restart, and is paid once", async ({
    app,
    home,
    page,
    world,
  }) => {
    await home({ xrp: 20 });
    await review(app);
    world.faults.dropSubmitReply = true;
    page.once("requestfailed", () => (world.faults.offline = true));
    await app.sign("Pending");
    await app.sees("The connection dropped", "Don't send it again");

    await app.restart();
    await app.sees("A payment is pending");
    await app.tab("Activity");
    await expect(app.button(/^Sending −5 XRP.*Pending/)).toBeVisible();
    world.faults.offline = false;
    await expect(app.button(/^Sent −5 XRP/)).toBeVisible();
    expect(world.balanceOf(ALICE.address)).toBe(14_999_990n);
  });
});
