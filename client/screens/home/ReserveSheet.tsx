import type { ReactElement } from "react";
import { Card, Fact, Footnote, Sheet, Text } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useReserveHolders } from "@/hooks/useAccount";
import { useActiveWallet } from "@/hooks/useApp";
import type { Funds } from "@/lib/account/funds";

export function ReserveSheet({
  funds,
  onClose,
}: {
  funds: Funds;
  onClose: () => void;
}): ReactElement {
  const { format } = useUi();
  const holders = useReserveHolders(useActiveWallet().address, funds.ownerCount);
  return (
    <Sheet title="What holds the reserve" onClose={onClose}>
      <Text tone="muted">
        The ledger makes every account keep some XRP, and {format.xrp(funds.ownerReserve)} more for
        each item that it owns. Removing an item, such as a trust line, frees its part.
      </Text>
      <Card>
        <Fact label="The account itself" value={format.xrp(funds.baseReserve)} />
        {holders.map(({ name, count }) => (
          <Fact
            key={name}
            label={`${name} (${count})`}
            value={format.xrp(BigInt(count) * funds.ownerReserve)}
          />
        ))}
        <Fact label="Total reserve" value={format.xrp(funds.reserve)} />
      </Card>
      <Footnote>{`Spendable also leaves out one network fee, now ${format.xrp(funds.fee)}.`}</Footnote>
    </Sheet>
  );
}
