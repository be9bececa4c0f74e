import { accept, refuse } from "@shared/result";
import { asciiDigits, readText, withoutSpaces, type Reading } from "./text";

const MAX_TAG = 4_294_967_295;

/** An empty field is no tag; 0 is a tag. */
export function readTag(text: string): Reading<number | undefined> {
  return readText<number | undefined>(text, (clean) => {
    if (!clean) return accept(undefined);
    const digits = withoutSpaces(asciiDigits(clean)).replace(
      /^(?:destination)?(?:tag|memo):?/i,
      "",
    );
    if (!/^\d+$/.test(digits)) return refuse({ kind: "not-an-integer" });
    const tag = Number(digits);
    return tag > MAX_TAG ? refuse({ kind: "out-of-range", limit: String(MAX_TAG) }) : accept(tag);
  });
}
