import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import {
  createSystemMessage,
  type NewSystemMessage,
} from '../../src/domain/messages/system-message';
import { INDIAN_SIM, US_SIM, type FakeSim } from '../fakes/fake-telephony';
import { resolveSampleTime, type SampleTime } from './sample-time';

/** `{+3}` in a body is the date three days from today. A message timed in minutes is unread. */
type Row = [time: SampleTime, sender: string, body: string];

const DATE_PLACEHOLDER_PATTERN = /\{([+-]\d+)\}/g;

const INDIAN_NOTICES: Row[] = [
  [1, 'AX-AMAZON-S', '482916 is your Amazon sign-in code. Do not share it with anyone.'],
  [
    31,
    'VM-HDFCBK-T',
    '730154 is the OTP for your payment of INR 1,250.00 at FreshMart. Never share it.',
  ],
  [
    113,
    'VK-BLUDRT-S',
    'Your Blue Dart shipment 77412058936 is out for delivery today. Please keep your phone reachable.',
  ],
  [
    [2, '16:40'],
    'VK-BLUDRT-S',
    'Your Blue Dart shipment 77412058936 has been shipped and is expected by {+0}.',
  ],
  [
    [3, '10:05'],
    'JM-BESCOM-S',
    'Your BESCOM electricity bill of Rs.1,840.00 for account 5521904 is due on {+3}. Please ignore if already paid.',
  ],
  [
    [4, '09:20'],
    'JD-ICICIT-S',
    'ICICI Bank Credit Card XX7702 statement: total amount due INR 18,455.00, minimum due INR 930.00. Payment is due by {+14}.',
  ],
  [
    [5, '19:48'],
    'VM-IRCTCI-S',
    'PNR 4521870963: Your ticket is confirmed for {+8}, train 12007, coach B4, berth 32. Departs 06:10. IRCTC',
  ],
  [
    [6, '12:15'],
    'AD-APOHOS-S',
    'Your appointment with Dr. Kulkarni at Apollo Clinic, Indiranagar is confirmed for {+5} at 5:30 PM.',
  ],
  [
    [12, '14:26'],
    'AX-AMAZON-S',
    'Delivered: Your Amazon package with Trail running shoes was handed to the resident.',
  ],
  [
    [18, '21:24'],
    'JK-SWIGGY-S',
    'Your Swiggy order #18840217 from Udupi Garden has been delivered. Enjoy your meal!',
  ],
  [
    [45, '05:50'],
    'VM-INDIGO-S',
    'IndiGo: Your flight 6E 512 from Bengaluru to Delhi is on time. Boarding begins at 07:25 from gate 14. PNR K7QW2M.',
  ],
];

const INDIAN_OFFERS: Row[] = [
  [
    48,
    'VM-MYNTRA-P',
    'End of season sale is live! Flat 40% off on shoes and jackets this weekend. Shop now on Myntra. T&C apply',
  ],
  [
    205,
    'JK-SWIGGY-P',
    'Hungry? Get 50% off up to Rs.100 on your next Swiggy order. Use code TREAT50. Offer ends tonight!',
  ],
  [
    [1, '11:30'],
    'AD-DOMINO-P',
    'Buy 1 get 1 free on all medium pizzas at Domino’s today. Order now with coupon BOGO. T&C',
  ],
  [
    [2, '15:10'],
    'VM-HDFCBK-P',
    'Festive offer! Get 10% cashback up to Rs.1,500 on electronics with your HDFC Bank card. Shop now. T&C apply',
  ],
  [
    [4, '17:45'],
    'AX-AIRTEL-P',
    'Special offer: recharge with Rs.349 and enjoy unlimited 5G data for 28 days. Recharge now on the Airtel app.',
  ],
  [
    [11, '10:00'],
    'VK-FLPKRT-P',
    'Big savings days on Flipkart: up to 70% off on headphones, watches and more. Sale starts at midnight!',
  ],
  [
    [70, '12:30'],
    'VM-BMSHOW-P',
    'Buy one ticket, get one free this weekend on BookMyShow. Use code MOVIE2. Offer valid till Sunday.',
  ],
];

const INDIAN_SCAMS: Row[] = [
  [
    240,
    '+919000030001',
    'Dear customer, your SBI account will be blocked today. Update your PAN and KYC immediately at http://sbi-kyc-update.example/login',
  ],
  [
    [2, '13:37'],
    '+919000030002',
    'Congratulations! Your number has won Rs 25,00,000 in the lucky draw lottery. Pay the processing fee to claim your prize: http://lucky-draw.example',
  ],
  [
    [8, '09:55'],
    '+919000030003',
    'Your loan of Rs 5,00,000 is approved! No documents, no credit check. Click now to get the money: http://quick-loan.example/get',
  ],
];

const US_NOTICES: Row[] = [
  [
    [1, '08:30'],
    '69877',
    'UPS: Your package 1Z999AA10123456784 has shipped and is scheduled for delivery on {+2}.',
  ],
  [
    [3, '07:10'],
    '266278',
    'Xfinity: Your internet bill of $65.00 is due on {+9}. View it in your account.',
  ],
  [[7, '18:22'], '22000', 'G-604218 is your Google verification code.'],
];

const US_OFFERS: Row[] = [
  [
    150,
    '827438',
    'Target: Save 25% on home and kitchen through Sunday. Shop the sale in store or online. Reply STOP to opt out',
  ],
  [
    [6, '09:00'],
    '653689',
    'Old Navy: Today only! 50% off all jeans, plus free shipping on orders over $50. Text STOP to cancel',
  ],
];

const US_SCAMS: Row[] = [
  [
    99,
    '+12025550147',
    'USPS: Your parcel is on hold. Pay the $1.95 redelivery fee within 12 hours at https://usps-redeliver.example/pay or it will be returned.',
  ],
  [
    [5, '06:14'],
    '+13055550191',
    'Final notice: you have an unpaid toll of $6.99. Pay immediately to avoid license suspension: https://toll-payments.example/bill',
  ],
];

export function listBusinessMessages(nowMs: number): NewSystemMessage[] {
  return [
    ...[...INDIAN_NOTICES, ...INDIAN_OFFERS, ...INDIAN_SCAMS].map((row) =>
      createMessage(row, INDIAN_SIM, nowMs),
    ),
    ...[...US_NOTICES, ...US_OFFERS, ...US_SCAMS].map((row) => createMessage(row, US_SIM, nowMs)),
  ];
}

function createMessage(
  [time, sender, template]: Row,
  sim: FakeSim,
  nowMs: number,
): NewSystemMessage {
  const datePattern = sim.countryCode === 'IN' ? 'dd-MMM-yy' : 'MM/dd/yyyy';
  return createSystemMessage({
    box: 'inbox',
    sender,
    body: template.replace(DATE_PLACEHOLDER_PATTERN, (_match, dayCount) =>
      format(addDays(nowMs, Number(dayCount)), datePattern),
    ),
    dateMs: resolveSampleTime(time, nowMs),
    subId: sim.subId,
    isRead: typeof time !== 'number',
  });
}
