import type { Token } from "@shared/assets";
import type { NetworkName } from "@shared/networks";

export interface KnownToken extends Token {
  name: string;
  domain: string;
}

// prettier-ignore
const MAIN: [name: string, domain: string, currency: string, issuer: string][] = [
  ["Ripple USD", "ripple.com", "524C555344000000000000000000000000000000", "rMxCKbEDwqr76QuheSUMdEGf4B9xJ8m5De"],
  ["Circle USDC", "circle.com", "5553444300000000000000000000000000000000", "rGm7WCVp9gb4jZHWTEtGUr4dd74z2XuWhE"],
  ["Schuman EURØP", "schuman.io", "4555524F50000000000000000000000000000000", "rMkEuRii9w9uBMQDnWV5AA43gvYZR9JxVK"],
  ["StraitsX XSGD", "straitsx.com", "5853474400000000000000000000000000000000", "rK67JczCpaYXVtfw3qJVmqwpSfa1bYTptw"],
  ["AUDD", "audd.digital", "4155444400000000000000000000000000000000", "rUN5Zxt3K1AnMRJgEWywDJT8QDMMeLH5ok"],
  ["Braza BBRL", "tokens.brazacripto.com.br", "4242524C00000000000000000000000000000000", "rH5CJsqvNqZGxrMyGaqLEoMWRYcVTAPZMt"],
  ["GateHub USD", "gatehub.net", "USD", "rhub8VRN55s94qWKDv6jmDy1pUykJzF3wq"],
  ["GateHub EUR", "gatehub.net", "EUR", "rhub8VRN55s94qWKDv6jmDy1pUykJzF3wq"],
  ["GateHub GBP", "gatehub.net", "GBP", "r4GN9eEoz9K4BhMQXe4H1eYNtvtkwGdt8g"],
  ["GateHub BTC", "gatehub.net", "BTC", "rchGBxcD1A1C2tdxF6papQYZ8kjRKMYcL"],
  ["GateHub ETH", "gatehub.net", "ETH", "rcA8X3TVMST1n3CJeAdGk1RdRCHii7N2h"],
  ["GateHub USDC", "gatehub.net", "5553444300000000000000000000000000000000", "rcEGREd8NmkKRE8GE424sksyt1tJVFZwu"],
  ["GateHub USDT", "gatehub.net", "5553445400000000000000000000000000000000", "rcvxE9PS9YBwxtGg1qNeewV6ZB3wGubZq"],
  ["Bitstamp USD", "bitstamp.net", "USD", "rvYAfWj5gh67oV6fW32ZzP3Aw4Eubs59B"],
  ["Bitstamp BTC", "bitstamp.net", "BTC", "rvYAfWj5gh67oV6fW32ZzP3Aw4Eubs59B"],
  ["Bitstamp EUR", "bitstamp.net", "EUR", "rvYAfWj5gh67oV6fW32ZzP3Aw4Eubs59B"],
];

/** Being listed says who the issuer is. It is no endorsement. */
export const KNOWN_TOKENS: Record<NetworkName, KnownToken[]> = {
  main: MAIN.map(([name, domain, currency, issuer]) => ({ name, domain, currency, issuer })),
  test: [],
};
