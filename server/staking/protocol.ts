import { zeroAddress, type Address, type Hex } from "viem";
import { larger, MAX_DROPS, smaller, type Drops } from "@shared/amounts";
import type { BridgeFees, StakeParams } from "@shared/api/staking";
import { BLOCKERS, type Blocker } from "@shared/staking/blockers";
import { bridged, minimumStake, paymentFor, stepFee } from "@shared/staking/fees";
import { MEMO_FORMAT, sameFlareAddress, type BridgePins } from "@shared/staking/pins";
import { yearlyYield, YIELD_WINDOW, type SharePrice } from "@shared/staking/vault";
import { fromSeconds, toSeconds } from "@shared/time";
import { noneIfReverted, together, type Flare, type Head } from "./flare";

export type Conditions = Partial<Record<Blocker, boolean>>;

/** What holds for every wallet at one block. */
export interface Protocol {
  now: number;
  fees: BridgeFees;
  price: SharePrice;
  apy: string | null;
  period: bigint;
  nextPeriodEnd: number;
  vaultRoom: Drops;
  supplyRoom: Drops;
  conditions: Conditions;
  forbiddenList: { address: Address; sourceId: Hex } | undefined;
}

export function priceAt({ vault }: Flare, { at }: Head, time: number): Promise<SharePrice> {
  return together({
    assets: vault.totalAssetsAt([toSeconds(time)], at),
    supply: vault.totalSupplyAt([toSeconds(time)], at),
  });
}

async function pinsHold(
  { pins, client, assetManager, controller }: Flare,
  { at }: Head,
): Promise<boolean> {
  const [chainId, coreVault, fxrp, [, vaults]] = await Promise.all([
    client.getChainId(),
    assetManager.directMintingPaymentAddress(at),
    assetManager.fAsset(at),
    controller.getVaults(at),
  ]);
  return (
    chainId === pins.chainId &&
    coreVault === pins.coreVault &&
    sameFlareAddress(fxrp, pins.contracts.fxrp) &&
    vaults.some((vault) => sameFlareAddress(vault, pins.contracts.vault))
  );
}

export async function readProtocol(flare: Flare, head: Head): Promise<Protocol> {
  const { assetManager, controller, vault, fxrp } = flare;
  const { at } = head;
  const now = fromSeconds(head.seconds);
  const { settings, ...read } = await together({
    pinsHold: pinsHold(flare, head),
    settings: assetManager.getSettings(at),
    mintBips: assetManager.getDirectMintingFeeBIPS(at),
    minMintFee: assetManager.getDirectMintingMinimumFeeUBA(at),
    executorFee: assetManager.getDirectMintingExecutorFeeUBA(at),
    minRedemption: assetManager.minimumRedeemAmountUBA(at),
    // These two getters are newer than Flare's published ABIs, so a deployment may lack them.
    systemBips: assetManager.effectiveSystemRedemptionFeeBIPS(at).catch(noneIfReverted),
    forbiddenList: assetManager.getForbiddenAddressList(at).catch(noneIfReverted),
    queue: assetManager.redemptionQueue([0n, 1n], at),
    managerPaused: assetManager.emergencyPaused(at),
    controllerPaused: controller.isPaused(at),
    minted: fxrp.totalSupply(at),
    vaultPaused: vault.paused(at),
    vaultRoom: vault.maxDeposit([zeroAddress], at),
    period: vault.currentPeriod(at),
    nextPeriodEnd: vault.nextPeriodEnd(at),
    price: together({ assets: vault.totalAssets(at), supply: vault.totalSupply(at) }),
    oldPrice: priceAt(flare, head, now - YIELD_WINDOW).catch(() => undefined),
  });

  const fees: BridgeFees = {
    mintBips: Number(read.mintBips),
    minMintFee: read.minMintFee,
    executorFee: read.executorFee,
    systemBips: Number(read.systemBips ?? 0n),
    agentBips: settings.redemptionFeeBIPS,
    minRedemption: read.minRedemption,
  };
  const cap = settings.mintingCapAMG * settings.assetMintingGranularityUBA;
  const supplyRoom = cap === 0n ? MAX_DROPS : larger(0n, cap - read.minted);
  const list = read.forbiddenList ?? zeroAddress;
  return {
    now,
    fees,
    price: read.price,
    apy: read.oldPrice ? yearlyYield(read.oldPrice, read.price) : null,
    period: read.period,
    nextPeriodEnd: fromSeconds(read.nextPeriodEnd),
    vaultRoom: read.vaultRoom,
    supplyRoom,
    conditions: {
      "contracts-changed": !read.pinsHold,
      "bridge-paused": read.managerPaused || read.controllerPaused,
      "supply-cap": supplyRoom < stepFee(fees),
      "vault-paused": read.vaultPaused,
      "queue-empty": read.queue[0].length === 0,
    },
    forbiddenList: list === zeroAddress ? undefined : { address: list, sourceId: settings.chainId },
  };
}

export function paramsOf(protocol: Protocol, pins: BridgePins): StakeParams {
  const { fees, vaultRoom, supplyRoom } = protocol;
  const minAmount = minimumStake(fees);
  const full = vaultRoom < bridged(minAmount, fees);
  const conditions: Conditions = { ...protocol.conditions, "vault-full": full };
  return {
    minAmount,
    maxAmount: full ? 0n : smaller(paymentFor(vaultRoom - 1n, fees), supplyRoom),
    apy: protocol.apy,
    destination: pins.coreVault,
    memoFormat: MEMO_FORMAT,
    chainId: pins.chainId,
    contracts: pins.contracts,
    fees,
    blockers: BLOCKERS.filter((blocker) => conditions[blocker]),
    estimatedUnstakeAvailableAt: protocol.nextPeriodEnd,
    asOf: protocol.now,
  };
}
