import fc from "fast-check";

const pathsIn = (value) =>
  value && typeof value === "object"
    ? Object.keys(value).flatMap((key) => [
        [key],
        ...pathsIn(value[key]).map((path) => [key, ...path]),
      ])
    : [];

const NASTY = fc.constantFrom(
  undefined,
  null,
  "",
  "-1",
  "1e999",
  "NaN",
  "0x1",
  "9".repeat(500),
  -1,
  1.5,
  1e300,
  2 ** 53,
  [],
  [null],
  {},
);

/** Copies of a JSON document with any one value replaced. */
export function mutationsOf(document) {
  return fc
    .tuple(fc.constantFrom(...pathsIn(document)), fc.oneof(NASTY, fc.jsonValue({ maxDepth: 1 })))
    .map(([path, value]) => {
      const copy = JSON.parse(JSON.stringify(document));
      path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
      return copy;
    });
}
