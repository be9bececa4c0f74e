import { KNOWN_TOKENS, type KnownToken } from "@/constants/knownTokens";
import { assetKey, currencyText, imitatesXrp, isToken, type Asset } from "@shared/assets";
import type { NetworkName } from "@shared/networks";

export interface AssetIdentity {
  standing: "native" | "listed" | "unlisted" | "imitation";
  /** Goes beside every amount, so an imitation is marked wherever it appears. */
  label: string;
  known?: KnownToken;
}

export function assetIdentifier(network: NetworkName): (asset: Asset) => AssetIdentity {
  const listed = new Map(KNOWN_TOKENS[network].map((token) => [assetKey(token), token]));
  const codes = new Set(KNOWN_TOKENS[network].map(({ currency }) => currencyText(currency)));

  return (asset) => {
    if (!isToken(asset)) return { standing: "native", label: "XRP" };
    const code = currencyText(asset.currency);
    const known = listed.get(assetKey(asset));
    if (known) return { standing: "listed", label: code, known };
    if (imitatesXrp(code)) return { standing: "imitation", label: "Fake XRP" };
    return codes.has(code.toUpperCase())
      ? { standing: "imitation", label: `${code} (unlisted)` }
      : { standing: "unlisted", label: code };
  };
}
