/** In-memory versions of the two native modules that jest-expo leaves without behaviour. */

export function secureStoreMock() {
  const items = new Map();
  const place = (key, { keychainService = "app" }) => `${keychainService}/${key}`;
  return {
    items,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    canUseBiometricAuthentication: jest.fn(() => true),
    getItemAsync: jest.fn(async (key, options) => items.get(place(key, options)) ?? null),
    setItemAsync: jest.fn(
      async (key, value, options) => void items.set(place(key, options), value),
    ),
    deleteItemAsync: jest.fn(async (key, options) => void items.delete(place(key, options))),
  };
}

export function fileSystemMock() {
  const disk = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    get exists() {
      return [...disk.keys()].some((uri) => uri.startsWith(this.uri));
    }
    get size() {
      return disk.get(this.uri).length;
    }
    create() {
      disk.set(this.uri, "");
    }
    write(text) {
      disk.set(this.uri, text);
    }
    async text() {
      return disk.get(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error("No such file");
      for (const uri of disk.keys()) if (uri.startsWith(this.uri)) disk.delete(uri);
    }
  }
  return {
    disk,
    File: Entry,
    Directory: Entry,
    Paths: { cache: "cache", availableDiskSpace: 1e9 },
  };
}
