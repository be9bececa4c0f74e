import type { Address } from "viem";
import { toXrp } from "@shared/amounts";
import { ApiError } from "@shared/api/errors";
import type { Series } from "@shared/api/market";
import type { Position, StakeOverview, StakeParams } from "@shared/api/staking";
import type { LedgerClient } from "@shared/ledger/client";
import { portfolioOf } from "@shared/staking/positions";
import type { Readings } from "@shared/staking/readings";
import { redemptionsOf } from "@shared/staking/redemption";
import { shareValue, type SharePrice } from "@shared/staking/vault";
import { boundaries, fromSeconds, HOUR, MINUTE, SECOND, toSeconds } from "@shared/time";
import { createCache, type Cache } from "../cache";
import { validatedIndexOf } from "../validatedIndex";
import { isForbidden, readAccount } from "./account";
import { together, type Flare, type Head } from "./flare";
import { Histories } from "./histories";
import { Outcomes } from "./outcomes";
import { Payouts } from "./payouts";
import { paramsOf, priceAt, readProtocol, type Protocol } from "./protocol";
import { Withdrawals } from "./withdrawals";

const MAX_BLOCK_AGE = 2 * MINUTE;
const CHART_POINTS = 40;

/** Gathers the readings from which shared/staking works out a wallet's positions. */
export class StakeReader {
  private readonly heads: Cache<Head>;
  private readonly validatedIndex: () => Promise<number>;
  private readonly protocols = createCache<Protocol>(8);
  private readonly accounts = createCache<Address>(10_000);
  private readonly prices = createCache<SharePrice>(5_000);
  private readonly outcomes = new Outcomes();
  private readonly withdrawals = new Withdrawals();
  private readonly histories: Histories;
  private readonly payouts: Payouts;
  private newest: Head | undefined;

  constructor(
    private readonly ledger: LedgerClient,
    private readonly flare: Flare,
    private readonly now: () => number,
  ) {
    this.heads = createCache(1, { now, ttl: SECOND });
    this.validatedIndex = validatedIndexOf(ledger, now);
    this.histories = new Histories(ledger);
    this.payouts = new Payouts(now);
  }

  async params(): Promise<StakeParams> {
    return paramsOf(await this.protocol(await this.head()), this.flare.pins);
  }

  async overview(address: string): Promise<StakeOverview> {
    const view = await together({
      flare: this.flare,
      head: this.head(),
      account: this.accounts(address, () => this.flare.controller.getPersonalAccount([address])),
    });

    // The ledger is read after the block is chosen, so it holds every payment that has run.
    const reading = readAccount(view);
    const { protocol, account, history } = await together({
      protocol: this.protocol(view.head),
      account: reading,
      history: this.histories.read(address, async () => (await reading).deployed),
      health: this.validatedIndex(),
    });
    const { payments } = history;

    const { forbidden, ...facts } = await together({
      outcomes: this.outcomes.read(view, payments, account.nonce),
      withdrawals: this.withdrawals.read(view, protocol.period, account.deployed),
      payouts: this.payouts.verify(view, address, account.deployed ? history.payouts : []),
      forbidden: isForbidden(view, address, protocol.forbiddenList),
    });
    const readings: Readings = { ...protocol, ...account, ...facts };

    // Only a redemption whose payouts do not add up needs its receipt.
    const redemptions = redemptionsOf(payments, readings);
    await Promise.all(
      payments.map(async (payment, index) => {
        const redemption = redemptions.get(payment.hash);
        if (!redemption || redemption.owed + redemption.unredeemed === 0n) return;
        const outcome = await this.payouts.agents(view, payment, payments.slice(index + 1));
        if (outcome) facts.outcomes.set(payment.hash, outcome);
      }),
    );

    const { nonce, allowance, idleFxrp, shares, vaultRoom } = account;
    const conditions = {
      ...protocol.conditions,
      ...account.conditions,
      "address-forbidden": forbidden,
    };
    return {
      ...paramsOf({ ...protocol, vaultRoom, conditions }, this.flare.pins),
      ...portfolioOf(payments, readings),
      ledgerIndex: history.through,
      personalAccount: view.account,
      nonce,
      allowance,
      idleFxrp,
      shares,
      unclaimedWithdrawals: facts.withdrawals.filter(({ claimed }) => !claimed),
    };
  }

  /** An active position's value over time, sampled on boundaries that all positions share. */
  async series(position: Position, asOf: number): Promise<Series> {
    const { requestedAt, shares } = position;
    const hours = Math.max(1, (asOf - requestedAt) / HOUR / CHART_POINTS);
    const step = HOUR * 2 ** Math.ceil(Math.log2(hours));
    const times = boundaries(asOf - SECOND, step, CHART_POINTS).filter(
      (time) => time > requestedAt,
    );
    const past = [requestedAt, ...times].map(async (time): Promise<Series[number]> => {
      const price = await this.prices(String(time), async () =>
        priceAt(this.flare, await this.head(), time),
      );
      return [toSeconds(time), toXrp(shareValue(shares, price))];
    });
    return [...(await Promise.all(past)), [toSeconds(asOf), toXrp(position.valueXrp)]];
  }

  private head(): Promise<Head> {
    return this.heads("head", async () => {
      const { number, timestamp } = await this.flare.client.getBlock();
      if (this.now() - fromSeconds(timestamp) > MAX_BLOCK_AGE) {
        throw new ApiError("unavailable", "Our Flare node is behind the network.");
      }
      // A lagging member of a cluster would show balances from before steps that we know have run.
      if (!this.newest || number > this.newest.at.blockNumber) {
        this.newest = { at: { blockNumber: number }, seconds: Number(timestamp) };
      }
      return this.newest;
    });
  }

  private protocol(head: Head): Promise<Protocol> {
    return this.protocols(String(head.at.blockNumber), () => readProtocol(this.flare, head));
  }
}
