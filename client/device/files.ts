import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "@/ports";

const EXPORTS = "exports";
/** Where expo-document-picker puts its copies, on both systems. */
const PICKED = "DocumentPicker";

export const files: Files = {
  // The receiving app may read the file after the sheet closes, so it stays until `clearCopies`.
  async share(name, text) {
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    if ((await file.text()) !== text) throw new Error("The file was not written whole");
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  async pick() {
    // Mail and cloud apps often label JSON as something else.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, text: () => file.text() };
  },

  async clearCopies() {
    for (const folder of [EXPORTS, PICKED].map((name) => new Directory(Paths.cache, name))) {
      if (folder.exists) folder.delete();
    }
  },
};
