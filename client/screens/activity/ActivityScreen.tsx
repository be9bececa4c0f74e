import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  CardSlice,
  Footnote,
  Frame,
  Inline,
  List,
  Pills,
  Placeholder,
  SectionTitle,
  Skeleton,
} from "@/components";
import { SPACE } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import { useActivity, useDustTest } from "@/hooks/useActivity";
import { usePayouts } from "@/hooks/useStaking";
import { useRefresh } from "@/hooks/useWalletSync";
import {
  ACTIVITY_FILTERS,
  matchesFilter,
  type ActivityFilter,
  type ActivityRow,
} from "@/lib/account/activity";
import { count } from "@/lib/format";
import { OfflineNotice } from "../common/OfflineNotice";
import { ActivityItem } from "./ActivityItem";

/** A filter that finds little reads this far back by itself; after that the user asks for more. */
const SEARCH_DEPTH = 500;
const SCREENFUL = 12;

const sameDay = (a: ActivityRow, b: ActivityRow | undefined): boolean =>
  b !== undefined && new Date(a.time).toDateString() === new Date(b.time).toDateString();

export function ActivityScreen(): ReactElement {
  const { format } = useUi();
  const { rows, failed, hasMore, loadingMore, loadMore } = useActivity();
  const payouts = usePayouts();
  const isDust = useDustTest();
  const refresh = useRefresh();
  const [filter, setFilter] = useState<ActivityFilter>("All");
  const [withDust, setWithDust] = useState(false);

  const [shown, dust] = useMemo(() => {
    const matching = (rows ?? []).filter((row) => matchesFilter(row, filter, payouts));
    const clean = matching.filter((row) => !isDust(row));
    return [withDust ? matching : clean, matching.length - clean.length] as const;
  }, [rows, filter, payouts, isDust, withDust]);

  const wantsMore =
    hasMore &&
    !failed &&
    !loadingMore &&
    shown.length < SCREENFUL &&
    (rows?.length ?? 0) < SEARCH_DEPTH;
  const searchOn = useEffectEvent(loadMore);
  useEffect(() => {
    if (wantsMore) searchOn();
  }, [wantsMore]);

  const empty = (): ReactElement => {
    if (!rows && failed)
      return (
        <Placeholder
          title="Activity could not be loaded"
          detail="The ledger node did not answer."
          action={{ label: "Retry", onPress: refresh.run }}
        />
      );
    if (!rows) return <Skeleton height={204} />;
    if (rows.length === 0)
      return (
        <Placeholder
          title="No transactions yet"
          detail="What you send and receive will show here."
        />
      );
    return (
      <Placeholder
        title="Nothing here"
        detail={hasMore ? "No recent transaction matches." : "No transaction matches this filter."}
      />
    );
  };

  return (
    <Frame title="Activity" onBack={false}>
      <List
        data={shown}
        keyExtractor={({ hash }) => hash}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        onEndReached={() => !failed && shown.length >= SCREENFUL && loadMore()}
        ListEmptyComponent={empty()}
        above={
          <>
            <Pills label="Filter" options={ACTIVITY_FILTERS} chosen={filter} onChoose={setFilter} />
            <OfflineNotice />
          </>
        }
        renderItem={({ item, index }) => {
          const first = !sameDay(item, shown[index - 1]);
          return (
            <>
              {first && (
                <View style={styles.day}>
                  <SectionTitle>{format.day(item.time)}</SectionTitle>
                </View>
              )}
              <CardSlice first={first} last={!sameDay(item, shown[index + 1])}>
                <ActivityItem row={item} isPayout={payouts.has(item.hash)} />
              </CardSlice>
            </>
          );
        }}
        below={
          <>
            {dust > 0 && (
              <Inline center wrap>
                <Footnote>{`${count(dust, "tiny payment")} from strangers ${withDust ? "shown" : "hidden"}`}</Footnote>
                <Button
                  kind="text"
                  label={withDust ? "Hide" : "Show"}
                  onPress={() => setWithDust(!withDust)}
                />
              </Inline>
            )}
            {hasMore && (
              <Button kind="text" label="Load older" busy={loadingMore} onPress={loadMore} />
            )}
          </>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: SPACE.sm } });
