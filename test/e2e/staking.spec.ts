import { DAY } from "@shared/time";
import { ALICE } from "../../dev/logins";
import { stake } from "../../dev/world/demo";
import { xrpPayment } from "../../dev/world/world";
import { CORE_VAULT } from "../../dev/bridge/chain";
import { expect, test } from "./support/fixtures";

const { address } = ALICE;

/** Signs one step and lets the bridge run it. */
async function step({ app, world }, button, afterwards = "Done") {
  await app.tap(button);
  await app.sign();
  world.settle();
  await app.tap(afterwards);
}

async function enterAmount(app, xrp) {
  await app.tap("Stake");
  await app.sees("Variable yield, past 30 days", "Unstaking takes 30 to 60 days");
  await app.tap("I understand, continue");
  await app.fill({ "Amount in XRP": xrp });
}

function expectedBalance(world) {
  const [{ amount }] = world.onFlare(address).withdrawals.values();
  const afterSystemFee = amount - (amount * 2n) / 10_000n;
  const payout = afterSystemFee - (afterSystemFee * 18n) / 10_000n;
  return 500_000_000n - 100_000_000n - 4n * 300_000n - 5n * 10n + payout;
}

test("100 XRP is staked, earns, and comes home to the drop", async ({
  app,
  home,
  world,
  requests,
}) => {
  const both = { app, world };
  await home({ xrp: 500 });
  await app.sees("$1,000.00");
  expect(requests.filter(({ url }) => url.includes("/v1/stake"))).toEqual([]);

  await enterAmount(app, "10");
  await app.sees("The minimum stake is 10.3 XRP.");
  await app.fill({ "Amount in XRP": "100" });
  await expect(app.group("Reaches the vault")).toContainText("99.7 XRP");
  await expect(app.group("Cost to stake")).toContainText("0.6 XRP");
  await step(both, "Review", "Continue to step 2");
  await step(both, "Review the deposit", "See the position");
  await app.sees(/^Active$/);

  await app.panel("Skip 30 days");
  await expect(app.group("Change since deposit")).toContainText(/\+0\.\d+ XRP/);
  await app.tap("Unstake");
  await expect(app.group("Earliest claim")).toContainText(/20\d\d/);
  await app.tap("Back");
  await step(both, "Unstake");
  await app.sees(/^\d\d days left$/);
  await expect(app.button("Claim from the vault")).toBeDisabled();

  await app.panel("Skip 30 days", "Skip 30 days");
  await step(both, "Claim from the vault");
  await step(both, "Send back to the ledger");
  await app.sees("Completed", "Back in your wallet");
  expect(world.balanceOf(address)).toBe(expectedBalance(world));

  await app.tap("Back");
  await app.tab("Activity");
  await app.choose("Staking");
  await app.sees(
    "Staking payout",
    "Send-back request",
    "Unstake claim",
    "Unstake request",
    "Staking approval",
  );
});

test("the app can be killed between every two steps, and Home leads on", async ({
  app,
  home,
  world,
}) => {
  await home({ xrp: 500 });
  await enterAmount(app, "100");
  for (const button of [
    "Review",
    "Review the deposit",
    "Unstake",
    "Claim from the vault",
    "Send back to the ledger",
  ]) {
    if (button === "Unstake") await app.tap(/^Staked/, /^Active/);
    else if (button !== "Review") await app.tap(/^Your stake needs you/);
    await app.tap(button, "Confirm and sign");
    await app.authenticate();
    await app.sees("Signed on this device");
    await app.launch();
    await expect
      .poll(() => app.page.evaluate(() => JSON.parse(localStorage.outbox).data[0].status))
      .toBe("validated");
    world.skip(button === "Unstake" ? 61 * DAY : 0);
    await app.authenticate();
  }
  await app.tap(/^Staked/, /^Completed/);
  expect(world.balanceOf(address)).toBe(expectedBalance(world));
});

test("a loss is shown as a loss", async ({ app, home, page, world }) => {
  world.fund(address, 500);
  stake(world, address, 100);
  await home();
  await app.panel("Vault loses 5%", "Skip 1 hour");
  await app.tap(/^Staked/, /^Active/);
  await expect(app.group("Change since deposit")).toContainText("−4.98 XRP");
  await expect(app.group("Variable yield, past 30 days")).toContainText(/[-−]\d/);
  await expect(page.getByRole("img", { name: "Value since the deposit" })).toBeVisible();
});

test("a vault that fills up under a deposit is recovered from, also when relayers hold back", async ({
  app,
  home,
  page,
  world,
}) => {
  const both = { app, world };
  await home({ xrp: 500 });
  await enterAmount(app, "100");
  await step(both, "Review", "Continue to step 2");
  world.faults.executorsIdle = true;
  await step(both, "Review the deposit", "See the position");
  await app.sees("Crossing the bridge");

  Object.assign(world.faults, { executorsIdle: false, vaultFull: true, noRetries: true });
  await app.panel("Skip 1 hour");
  await app.sees("The vault filled up before your deposit ran.", "It must be settled by");
  await step(both, "Start recovery");
  await app.sees("Waiting for a relayer", "It must be settled by");
  await app.panel("Skip 1 hour");
  await app.tap("Copy the details for a relayer");
  await app.sees("Details copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    world.bridge.waiting[0].hash,
  );

  await app.panel("Relayers never retry", "Skip 1 hour");
  await step(both, "Send back to the ledger");
  await app.sees("Refunded");
  expect(world.balanceOf(address)).toBe(400_000_000n - 3n * 300_000n - 40n + 99_500_636n);

  await app.tap("Back", "Stake");
  await app.sees("The vault is full");
});

test("two positions leave in one period with one claim and one payout", async ({
  app,
  home,
  world,
}) => {
  const both = { app, world };
  world.fund(address, 500);
  stake(world, address, 100);
  stake(world, address, 50);
  await home();
  await app.tap(/^Staked.*2 positions/);
  for (const position of [/^Active 99/, /^Active 49/]) {
    await app.tap(position);
    await step(both, "Unstake");
    await app.tap("Back");
  }
  await app.panel("Skip 30 days", "Skip 30 days");
  await app.tap(/^Unstaking 49/);
  await step(both, "Claim from the vault");
  await step(both, "Send back to the ledger");
  await app.tap("Back");
  await expect(app.button(/^Completed 99\.5 XRP/)).toBeVisible();
  await expect(app.button(/^Completed 49\.6 XRP/)).toBeVisible();
});

test("FXRP with no known deposit shows on Stake and is brought home", async ({
  app,
  home,
  world,
}) => {
  world.fund(address, 500);
  world.ledger.arrange(xrpPayment(address, CORE_VAULT, 100));
  world.settle();
  await home();
  await app.tap("Stake", /^Staked 99\.7 Found on Flare/);
  await step({ app, world }, "Send back to the ledger");
  await app.sees("Nothing is staked");
  expect(world.balanceOf(address)).toBe(400_000_000n - 300_020n + 99_500_636n);
});

test.describe("with the backend down", () => {
  test.use({ breaksNetwork: true });

  test("the last known state shows with its time, and Send still guards the way out", async ({
    app,
    home,
    page,
    world,
  }) => {
    world.fund(address, 500);
    stake(world, address, 100);
    await home();
    await expect.poll(() => page.evaluate(() => localStorage.snapshots)).toContain("earning");
    world.faults.backendDown = true;
    await app.restart();
    await app.tap(/^Staked.*Status unavailable/, /^Active/);
    await app.sees(/status unavailable\. This is the last known state, from .*\d:\d\d/);
    await expect(app.button("Unstake")).toBeDisabled();

    await app.tap("Back", "Back", "Send", "Max");
    await app.fill({ Recipient: "rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh" });
    await app.tap("Review");
    await app.sees("This leaves too little to unstake.");
  });
});
