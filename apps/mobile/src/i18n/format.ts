import type { Language } from './strings';

const LOCALES: Record<Language, string> = { fr: 'fr-FR', en: 'en-GB' };
const SIZE_UNITS = { fr: { kilo: 'ko', mega: 'Mo' }, en: { kilo: 'kB', mega: 'MB' } };

// Constructing a formatter costs far more than using it, and lists format a value in each row.
const numberFormatters = new Map<string, Intl.NumberFormat>();
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

export function formatNumber(value: number, language: Language, maximumFractionDigits = 1): string {
  const key = `${language}/${maximumFractionDigits}`;
  const formatter = numberFormatters.get(key) ?? new Intl.NumberFormat(LOCALES[language], { maximumFractionDigits });
  numberFormatters.set(key, formatter);
  return formatter.format(value);
}

export function formatSize(bytes: number, language: Language): string {
  const { kilo, mega } = SIZE_UNITS[language];
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000 ? `${kilobytes}\u00A0${kilo}` : `${formatNumber(kilobytes / 1000, language)}\u00A0${mega}`;
}

/** `day` is a calendar date, YYYY-MM-DD: it is read and printed in UTC so that no time zone shifts it. */
export function formatDay(day: string, language: Language, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify([language, options]);
  const formatter =
    dayFormatters.get(key) ?? new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone: 'UTC' });
  dayFormatters.set(key, formatter);
  return formatter.format(new Date(day));
}

/** "7 février 2027": the day of that instant, where the device is. */
export function formatDate(timeMs: number, language: Language): string {
  return new Intl.DateTimeFormat(LOCALES[language], { day: 'numeric', month: 'long', year: 'numeric' }).format(timeMs);
}

/** "45 min · Premium". Facts that do not apply are left out. */
export function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join('\u00A0· ');
}
