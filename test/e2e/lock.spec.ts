import { ALICE } from "../../dev/logins";
import { expect, test } from "./support/fixtures";

test("acceptance 11: 70 s in the background locks the app, and the switcher sees a blur", async ({
  app,
  home,
  page,
}) => {
  await page.clock.install();
  await home({ xrp: 20 });
  const cover = page.getByRole("img", { name: "Privacy screen" });

  await app.setInFront(false);
  await expect(cover).toHaveCSS("backdrop-filter", /blur/);
  await page.clock.fastForward(30_000);
  await app.setInFront(true);
  await expect(cover).toBeHidden();
  await expect(app.group("Spendable")).toBeVisible();

  await app.setInFront(false);
  await page.clock.fastForward(70_000);
  await app.setInFront(true);
  await app.sees("Enter passcode");
  await expect(page.getByText("Spendable")).toHaveCount(0);
});

test("unlocking opens Home, and a half-filled Send form is still there", async ({ app, home }) => {
  await home({ xrp: 20, settings: { autoLockMinutes: 0 } });
  await app.tap("Send");
  await app.fill({ Recipient: "rLUEXY", Amount: "3" });
  await app.setInFront(false);
  await app.setInFront(true);
  await app.authenticate();
  await app.tap("Send");
  await expect(app.field("Recipient")).toHaveValue("rLUEXY");
  await expect(app.field("Amount")).toHaveValue("3");
});

test("five wrong passcodes start a wait that a restart does not end", async ({
  app,
  home,
  page,
}) => {
  await page.clock.install();
  await home();
  await app.launch();
  for (const left of [4, 3, 2, 1]) {
    await app.authenticate("000000");
    await app.sees(`Wrong passcode. ${left} more`);
  }
  await app.authenticate("000000");
  await app.sees("Too many wrong passcodes");
  await app.launch();
  await expect(app.button("1")).toBeDisabled();
  await page.clock.fastForward(31_000);
  await app.tap(..."123456");
  await app.sees("Not activated");
});

test("the passcode can be changed, and biometrics fall back to it", async ({ app, home, page }) => {
  await home();
  await app.tab("Settings");
  await app.tap(/^Change passcode/);
  await app.authenticate();
  await app.keypad("Choose a passcode", "222222");
  await app.keypad("Repeat the passcode", "222223");
  await app.sees("did not match");
  await app.choosePasscode("222222");
  await page.getByRole("switch", { name: "Face ID" }).click();
  await app.authenticate("222222");
  await expect(page.getByRole("switch", { name: "Face ID" })).toBeChecked();

  await app.launch();
  await app.sees("Not activated");
  await app.panel("Biometrics fail");
  await app.launch();
  await app.authenticate();
  await app.sees("Wrong passcode");

  await app.panel("Biometrics fail");
  await app.tap("Forgot passcode?", "Set a new passcode with Face ID");
  await app.choosePasscode("333333");
  await app.sees("Not activated");
});

test("a forgotten passcode is escaped only by a typed erase", async ({ app, home, page }) => {
  await home({ xrp: 20 });
  await app.launch();
  await app.tap("Forgot passcode?", "Set a new passcode with Face ID");
  await app.sees("not set up");
  await app.tap("Erase and restore");
  await expect(app.button("Erase everything")).toBeDisabled();
  await app.fill({ "Type ERASE to confirm": "ERASE" });
  await app.tap("Erase everything");
  await app.sees("Create a wallet");
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(ALICE.address);
});

test("a failed storage read is an error with Retry, never Onboarding", async ({ app, home }) => {
  await home();
  await app.panel("Secure storage fails");
  await app.launch();
  await app.sees("Storage unavailable");
  await app.panel("Secure storage fails");
  await app.tap("Retry");
  await app.sees("Enter passcode");
});
