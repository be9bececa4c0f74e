import { useRef, useState } from "react";
import { useUi } from "./useUi";

export interface Task<Args extends unknown[]> {
  run(...args: Args): void;
  busy: boolean;
}

export const NOT_SAVED = "That could not be saved. Check this device's free space and try again.";

/** Runs a tap's work once at a time. Errors are never shown as they are: one could quote a secret. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  failure = NOT_SAVED,
): Task<Args> {
  const { toast, haptic } = useUi();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = (...args: Args): void => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    work(...args)
      .catch(() => {
        haptic("error");
        toast(failure);
      })
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  };
  return { run, busy };
}
