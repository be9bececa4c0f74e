import type { ReactElement } from "react";
import { AssetTile, Row } from "@/components";
import type { RowProps } from "@/components/Row";
import { useUi } from "@/hooks/ui/useUi";
import { useOtherAccount } from "@/hooks/useAccount";
import { shorten } from "@/lib/format";
import type { Asset } from "@shared/assets";
import { HOUR } from "@shared/time";

/** Only rows that are drawn look their issuer up, and the answer is kept. */
export function AssetRow({ asset, ...row }: { asset: Asset } & Partial<RowProps>): ReactElement {
  const { standing, label, known } = useUi().format.identify(asset);
  const claimed = useOtherAccount(standing === "unlisted" ? asset.issuer : undefined, HOUR).account
    ?.domain;
  const details = {
    native: "The ledger's own asset",
    listed: known?.domain,
    unlisted: claimed ? `Claims ${claimed}` : "Unlisted issuer",
    imitation: `Borrowed name · ${shorten(asset.issuer ?? "")}`,
  };
  return (
    <Row leading={<AssetTile asset={asset} />} title={label} detail={details[standing]} {...row} />
  );
}
