import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { App } from "@/App";
import { devPorts } from "./device/ports";
import { controls } from "./device/controls";
import { DevPanel } from "./panel/DevPanel";
import { followWorld, PAGE_OPTIONS } from "./panel/remote";

const ports = devPorts();

function DevRoot(): ReactElement {
  const running = useStore(controls, (state) => state.running);
  useEffect(followWorld, []);
  return (
    <View style={styles.root}>
      {running ? <App ports={ports} /> : <View style={styles.root} />}
      {PAGE_OPTIONS.get("panel") !== "off" && <DevPanel ports={ports} />}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(DevRoot);
