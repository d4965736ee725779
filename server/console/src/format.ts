const LOCALE = 'en-IN';
const TIME_ZONE = 'Asia/Kolkata';

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE);
}

export function formatRupees(amount: number): string {
  return `₹${formatNumber(amount)}`;
}

/** Takes a timestamp or a `YYYY-MM-DD` date. */
export function formatDate(isoText: string): string {
  return new Date(isoText).toLocaleDateString(LOCALE, {
    dateStyle: 'medium',
    timeZone: TIME_ZONE,
  });
}

export function formatDateTime(isoText: string): string {
  return new Date(isoText).toLocaleString(LOCALE, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: TIME_ZONE,
  });
}

/** Groups an Indian E.164 number as `+91 98765 43210`. Other text is unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Turns an identifier such as `exShowroomPrice` into `Ex showroom price`. */
export function formatIdentifier(identifier: string): string {
  const words = identifier
    .replace(/([A-Z])/g, ' $1')
    .replaceAll('-', ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
