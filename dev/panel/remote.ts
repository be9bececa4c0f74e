import axios from "axios";
import { Platform } from "react-native";
import { SECOND } from "@shared/time";
import { controls, relaunch } from "../device/controls";
import { records } from "../device/stores";
import { BACKEND_PORT, LEDGER_PORT, type Command, type WorldStatus } from "../faults";

const inBrowser = Platform.OS === "web";
const HOST = inBrowser
  ? location.hostname.replace("localhost", "127.0.0.1")
  : (process.env.EXPO_PUBLIC_DEV_HOST ?? "127.0.0.1");

/** `?node=PORT&backend=PORT` points the page at other stand-ins; `panel=off` hides the panel. */
export const PAGE_OPTIONS = new URLSearchParams(inBrowser ? location.search : "");
export const NODE_URL = `http://${HOST}:${Number(PAGE_OPTIONS.get("node") ?? LEDGER_PORT)}`;
export const BACKEND_URL = `http://${HOST}:${Number(PAGE_OPTIONS.get("backend") ?? BACKEND_PORT)}`;

/** What the app learned from a ledger that no longer exists. Wallets and contacts stay. */
const LEDGER_RECORDS = ["snapshots", "outbox", "trails", "stakeDrafts"];

/** At once, and again when the backend's one-second cache has passed. */
const REREAD_AFTER = [0, 3 * SECOND];

export async function command(order: Command): Promise<void> {
  const { id, clockOffset, faults } = (
    await axios.post<WorldStatus>(`${NODE_URL}/dev`, order, { timeout: 5 * SECOND })
  ).data;
  const { worldId = id } = controls.getState();
  controls.setState({ worldId: id, clockOffset, faults });
  for (const delay of order.do === "nothing" ? [] : REREAD_AFTER) {
    setTimeout(() => controls.setState(({ commands }) => ({ commands: commands + 1 })), delay);
  }
  if (worldId !== id)
    await relaunch(() => Promise.all(LEDGER_RECORDS.map((key) => records.removeItem(key))));
}

/** Keeps the app's clock and caches in step with the stand-ins. Returns the function that stops it. */
export function followWorld(): () => void {
  const check = (): Promise<void> => command({ do: "nothing" }).catch(() => undefined);
  void Promise.resolve(controls.persist.rehydrate())
    .then(check)
    .then(() => controls.setState({ running: true }));
  const timer = setInterval(check, 2 * SECOND);
  return () => clearInterval(timer);
}
