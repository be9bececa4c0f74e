import { accept, attempt, refuse } from "@shared/result";
import { readText, type Reading } from "./text";

export function readNodeUrl(text: string, allowsPlainHttp: boolean): Reading<string> {
  return readText(text, (clean) => {
    if (!clean) return refuse({ kind: "empty" });
    const url = /\s/.test(clean)
      ? undefined
      : attempt(() => new URL(clean.includes("://") ? clean : `https://${clean}`));
    if (!url || !["https:", "http:"].includes(url.protocol)) return refuse({ kind: "bad-url" });
    if (url.protocol === "http:" && !allowsPlainHttp) return refuse({ kind: "not-https" });
    return accept(url.pathname === "/" && !url.search ? url.href.replace(/\/$/, "") : url.href);
  });
}
