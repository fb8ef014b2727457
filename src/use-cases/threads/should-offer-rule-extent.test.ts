import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  OFFER_BODY,
  PERSON_ADDRESS,
  receiveSms,
} from '../../../test/messaging-steps';
import { shouldOfferRuleExtent } from './should-offer-rule-extent';

test.each([
  ['a header in the directory', true, BANK_ADDRESS, OFFER_BODY],
  ['an unlisted header that sent an alert', true, 'VM-QZXBNK', DEBIT_BODY],
  ['an unlisted header that sent only offers', false, 'VM-QZXSHP', OFFER_BODY],
  ['a phone number', false, PERSON_ADDRESS, DEBIT_BODY],
])('for %s is %s', async (_description, expected, address, earlierBody) => {
  const phone = await createTestPhone();
  await receiveSms(phone, address, earlierBody);
  const { thread } = await receiveSms(phone, address, OFFER_BODY);

  expect(await shouldOfferRuleExtent(phone, thread)).toBe(expected);
});
