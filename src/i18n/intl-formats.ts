import { i18n } from './i18n';
import { selectLatinDigits } from './languages';

// Constructing an Intl object costs far more than formatting with one.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

export function getNumberFormat(
  options: Intl.NumberFormatOptions,
  locale: string = i18n.language,
): Intl.NumberFormat {
  const key = locale + JSON.stringify(options);
  const format =
    numberFormats.get(key) ?? new Intl.NumberFormat(selectLatinDigits(locale), options);
  numberFormats.set(key, format);
  return format;
}

export function getDateTimeFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  // A format keeps the time zone that it was constructed in, and the phone's can change.
  const key = i18n.language + new Date().getTimezoneOffset() + JSON.stringify(options);
  const format =
    dateTimeFormats.get(key) ?? new Intl.DateTimeFormat(selectLatinDigits(i18n.language), options);
  dateTimeFormats.set(key, format);
  return format;
}
