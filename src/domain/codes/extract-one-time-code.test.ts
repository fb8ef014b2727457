import { tokenizeText } from '../text/tokenize-text';
import { extractOneTimeCode } from './extract-one-time-code';

const extractCode = (body) => extractOneTimeCode(tokenizeText(body));

test.each([
  '482913 is your login code',
  '482913 is OTP for txn of INR 2500.00 at AMAZON on card XX1234',
  '482913 is your Acme verification number',
  '482913: your Acme security code',
  '482913 - use this OTP to log in',
  'Use 482913 as your Microsoft account security code',
  'Use [482913] as One Time Password',
  'Use 482913 for two-factor authentication',
  'Enter 482913 to continue',
  'Please type in 482913 on the screen',
  'OTP:482913.Valid for 10 min',
  'OTP no. 482913',
  'OTP-482913',
  'OTP482913 for login',
  'Your OTP is482913',
  '482913is your OTP',
  'Your OTP is *482913*',
  'Your One Time Password (OTP) is 482913',
  'Your code is:\n\n482913',
  'Your U.S. Bank code is 482913',
  'Your code is 482913 @acme.com #482913',
  'Your sign-in key is 482913',
  'Your one-time identification number: 482913',
  'Here is the verification code that you asked for. Never share it. 482913',
  'Do not share this code with anyone. We will never call to ask for it. 482913',
  'Verify your number with 482913',
  'Confirm your phone number with 482913',
  'To log in to Acme, use 482913',
  'Acme login: 482913',
  'Someone is signing in. If it is you, the number is 482913',
  '482913 आपका OTP है',
  'आपका सत्यापन कोड 482913 है',
  'आपका ओटीपी ४८२९१३ है',
  'Login karne ke liye 482913 daalein',
  'Tu código de verificación de Acme es 482913',
])('finds the code in %j', (body) => {
  expect(extractCode(body)).toBe('482913');
});

test.each([
  ['482-913', '482913'],
  ['482 913', '482913'],
  ['4829 1375', '48291375'],
  ['48 29 13', '482913'],
  ['4 8 2 9', '4829'],
  ['G-482913', '482913'],
  ['0042', '0042'],
  ['K7R2QD', 'K7R2QD'],
  ['k7m2q9xd', 'k7m2q9xd'],
  ['K7R-2QD', 'K7R-2QD'],
  ['FGHJK', 'FGHJK'],
])('reads %j as %j', (written, expected) => {
  expect(extractCode(`Your verification code is ${written}.`)).toBe(expected);
});

test.each([
  'OTP for Rs. 2500 at ACME Pvt. Ltd. on card ending 1234 is 482913',
  'OTP for order 88123456 is 482913',
  'Your OTP for application 20417788: 482913',
  'Your order number is 771204. Share OTP 482913 at delivery',
  'OTP to pay M. K. Traders Rs 4000 from A/c 5521 at 10:15 a.m. is 482913. Ref 771204',
  'Call 1800 266 4332 if you did not ask for OTP 482913',
  'Ref code AB12CD. Your OTP is 482913',
  'Reply STOP to 72975. Your code is 482913',
  'Cab KA05 2217 is on the way. OTP 482913',
])('skips the other numbers in %j', (body) => {
  expect(extractCode(body)).toBe('482913');
});

test.each([
  'Rs 2500 debited from A/c XX1234. Never share your OTP',
  'Never share your OTP. Your reference is 482913',
  'Never share your OTP or PIN. Report fraud by dialling 1930',
  'The PIN for your card ending 4821 was changed',
  'Your password was changed on 12 March 2026',
  'Use promo code 4821 for 20% off',
  'Use code SAVE20 at checkout',
  'Sign up with code SAVE20 for 20% off',
  'Your flight confirmation code is K7R2QD',
  'We now deliver to PIN code 560034',
  'Payment failed with error code 5003',
  'Use IFSC code HDFC0001234 to register the payee',
  'Did not get the code? Call 800-555-0142',
])('finds no code in %j', (body) => {
  expect(extractCode(body)).toBeNull();
});
