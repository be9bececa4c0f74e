jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-quick-crypto", () => ({
  pbkdf2: jest.fn(jest.requireActual("node:crypto").pbkdf2),
}));

// The release entry names a public node. With no real HTTP client in these tests, it cannot be called.
jest.mock("axios", () => ({ post: jest.fn(), request: jest.fn() }));
