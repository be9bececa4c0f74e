import type { ReactElement } from "react";
import { Card, Text } from "@/components";
import { useActivity, useDustTest } from "@/hooks/useActivity";
import { usePayouts } from "@/hooks/useStaking";
import { ActivityItem } from "./ActivityItem";

const SHOWN = 4;

export function RecentActivity(): ReactElement | null {
  const isDust = useDustTest();
  const payouts = usePayouts();
  const rows = useActivity()
    .rows?.filter((row) => !isDust(row))
    .slice(0, SHOWN);
  if (!rows?.length) return null;
  return (
    <>
      <Text strong role="heading">
        Recent activity
      </Text>
      <Card>
        {rows.map((row) => (
          <ActivityItem key={row.hash} row={row} isPayout={payouts.has(row.hash)} dated />
        ))}
      </Card>
    </>
  );
}
