import { useSettings } from "./useApp";

/** Covers a figure while the user has chosen to hide balances. */
export function useMask(): (figure: string) => string {
  const [{ hideBalances }] = useSettings();
  return (figure) => (hideBalances ? "••••" : figure);
}
