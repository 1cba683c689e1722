// How numbers, dates and clocks are written. The app sets the phone's ways when it starts. The server never does, so
// its texts are the same for everybody.

import { memoize } from 'es-toolkit';

export interface Locale {
  /** Such as `de-AT`. */
  tag: string;
  hour12: boolean;
  decimalMark: '.' | ',';
  thousandsMark: string;
}

/** What a phone reports. Its user may have chosen a clock and marks that differ from those of the language. */
export interface PhoneSettings {
  languageTag: string;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
  uses24hourClock: boolean | null;
}

export const DEFAULT_LOCALE: Locale = { tag: 'en-GB', hour12: false, decimalMark: '.', thousandsMark: ',' };

let locale = DEFAULT_LOCALE;

export function currentLocale(): Locale {
  return locale;
}

export function setLocale(chosen: Locale): void {
  locale = chosen;
  dateFormat.cache.clear();
}

/** Browsers on Linux may report a tag that `Intl` refuses, such as `en-US@posix`. */
function validTag(tag: string): string {
  try {
    return Intl.getCanonicalLocales(tag)[0];
  } catch {
    return DEFAULT_LOCALE.tag;
  }
}

export function localeOf(phone: PhoneSettings): Locale {
  const tag = validTag(phone.languageTag);
  const usualClock = new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions();
  const [decimalMark, otherMark] = phone.decimalSeparator === ',' ? ([',', '.'] as const) : (['.', ','] as const);
  return {
    tag,
    hour12: phone.uses24hourClock === null ? usualClock.hour12 === true : !phone.uses24hourClock,
    decimalMark,
    thousandsMark: phone.digitGroupingSeparator?.match(/[\s'’]/)?.[0] ?? otherMark,
  };
}

// Numbers only change their marks: on Hermes each `Intl.NumberFormat` call goes to native code, and lists make many.

/** 12345.678 reads 12345,678 in Germany. */
export function withDecimalMark(amount: string | number): string {
  return String(amount).replace('.', locale.decimalMark);
}

const ONE_GROUP = /^[-−+]?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED = /^[-+]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

/**
 * The two numbers that a text could mean. With the mark that is not the phone's decimal one, "1,234" may be grouped, or
 * typed by someone whose habit differs from their phone's.
 */
export function rivalReadings(typed: string): [whole: string, decimal: string] | undefined {
  const text = typed.trim();
  const mark = ONE_GROUP.exec(text)?.[1];
  if (!mark || mark === locale.decimalMark) return undefined;
  return [text.replace(mark, ''), text.replace(mark, locale.decimalMark)];
}

/** Takes either decimal mark, since keypads differ. Null when empty; NaN when it is no number, or could be two. */
export function parseTypedNumber(typed: string): number | null {
  const text = typed.trim().replace('−', '-');
  if (!text) return null;
  if (rivalReadings(text)) return NaN;
  const thousandsMark = ONE_GROUP.test(text) ? undefined : GROUPED.exec(text)?.[1];
  return Number((thousandsMark ? text.replaceAll(thousandsMark, '') : text).replace(',', '.'));
}

// Hermes has all of these options. It lacks `formatRange`, and `dateStyle` on older Androids.
const DATE_STYLES = {
  clock: { hour: 'numeric', minute: '2-digit' },
  clockWithSeconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  weekday: { weekday: 'short' },
  day: { day: 'numeric', month: 'short' },
  longDay: { day: 'numeric', month: 'long' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  year: { year: 'numeric' },
} as const;

export type DateStyle = keyof typeof DATE_STYLES;

const dateFormat = memoize((style: DateStyle) => {
  const parts = DATE_STYLES[style];
  const clock = locale.hour12 ? ({ hourCycle: 'h12' } as const) : ({ hourCycle: 'h23', hour: '2-digit' } as const);
  return new Intl.DateTimeFormat(locale.tag, {
    ...parts,
    ...('hour' in parts && clock),
    timeZone: 'UTC',
    // Graphs and seasons count Gregorian months, and values have Latin digits.
    calendar: 'gregory',
    numberingSystem: 'latn',
  });
});

/** `wallClock` is a local date and time, counted as if in UTC. */
export function formatWallClock(wallClock: number, style: DateStyle): string {
  return dateFormat(style).format(wallClock);
}
