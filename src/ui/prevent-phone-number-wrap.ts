const PHONE_NUMBER_PATTERN = /\+\d[\d ()-]*\d/g;
const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Removes the line break opportunities inside each formatted phone number of `text`. */
export function preventPhoneNumberWrap(text: string): string {
  return text.replace(PHONE_NUMBER_PATTERN, (phoneNumber) =>
    phoneNumber.replaceAll(' ', NO_BREAK_SPACE).replaceAll('-', `-${WORD_JOINER}`),
  );
}
