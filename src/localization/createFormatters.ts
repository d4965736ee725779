import type {TFunction} from 'i18next';
import {formatIndianNumber} from '../domain/formatIndianNumber';
import {formatRupees} from '../domain/formatRupees';
import {
  formatShortRupeeRange,
  formatShortRupees,
} from '../domain/formatShortRupees';
import {
  countCalendarDays,
  getIndiaDateTime,
  type DateInput,
} from '../domain/indiaCalendar';

/** Dates and times are in India's time zone. */
export interface Formatters {
  /** ₹12,34,567 */
  formatRupees(amount: number): string;
  /** ₹12.35 Lakh */
  formatShortRupees(amount: number): string;
  /** ₹10.73 – 20.20 Lakh */
  formatRupeeRange(minimum: number, maximum: number): string;
  /** Just now, 2 hours ago, Yesterday, 3 days ago, 10 Jan 2027 */
  formatRelativeTime(instant: DateInput): string;
  /** Today, Yesterday, 3 days ago, 10 Jan 2027 */
  formatRelativeDay(instant: DateInput): string;
  /** Sat, 16 Jan */
  formatWeekdayDate(date: DateInput): string;
  /** 10 Jan 2027 */
  formatDate(date: DateInput): string;
  /** Mar 2027 */
  formatMonthYear(date: DateInput): string;
  /** 10:42 am */
  formatClockTime(instant: DateInput): string;
  /** 42,000 km, or 2.4 km below ten */
  formatKilometres(kilometres: number): string;
  /** 320 KB, 1.4 MB, 14 MB */
  formatFileSize(byteCount: number): string;
}

const MAX_RELATIVE_DAY_COUNT = 30;
const MINUTE_MS = 60 * 1000;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function createFormatters(t: TFunction): Formatters {
  const unitNames = {lakh: t('format.lakh'), crore: t('format.crore')};
  return {
    formatRupees,
    formatShortRupees: amount => formatShortRupees(amount, unitNames),
    formatRupeeRange: (minimum, maximum) =>
      formatShortRupeeRange(minimum, maximum, unitNames),
    formatRelativeTime: instant => formatRelativeTime(t, instant),
    formatRelativeDay: instant => formatRelativeDay(t, instant),
    formatWeekdayDate: date => t('format.weekdayDate', getDateValues(t, date)),
    formatDate: date => t('format.date', getDateValues(t, date)),
    formatMonthYear: date => t('format.monthYear', getDateValues(t, date)),
    formatClockTime: instant => formatClockTime(t, instant),
    formatKilometres: kilometres =>
      t('format.kilometres', {value: formatQuantity(kilometres)}),
    formatFileSize: byteCount => formatFileSize(t, byteCount),
  };
}

function formatRelativeTime(t: TFunction, instant: DateInput): string {
  const elapsedMs = Date.now() - new Date(instant).getTime();
  const minuteCount = Math.floor(elapsedMs / MINUTE_MS);
  if (minuteCount < 1) {
    return t('format.justNow');
  }
  if (minuteCount < 60) {
    return t('format.minutesAgo', {count: minuteCount});
  }
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24
    ? t('format.hoursAgo', {count: hourCount})
    : formatRelativeDay(t, instant);
}

function formatRelativeDay(t: TFunction, instant: DateInput): string {
  const dayCount = countCalendarDays(instant, Date.now());
  if (dayCount <= 0) {
    return t('format.today');
  }
  if (dayCount === 1) {
    return t('format.yesterday');
  }
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? t('format.daysAgo', {dayCount})
    : t('format.date', getDateValues(t, instant));
}

function getDateValues(
  t: TFunction,
  date: DateInput,
): Record<'weekday' | 'day' | 'month' | 'year', string | number> {
  const {year, monthIndex, day, weekdayIndex} = getIndiaDateTime(date);
  return {
    weekday: t('format.weekdayNames').split(',')[weekdayIndex] ?? '',
    day,
    month: t('format.monthNames').split(',')[monthIndex] ?? '',
    year,
  };
}

function formatClockTime(t: TFunction, instant: DateInput): string {
  const {hour, minute} = getIndiaDateTime(instant);
  const time = `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
  return t(hour < 12 ? 'format.timeAm' : 'format.timePm', {time});
}

function formatFileSize(t: TFunction, byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / KILOBYTE);
  return kilobyteCount < 1000
    ? t('format.kilobytes', {value: kilobyteCount})
    : t('format.megabytes', {value: formatQuantity(byteCount / MEGABYTE)});
}

/** Keeps one decimal place below ten and none from ten upwards. */
function formatQuantity(value: number): string {
  return value < 10
    ? String(Math.round(value * 10) / 10)
    : formatIndianNumber(value);
}
