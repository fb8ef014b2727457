import { sortBy } from 'es-toolkit';
import { findPhoneNumbersInText, type CountryCode } from 'libphonenumber-js/min';
import { find } from 'linkifyjs';

/** `url` is null for plain text. */
export type BodySpan = { text: string; url: string | null };

type LinkRange = { start: number; end: number; href: string };

const OPENABLE_URL_PATTERN = /^(?:https?|mailto):/i;

/**
 * Splits `body` at web addresses, e-mail addresses and the phone numbers of `countryCode`. A null
 * `countryCode` leaves all numbers as text.
 */
export function splitAtLinks(body: string, countryCode: CountryCode | null): BodySpan[] {
  const ranges = [
    ...findUrlRanges(body),
    ...(countryCode ? findPhoneRanges(body, countryCode) : []),
  ];
  const spans: BodySpan[] = [];
  let offset = 0;
  for (const { start, end, href } of sortBy(ranges, ['start'])) {
    const isInsidePreviousLink = start < offset;
    if (!isInsidePreviousLink) {
      spans.push({ text: body.slice(offset, start), url: null });
      spans.push({ text: body.slice(start, end), url: href });
      offset = end;
    }
  }
  spans.push({ text: body.slice(offset), url: null });
  return spans.filter(({ text }) => text !== '');
}

function findUrlRanges(body: string): LinkRange[] {
  return find(body, { defaultProtocol: 'https' }).filter(({ href }) =>
    OPENABLE_URL_PATTERN.test(href),
  );
}

function findPhoneRanges(body: string, countryCode: CountryCode): LinkRange[] {
  return findPhoneNumbersInText(body, countryCode).map(({ startsAt, endsAt, number }) => ({
    start: startsAt,
    end: endsAt,
    href: number.getURI(),
  }));
}
