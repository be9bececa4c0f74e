import { useMemo } from "react";
import { KNOWN_TOKENS } from "@/constants/knownTokens";
import { folded } from "@/lib/input/text";
import { sameAsset, type Token } from "@shared/assets";
import { useUi } from "./ui/useUi";
import { useApp } from "./useApp";
import { useLines } from "./useTokens";

/** The wallet's trust lines, then the listed tokens that it has no line for, which have no balance. */
export function useTokenChoices(query: string): { asset: Token; balance?: string }[] {
  const { format } = useUi();
  const { network } = useApp().ports.config;
  const lines = useLines().data?.items;
  return useMemo(() => {
    const own = (lines ?? []).map(({ token, balance }) => ({ asset: token, balance }));
    const others = KNOWN_TOKENS[network]
      .filter((known) => !own.some(({ asset }) => sameAsset(asset, known)))
      .map(({ currency, issuer }) => ({ asset: { currency, issuer } }));
    const wanted = folded(query);
    return [...own, ...others].filter(({ asset }) => {
      if (!wanted) return true;
      const { label, known } = format.identify(asset);
      return folded([label, known?.name, known?.domain, asset.issuer].join(" ")).includes(wanted);
    });
  }, [lines, network, query, format]);
}
