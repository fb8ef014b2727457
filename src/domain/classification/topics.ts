import { ENTRY_VERBS, GENERAL_CODE_NOUNS, ONE_TIME_CODE_NOUNS } from '../codes/code-words';
import { splitWords } from '../text/split-words';
import translations from './topic-translations.json';

/**
 * Words with one meaning for sorting. The model has a weight for each topic and each pair of topics,
 * so what it learns about "suspended" also applies to "frozen". A word has at most one topic.
 * A phrase such as `wrong_number` stands for its first word where the second word follows it.
 * Run `npm run train-classifier` after a change.
 */
const TOPIC_WORDS = {
  account: `account accounts acct acc ac acount accnt card cards banking netbanking wallet profile
    subscription membership sim service services connection electricity`,
  threat: `suspend suspended suspension block blocked blocking lock locked restricted restriction
    restrictions restrict disabled disable deactivated deactivate deactivation terminated termination frozen
    freeze disconnect disconnected disconnection closure compromised revoked inactive banned
    interruption deleted flagged hacked infected breached barred blacklisted shutoff forfeited
    erased breach ban`,
  suspicion: `unusual suspicious unauthorized unauthorised unrecognized unrecognised irregular
    abnormal detected noticed attempt attempts attempted payee recipient beneficiary device`,
  failure: `unable failed failure unsuccessful incomplete incorrect invalid missing missed held hold
    undeliverable undelivered declined problem error damaged`,
  urgency: `urgent urgently immediately immediate asap final promptly avoid prevent otherwise expire
    expires expired expiring deadline required mandatory within`,
  verification: `verify reverify confirm validate update updating reactivate restore unlock unblock
    authenticate recover resolve rectify submit provide fill reschedule rebook regain reinstate
    reconfirm unfreeze validation`,
  entry: [...ENTRY_VERBS, 'sign', 'signin', 'authentication', 'identification'].join(' '),
  identity: `kyc ekyc pan pancard aadhaar aadhar adhar identity details information documents
    document billing`,
  credentials: `credentials cvv cvc ssn digit digits username card_number card_details bank_details
    banking_details account_details login_details social_security expiry_date maiden seed_phrase
    recovery_phrase`,
  denial: `not_you t_you wasnt_you not_u not_yours not_done not_made not_authorize not_authorise
    not_authorized not_authorised t_authorize t_authorise not_recognize not_recognise t_recognize
    t_recognise dont_recognize dont_recognise not_request not_requested t_request not_make not_place
    not_placed not_order t_order not_initiate not_initiated not_perform`,
  cancellation: 'cancel cancellation dispute reverse revert',
  navigation: `click clicking clik tap visit link login logon follow download install apk anydesk
    teamviewer quicksupport`,
  pointer: 'here below following',
  callback: 'call contact dial helpline hotline helpdesk officer ring_us reach_us speak_to',
  messenger: 'whatsapp watsapp whatsap telegram wechat viber kik line_id',
  voicemail: 'voicemail voicemails voice_message voice_mail missed_call',
  prize: `win won winner winners winning prize prizes lottery jackpot lucky congratulations congrats
    congratulation awarded award selected chosen draw giveaway unclaimed
    raffle sweepstakes`,
  claim: 'claim claims',
  loyalty: 'reward rewards gift redeem points',
  job: `job jobs hiring recruiter recruiting recruitment vacancy position remote earn earning
    earnings income commission tasks resume hr wfh part_time parttime per_day no_experience
    daily_pay daily_salary`,
  investment: `invest investment investing investors trading trader stocks crypto cryptocurrency
    bitcoin btc usdt eth forex profit profits returns guaranteed investor blockchain`,
  adult: `sex sexy horny naughty nude nudes dating singles lonely hookup admirer affair flirt escort
    gigolo playboy webcam viagra cialis saucy busty kinky dirty fantasies porn housewives
    wives flirting adult naked`,
  gambling: 'casino bet bets betting spins slots rummy poker lotto wager',
  secrecy: `discreet secret secrets confidential private favor favour bail insider loophole
    between_us t_tell dont_tell t_talk cant_talk`,
  superior: 'boss ceo manager director principal pastor',
  repayment: 'repay reimburse lend borrow pay_you it_back send_back',
  loan: 'loan loans lender cibil preapproved sanctioned debt forgiveness',
  refund: `refund refunds rebate reimbursement compensation grant stimulus owed entitled
    inheritance overpaid overcharged payout`,
  penalty: `penalty penalties fines legal arrest warrant court lawsuit prosecution violation police
    customs citation enforcement cbi arrested illegal seized laundering summons detained custody
    evasion criminal`,
  payment: 'pay settle fee fees unpaid owe toll tolls',
  advanceFee: `refundable upfront advance release enrollment processing_fee registration_fee
    clearance_fee activation_fee holding_deposit security_deposit`,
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
  optOut: `unsubscribe optout opt unsub tnc reply_stop text_stop txt_stop send_stop stop_to stop_2
    stop_=`,
  family: 'mum mom mummy mommy mam mama dad daddy papa grandma grandpa',
  phone: 'phone number mobile',
  salutation: 'dear customer user valued member cardholder consumer',
  fortune: 'million millions milion billion widow charity donating barrister diplomat kin',
  untraceablePayment: `moneypak moneygram giftcard giftcards itunes kiosk gift_cards play_cards
    steam_cards apple_cards visa_cards western_union`,
  premiumRate: `ppm landline landlines pobox freemsg ringtone ringtones tones polyphonic sae tscs
    /_min /_msg /_wk per_min per_msg`,
  warning: `beware fraudsters scammers fake caution vigilant not_share t_share dont_share
    not_disclose not_give t_give with_anyone to_anyone never_share never_ask never_asks never_call
    never_calls never_give never_disclose`,
  // "won't" is tokenized as `won ' t`, and is not about a prize.
  refusal: `won_' won_’ wont`,
  completion: 'successfully successful confirmed completed resolved ignore disregard no_action',
  webmail: 'gmail hotmail yahoo ymail rediffmail protonmail outlook aol',
  officialChannel: 'app branch portal website settings counter desk store centre center back_of',
  schedule: `pm mon tue tues wed thu thur thurs fri sat monday tuesday wednesday thursday friday
    saturday sunday`,
  personalData: 'name address dob birth age occupation routing iban ifsc',
  handover: 'send forward share disclose tell give read_me read_it text_it reply_with',
  reply: 'reply respond replying txt',
  money: 'money cash transfer deposit wire funds zelle venmo cashapp',
  mistake: 'wrong mistake mistakenly accidentally by_accident',
  apology: 'sorry oops apologies apologize apologise pardon embarrassing my_bad',
  wrongNumber: 'wrong_number wrong_person wrong_contact wrong_digit',
  befriending: `acquainted acquaintance fate destiny polite politely handsome gentleman stranger
    strangers you_seem u_seem you_sound meet_you be_friends new_friends new_friend make_friends
    become_friends new_people kind_person nice_person keep_talking keep_chatting mutual_friend`,
  personalQuestion: 'you_from u_from you_live u_live you_based you_single how_old which_city',
  mishap: 'broke broken smashed lost stolen dropped accident hospital jail stranded emergency',
  novelty: 'new temporary',
  authority: `tax taxes irs hmrc gov govt government ministry federal dmv medicare department incometax
    treasury dvla ato mygov`,
  bank: 'bank',
  security: 'security secure fraud fraudulent',
  thanks: 'thank thanks',
  maskedDigits: 'xx xxx xxxx xxxxx xxxxxx xxxxxxx xxxxxxxx',
  decimalNumber: '<decimal>',
  // Scams break up a link with spaces to get past filters.
  link: '<link> http https hxxp hxxps www',
  trustedLink: '<trusted-link>',
  phoneNumber: '<phone> <us-toll-free>',
  helplineNumber: '<toll-free>',
};

export const PHRASE_SEPARATOR = '_';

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
