import { ENTRY_VERBS, GENERAL_CODE_NOUNS, ONE_TIME_CODE_NOUNS } from '../codes/code-words';
import { splitWords } from '../text/split-words';
import translations from './topic-translations.json';

/**
 * Words with one meaning for sorting. The model has a weight for each topic and each pair of topics,
 * so what it learns about "suspended" also applies to "frozen". A word has at most one topic.
 * Run `npm run train-classifier` after a change.
 */
const TOPIC_WORDS = {
  account: `account accounts acct acc ac acount accnt card cards banking netbanking wallet profile
    subscription membership sim service services connection electricity`,
  threat: `suspend suspended suspension block blocked blocking lock locked restricted restriction
    restrictions restrict disabled disable deactivated deactivate deactivation terminated termination frozen
    freeze disconnect disconnected disconnection closure compromised revoked inactive banned
    interruption deleted flagged hacked infected breached barred blacklisted shutoff`,
  suspicion: `unusual suspicious unauthorized unauthorised unrecognized unrecognised irregular
    abnormal detected noticed attempt attempts attempted payee recipient beneficiary device`,
  failure: `unable failed failure unsuccessful incomplete incorrect invalid missing missed held hold
    undeliverable undelivered declined problem error damaged`,
  urgency: `urgent urgently immediately immediate asap final promptly avoid prevent otherwise expire
    expires expired expiring deadline required mandatory within`,
  verification: `verify reverify confirm validate update updating reactivate restore unlock unblock
    authenticate recover resolve rectify submit provide fill reschedule rebook regain`,
  entry: [...ENTRY_VERBS, 'sign', 'signin', 'authentication', 'identification'].join(' '),
  identity: `kyc ekyc pan pancard aadhaar aadhar adhar ssn identity credentials cvv details
    information documents document billing`,
  navigation: 'click clicking clik tap visit link login logon follow download install',
  callback: `call contact dial helpline whatsapp telegram officer`,
  prize: `win won winner winners winning prize prizes lottery jackpot lucky congratulations congrats
    congratulation awarded award selected chosen draw giveaway unclaimed
    raffle sweepstakes`,
  claim: 'claim claims',
  loyalty: 'reward rewards gift redeem points',
  job: `job jobs hiring recruiter recruiting recruitment vacancy position remote earn earning
    earnings income commission tasks resume hr wfh`,
  investment: `invest investment investing investors trading trader stocks crypto cryptocurrency
    bitcoin btc usdt eth forex profit profits returns guaranteed`,
  adult: `sex sexy horny naughty nude nudes dating singles lonely hookup admirer affair flirt escort
    gigolo playboy webcam viagra cialis saucy busty kinky dirty fantasies porn housewives
    wives flirting adult naked`,
  gambling: 'casino bet bets betting spins slots rummy poker lotto wager',
  secrecy: 'discreet secret secrets confidential private favor favour bail insider loophole',
  loan: 'loan loans lender cibil preapproved sanctioned debt forgiveness',
  refund: `refund refunds rebate reimbursement compensation grant stimulus owed entitled
    inheritance overpaid overcharged payout`,
  penalty: `penalty penalties fines legal arrest warrant court lawsuit prosecution violation police
    customs citation enforcement cbi`,
  payment: 'pay settle fee fees unpaid owe toll tolls',
  advanceFee: 'refundable upfront advance release enrollment',
  bill: 'bill bills due overdue outstanding statement invoice premium emi autopay',
  movement: `debited credited spent withdrawn withdrawal deposited deducted transferred txn trxn
    transaction transactions purchase charged reversed refunded paid received payment disbursed posted`,
  ledger:
    'avl avbl avlbl bal balance ref refno utr rrn upi imps neft rtgs vpa ending atm pos ach nach',
  currency: 'rs inr ₹ $ usd £ gbp € eur euro euros rupees dollars pounds lakh lakhs lac crore',
  delivery: `parcel package packages shipment delivery deliver delivered redelivery courier shipped
    shipping dispatched order tracking awb warehouse depot postal`,
  booking: 'appointment appt booking booked reservation pnr flight boarding ticket tickets',
  code: [...ONE_TIME_CODE_NOUNS, ...GENERAL_CODE_NOUNS].join(' '),
  offer: `sale off offer offers discount discounts coupon deal deals promo cashback save savings
    free flat upto exclusive shop bonus voucher bogo clearance`,
  optOut: 'stop unsubscribe optout opt unsub tnc',
  family: 'mum mom mummy mommy mam mama dad daddy papa grandma grandpa',
  phone: 'phone number mobile',
  salutation: 'dear customer user valued member cardholder consumer',
  fortune: 'million millions milion billion widow charity donating barrister diplomat kin',
  untraceablePayment: 'moneypak moneygram giftcard giftcards itunes kiosk',
  premiumRate: 'ppm landline pobox freemsg ringtone ringtones tones polyphonic sae tscs',
  warning: 'beware never fraudsters scammers fake caution vigilant',
  completion: 'successfully successful confirmed completed resolved ignore',
  webmail: 'gmail hotmail yahoo outlook aol',
  officialChannel: 'app branch portal website settings counter desk store centre center',
  schedule: `pm mon tue tues wed thu thur thurs fri sat monday tuesday wednesday thursday friday
    saturday sunday`,
  personalData: 'name address dob birth age occupation routing iban ifsc',
  handover: 'send forward share disclose tell give',
  reply: 'reply respond replying txt',
  money: 'money cash transfer deposit wire funds zelle venmo cashapp',
  mistake: 'wrong mistake mistakenly accidentally apologies',
  mishap: 'broke broken smashed lost stolen dropped accident hospital jail stranded emergency',
  novelty: 'new temporary',
  authority: 'tax taxes irs hmrc gov govt government ministry federal dmv medicare department',
  bank: 'bank',
  security: 'security secure fraud fraudulent',
  thanks: 'thank thanks',
  maskedDigits: 'xx xxx xxxx xxxxx xxxxxx xxxxxxx xxxxxxxx',
  decimalNumber: '<decimal>',
  link: '<link>',
  trustedLink: '<trusted-link>',
  phoneNumber: '<phone> <us-toll-free>',
  helplineNumber: '<toll-free>',
};

export type Topic = keyof typeof TOPIC_WORDS;

export const TOPICS = Object.keys(TOPIC_WORDS) as Topic[];

export function listTopicWords(topic: Topic): string[] {
  return splitWords(TOPIC_WORDS[topic]);
}

/** Returns the model-translated words for `topic`. Each also stands for the words with its stem. */
export function listTranslatedTopicWords(topic: Topic): string[] {
  return Object.values<Partial<Record<Topic, string>>>(translations).flatMap(
    (wordsByTopic) => wordsByTopic[topic]?.split(' ') ?? [],
  );
}
