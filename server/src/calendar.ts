export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Asia/Kolkata has no daylight saving time. */
const INDIA_OFFSET_MS = 5.5 * HOUR_MS;

export function addDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() + dayCount * DAY_MS);
}

/** The `YYYY-MM-DD` date in India at `instant`, whatever the process time zone. */
export function getIndiaDate(instant: Date): string {
  return new Date(instant.getTime() + INDIA_OFFSET_MS)
    .toISOString()
    .slice(0, 10);
}

export function getIndiaYear(instant: Date): number {
  return Number(getIndiaDate(instant).slice(0, 4));
}
