import { DAY, HOUR, MINUTE, SECOND } from "@shared/time";

export interface DateFormat {
  date(time: number): string;
  shortDate(time: number): string;
  time(time: number): string;
  dateTime(time: number): string;
  /** "Today", "Yesterday" or the date. */
  day(time: number): string;
  /** The time, with the date unless it is today. */
  moment(time: number): string;
}

/** The app's words are English, so its dates are too. */
export function dateFormat(locale: string, now: () => number): DateFormat {
  const style = (options: Intl.DateTimeFormatOptions): ((time: number) => string) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (time) => {
      formatter ??= new Intl.DateTimeFormat(locale.startsWith("en") ? locale : "en-GB", options);
      return formatter.format(time);
    };
  };
  const date = style({ day: "numeric", month: "long", year: "numeric" });
  const shortDate = style({ day: "numeric", month: "short" });
  const time = style({ hour: "numeric", minute: "2-digit" });
  const midnight = (at: number): number => new Date(at).setHours(0, 0, 0, 0);
  const daysAgo = (at: number): number => Math.round((midnight(now()) - midnight(at)) / DAY);

  return {
    date,
    shortDate,
    time,
    dateTime: (at) => `${date(at)}, ${time(at)}`,
    day: (at) => ["Today", "Yesterday"][daysAgo(at)] ?? date(at),
    moment: (at) => (daysAgo(at) === 0 ? time(at) : `${shortDate(at)}, ${time(at)}`),
  };
}

export function count(number: number, noun: string): string {
  return `${number} ${noun}${number === 1 ? "" : "s"}`;
}

/** Rounds up, so a wait is never shown as shorter than it is. */
export function duration(span: number): string {
  if (span > DAY) return count(Math.ceil(span / DAY), "day");
  if (span > 2 * HOUR) return count(Math.ceil(span / HOUR), "hour");
  if (span > 2 * MINUTE) return count(Math.ceil(span / MINUTE), "minute");
  return `${Math.max(0, Math.ceil(span / SECOND))} s`;
}
