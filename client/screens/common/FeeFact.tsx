import type { ReactElement } from "react";
import { Fact } from "@/components";
import { useUi } from "@/hooks/ui/useUi";
import { useFunds } from "@/hooks/useAccount";
import { UNKNOWN } from "@/lib/format";

export function FeeFact(): ReactElement {
  const { format } = useUi();
  const funds = useFunds();
  return <Fact label="Network fee" value={funds ? format.xrp(funds.fee) : UNKNOWN} />;
}
