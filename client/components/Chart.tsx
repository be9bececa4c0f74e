import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { FONTS } from "@/constants/theme";
import { useUi } from "@/hooks/ui/useUi";
import type { Series } from "@shared/api/market";
import { DAY, fromSeconds } from "@shared/time";
import { Inline } from "./Layout";
import { Text } from "./Text";

export const CHART_HEIGHT = 164;

interface Props {
  label: string;
  series: Series;
  /** For a value that changes in jumps. */
  stepped?: boolean;
}

export function Chart({ label, series, stepped }: Props): ReactElement {
  const { colors, format } = useUi();
  const [width, setWidth] = useState(0);

  // Floats only place the line; no figure that the user acts on comes from them.
  const points = series.map(([seconds, value]) => ({
    time: fromSeconds(seconds),
    value: Number(value),
  }));
  const values = points.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = (high - low || high * 0.01) * 0.1;
  const [start = 0, end = 0] = [points[0]?.time, points.at(-1)?.time];
  const color = (values.at(-1) ?? 0) < (values[0] ?? 0) ? colors.danger : colors.good;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View accessible role="img" aria-label={label} style={{ height: CHART_HEIGHT }}>
        {width > 0 && (
          <View aria-hidden>
            <LineChart
              data={points}
              xKey="time"
              yKey="value"
              width={width}
              height={CHART_HEIGHT}
              area
              curve={stepped ? "step" : "monotone"}
              showDots={false}
              labelStrategy="hide"
              yDomain={[low - margin, high + margin]}
              formatYLabel={(value) => format.brief(value.toPrecision(8), 8)}
              theme={{
                background: colors.card,
                plotBackground: colors.card,
                grid: colors.divider,
                mutedText: colors.muted,
                series: [color],
                typography: { fontFamily: FONTS.text },
              }}
            />
          </View>
        )}
      </View>
      <Inline spread>
        {[start, end].map((time, index) => (
          <Text key={index} variant="caption" tone="muted">
            {end - start > 2 * DAY ? format.shortDate(time) : format.moment(time)}
          </Text>
        ))}
      </Inline>
    </View>
  );
}
