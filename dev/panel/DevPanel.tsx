import { useState, type ReactElement } from "react";
import { Pressable, ScrollView, StyleSheet, Text, TextInput, View } from "react-native";
import { useStore } from "zustand";
import { createServices } from "@/lib/services";
import type { Ports } from "@/ports";
import { controls, DEVICE_SWITCHES, relaunch, type DeviceSwitch } from "../device/controls";
import { FAULTS, type Fault } from "../faults";
import { DEMO, EXCHANGE } from "../logins";
import { installDemo, openWalletAddress } from "./actions";
import { command } from "./remote";

function Chip({
  label,
  on,
  onPress,
}: {
  label: string;
  on?: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role={on === undefined ? "button" : "switch"}
      aria-checked={on}
      onPress={onPress}
      style={[styles.chip, on && styles.on]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

function Controls({ ports }: { ports: Ports }): ReactElement {
  const { switches, faults, captureBlocks } = useStore(controls);
  const [code, setCode] = useState(`ripple:${EXCHANGE.address}?dt=${EXCHANGE.tag}&amount=5`);
  const [note, setNote] = useState(`The demo wallet's passcode is ${DEMO.passcode}.`);

  const run = (label: string, work: () => Promise<unknown>) => (): void =>
    void work().then(
      () => setNote(`${label}: done.`),
      (error: Error) => setNote(`${label}: ${error.message}.`),
    );
  const actions: Record<string, () => Promise<unknown>> = {
    "Load demo wallet": () => relaunch(() => installDemo(ports)),
    "Fund open wallet": async () =>
      command({ do: "fund", address: await openWalletAddress(ports), xrp: "1000" }),
    "Skip 1 hour": () => command({ do: "skip", hours: 1 }),
    "Skip 7 days": () => command({ do: "skip", hours: 7 * 24 }),
    "Skip 30 days": () => command({ do: "skip", hours: 30 * 24 }),
    "Vault loses 5%": () => command({ do: "lose" }),
    "XRP falls 4%": () => command({ do: "trade" }),
    "Reinstall app": () => relaunch(() => createServices(ports).vault.erase()),
    "Feed scanner": async () => controls.setState({ code }),
  };

  return (
    <ScrollView style={styles.controls} contentContainerStyle={styles.wrap}>
      {Object.entries(actions).map(([label, work]) => (
        <Chip key={label} label={label} onPress={run(label, work)} />
      ))}
      <TextInput
        aria-label="Text for the scanner"
        value={code}
        onChangeText={setCode}
        style={[styles.chip, styles.text, styles.line]}
      />
      <Text style={[styles.text, styles.line]}>
        {note} Screen capture is {captureBlocks.length > 0 ? "blocked" : "allowed"}.
      </Text>
      {(Object.keys(DEVICE_SWITCHES) as DeviceSwitch[]).map((name) => (
        <Chip
          key={name}
          label={DEVICE_SWITCHES[name]}
          on={Boolean(switches[name])}
          onPress={() => controls.setState({ switches: { ...switches, [name]: !switches[name] } })}
        />
      ))}
      {(Object.keys(FAULTS) as Fault[]).map((fault) => (
        <Chip
          key={fault}
          label={FAULTS[fault]}
          on={Boolean(faults[fault])}
          onPress={run(FAULTS[fault], () => command({ do: "fault", fault, on: !faults[fault] }))}
        />
      ))}
    </ScrollView>
  );
}

/** A strip below the app, outside its own screens. */
export function DevPanel({ ports }: { ports: Ports }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View role="region" aria-label="Development" style={styles.panel}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.handle}
      >
        <Text style={styles.text}>
          {open ? "▾" : "▴"} Dev panel · stand-in ledger · demo passcode {DEMO.passcode}
        </Text>
      </Pressable>
      {open && <Controls ports={ports} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: "#292524" },
  handle: { padding: 6, alignItems: "center" },
  controls: { maxHeight: 220 },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: 6, padding: 8 },
  chip: { paddingHorizontal: 8, paddingVertical: 6, borderRadius: 6, backgroundColor: "#44403C" },
  on: { backgroundColor: "#9A3412" },
  line: { width: "100%" },
  text: { color: "#FAFAF9", fontSize: 12 },
});
