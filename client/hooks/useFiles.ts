import { useEffect } from "react";
import type { Files } from "@/ports";
import { useApp } from "./useApp";

/** The share sheet and the picker. Their copies are deleted when the screen closes, and at launch. */
export function useFiles(): Pick<Files, "share" | "pick"> {
  const { ports, autoLock } = useApp();
  const { files } = ports;
  useEffect(
    () => () => {
      // If the app locks behind the share sheet, the receiving app may still need the file.
      void autoLock
        .afterExcursions()
        .then(files.clearCopies)
        .catch(() => undefined);
    },
    [files, autoLock],
  );
  return {
    share: (name, text) => autoLock.excursion(() => files.share(name, text)),
    pick: () => autoLock.excursion(files.pick),
  };
}
