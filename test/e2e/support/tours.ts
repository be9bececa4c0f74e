import { convertStringToHex } from "xrpl";
import { RLUSD } from "@shared/networks";
import { HOUR } from "@shared/time";
import { ALICE, BOB, DEMO, EXCHANGE, FRIEND } from "../../../dev/logins";
import { addIssuer, issue, trustLine } from "../../../dev/world/tokens";
import { addressFor, xrpPayment } from "../../../dev/world/world";
import { contactOf, deviceWith } from "../../support/wallets";

// Between them these walk through every screen, calling `look` at each. They need the demo world.

const contacts = [
  contactOf(FRIEND.name, FRIEND.address),
  contactOf(EXCHANGE.name, EXCHANGE.address, EXCHANGE.tag),
];

async function onboarding({ app }, look) {
  await app.launch();
  await look("welcome", "Your XRP, held by you alone.");
  await app.begin("Import a wallet");
  await app.fill({ "Recovery phrase": ALICE.phrase.replace("wave", "wafe") });
  await app.tap("Advanced", "Continue");
  await look("import", "Word 5");
  await app.fill({ "Recovery phrase": ALICE.phrase });
  await app.tap("Continue");
  await look("import-preview", "This account is empty");
  await app.tap("Back", "Back");
  await app.begin("Watch-only");
  await look("watch", "cannot spend");
  await app.tap("Scan");
  await look("scan", "Point the camera");
  await app.tap("Back", "Back");
  await app.begin("Restore backup");
  await look("restore", "Choose the backup file");
  await app.tap("Back", "Create a wallet");
  await look("disclaimer", "Before you start");
  await app.tick();
  await app.tap("Continue");
  await look("precautions", "Use pen and paper");
  const words = await app.revealWords();
  await look("phrase");
  await app.tap("I have written them down");
  await look("confirm-words", "Check your copy");
  await app.confirmWords(words);
  await look("passcode", "Choose a passcode");
  await app.choosePasscode();
  await look("biometrics", "Unlock with Face ID?");
  await app.tap("Not now");
  await look("home-new", "Not activated", "No trust lines yet");
  await app.launch();
  await app.authenticate("000000");
  await look("lock", "Wrong passcode");
  await app.tap("Forgot passcode?");
  await look("forgot", "Forgot your passcode?");
  await app.tap("Erase and restore");
  await look("erase", "This deletes every key");
}

async function paying({ app, home, world }, look) {
  await home({ wallets: [DEMO, BOB], contacts });
  await look("home", /Includes .* staked/, "$240");
  await app.tap(/^Reserve/);
  await look("reserve", "Trust lines (3)");
  await app.tap("Close", /^Switch wallet/);
  await look("switcher", "Manage wallets");
  await app.tap("Close", "Receive");
  await look("receive", "Your address");
  await app.tap("Back", "Send", "Contacts");
  await look("pick-recipient", "Your wallets");
  await app.tap("Back", /^XRP/);
  await look("pick-asset", "Choose an asset");
  await app.tap("Back");
  world.fund(ALICE.address, 5);
  await app.fill({ Recipient: ALICE.address, Amount: "250" });
  await look("send");
  await app.tap("Review");
  await look("review-send", "You send", "$499");
  await app.tap("Confirm and send");
  await look("authenticate", "Enter passcode");
  await app.authenticate();
  await look("result", "has arrived");
  await app.tap("Done");
  await app.tab("Activity");
  await look("activity", "Yesterday");
  await app.tap(/^Sent.*My exchange/);
  await look("transaction", "Destination tag");
}

async function tokens({ app, home }, look) {
  await home({ wallets: [DEMO] });
  await app.tap(/^RLUSD/);
  await look("token", "24 h high");
  await app.tap("Back", "Manage");
  await look("trust-lines", "Circle USDC");
  await app.tap(/^Circle USDC/);
  await look("add-line", "Can freeze it");
  await app.tap("Review");
  await look("review-line", "Reserve afterwards");
  await app.tap("Back", "Back", "Back", "Move");
  await app.fill({ "You pay": "100" });
  await look("move", "Minimum received");
  await app.tap(/^RLUSD/, /^KELP/);
  await app.fill({ "You pay": "500" });
  await app.tap("Review");
  await look("review-move", "Price impact is");
}

async function staking({ app, home, world }, look) {
  await home({ wallets: [DEMO] });
  await app.tap(/^Staked.*2 positions/);
  await look("positions", "Waiting period");
  await app.tap(/^Active/);
  await look("position-active", "Change since deposit");
  await app.tap("Back", /^Unstaking/);
  await look("position-unstaking", /days left/);
  await app.tap("Staking risks");
  await look("stake-risks", "You can get back less");
  await app.tap("Back", "Back", "Back", "Stake");
  await look("stake-first-visit", "a year");
  await app.tap("I understand, continue");
  await app.fill({ "Amount in XRP": "500" });
  await look("stake-amount", "to earn back");
  await app.tap("Review");
  await app.sign();
  world.settle();
  await app.tap("Continue to step 2");
  await look("stake-step-2", "Your turn");
  await app.tap("Review the deposit");
  await look("review-deposit", "Flare Core Vault");
  world.faults.executorsIdle = true;
  await app.sign();
  world.faults.vaultFull = true;
  world.skip(HOUR);
  await app.tap("See the position");
  await look("position-stalled", "The vault filled up");
}

async function settings({ app, home }, look) {
  await home({ wallets: [DEMO, BOB], contacts });
  await app.tab("Settings");
  await look("settings", "Address book");
  await app.tap(/^Auto-lock/);
  await look("auto-lock", "Immediately");
  await app.tap("Close", /^Wallets/);
  await look("wallets", "Add wallet");
  await app.tap("Add wallet");
  await look("add-wallet", "Follow an address");
  await app.tap("Back", /^Savings/);
  await look("wallet", "Wallet name");
  await app.tap(/^Remove wallet/);
  await look("remove-wallet", "Balance left behind");
  await app.tap("Back", /^Reveal phrase/, "Reveal");
  await app.authenticate();
  await look("reveal", "Derivation path");
  await app.tap("Back", "Back", "Back", /^Address book/);
  await look("contacts", FRIEND.name);
  await app.tap(/^My exchange/);
  await look("contact", "Edit contact");
  await app.tap("Back", "Back");
  for (const [name, row, words] of [
    ["export", /^Export backup/, "One encrypted file"],
    ["change-passcode", /^Change passcode/, "current passcode"],
    ["node", /^Network node/, "Node address"],
    ["about", /^About/, "Disclaimers"],
  ]) {
    await app.tap(row);
    await look(name, words);
    await app.tap("Back");
  }
}

async function extremes({ app, world }, look) {
  const issuer = addressFor("odd issuer");
  const held = [
    [{ currency: convertStringToHex("ABSURDLYLONGTOKENXYZ"), issuer }, "9999999999999999e20"],
    [{ currency: RLUSD.currency, issuer }, "1234567890.123456"],
    [{ currency: "xrp", issuer }, "0.00000000000123"],
  ];
  addIssuer(world, issuer, { Domain: convertStringToHex(`${"very-long-name.".repeat(5)}example`) });
  world.fund(ALICE.address, "12345678901.234567");
  world.ledger.arrange(
    ...held.flatMap(([token, value]) => [
      trustLine(ALICE.address, token, "1e40"),
      issue(token, ALICE.address, value),
    ]),
  );
  world.ledger.arrange({
    ...xrpPayment(FRIEND.address, ALICE.address, "0.000001"),
    Memos: [
      { Memo: { MemoData: convertStringToHex("Claim at https://prize.example <b>now</b>") } },
    ],
  });

  const label = "Everything I have saved for the house by the sea, do not touch!!";
  await app.install(
    await deviceWith([{ ...ALICE, label }], {
      contacts: [contactOf("W".repeat(64), FRIEND.address, 7)],
    }),
  );
  await app.restart();
  await look("extreme-home", "Fake XRP", "$24,6");
  await app.tap("Send");
  await app.fill({ Recipient: FRIEND.address });
  await app.tap("Max", "Review");
  await look("extreme-review", "You used tag 7");
  await app.tap("Back", "Back");
  await app.tab("Activity");
  await look("extreme-activity", "Today");
  await app.tap(/^Received/);
  await look("extreme-transaction", "prize.example");
  await app.tap("Back");
  await app.tab("Home");
  world.faults.offline = true;
  await app.tap("Refresh");
  await look("offline", "Offline, as of");
  world.faults.offline = false;
  await app.page.evaluate(() => localStorage.removeItem("device.keyStore.head"));
  await app.launch();
  await look("keys-missing", "Keys missing");
}

export const TOURS = { onboarding, paying, tokens, staking, settings, extremes };
