import { RLUSD } from "@shared/networks";
import { ALICE, FRIEND } from "../../dev/logins";
import { GEM, issue, movePrice, trustLine } from "../../dev/world/tokens";
import { expect, test } from "./support/fixtures";

const { address } = ALICE;

test("acceptance 8: a trust line raises the reserve, and removing it frees it", async ({
  app,
  home,
  world,
}) => {
  const owned = () => world.ledger.open.account(address).OwnerCount;
  await home({ xrp: 20 });
  await app.sees("No trust lines yet");
  await app.tap("Add", "Enter a code and issuer");
  await app.fill({ "Currency code": "GEM", Issuer: GEM.issuer, Limit: "500" });
  await app.tap("Review");
  await expect(app.group("Reserve afterwards")).toContainText("1.2 XRP");
  await app.sign();
  await app.tap("Done");
  await expect(app.button("Reserve 1.2 XRP")).toBeVisible();
  expect(owned()).toBe(1);

  await app.tap(/^GEM/, "Remove trust line");
  await app.sign();
  await app.sees("The trust line is removed");
  await app.tap("Done");
  await expect(app.button("Reserve 1 XRP")).toBeVisible();
  expect(owned()).toBe(0);
});

test("RLUSD is added, bought, priced, sent, sold and removed", async ({
  app,
  home,
  page,
  world,
}) => {
  const finish = async (button = "Review") => {
    await app.tap(button);
    await app.sign();
  };
  world.fund(FRIEND.address, 5);
  world.ledger.arrange(trustLine(FRIEND.address, RLUSD));
  await home({ xrp: 200 });
  await app.tap("Move");
  await app.fill({ "You pay": "100" });
  await app.tap("Add the trust line");
  await finish();

  await app.tap("Done", "Move");
  await app.fill({ "You pay": "100" });
  await expect(app.group("Minimum received")).toContainText("197.396159 RLUSD");
  await finish();
  await expect(app.group("Spent")).toContainText("100 XRP");
  await expect(app.group("Received")).toContainText("199.39006");

  await app.tap("Done", /^RLUSD 199/);
  await expect(app.group("Price")).toContainText("$1.00");
  await expect(app.group("Can claw it back")).toContainText("Yes");
  await app.choose("7 d");
  await expect(page.getByRole("img", { name: "Price over 7 d" })).toBeVisible();
  await expect(app.button("Remove trust line")).toBeDisabled();
  await app.tap("Send");
  await app.fill({ Recipient: FRIEND.address, Amount: "50" });
  await finish();

  await app.tap("Done", /^RLUSD 149/, "Move", "Max");
  await finish();
  await app.tap("Done", /^RLUSD 0 /);
  await finish("Remove trust line");
  await app.tap("Done");
  await expect(app.button("Reserve 1 XRP")).toBeVisible();
});

test.describe("with two tokens held", () => {
  test.beforeEach(async ({ home, world }) => {
    world.fund(address, 200);
    world.ledger.arrange(
      trustLine(address, RLUSD),
      trustLine(address, GEM),
      issue(RLUSD, address, "240"),
      issue(GEM, address, "7"),
    );
    await home();
  });

  test("a price that moves past the slippage fails for the fee alone, with path finding off", async ({
    app,
    world,
  }) => {
    world.faults.noPathFinding = true;
    await app.tap("Move", "Slippage 1%");
    await app.choose("0.5%");
    await app.fill({ "You pay": "100" });
    await app.tap("Review");
    await expect(app.group("Minimum received")).toContainText("198.39");
    await app.sees("You receive, about");
    movePrice(world);
    await app.sign("Failed");
    await app.sees("Only the network fee was spent.", "tecPATH_PARTIAL");
    expect(world.balanceOf(address)).toBe(199_999_970n);
  });

  test("a token with no market has no path, and can be returned to its issuer", async ({ app }) => {
    await app.sees("The total leaves out 1 token with no price.");
    await app.tap(/^GEM/, "Move", "Max");
    await app.sees("No path");
    await expect(app.button("Review")).toBeDisabled();
    await app.tap("Back", "Return the balance to the issuer");
    await app.sign();
    await app.tap("Done");
    await expect(app.button(/^GEM 0 /)).toBeVisible();
  });

  test.describe("and market data down", () => {
    test.use({ breaksNetwork: true });

    test("the total follows the display currency, then prices show a dash while balances stay", async ({
      app,
      world,
    }) => {
      await expect(app.group("Total")).toContainText("$639.99");
      await app.tab("Settings");
      await app.tap(/^Display currency/);
      await app.choose("EUR");
      await app.tab("Home");
      await expect(app.group("Total")).toContainText("€588.79");

      world.faults.backendDown = true;
      // Routing turns off the browser's cache, which may keep a quote for half a minute.
      await app.page.route("**/v1/**", (route) => route.continue());
      await app.tap("Refresh");
      await expect(app.group("Total")).toContainText("—");
      await expect(app.button("RLUSD 240 ripple.com —")).toBeVisible();
      await expect(app.button("Send")).toBeEnabled();
    });
  });
});
