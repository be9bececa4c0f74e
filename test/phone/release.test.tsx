import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import { registerRootComponent } from "expo";
import { items } from "expo-secure-store";
import { AppState, BackHandler, Platform } from "react-native";
import "@/index";
import { pause } from "@shared/time";
import { BOB, DEMO, FRIEND } from "../../dev/logins";
import { directTransport } from "../../dev/world/serve";
import { World } from "../../dev/world/world";
import { deviceWith } from "../support/wallets";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-secure-store", () => jest.requireActual("./support").secureStoreMock());
jest.mock("expo-file-system", () => jest.requireActual("./support").fileSystemMock());
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => jest.requireActual("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
// With a cold cache, the first test waits while most of React Native is compiled.
jest.setTimeout(400_000);
configure({ asyncUtilTimeout: 200_000 });

// The app's polling and cache timers must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  setInterval: (run, delay) => setInterval(run, delay).unref(),
  clearTimeout,
  clearInterval,
});

// The app also updates on its own timers, outside any act().
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// The cache's last write comes up to two seconds after the last change.
afterAll(() => pause(2_100));

const [[Release]] = registerRootComponent.mock.calls;

/** Stands in for the system's side of an event source, and returns its listeners, newest first. */
function listenersOf(source) {
  const listeners = [];
  jest.spyOn(source, "addEventListener").mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}
const [stateListeners, backListeners] = [AppState, BackHandler].map(listenersOf);
const become = (state) =>
  act(async () => [...stateListeners].forEach((listener) => listener(state)));
const pressBack = () => act(async () => backListeners.some((listener) => listener()));

const tap = async (name) =>
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));

async function enterPasscode() {
  await screen.findByText("Enter passcode");
  for (const digit of DEMO.passcode) fireEvent.press(screen.getByText(digit));
}

let world;
beforeEach(async () => {
  world = new World();
  for (const { address } of [BOB, FRIEND]) world.fund(address, 20);
  axios.post.mockImplementation((_url, request) => directTransport(world)(request));

  // As after a reinstall on iOS: the keychain has survived, and nothing else has.
  await AsyncStorage.clear();
  for (const [key, value] of (await deviceWith([BOB])).keyStore) items.set(`app/${key}`, value);
});

async function openHome() {
  render(<Release />);
  await enterPasscode();
  await screen.findByText("18.99999 XRP");
}

test("the release entry reaches Home, and works with no backend", async () => {
  await openHome();
  expect(await screen.findByText("20 XRP · prices unavailable")).toBeOnTheScreen();
  expect(new Set(axios.post.mock.calls.map(([url]) => url))).toEqual(
    new Set(["https://xrplcluster.com"]),
  );
  expect(axios.request).not.toHaveBeenCalled();
});

test("a biometric copy that outlived its setting is deleted at the next unlock", async () => {
  items.set("tidemoor.biometric/bio", "a2V5");
  await openHome();
  expect(items.has("tidemoor.biometric/bio")).toBe(false);
});

test("a test build says so, and refuses a main-network node", async () => {
  const { type: App, props } = Release();
  render(<App ports={{ ...props.ports, config: { ...props.ports.config, network: "test" } }} />);
  await enterPasscode();
  expect(await screen.findByText(/^These figures may be wrong.*another network/)).toBeOnTheScreen();
  expect(screen.getByText("Test network: this XRP has no value")).toBeOnTheScreen();
});

test("Face ID's brief inactivity covers the app without locking it, and the back button never gets past Lock", async () => {
  await openHome();
  await become("inactive");
  expect(screen.getByLabelText("Privacy screen")).toBeOnTheScreen();
  await become("active");
  await tap("Receive");

  await become("background");
  const later = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 70_000);
  await become("active");
  later.mockRestore();
  for (let presses = 0; presses < 3; presses++) await pressBack();
  expect(screen.getByText("Enter passcode")).toBeOnTheScreen();
  expect(screen.queryByText("18.99999 XRP", { includeHiddenElements: true })).toBeNull();
});

(Platform.OS === "android" ? test : test.skip)(
  "going back during and after signing never signs twice",
  async () => {
    await openHome();
    await tap("Send");
    fireEvent.changeText(await screen.findByLabelText("Recipient"), FRIEND.address);
    fireEvent.changeText(screen.getByLabelText("Amount"), "5");
    await tap("Review");
    await tap("Confirm and send");
    await screen.findByText("Enter passcode");
    await pressBack();

    await tap("Confirm and send");
    axios.post.mockImplementation(async (_url, request) => {
      if (request.params[0].ledger_index === "current")
        backListeners.some((listener) => listener());
      return directTransport(world)(request);
    });
    await enterPasscode();
    await screen.findByText("Signed on this device");
    await pressBack();

    expect(screen.getByText("A payment is pending")).toBeOnTheScreen();
    expect(screen.queryByText("Confirm and send", { includeHiddenElements: true })).toBeNull();
    world.tick();
    expect(world.balanceOf(FRIEND.address)).toBe(25_000_000n);
  },
);
