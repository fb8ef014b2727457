import { capitalize } from 'es-toolkit';

const PROCESSOR_PREFIX_PATTERN =
  /^(?:(?:sq|tst|tm|sp|dd|ic|py|pp|paypal|pyu|payu|raz|rzp|razorpay|cas|cca|ptm|paytm|ind|wl|fs|clv|toast|vin|vps|ecom|pos) ?\*|(?:upi|pos|ecom|vpa)[-_/ ](?:\d+[-_/ ])?|m\/s\.? |www[. ])\s*/i;
const UPI_PROVIDER_PATTERN =
  /^pay(?=[b-df-hj-np-z][a-z]{4})|[.-](?:rzp|razorpay|payu|cf|cashfree|paytm|ebz|bd|billdesk)\b.*/i;
/** A QR code's or a phone number's address, which does not contain its owner's name. */
const ANONYMOUS_ADDRESS_PATTERN =
  /^(?:[a-z]{0,2}\d|paytm(?:qr|[.-])|bharatpe|gpay-|vyapar\.|mab\.|pinelabs\.)/i;
const STORE_NUMBER_PATTERN = /\s*#\s*\d.*|\s+[a-z]?-?\d{3,}(?:\s.*)?$|\s*\*\s*\S*\d.*/i;
const LEGAL_FORM_PATTERN = /[ ,]+(?:pvt|private|ltd|limited|llp|llc|inc|corp)\b.*/i;
const EDGE_PUNCTUATION_PATTERN = /^[\s.,:;*_-]+|[\s,:;*_-]+$/g;
const WORD_PATTERN = /[\p{L}\p{M}]+(?:['’]s\b)?/giu;
/** Two to four letters without a vowel, such as "KFC". */
const INITIALISM_PATTERN = /^(?!mrs?$|ms$|dr$|st$|smt$)[b-df-hj-np-tv-xz]{2,4}$/i;
const LOWER_CASE_WORDS = new Set(['and', 'of', 'com', 'org']);

/** Removes what payment systems add to a name: processors, store numbers and legal forms. */
export function cleanMerchantName(rawMerchant: string): string {
  const name = rawMerchant
    .replace(PROCESSOR_PREFIX_PATTERN, '')
    .replace(STORE_NUMBER_PATTERN, '')
    .replace(LEGAL_FORM_PATTERN, '')
    .replace(EDGE_PUNCTUATION_PATTERN, '')
    .replace(/[\s*_]+/g, ' ');
  return normalizeCase(name === '' ? rawMerchant : name);
}

/** Returns the words in the user name of a UPI address, or null when it has none. */
export function getUpiOwnerName(upiAddress: string): string | null {
  if (ANONYMOUS_ADDRESS_PATTERN.test(upiAddress)) {
    return null;
  }
  const userName = upiAddress.slice(0, upiAddress.indexOf('@')).replace(UPI_PROVIDER_PATTERN, '');
  // Payment apps add "-1" for a second account. Other digits tell two people of one name apart.
  return normalizeCase(
    userName
      .replace(/-\d$/, '')
      .replace(/[._-]+/g, ' ')
      .trim(),
  );
}

/** A name in mixed case is already as its owner writes it. */
function normalizeCase(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) {
    return name;
  }
  return name.toLowerCase().replace(WORD_PATTERN, (word, offset: number) => {
    if (INITIALISM_PATTERN.test(word)) {
      return word.toUpperCase();
    }
    return offset > 0 && LOWER_CASE_WORDS.has(word) ? word : capitalize(word);
  });
}
