import { AutoLock } from "@/lib/session/autoLock";

function setUp() {
  const time = { wall: 1e12, up: 0 };
  const lock = new AutoLock({ now: () => time.wall, uptime: () => time.up });
  const away = (minutes, wallSeconds, upSeconds) => {
    const atOnce = lock.left(minutes);
    time.wall += wallSeconds * 1_000;
    time.up += upSeconds * 1_000;
    return lock.returned() || atOnce;
  };
  return { lock, away };
}

test.each([
  ["a short absence", 1, 59, 59, false],
  ["the full time", 1, 60, 60, true],
  ["a sleeping phone", 5, 301, 2, true],
  ["a date held still", 5, 0, 301, true],
  ["a date set back", 15, -1, 1, true],
  ["the immediate setting", 0, 0, 0, true],
])(
  "%s: %i minutes, %i s by the date, %i s of uptime: locks is %s",
  (_name, minutes, wall, up, locks) => {
    expect(setUp().away(minutes, wall, up)).toBe(locks);
  },
);

test("the system's own sheets get a minute even on the immediate setting", async () => {
  const { lock, away } = setUp();
  const sheet = (seconds) =>
    lock.excursion(() => Promise.resolve().then(() => away(0, seconds, seconds)));
  expect([await sheet(59), await sheet(61), away(0, 1, 1)]).toEqual([false, true, true]);
});
