import { ApiError } from "@shared/api/errors";
import type {
  Position,
  Registration,
  StakeOverview,
  StakeParams,
  UnstakeAnswer,
} from "@shared/api/staking";
import type { LedgerClient } from "@shared/ledger/client";
import { BLOCKER_TEXT, blockerOf } from "@shared/staking/blockers";
import { bridgeMemo } from "@shared/staking/payments";
import { SECOND } from "@shared/time";
import { createCache, type Cache } from "../cache";
import type { Flare } from "./flare";
import { StakeReader } from "./reader";

const untraceable = (): ApiError =>
  new ApiError("unavailable", "Our nodes cannot trace this deposit yet. Try again shortly.");

function whyNothingToSign({ status, stage }: Position, { pendingStep }: StakeOverview): string {
  if (status === "pending") return "The deposit has not reached the vault yet.";
  if (stage === "waiting") return "The waiting period has not ended yet.";
  if (pendingStep && status !== "completed") return "An earlier step has not run on Flare yet.";
  return "There is nothing to sign for this position.";
}

/** Answers the staking endpoints. It stores nothing: a position's id is its deposit's hash. */
export class Staking {
  private readonly reader: StakeReader;
  private readonly overviews: Cache<StakeOverview>;
  private readonly depositors: Cache<string | undefined>;

  constructor(
    private readonly ledger: LedgerClient,
    private readonly flare: Flare,
    now: () => number,
  ) {
    this.reader = new StakeReader(ledger, flare, now);
    this.overviews = createCache(1_000, { now, ttl: SECOND });
    this.depositors = createCache(20_000, { now, ttl: (address) => (address ? 0 : SECOND) });
  }

  params(): Promise<StakeParams> {
    return this.reader.params();
  }

  overview(address: string): Promise<StakeOverview> {
    return this.overviews(address, () => this.reader.overview(address));
  }

  async register(id: string): Promise<Registration> {
    if (!(await this.depositor(id))) return { id, status: "pending" };
    return { id, status: (await this.find(id)).position.status };
  }

  async position(id: string): Promise<Position> {
    const { position, overview } = await this.find(id);
    const series = position.shares > 0n ? await this.reader.series(position, overview.asOf) : [];
    return { ...position, series };
  }

  /** Says what to sign next. Only that signed payment moves money or status. */
  async unstake(id: string): Promise<UnstakeAnswer> {
    const { position, overview } = await this.find(id);
    const { status, nextAction } = position;
    if (!nextAction) throw new ApiError("refused", whyNothingToSign(position, overview));
    const blocker = blockerOf(nextAction.step, overview.blockers);
    if (blocker) throw new ApiError("refused", BLOCKER_TEXT[blocker]);
    const unstakeAvailableAt =
      nextAction.step === "request"
        ? overview.estimatedUnstakeAvailableAt
        : position.unstakeAvailableAt;
    return { id, status, nextAction, unstakeAvailableAt };
  }

  private async find(id: string): Promise<{ position: Position; overview: StakeOverview }> {
    const address = await this.depositor(id);
    if (!address) throw untraceable();
    const overview = await this.overview(address);
    const position = overview.positions.find((one) => one.id === id);
    if (!position) throw untraceable();
    return { position, overview };
  }

  /** Undefined while the ledger has seen the transaction but not validated it. */
  private depositor(id: string): Promise<string | undefined> {
    return this.depositors(id, async () => {
      const lookup = await this.ledger.transaction(id);
      if (lookup.state === "pending") return undefined;
      if (lookup.state === "absent") throw untraceable();
      if (bridgeMemo(lookup.entry.tx, this.flare.pins)?.instruction.step !== "deposit") {
        throw new ApiError("not-found", "That transaction is not a staking deposit.");
      }
      return lookup.entry.tx.Account;
    });
  }
}
