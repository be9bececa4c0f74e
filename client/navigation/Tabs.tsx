import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, Inline, Mark, Text, Touchable, type IconName } from "@/components";
import { RADIUS, SPACE } from "@/constants/theme";
import { useIsWide, useUi } from "@/hooks/ui/useUi";
import { ActivityScreen } from "@/screens/activity/ActivityScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import type { TabParams } from "./types";

const Tab = createBottomTabNavigator<TabParams>();
const ICONS: Record<string, IconName> = {
  Home: "home",
  Activity: "activity",
  Settings: "settings",
};

/** From here the rail has room for words beside its icons. */
const FULL_RAIL = 1_000;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useUi();
  const rail = useIsWide();
  const full = useWindowDimensions().width >= FULL_RAIL;
  const place = rail
    ? [styles.rail, { paddingTop: insets.top + SPACE.md, paddingLeft: insets.left + SPACE.sm }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View style={[place, { backgroundColor: colors.card, borderColor: colors.divider }]}>
      {rail && (
        <Inline gap="md" center={!full} style={styles.brand}>
          <Mark size={32} />
          {full && <Text variant="subheading">Tidemoor</Text>}
        </Inline>
      )}
      <View role="tablist" style={rail ? styles.stacked : styles.sideBySide}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const tone = selected ? "accent" : "muted";
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[
                styles.tab,
                !rail && styles.share,
                full && styles.fullTab,
                rail && selected && { backgroundColor: colors.raised },
              ]}
            >
              <Icon name={ICONS[name] ?? "circle"} tone={tone} size={22} />
              <Text
                variant={full ? "body" : "caption"}
                tone={tone}
                strong={selected}
                maxFontSizeMultiplier={1.5}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  const tabBarPosition = useIsWide() ? "left" : "bottom";
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Activity" getComponent={() => ActivityScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  rail: { borderRightWidth: 1, paddingRight: SPACE.sm, gap: SPACE.md },
  brand: { padding: SPACE.md },
  sideBySide: { flexDirection: "row" },
  stacked: { gap: SPACE.sm },
  tab: { alignItems: "center", gap: SPACE.xs, padding: SPACE.sm, borderRadius: RADIUS.input },
  share: { flex: 1 },
  fullTab: {
    flexDirection: "row",
    justifyContent: "flex-start",
    gap: SPACE.md,
    width: 204,
    paddingHorizontal: SPACE.lg,
  },
});
