import { parseAddress } from '../addresses/parse-address';
import { analyzeMessage } from './analyze-message';

const US_NUMBER = '+12025550147';
const INDIAN_NUMBER = '+919812345670';
const DEBIT_BODY = 'Your A/c XX4410 is debited INR 1,250.00 at FreshMart. Avl bal INR 8,000.00';
const OFFER_BODY = 'Sale! Rs 500 off on all shoes this weekend. Shop now';
const PARCEL_SCAM_BODY =
  'USPS: Your parcel is on hold. Pay the $1.95 redelivery fee within 12 hours at usps-redeliver.example/pay or it will be returned.';

function analyzeBody(sender, body, overrides = {}) {
  return analyzeMessage({
    sender: parseAddress(sender, 'US'),
    body,
    dateMs: Date.UTC(2026, 2, 10),
    countryCode: sender.startsWith('+91') ? 'IN' : 'US',
    isMovedToTransactions: false,
    ...overrides,
  });
}

describe('category', () => {
  test.each([
    ['transactions', 'VM-HDFCBK', 'Your A/c debited INR 1,250.00 at FreshMart'],
    [
      'transactions',
      'VM-HDFCBK-S',
      'Your home loan application 88120 for Rs 25,00,000 is approved',
    ],
    [
      'transactions',
      '+18335550142',
      'Reminder: your dental appointment is on Tue at 3 PM. Reply C to confirm',
    ],
    [
      'transactions',
      INDIAN_NUMBER,
      'Your appointment with Dr Rao is confirmed for 5 PM. Call 9812345670 to reschedule',
    ],
    ['transactions', INDIAN_NUMBER, 'Your shipment 7741205893 is out for delivery today'],
    ['promotions', 'VM-SHOEZZ', OFFER_BODY],
    [
      'promotions',
      'VM-HDFCBK-P',
      'Get a pre-approved loan of Rs 5,00,000 in minutes. Apply now. T&C',
    ],
    ['spam', US_NUMBER, PARCEL_SCAM_BODY],
    ['spam', US_NUMBER, 'Congratulations! You won a prize in the lottery. Claim now'],
    [
      'spam',
      INDIAN_NUMBER,
      'Congratulations! You won a lottery prize of Rs 25 lakh. Call 9000012345 to claim',
    ],
    [
      'spam',
      'VM-HDFCBK',
      'Your HDFC account is blocked. Update your KYC immediately at http://hdfc-kyc.top/a',
    ],
    [
      'unknown',
      US_NUMBER,
      'Hi Sam, the team loved meeting you and we would like to make you an offer. Free at 3?',
    ],
    ['unknown', US_NUMBER, 'this is the place I meant, looks good? https://trattorialuna.com/menu'],
    [
      'unknown',
      INDIAN_NUMBER,
      'Dear customer, we received your payment of Rs 500. Sharma Medicals',
    ],
    ['unknown', US_NUMBER, 'The landlord is Mr Okafor, 202-555-0183'],
    ['unknown', INDIAN_NUMBER, 'This is the trail I meant: https://example.com/trails/skandagiri'],
    ['unknown', US_NUMBER, 'Urgent!!'],
    ['unknown', US_NUMBER, ''],
  ])('is %s from %s for %j', (expected, sender, body) => {
    expect(analyzeBody(sender, body).category).toBe(expected);
  });

  test.each(['=', '+ ', '-', '@', '*', '<#> ', '%', '🎉 '])(
    'is transactions for an alert that starts with %j',
    (prefix) => {
      const body = `${prefix}Your A/c debited INR 1,250.00 at FreshMart`;

      expect(analyzeBody('VM-HDFCBK', body).category).toBe('transactions');
    },
  );

  test.each(['', 'Unknown', 'Anonymous', 'Private Number'])(
    'is unknown for chat from the withheld sender %j',
    (sender) => {
      expect(analyzeBody(sender, 'Guess who').category).toBe('unknown');
    },
  );

  test('is unknown for chat that repeats an emoticon', () => {
    expect(analyzeBody(US_NUMBER, `Thanks!! ${'(: '.repeat(20)}`).category).toBe('unknown');
  });

  test('is not transactions for an alert without a currency from an Indian mobile', () => {
    const body = 'A/C X4410 debited by 120.00 trf to RAJU STORES Refno 507112345678';

    expect(analyzeBody(INDIAN_NUMBER, body).category).not.toBe('transactions');
  });

  test('is spam for a scam from a withheld sender', () => {
    expect(analyzeBody('', PARCEL_SCAM_BODY).category).toBe('spam');
  });

  test('is transactions when an unlisted business links to its own name', () => {
    const body = 'Corner Cycle: please confirm your delivery address at cornercycle.com/a';

    expect(analyzeBody(US_NUMBER, body).category).toBe('transactions');
  });
});

describe('a message without a link from an ordinary number', () => {
  test.each([
    [
      'a wrong number that carries on',
      "Is this Gary? Oh, wrong number, sorry. You seem kind though. I'm Tessa, 32. Where are you from?",
    ],
    [
      'a relative on a new number who needs money',
      'Mum my phone broke, this is my new number. Can you transfer 600 for a bill today?',
    ],
    [
      'a request for a code',
      'I entered your number by mistake and my verification code went to you, can you send it to me?',
    ],
    [
      'a request for gift cards',
      "This is your director, I'm in a meeting. Buy 4 Apple gift cards and send me the codes",
    ],
    [
      'a request for card details',
      'Corner Bank: your card is frozen. Reply with your card number and PIN to restore it',
    ],
    [
      'an invented order with a number to call',
      'You were charged $849.00 for a laptop. If you did not place this order call 202.555.0183 now',
    ],
    [
      'a change of bank account',
      "It's your landlord, my bank details have changed. Please send the rent to the new account 48213377",
    ],
  ])('is spam for %s', (_name, body) => {
    expect(analyzeBody(US_NUMBER, body).category).toBe('spam');
  });

  test.each([
    'Sorry, wrong number!',
    'Hi Mom, this is my new number. Love, Sarah',
    'Sorry, where do you live again? I have your casserole dish',
    'I sent you a gift card for your birthday, check your email!',
    'Corner Bank: your card is frozen. If this was not you, call the number on the back of your card',
  ])('is not spam for %j', (body) => {
    expect(analyzeBody(US_NUMBER, body).category).not.toBe('spam');
  });
});

describe('transaction', () => {
  test.each([
    'VM-HDFCBK-S',
    'JD-ZZCOOP',
    'HDFCBK',
    'Chase',
    'Some Credit Union',
    '55123',
    '+18005550142',
    US_NUMBER,
  ])('is read from an alert sent by %s', (sender) => {
    expect(analyzeBody(sender, DEBIT_BODY).transaction).toMatchObject({
      type: 'debit',
      amountMinor: 125_000,
    });
  });

  test('is read from an alert that carries an advertisement', () => {
    const body = `${DEBIT_BODY}. Get flat 20% off and exclusive festive offers with our credit card. Apply now! T&C`;

    expect(analyzeBody('JD-ZZCOOP', body).transaction).toMatchObject({ amountMinor: 125_000 });
  });

  test.each([
    ['a person', US_NUMBER, 'I paid $40 at the store, you can get the next one'],
    [
      'an offer',
      'VM-SHOEZZ-P',
      'Rs 200 credited to your wallet! Shop now and get flat 40% off. T&C',
    ],
    [
      'a fake alert from an Indian mobile',
      INDIAN_NUMBER,
      'Rs 25,000.00 credited to a/c XX9082 by VPA ravi@ybl (UPI Ref No 503412345678)',
    ],
    [
      'a terse fake alert from an Indian mobile',
      INDIAN_NUMBER,
      'A/c XX9082 Cr 6000.00 on 04-03-26. Bal 12032.00',
    ],
    ['an alert from a withheld sender', '', DEBIT_BODY],
    [
      'a phishing alert',
      US_NUMBER,
      'Chase: $940.00 was debited from your account 4410. Not you? Cancel at chase-secure.top/a',
    ],
  ])('is null for %s', (_name, sender, body) => {
    expect(analyzeBody(sender, body).transaction).toBeNull();
  });

  test('is read from any sender that the user moved to Transactions', () => {
    const analysis = analyzeBody(INDIAN_NUMBER, DEBIT_BODY, { isMovedToTransactions: true });

    expect(analysis.transaction).toMatchObject({ amountMinor: 125_000 });
  });

  test.each([
    ['VM-ZZCOOP', 'INR'],
    ['55123', 'USD'],
  ])('from %s defaults to %s', (sender, expectedCurrency) => {
    const analysis = analyzeBody(
      sender,
      'A/C X4410 debited by 120.00 trf to RAJU STORES Refno 507112345678',
    );

    expect(analysis.transaction?.currency).toBe(expectedCurrency);
  });
});

describe('oneTimeCode', () => {
  test.each(['VM-ZZCOOP', '55123', US_NUMBER, '+447700900123'])('is read from %s', (sender) => {
    expect(analyzeBody(sender, 'Your verification code is 482913').oneTimeCode).toBe('482913');
  });

  test('is null in a personal message', () => {
    expect(analyzeBody(US_NUMBER, 'hey the code is 4471, just come on up').oneTimeCode).toBeNull();
  });
});

describe('reasons', () => {
  test.each([
    ['urgentPaymentLink', US_NUMBER, PARCEL_SCAM_BODY],
    ['brandLinkMismatch', US_NUMBER, PARCEL_SCAM_BODY],
    ['foreignSender', '+639171234567', PARCEL_SCAM_BODY],
    ['emailSender', 'notice@mailer.example', PARCEL_SCAM_BODY],
    ['disguisedText', US_NUMBER, PARCEL_SCAM_BODY.replace('parcel', 'p\u0430rcel')],
    ['knownSender', 'VM-HDFCBK', DEBIT_BODY],
    ['paymentWording', 'VM-HDFCBK', DEBIT_BODY],
    ['promotionalSender', 'VM-SHOEZZ-P', OFFER_BODY],
    ['personalWording', US_NUMBER, 'see you at six'],
  ])('include %s', (expectedReason, sender, body) => {
    expect(analyzeBody(sender, body).reasons).toContain(expectedReason);
  });

  test('do not read "won\'t" as a prize', () => {
    const body = "Your photos won't be kept. Get more storage now: cloud-keep.top/a";

    expect(analyzeBody(US_NUMBER, body).reasons).toEqual(['unusualLink']);
  });

  test('do not read an insurance claim as a prize', () => {
    const body = 'Your claim needs a signature. Open claim-desk.top/a';

    expect(analyzeBody(US_NUMBER, body).reasons).toEqual(['unusualLink']);
  });

  test('omit evidence against the category', () => {
    const analysis = analyzeBody('VM-HDFCBK', `${DEBIT_BODY}. Details: bit.ly/3xKq9`);

    expect(analysis.reasons).toEqual(['paymentWording', 'knownSender']);
  });
});

describe('a payment alert with a shortened link', () => {
  const body = `${DEBIT_BODY}. Not you? https://bit.ly/3xKp9`;

  test('does not count from an ordinary number', () => {
    expect(analyzeBody(US_NUMBER, body).transaction).toBeNull();
  });

  test.each(['VM-DCCBNK', '55157', '+18885550147'])('counts from %s', (sender) => {
    expect(analyzeBody(sender, body).transaction).toMatchObject({ amountMinor: 125_000 });
  });
});
