import { getDocumentAsync } from "expo-document-picker";
import type { Files } from "@/ports";

/** A browser downloads where a phone shares. */
export const browserFiles: Files = {
  async share(name, text) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  pick: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.file,
  clearCopies: async () => undefined,
};
