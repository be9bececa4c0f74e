import { Wallet, type SubmittableTransaction } from "xrpl";
import { toDrops } from "@shared/amounts";
import { SUCCESS } from "@shared/ledger/transactions";
import { RLUSD } from "@shared/networks";
import { bridged } from "@shared/staking/fees";
import { DAY, HOUR } from "@shared/time";
import { FEES } from "../bridge/chain";
import { DEMO, EXCHANGE, FRIEND } from "../logins";
import { addMarket, GEM, issue, KELP, purchase, trustLine } from "./tokens";
import { addressFor, World, xrpPayment } from "./world";

const HISTORY = 45 * DAY;

/** Approves and deposits, through `send`, and returns the shares that the deposit bought. */
export function stake(
  world: World,
  address: string,
  xrp: number,
  send = (tx: SubmittableTransaction): void => world.ledger.arrange(tx),
): bigint {
  const { nonce, shares } = world.onFlare(address);
  const amount = bridged(toDrops(xrp), FEES);
  send(world.bridgePayment(address, { step: "approve", nonce, amount }));
  world.settle();
  send(world.bridgePayment(address, { step: "deposit", nonce: nonce + 1n, amount }, toDrops(xrp)));
  world.settle();
  return world.onFlare(address).shares - shares;
}

/** A world with a market, and six weeks of really signed history for the demo wallet. */
export function demoWorld(): World {
  const world = new World(Date.now, -HISTORY);
  const { ledger } = world;
  const { address } = DEMO;
  const wallet = Wallet.fromMnemonic(DEMO.phrase);
  const send = (tx: SubmittableTransaction): void => {
    const { code } = ledger.submit(
      wallet.sign(ledger.autofill(tx) as SubmittableTransaction).tx_blob,
    );
    if (code !== SUCCESS)
      throw new Error(`The demo wallet's ${tx.TransactionType} failed: ${code}`);
    ledger.close();
  };
  const daysAgo = (days: number): void => world.skip(-days * DAY - world.clockOffset);

  const stranger = addressFor("stranger");
  addMarket(world);
  for (const account of [EXCHANGE.address, FRIEND.address, stranger]) world.fund(account, 100_000);
  ledger.arrange({ TransactionType: "AccountSet", Account: EXCHANGE.address, SetFlag: 1 });
  ledger.arrange(xrpPayment(EXCHANGE.address, address, 1_500));

  daysAgo(40);
  const shares = stake(world, address, 200, send);
  daysAgo(36);
  stake(world, address, 500, send);

  daysAgo(20);
  for (const token of [RLUSD, KELP, GEM]) send(trustLine(address, token));
  ledger.arrange(issue(KELP, address, "850"), issue(GEM, address, "12500"));

  daysAgo(14);
  send(
    world.bridgePayment(address, { step: "request", nonce: world.onFlare(address).nonce, shares }),
  );

  daysAgo(3);
  send({ ...xrpPayment(address, EXCHANGE.address, 50), DestinationTag: EXCHANGE.tag });
  ledger.arrange(
    ...["0.000001", "0.00001", "0.000002"].map((xrp) => xrpPayment(stranger, address, xrp)),
  );

  daysAgo(1);
  send(purchase(address, RLUSD, "120.4"));
  send(xrpPayment(address, FRIEND.address, 25));
  world.skip(22 * HOUR);
  ledger.arrange(xrpPayment(EXCHANGE.address, address, 400));
  daysAgo(0);
  return world;
}
