import { zeroAddress, type Address } from "viem";
import { MAX_DROPS, smaller, type Drops } from "@shared/amounts";
import { forbiddenListAbi } from "./abi";
import { together, type Flare, type Head } from "./flare";
import type { Conditions, Protocol } from "./protocol";

/** One wallet's account on Flare, as of one block. */
export interface AccountView {
  flare: Flare;
  head: Head;
  account: Address;
}

export interface FlareAccount {
  nonce: bigint;
  shares: bigint;
  idleFxrp: Drops;
  allowance: Drops;
  vaultRoom: Drops;
  /** The account is deployed by the first payment that the bridge runs for it. */
  deployed: boolean;
  conditions: Conditions;
}

export async function readAccount({ flare, head, account }: AccountView): Promise<FlareAccount> {
  const { at } = head;
  const { executor, blocklisted, code, allowance, ...balances } = await together({
    nonce: flare.controller.getNonce([account], at),
    executor: flare.controller.getExecutor([account], at),
    shares: flare.vault.balanceOf([account], at),
    vaultRoom: flare.vault.maxDeposit([account], at),
    blocklisted: flare.vault.isBlocklisted([account], at),
    idleFxrp: flare.fxrp.balanceOf([account], at),
    allowance: flare.fxrp.allowance([account, flare.pins.contracts.vault], at),
    code: flare.client.getCode({ address: account, ...at }),
  });
  return {
    ...balances,
    allowance: smaller(allowance, MAX_DROPS),
    deployed: code !== undefined,
    conditions: { "pinned-executor": executor !== zeroAddress, "vault-blocklisted": blocklisted },
  };
}

export async function isForbidden(
  { flare, head, account }: AccountView,
  address: string,
  list: Protocol["forbiddenList"],
): Promise<boolean> {
  if (!list) return false;
  const contract = { address: list.address, abi: forbiddenListAbi, ...head.at };
  const verdicts = await Promise.all([
    flare.client.readContract({
      ...contract,
      functionName: "isForbidden",
      args: [list.sourceId, address],
    }),
    flare.client.readContract({
      ...contract,
      functionName: "isForbiddenEvmAddress",
      args: [account],
    }),
  ]);
  return verdicts.includes(true);
}
