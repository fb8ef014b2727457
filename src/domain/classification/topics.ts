import { ENTRY_VERBS, GENERAL_CODE_NOUNS, ONE_TIME_CODE_NOUNS } from '../codes/code-words';
import { splitWords } from '../text/split-words';

/**
 * Words with one meaning for sorting. The model has a weight for each topic and each pair of topics,
 * so what it learns about "suspended" also applies to "frozen". A word has at most one topic.
 * Run `npm run train-classifier` after a change.
 */
const TOPIC_WORDS = {
  account: `account accounts acct acc ac acount accnt card cards banking netbanking wallet profile
    subscription membership sim service services connection electricity खाता खाते khata cuenta
    tarjeta compte carte konto karte conto carta conta cartão rekening akun kartu карта حسابك`,
  threat: `suspend suspended suspension block blocked blocking lock locked restricted restriction
    restrict disabled disable deactivated deactivate deactivation terminated termination frozen
    freeze disconnect disconnected disconnection closure compromised revoked inactive banned
    interruption deleted flagged hacked infected breached barred blacklisted shutoff बंद ब्लॉक निलंबित
    bloqueada bloqueado bloqueo bloqueio suspendida suspendido suspensa suspendu bloqué bloquée
    gesperrt sperrung bloccato bloccata sospeso geblokkeerd diblokir заблокирована`,
  suspicion: `unusual suspicious unauthorized unauthorised unrecognized unrecognised irregular
    abnormal detected noticed attempt attempts attempted payee recipient beneficiary device`,
  failure: `unable failed failure unsuccessful incomplete incorrect invalid missing missed held hold
    undeliverable undelivered declined problem error damaged retenido retida incompleta impayée gagal`,
  urgency: `urgent urgently immediately immediate asap final promptly avoid prevent otherwise expire
    expires expired expiring deadline required mandatory within turant तुरंत urgente
    inmediato evitar caduca caducan expira expiram imediatamente éviter sofort dringend subito
    evitare segera срочно فورا فوراً`,
  verification: `verify reverify confirm validate update updating reactivate restore unlock unblock
    authenticate recover resolve rectify submit provide fill reschedule rebook regain अपडेट verifique
    confirme actualice atualize regularize régularisez confirmer vérifiez bestätigen aktualisieren
    verifica verifichi conferma bevestig verifikasi`,
  entry: [...ENTRY_VERBS, 'sign', 'signin', 'authentication', 'identification'].join(' '),
  identity: `kyc ekyc pan pancard aadhaar aadhar adhar ssn identity credentials cvv details
    information documents document billing केवाईसी`,
  navigation: 'click clicking clik tap visit link login logon follow download install क्लिक लिंक',
  callback: `call contact dial helpline whatsapp telegram officer sampark संपर्क कॉल llame appelez
    anrufen chiama ligue hubungi hub позвоните اتصل`,
  prize: `win won winner winners winning prize prizes lottery jackpot lucky congratulations congrats
    congratulation awarded award selected chosen draw giveaway unclaimed
    inaam इनाम लॉटरी बधाई raffle sweepstakes jeete premio ganado felicidades gagné
    gewonnen vinto ganhou prêmio hadiah pemenang undian выиграли`,
  claim: 'claim claims',
  loyalty: 'reward rewards gift redeem points',
  job: `job jobs hiring recruiter recruiting recruitment vacancy position remote earn earning
    earnings income commission tasks resume hr wfh naukri नौकरी`,
  investment: `invest investment investing investors trading trader stocks crypto cryptocurrency
    bitcoin btc usdt eth forex profit profits returns guaranteed निवेश`,
  adult: `sex sexy horny naughty nude nudes dating singles lonely hookup admirer affair flirt escort
    gigolo playboy webcam viagra cialis saucy busty kinky dirty fantasies porn housewives
    wives flirting adult naked`,
  gambling: 'casino bet bets betting spins slots rummy poker lotto wager',
  secrecy: 'discreet secret secrets confidential private favor favour bail insider loophole',
  loan: 'loan loans lender cibil preapproved sanctioned debt forgiveness लोन',
  refund: `refund refunds rebate reimbursement compensation grant stimulus owed entitled
    inheritance overpaid overcharged payout रिफंड`,
  penalty: `penalty penalties fines legal arrest warrant court lawsuit prosecution violation police
    customs citation enforcement cbi`,
  payment: 'pay settle fee fees unpaid owe toll tolls भुगतान',
  advanceFee: 'refundable upfront advance release enrollment',
  bill: 'bill bills due overdue outstanding statement invoice premium emi autopay बिल',
  movement: `debited credited spent withdrawn withdrawal deposited deducted transferred txn trxn
    transaction purchase charged reversed refunded paid received payment disbursed posted जमा`,
  ledger:
    'avl avbl avlbl bal balance ref refno utr rrn upi imps neft rtgs vpa ending atm pos ach nach',
  currency: 'rs inr ₹ $ usd £ gbp € eur rupees dollars pounds lakh lakhs lac crore रु रुपये',
  delivery: `parcel package packages shipment delivery deliver delivered redelivery courier shipped
    shipping dispatched order tracking awb warehouse depot postal पार्सल ऑर्डर`,
  booking: 'appointment appt booking booked reservation pnr flight boarding ticket tickets',
  code: [...ONE_TIME_CODE_NOUNS, ...GENERAL_CODE_NOUNS].join(' '),
  offer: `sale off offer offers discount discounts coupon deal deals promo cashback save savings
    free flat upto exclusive shop bonus voucher bogo clearance ऑफर छूट`,
  optOut: 'stop unsubscribe optout opt unsub tnc',
  family: 'mum mom mummy mommy mam mama dad daddy grandma grandpa',
  phone: 'phone number mobile',
  salutation: 'dear customer user valued member cardholder consumer प्रिय ग्राहक',
  fortune: 'million millions milion billion widow charity donating barrister diplomat kin',
  untraceablePayment: 'moneypak moneygram giftcard giftcards itunes kiosk',
  premiumRate: 'ppm landline pobox freemsg ringtone ringtones tones polyphonic sae tscs',
  warning: 'beware never fraudsters scammers fake caution vigilant savdhan सावधान',
  completion: 'successfully successful confirmed completed resolved ignore',
  webmail: 'gmail hotmail yahoo outlook aol',
  officialChannel: 'app branch portal website settings counter desk store centre center',
  schedule: `pm mon tue tues wed thu thur thurs fri sat monday tuesday wednesday thursday friday
    saturday sunday`,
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
