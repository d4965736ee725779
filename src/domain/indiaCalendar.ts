/** A Date, epoch milliseconds, an ISO 8601 timestamp or a `YYYY-MM-DD` date. */
export type DateInput = Date | number | string;

export interface IndiaDateTime {
  year: number;
  /** 0 is January. */
  monthIndex: number;
  day: number;
  /** 0 is Sunday. */
  weekdayIndex: number;
  hour: number;
  minute: number;
}

// Asia/Kolkata has a fixed offset and no daylight saving time.
const INDIA_OFFSET_MS = 5.5 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

export function getIndiaDateTime(instant: DateInput): IndiaDateTime {
  const shifted = shiftToIndiaTime(instant);
  return {
    year: shifted.getUTCFullYear(),
    monthIndex: shifted.getUTCMonth(),
    day: shifted.getUTCDate(),
    weekdayIndex: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** Returns the `YYYY-MM-DD` date in India at `instant`, by default today. */
export function getIndiaDate(instant: DateInput = Date.now()): string {
  return shiftToIndiaTime(instant).toISOString().slice(0, 10);
}

export function getIndiaYear(instant: DateInput = Date.now()): number {
  return getIndiaDateTime(instant).year;
}

/** `date` and the result are `YYYY-MM-DD`; `dayCount` may be negative. */
export function addDays(date: string, dayCount: number): string {
  return getIndiaDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Counts India's midnights from `start` to `end`; negative if `end` is earlier. */
export function countCalendarDays(start: DateInput, end: DateInput): number {
  return (
    (Date.parse(getIndiaDate(end)) - Date.parse(getIndiaDate(start))) / DAY_MS
  );
}

function shiftToIndiaTime(instant: DateInput): Date {
  return new Date(new Date(instant).getTime() + INDIA_OFFSET_MS);
}
