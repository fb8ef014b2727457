import { format } from 'date-fns/format';
import { range } from 'es-toolkit';

import {
  createSystemMessage,
  type NewSystemMessage,
} from '../../src/domain/messages/system-message';
import { INDIAN_SIM, US_SIM } from '../fakes/fake-telephony';
import { resolveSampleTime, type SampleTime } from './sample-time';

type AlertFields = {
  amount: string;
  name: string;
  dateMs: number;
  reference: string;
  balance: string;
};

type AlertFormat = {
  sender: string;
  subId: number;
  /** The effect on the balance of the savings account: -1, 0 or 1. */
  balanceSign: number;
  formatBody: (fields: AlertFields) => string;
};

type Payment = { alertFormat: AlertFormat; name: string; amount: number; time: SampleTime };

type PaymentSeries = {
  alertFormat: AlertFormat;
  name: string;
  timeOfDay: string;
  amounts: number[];
} & ({ dayOfMonth: number } | { intervalDays: number });

const HISTORY_DAYS = 160;
const OPENING_BALANCE = 41_380.18;

const UPI_DEBIT: AlertFormat = {
  sender: 'VM-HDFCBK-S',
  subId: INDIAN_SIM.subId,
  balanceSign: -1,
  formatBody: ({ amount, name, dateMs, reference }) =>
    `Sent Rs.${amount}\nFrom HDFC Bank A/C *4821\nTo ${name}\nOn ${format(dateMs, 'dd/MM/yy')}\nRef ${reference}`,
};
const ACCOUNT_DEBIT: AlertFormat = {
  sender: 'AD-HDFCBK-S',
  subId: INDIAN_SIM.subId,
  balanceSign: -1,
  formatBody: ({ amount, name, balance }) =>
    `Your A/c XX4821 debited INR ${amount} at ${name}. Avl bal INR ${balance}.`,
};
const ACCOUNT_CREDIT: AlertFormat = {
  sender: 'VM-HDFCBK-S',
  subId: INDIAN_SIM.subId,
  balanceSign: 1,
  formatBody: ({ amount, name, dateMs, reference, balance }) =>
    `Rs.${amount} credited to A/c XX4821 on ${format(dateMs, 'dd-MM-yy')} from ${name}. Ref ${reference}. Avl bal INR ${balance}.`,
};
const CARD_DEBIT: AlertFormat = {
  sender: 'JD-ICICIT-S',
  subId: INDIAN_SIM.subId,
  balanceSign: 0,
  formatBody: ({ amount, name, dateMs }) =>
    `INR ${amount} spent on ICICI Bank Credit Card XX7702 on ${format(dateMs, 'dd-MMM-yy')} at ${name}. If not you, call the number on your card.`,
};
const CARD_REFUND: AlertFormat = {
  ...CARD_DEBIT,
  formatBody: ({ amount, name, dateMs }) =>
    `Refund of INR ${amount} from ${name} has been credited to your ICICI Bank Credit Card XX7702 on ${format(dateMs, 'dd-MMM-yy')}.`,
};
const CARD_BILL_PAYMENT: AlertFormat = {
  ...CARD_DEBIT,
  balanceSign: -1,
  formatBody: ({ amount, name, dateMs }) =>
    `Payment of INR ${amount} has been received on your ${name} Credit Card XX7702 on ${format(dateMs, 'dd-MMM-yy')}. Thank you.`,
};
const US_CARD_DEBIT: AlertFormat = {
  sender: '24273',
  subId: US_SIM.subId,
  balanceSign: 0,
  formatBody: ({ amount, name, dateMs }) =>
    `Chase: You made a $${amount} transaction with ${name} on ${format(dateMs, "MMM d, yyyy 'at' h:mm a")} ET with your card ending in 3316.`,
};
const US_CREDIT: AlertFormat = {
  ...US_CARD_DEBIT,
  formatBody: ({ amount, name }) =>
    `Chase: You received $${amount} from ${name} with Zelle. It is now in your account ending in 9054.`,
};

/** Each series cycles through its `amounts`. */
const PAYMENT_SERIES: PaymentSeries[] = [
  {
    alertFormat: ACCOUNT_CREDIT,
    name: 'Northwind Labs',
    dayOfMonth: 1,
    timeOfDay: '06:30',
    amounts: [92000],
  },
  {
    alertFormat: UPI_DEBIT,
    name: 'Lakeview Housing',
    dayOfMonth: 9,
    timeOfDay: '09:05',
    amounts: [18000],
  },
  {
    alertFormat: UPI_DEBIT,
    name: 'BESCOM',
    dayOfMonth: 12,
    timeOfDay: '19:40',
    amounts: [1720, 1965, 1610],
  },
  { alertFormat: UPI_DEBIT, name: 'Airtel', dayOfMonth: 17, timeOfDay: '10:12', amounts: [599] },
  {
    alertFormat: CARD_BILL_PAYMENT,
    name: 'ICICI Bank',
    dayOfMonth: 25,
    timeOfDay: '11:00',
    amounts: [16200, 14875, 17940],
  },
  { alertFormat: CARD_DEBIT, name: 'Netflix', dayOfMonth: 28, timeOfDay: '07:15', amounts: [649] },
  {
    alertFormat: US_CARD_DEBIT,
    name: 'Spotify',
    dayOfMonth: 6,
    timeOfDay: '05:20',
    amounts: [11.99],
  },
  {
    alertFormat: ACCOUNT_DEBIT,
    name: 'FreshMart',
    intervalDays: 5,
    timeOfDay: '18:35',
    amounts: [1862.5, 940, 2315, 1488.75, 2740],
  },
  {
    alertFormat: CARD_DEBIT,
    name: 'Swiggy',
    intervalDays: 4,
    timeOfDay: '20:50',
    amounts: [1140, 386, 624, 512, 845, 298],
  },
  {
    alertFormat: CARD_DEBIT,
    name: 'Amazon',
    intervalDays: 11,
    timeOfDay: '22:08',
    amounts: [2499, 799, 4917, 1349],
  },
  {
    alertFormat: UPI_DEBIT,
    name: 'Uber',
    intervalDays: 6,
    timeOfDay: '08:48',
    amounts: [318, 462, 227, 590],
  },
  {
    alertFormat: CARD_DEBIT,
    name: 'Indian Oil',
    intervalDays: 16,
    timeOfDay: '17:22',
    amounts: [2000, 1500, 2350],
  },
  {
    alertFormat: UPI_DEBIT,
    name: 'Apollo Pharmacy',
    intervalDays: 23,
    timeOfDay: '12:26',
    amounts: [436, 1128, 265],
  },
  {
    alertFormat: UPI_DEBIT,
    name: 'BookMyShow',
    intervalDays: 37,
    timeOfDay: '16:14',
    amounts: [960, 720],
  },
  {
    alertFormat: US_CARD_DEBIT,
    name: "Trader Joe's",
    intervalDays: 9,
    timeOfDay: '11:42',
    amounts: [64.18, 42.9, 87.35, 29.64, 71.02],
  },
  {
    alertFormat: US_CARD_DEBIT,
    name: 'Starbucks',
    intervalDays: 8,
    timeOfDay: '08:06',
    amounts: [6.45, 11.2, 5.75],
  },
  {
    alertFormat: US_CARD_DEBIT,
    name: 'Target',
    intervalDays: 19,
    timeOfDay: '15:31',
    amounts: [38.62, 112.4],
  },
  {
    alertFormat: US_CARD_DEBIT,
    name: 'Lyft',
    intervalDays: 13,
    timeOfDay: '21:17',
    amounts: [18.7, 26.05],
  },
  {
    alertFormat: US_CREDIT,
    name: 'Daniel Ortiz',
    intervalDays: 26,
    timeOfDay: '13:09',
    amounts: [45, 120],
  },
];

const SINGLE_PAYMENTS: Payment[] = [
  { alertFormat: CARD_REFUND, name: 'Amazon', amount: 2499, time: [8, '14:03'] },
  { alertFormat: ACCOUNT_CREDIT, name: 'Kabir Singh', amount: 2400, time: [5, '11:14'] },
  { alertFormat: US_CARD_DEBIT, name: 'Whole Foods', amount: 23.84, time: 170 },
  { alertFormat: ACCOUNT_DEBIT, name: 'FreshMart', amount: 1250, time: 29 },
];

/** The newest alert is unread. */
export function listBankAlerts(nowMs: number): NewSystemMessage[] {
  const payments = [
    ...PAYMENT_SERIES.flatMap((series) => listPayments(series, nowMs)),
    ...SINGLE_PAYMENTS,
  ]
    .map((payment) => ({ ...payment, dateMs: resolveSampleTime(payment.time, nowMs) }))
    .sort((first, second) => first.dateMs - second.dateMs);

  let balance = OPENING_BALANCE;
  return payments.map(({ alertFormat, name, amount, dateMs }, index) => {
    const { sender, subId, balanceSign, formatBody } = alertFormat;
    balance += balanceSign * amount;
    const reference = String(700_412_345_678 + index * 104_729);
    const body = formatBody({
      amount: formatAmount(amount),
      balance: formatAmount(balance),
      name,
      dateMs,
      reference,
    });
    return createSystemMessage({
      box: 'inbox',
      sender,
      subId,
      body,
      dateMs,
      isRead: index < payments.length - 1,
    });
  });
}

function listPayments(series: PaymentSeries, nowMs: number): Payment[] {
  const { alertFormat, name, amounts, timeOfDay } = series;
  return range(1, HISTORY_DAYS)
    .filter((ageDays) =>
      'dayOfMonth' in series
        ? new Date(resolveSampleTime([ageDays, timeOfDay], nowMs)).getDate() === series.dayOfMonth
        : ageDays % series.intervalDays === Math.floor(series.intervalDays / 3),
    )
    .map((ageDays, index) => ({
      alertFormat,
      name,
      amount: amounts[index % amounts.length] ?? 0,
      time: [ageDays, timeOfDay],
    }));
}

function formatAmount(amount: number): string {
  return amount.toLocaleString('en-IN', { minimumFractionDigits: 2, maximumFractionDigits: 2 });
}
