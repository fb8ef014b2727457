import * as fc from 'fast-check';

import { tokenizeText } from '../text/tokenize-text';
import { parseTransaction } from './parse-transaction';
import { LEXICON } from './terms/lexicon';
import { splitPhrases } from './terms/phrase-trie';

function parseBody(body, defaultCurrency = 'INR') {
  return parseTransaction(tokenizeText(body), defaultCurrency);
}

// prettier-ignore
test.each([
  ['a UPI payment', 'Sent Rs.250.00\nFrom HDFC Bank A/C *4410\nTo Asha Stores\nRef 512398761204'],
  ['a credit card purchase', 'Your Credit Card ending 4419 was used for Rs.250 at CROMA.'],
  ['a purchase without a verb', 'Txn Rs.250 On Card 2283 At CROMA'],
  ['a terse Dr entry', 'SB 0781 Dr 250.00 Dt 19/03/26 Bal 2,900.00 Cr'],
  ['a transfer to another person', 'IMPS INR 250 sent from A/c XX4410 To A/c xx7788'],
  ['a cash withdrawal', 'Rs.250 withdrawn at ATM from A/c X9017.'],
  ['a fee that is added to an account', 'A late fee of $250 was added to your account 1187.'],
  ['the fee for a failed payment', 'Rs.250 debited from A/c X44 as charges for a bounced cheque.'],
  ['an executed autopay', 'AutoPay of Rs.250 for Netflix is processed on Card 5887.'],
  ['a due amount that was paid', 'Your bill of Rs.250 due on 18-Jun was paid from A/c XX4410.'],
  ['a wallet payment', 'Paid Rs.250 to Juice Corner using Paytm Wallet.'],
  ['a payment to a peer', 'Venmo: You paid Annika Rowe $250.00'],
  ['an amount after the balance', 'Bal in A/c X52 is Rs.9,000 after a debit of Rs.250.'],
  ['an amount after an unlabelled balance', 'You have $14 left after a $250 purchase at REI.'],
  ['an amount after the alert threshold', 'Transaction exceeding $25: $250 at KROGER, card 3390.'],
  ['an amount after a preset one', 'Card 3390 purchase was over your set amount of $25. $250 at REI.'],
  ['a payee that is credited', 'Acct XX218 debited for Rs 250.00; ZEPTO credited.'],
  ['styled letters', 'Rs.250 𝗌𝗉𝖾\u200b𝗇𝗍 on Card 4419 at CROMA'],
  ['Hindi', 'आपके खाते XX1095 से रु. 250.00 डेबिट किए गए।'],
  ['the billed amount of a foreign purchase', 'EUR 3.00 (INR 250.00) spent at CAFE on Card 2283.'],
  ['a keyword inside a name', 'Rs.250 paid from A/c X5518 to CREDIT CORNER.'],
  ['a warning after the alert', 'Debit of Rs.250 in A/c X47. Report suspicious activity on 1930.'],
  ['an offer after the alert', 'Rs.250 spent at CROMA on Card 4419. Get Rs.50 off next time.'],
  ['a verb in the next sentence', 'NEFT of Rs 250 initiated from A/c XX218. Amount debited.'],
  ['an unknown verb in an entry', 'Rs.250 appropriated from A/c XX44 on 12-03-26. Bal Rs.5,584'],
  ['a sign without a currency mark', 'Ckg 4410 -250.00 KROGER Avail 3,095.88'],
  ['a minus sign', 'Checking 4410: -$250.00 KROGER 03/12'],
  ['the fee in an overdraft notice', 'We paid a $84 item on acct 33 and charged a $250 overdraft fee.'],
  ['words without spaces', 'Your a/c XX6310 isdebited forRs.250.00on12-03-26'],
  ['a payment made with a card', 'We processed your payment of $250 using your Visa ending in 7712.'],
  ['a bill paid on a card', 'Phone bill of Rs.250 paid on Credit Card 9031.'],
  ['the total of a fee and its tax', 'Fee of Rs 212 plus GST, total Rs 250, debited from A/c XX715.'],
  ['a keyword in a remark', 'Dr INR 250 A/c X7013 UPI/DR/607012345678/ASHA/Collect request Bal INR 9'],
  ['an advertisement on the last line', 'Rs.250 debited from A/c XX4410\nBook an FD today.'],
  ['a noun that no rule knows', 'Debit Card Usage: $250.00, SUNOCO 0441, card 3390'],
  ['an amount after the label of a threshold', 'Card purchase over your $25 alert limit: $250 at CVS'],
  ['an amount after an "or more" threshold', 'Alert for purchases of $25 or more. You spent $250 at REI.'],
  ['an amount after an alert setting', 'Your $1.00 alert was triggered by a $250 purchase at REI.'],
  ['an amount after a comparison sign', 'Debit >= $1.00 on acct 6603: $250 at REI'],
  ['an amount after the time of a balance', 'As of 3:18 PM, a $250 purchase at REI was made on card 2081.'],
  ['an amount after the digits of a card', 'Card used: 3381. Purchase of $250 at REI'],
  ['Tamil', 'உங்கள் கணக்கு XX3362 இல் இருந்து ரூ.250 எடுக்கப்பட்டது. இருப்பு ரூ.2,137'],
  ['an unmarked amount before its fee', 'Withdrawal of 250.00 from acct 4821. ATM fee $3.00'],
  ['an authorization code', 'Thank you for using Card 0044 for Rs 250 at LEELA Authorization code:- 044120'],
  ['a cheque', 'A check for $250.00 payable to NIMBUS was drawn from account x4472.'],
  ['Spanish', 'Compra aprobada por $250.00 en LA PLACITA con su tarjeta 7731.'],
  ['Marathi abbreviations', 'आपल्या खाते क्र. XX7714 मधून रु. 250.00 दि. 03-01-2027 रोजी नावे झाले.'],
])('reads a debit from %s', (_kind, body) => {
  expect(parseBody(body)).toMatchObject({ type: 'debit', amountMinor: 25_000 });
});

// prettier-ignore
test.each([
  ['a UPI payment', 'Received Rs.250.00 in your AC X7741 from kiran99@ibl.'],
  ['a salary', 'Direct deposit of $250.00 from ACME posted to checking 2002.'],
  ["the user's employer", 'Rs.250 credited to your A/c XX4410 from your employer.'],
  ['a payment from a peer', 'Will Turner paid you $250.00'],
  ['a transfer to the user', 'Rina transferred Rs.250 to your A/c X7741 via UPI.'],
  ['a payer that is debited', 'A/c XX19 debited and your A/c XX3825 credited for INR 250.'],
  ['a refund', 'For your purchase of Rs 900 at SWIGGY, Rs 250 has been refunded to Card XX7004.'],
  ['the reversal of a failed debit', 'Rs.250 debited for a failed txn is reversed to A/C X8340.'],
  ['a reversal with a negated reason', 'Rs.250 refunded to A/c X8340 as the order was not processed.'],
  ['a memo that contains a keyword', 'Jo sent you $250 for the failed bet'],
  ['interest that was earned and added', 'You earned $250 in interest, and it was added to your Savings.'],
  ['an accepted deposit', 'Your mobile deposit of $250.00 was accepted. Account 6620.'],
  ['a terse Cr entry without decimals', 'A/c XX4412 Cr with 250 on 12/03/26. Bal 7500'],
  ['a payer whose name contains "Card"', 'Card Factory has sent Rs.250 to your a/c 4158 by UPI.'],
  ['a payer that is debited', 'Rs.250 debited from VPA mohan.t@ibl has been credited to your A/c XX2043'],
  ['a payer as the subject', 'ASHA RANI sent Rs.250 to a/c xx6381 by UPI.'],
])('reads a credit from %s', (_kind, body) => {
  expect(parseBody(body)).toMatchObject({ type: 'credit', amountMinor: 25_000 });
});

// prettier-ignore
test.each([
  ['the card side of a card bill', 'Payment of Rs 250 received towards your Credit Card XX7004.'],
  ['the bank side of a card bill', '$250.00 was paid from checking 4471 to your credit card 9082.'],
  ['a card bill collector', 'Rs.250 debited from A/c X4410 to CRED Club.'],
  ['two own accounts', 'Rs.250 debited from your A/c XX4410 and credited to your A/c XX8890.'],
  ['a wallet top-up', 'Rs.250 added to your Paytm Wallet from your bank a/c XX6172.'],
  ["a card issuer's narration", 'ACH withdrawal $250.00 DISCOVER CARD E-PAYMENT posted to x3318.'],
])('reads a transfer from %s', (_kind, body) => {
  expect(parseBody(body)).toMatchObject({ type: 'transfer', amountMinor: 25_000 });
});

// prettier-ignore
test.each([
  ['an unsupported currency', 'AED 215.00 spent at SOUK on Card XX2071. Avl Lmt: INR 1,37,402.'],
  ['a beneficiary confirmation', 'NEFT of Rs 250 has been credited to the beneficiary account.'],
  ["a biller's receipt", 'We have received a payment of Rs. 250 for your Airtel number.'],
  ['a declined payment', 'Txn of Rs.250 on Card 4419 at PAYTM was declined.'],
  ['a failure in the next sentence', 'Rs.250 at CROMA on Card 4419. Transaction declined.'],
  ['a negated debit', 'AC X5518 was not debited for Rs.250 at FITNEST.'],
  ['a one-time code', 'OTP is 482910 for txn of INR 250 at AMAZON on card ending 2283.'],
  ['a payment request', 'Kim Lee sent you a request for $250.'],
  ['an unfinished checkout', 'Kindly complete the payment of Rs.250.50 to NIMBUS, order 8812.'],
  ['a due reminder', 'A minimum payment of $250 on card ending in 1187 is due 04/02.'],
  ['a future debit', 'Your A/c XX218 will soon be debited with Rs 250 towards GROWW.'],
  ['a mandate', 'UPI-Mandate for Rs.250 is successfully created towards Spotify from A/c X9017.'],
  ['a balance', 'Available Bal in A/c XX4410 as on 14-MAR-26 is INR 250.00.'],
  ['a spending summary', "You've spent $250 so far this cycle on card 3318."],
  ['an offer', 'Get Rs.250 credited to your A/c with a pre-approved loan.'],
  ['a fraud check', 'Did you use card ending 7745 for $250 at WALMART? Reply YES or NO.'],
  ['an order update', 'Your order 88214 worth Rs.250 is out for delivery.'],
  ['an unknown predicate', 'Your mandate towards Netflix for Rs 250 on Acct XX566 is successfully resumed.'],
  ['an imperative', 'Spend INR 250 on your Card XX0818 at Amazon by 31-03.'],
  ['a rhetorical question', 'Purchased a phone for INR 250 on Card X3310? Split it on the app.'],
  ['a complaint', 'Your complaint regarding Rs.250 debited from A/c XX2209 is registered.'],
  ['a recurring arrangement', 'Rs.250 is debited every year from A/c XX4417.'],
  ['the delivery of a bill', 'Your bill of Rs.250 for account 4412 has been sent to your email.'],
  ['reward points', '1,000 points worth Rs.250 have been credited to your Card ending 5667.'],
  ['a mini statement', 'A/c XX63: 12/03 Dr 150.00, 11/03 Cr 750.00, 10/03 Dr 2000.00'],
  ['airtime', 'Rs 10 deducted from your main balance. Bal Rs 12.40'],
  ['credit that expires', '$3.00 added to your card ending 4410! Expires 3/28.'],
  ['a payment above the limit', 'Txn of Rs.250 at CROMA on Card 5520 exceeds your available limit.'],
  ['a refund in transit', 'Refund of Rs.250 is transferred and will be credited to your account.'],
  ['a cheque in clearing', 'Cheque of Rs.250 deposited in A/c XX1182 is under clearing.'],
  ['safety advice', 'Got an SMS saying Rs.250 credited from a mobile number? Check your balance.'],
  ["a biller's receipt that names the paying card", 'We received your payment of $85.20 from your credit card ending in 1111.'],
  ['an empty message', ''],
])('returns null for %s', (_kind, body) => {
  expect(parseBody(body)).toBeNull();
});

test.each([
  ['Rs 1,02,00,000.50', 1_020_000_050, 'INR'],
  ['INR 2, 50,000.00', 25_000_000, 'INR'],
  ['Rs:615.5', 61_550, 'INR'],
  ['Rs.****2500.00', 250_000, 'INR'],
  ['Rs 1.5 lakh', 15_000_000, 'INR'],
  ['1200/-', 120_000, 'INR'],
  ['480.00 INR', 48_000, 'INR'],
  ['$.99', 99, 'USD'],
  ['US$2,005', 200_500, 'USD'],
  ['USD 19.99', 1999, 'USD'],
])('reads the amount %s', (amount, amountMinor, currency) => {
  expect(parseBody(`${amount} debited from A/c XX4410`)).toMatchObject({ amountMinor, currency });
});

test('uses defaultCurrency for an amount without a currency mark', () => {
  expect(parseBody('Debit of 23.90 at BAGELS on card 2954', 'USD').currency).toBe('USD');
});

test('prefers rupees to defaultCurrency when the message names an Indian payment rail', () => {
  expect(parseBody('Dear UPI user A/C X6310 debited by 150.0', 'USD').currency).toBe('INR');
});

// prettier-ignore
test.each([
  ['ASHA', 'INR 60 debited from A/c XX81 UPI/P2M/605312345678/ASHA/Pay to BharatPe Merchant'],
  ['HDFC LIFE', 'A/c X6632 debited INR 1433.00 on 15/12/26 ACH-DR/HDFC LIFE/22910473.'],
  ['Verified Merchant', 'Rs.99 paid from A/c X5521 to Verified Merchant on 12-03-26.'],
  ['MYNTRA', 'MYNTRA refund of Rs 99 credited to Card XX3006.'],
  ['Kim Tran', 'Kim Tran sent you $40.00 with Zelle.'],
  ['FreshMart', 'Your A/c debited INR 1,250.00 at FreshMart'],
  ['asha.k-1@okaxis', 'Rs 72 debited from a/c **4410 to VPA asha.k-1@okaxis.Ref 309312345678'],
  ['pay98765@paytm', 'Sent Rs.99 from AC X5521 to pay98765@paytm on 12-03-26.'],
  ['RAM AND SONS', 'Acct XX566 debited for Rs 90.00 on 12-Mar-26; RAM AND SONS credited.'],
  ['NIMBUS PHARMA', 'INR 99 debited\nA/c XX39\nUPI/P2M/607042918835/NIMBUS PHARMA\nNot you?'],
  ['M/S K.P. OPTICALS', 'INR 99 billed at M/S K.P. OPTICALS on 25-03-2026 on Card 9036.'],
  ['IN-N-OUT BURGER', 'You made a purchase of $9 at IN-N-OUT BURGER with your Card 6100.'],
  ['Jolene Park', 'Cash App: Jolene Park ($jolenep22) sent you $30 for gas.'],
  ['AVENUE SUPE', 'Spent\nCard no. XX7441\nINR 562\n01-03-26 12:04:18\nAVENUE SUPE\nAvl Lmt INR 51'],
  ['Lemonade Insurance', 'SoFi: Lemonade Insurance debited $14.58 from your checking 2219.'],
  ['$jolene', 'Cash App: You sent $12 to $jolene for pizza.'],
  ['NIMBUS SOFTWARE', 'Ac X3390 Cr INR 900.00 05JAN27 NEFT:NIMBUS SOFTWARE:invoice 4. Bal INR 1,200'],
  ['AIR INDIA', 'Spent INR 900\nCard no. XX3062\nAIR INDIA\nAvl Limit: INR 51\nConvert at bank.in/e2'],
  ['Zepto', 'Spent INR 174\nCard no. XX6652\n22-02-26 19:04:11 IST\nZepto\nAvl Limit: INR 66504.21'],
  ['NIMBUS TIRE', 'NIMBUS TIRE charged $30.01 to your card ending in 8863.'],
  ['NIMBUS MART #0218', 'Card 5512 purchase. $230.00. NIMBUS MART #0218. 01/06/27'],
  ['Nimbus Fiber', 'Rs.599 debited from A/c XX4410 for Nimbus Fiber on 06 Aug.'],
  ['nimbus india pvt', 'Your creditcard xxxxx4433 used at nimbus india pvt for INR 1850.00 on 15-04-26.'],
  ['K.P. OPTICALS', 'Rs.900 spent at K.P. OPTICALS on Card 4419.'],
  ['ASHA RANI', 'Rs 550 debited from A/c X9911. Info: NEFT/AXMB2411/ASHA RANI. Bal Rs 90'],
  ['D MART', 'INR 450.00 spent using ICICI Bank Card XX7733 on 04-Jan-27 on D MART. Avl Limit: INR 9,000.'],
  ["KOHL'S #0457", "Debit card purchase on x8126: KOHL'S #0457, $31.79, 1/7/27."],
  ['H AND M', 'Card XX4821 was used for INR 450.00 at H AND M. Call 1800 for help.'],
  ['U-HAUL', 'BofA: Credit card charge $45.10, credit card - 4821, U-HAUL, 01/04/27.'],
  ['The Nimbus Store', 'INR 450.00 spent using Card XX7733 on 04-Jan-27 on The Nimbus Store. Avl Limit: INR 9.'],
  ['SURESH M', 'Rs.900 credited to A/c XX4410 from SURESH M. Earn 7% interest on savings.'],
  [null, 'Rs.500 debited from Canara Bank A/c XX620 on 19/03/2026 -Canara Bank'],
])('reads the merchant %s', (merchant, body) => {
  expect(parseBody(body).merchant).toBe(merchant);
});

test("separates the user's account from the account on the other side", () => {
  const transaction = parseBody('Your a/c XX7058 is credited with Rs.22, debited from a/c XX1936');

  expect(transaction).toMatchObject({ accountSuffix: '7058', counterpartySuffix: '1936' });
});

test.each([
  ['bankAccount', 'Rs.9 debited from A/c XX4410'],
  ['card', 'Rs.9 spent on Visa Debit Card 0947 at CROMA'],
  ['wallet', 'Rs.9 debited from your MobiKwik wallet'],
])('reads the account kind %s', (accountKind, body) => {
  expect(parseBody(body).accountKind).toBe(accountKind);
});

test.each([
  ['Avl Bal:9020.55', 902_055],
  ['Available balance: -$52.17', -5217],
  ['Bal $52.17 Dr', -5217],
  ['Your account is overdrawn: $52.17', -5217],
  ['Avl Limit: $5,000.00', null],
])('reads the balance from "%s"', (balance, balanceMinor) => {
  expect(parseBody(`$9 debited from account 4410. ${balance}`).balanceMinor).toBe(balanceMinor);
});

test.each([
  ['(UPI Ref No 608519930274)', '608519930274'],
  ['UPI/P2M/608519930274/NIMBUS', '608519930274'],
  ['UTR hdfcn26078114520', 'HDFCN26078114520'],
  ['SMS BLOCK to 919000000417', null],
])('reads the reference from "%s"', (reference, referenceNumber) => {
  expect(parseBody(`Rs.9 debited from A/c X44 ${reference}`).referenceNumber).toBe(referenceNumber);
});

test.each([
  ['refund', 'Refund of Rs 9 from Myntra credited to Card XX7004'],
  ['income', 'Salary of Rs 9 credited to A/c XX4410'],
  ['cashWithdrawal', 'ATM WDL of INR 500 on account XXX284'],
  ['fee', 'SMS alert charges of Rs.17.70 recovered from A/c 1095'],
  ['fee', 'Rs.23.60 debited from A/c X2280 as ATM txn charges'],
  ['cashWithdrawal', 'You withdrew $80.00 at a no-fee ATM with your debit card ending 4471.'],
  ['fee', 'Rs.20.00 debited from A/c XX4821 on 04-01-27 towards ATM WDL charges'],
  ['cashWithdrawal', 'ATM withdrawal of $103.00 (includes $3.00 fee) from account 4821'],
  ['cardBillPayment', 'Your payment of $150.00 has posted to your card 4406'],
])('reads the purpose %s', (purpose, body) => {
  expect(parseBody(body).purpose).toBe(purpose);
});

test('reads an alert at the start of a 10,000-character body', () => {
  const body = `Rs.250 debited from A/c XX4410. ${'to a@a '.repeat(1430)}`;

  expect(parseBody(body).amountMinor).toBe(25_000);
});

test('returns null or a positive integer amount for any sequence of keywords', () => {
  const phrase = fc
    .constantFrom(...Object.values(LEXICON))
    .chain((phrases) => fc.constantFrom(...splitPhrases(phrases)));
  const part = fc.oneof(phrase, fc.constantFrom(' ', ' Rs 5 ', '1.2.3', '12', ' debited ', 'ASHA'));

  fc.assert(
    fc.property(fc.array(part, { maxLength: 40, size: 'max' }), (parts) => {
      const amountMinor = parseBody(parts.join(''))?.amountMinor ?? 1;
      return Number.isSafeInteger(amountMinor) && amountMinor > 0;
    }),
    { numRuns: 2000, seed: 1 },
  );
});
