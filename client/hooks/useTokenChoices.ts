import { useMemo } from "react";
import { KNOWN_TOKENS } from "@/constants/knownTokens";
import { sameAsset, type Token } from "@shared/assets";
import { useApp } from "./useApp";
import { useLines } from "./useTokens";

/** The wallet's trust lines, then the listed tokens that it has no line for, which have no balance. */
export function useTokenChoices(): { asset: Token; balance?: string }[] {
  const { network } = useApp().ports.config;
  const lines = useLines().data?.items;
  return useMemo(() => {
    const own = (lines ?? []).map(({ token, balance }) => ({ asset: token, balance }));
    const others = KNOWN_TOKENS[network]
      .filter((known) => !own.some(({ asset }) => sameAsset(asset, known)))
      .map(({ currency, issuer }) => ({ asset: { currency, issuer } }));
    return [...own, ...others];
  }, [lines, network]);
}
