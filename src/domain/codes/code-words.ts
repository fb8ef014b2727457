import { splitWords } from '../text/split-words';

function createWordSet(words: string): Set<string | undefined> {
  return new Set(splitWords(words));
}

/** Nouns that name a one-time code and nothing else. */
export const ONE_TIME_CODE_NOUNS = createWordSet(
  'otp otps otac otc evc tac totp 2fa mfa dac ओटीपी ওটিপি ઓટીપી ఓటీపీ ஓடிபி ಒಟಿಪಿ ഒടിപി ਓਟੀਪੀ',
);

/** Nouns that can also name a coupon, a booking or a permanent secret. */
export const GENERAL_CODE_NOUNS =
  createWordSet(`code passcode passcodes pin password pwd token mpin tpin passkey verification
  कोड पासवर्ड पिन কোড குறியீடு கடவுச்சொல் পাসওয়ার্ড પાસવર્ડ संकेतशब्द కోడ్ ಕೋಡ್ കോഡ് કોડ ਕੋਡ código codigo kode codice kod mã код رمز کوڈ
  bestätigungscode sicherheitscode 码 碼 인증번호`);

/** Before a general noun, these name another kind of code. */
export const OTHER_CODE_QUALIFIERS =
  createWordSet(`promo promotion promotional coupon discount offer
  voucher gift referral invite zip postal area country std ifsc ifs swift micr sort branch
  error reason status response booking reservation tracking reference ref client customer dealer
  agent employee merchant product item scheme scrip course qr bar dress ussd short gate door wifi fi`);

export const AUTHENTICATION_WORDS =
  createWordSet(`verify verification verifying passcode password pickup locker signup unlock key access expires authenticate
  authenticator authentication authorization authorisation login log signin sign signing security secret reset
  activation activate register registration temporary share otp minutes mins verificación acceso सत्यापन लॉगिन`);

/** What a code is for, in a message that has no noun next to the code. */
export const PURPOSE_WORDS = createWordSet(
  'verify confirm authenticate authentication login logon signin sign identification otp ओटीपी',
);

/** Can stand between a noun and its code. */
export const CONNECTORS = new Set([
  ...createWordSet(
    `is : - – = . , ( ) [ " ' “ # > number no was es é est ist è adalah là है হল 是 为`,
  ),
  '\n',
]);

export const COPULAS = createWordSet('is are : - = es é est ist lautet adalah है');

export const NOUN_PHRASE_STARTS = createWordSet('your ur the one secret');

export const CLAUSE_ENDS = createWordSet('. , ! to for as');

export const ENTRY_VERBS = createWordSet('use enter type key input ingrese');

/** A number directly after one of these is an amount, a date, a phone number or an identifier. */
export const OTHER_NUMBER_PREFIXES = createWordSet(`rs inr usd $ ₹ £ € * + / @ ending ends card c ac
  acct account order ref id no pnr awb call dial dialling to at on in of for from by x xx`);

export const OTHER_NUMBER_SUFFIXES = createWordSet('% inr usd rupees points hrs mb');

/** A full stop after one of these does not end the sentence. */
export const ABBREVIATIONS = createWordSet('rs inr no ltd pvt inc co amt txn ref acct c mr ms dr');

export const IDENTIFIER_NOUNS = createWordSet(`ref reference id no order booking ticket case request
  complaint policy card account acct ending helpline sms text ext flight train suite unit`);

export const BOOKING_WORDS =
  createWordSet(`flight trip booking booked reservation hotel room stay table
  ticket tickets appointment order payment paid rental $`);

export const ALERT_WORDS = createWordSet(
  'debited credited spent withdrawn changed updated blocked successful successfully beware',
);

export const OFFER_WORDS = createWordSet('% off offer sale presale discount cashback coupon bonus');
