import { compact } from 'es-toolkit';

import {
  createSystemMessage,
  type NewSystemMessage,
} from '../../src/domain/messages/system-message';
import { INDIAN_SIM, US_SIM, type FakeSim } from '../fakes/fake-telephony';
import { GROUP_ADDRESSES, SAMPLE_CONTACTS } from './sample-contacts';
import { resolveSampleTime, type SampleTime } from './sample-time';

type Line = [time: SampleTime, state: 'read' | 'unread' | 'sent' | 'failed', body: string];

type Conversation = { address: string; sim: FakeSim; lines: Line[] };

/** A null `sender` is the user. */
type GroupLine = [time: SampleTime, sender: string | null, body: string];

const { ananya, dad, daniel, emma, farah, kabir, karthik, meera, mum, priya, rohan, sofia } =
  SAMPLE_CONTACTS;

const CONVERSATIONS: Conversation[] = [
  {
    address: mum.address,
    sim: INDIAN_SIM,
    lines: [
      [[128, '18:02'], 'read', 'Did the booking go through?'],
      [[128, '18:10'], 'sent', 'I emailed your ticket, seat 14A'],
      [[40, '08:15'], 'read', 'Soak the rajma overnight, and go easy on the salt this time'],
      [[40, '08:31'], 'sent', 'That was one time!'],
      [[2, '20:44'], 'read', 'What time is your flight?'],
      [[2, '20:50'], 'sent', '11:20, lands a little after 2'],
      [10, 'unread', 'Dad will pick you up from gate 3'],
      [9, 'unread', 'Call me when you land, beta'],
    ],
  },
  {
    address: ananya.address,
    sim: US_SIM,
    lines: [
      [[20, '16:20'], 'read', 'Got two tickets for the late show, row F'],
      [[20, '16:24'], 'sent', 'You are the best. Popcorn is on me 🍿'],
      [[6, '13:05'], 'read', 'This is the trail I meant: https://example.com/trails/skandagiri'],
      [[6, '13:30'], 'sent', 'Looks steep. Send pictures!'],
      [[1, '17:52'], 'read', 'Made it to the top before sunset'],
      [[1, '18:01'], 'sent', 'That view! Take me next time'],
      [[1, '18:03'], 'read', 'Loved “That view! Take me next time”'],
      [26, 'sent', 'Free tonight?'],
      [25, 'sent', 'I can come straight from work'],
      [3, 'unread', 'Dinner at 8? I booked the terrace'],
    ],
  },
  {
    address: daniel.address,
    sim: US_SIM,
    lines: [
      [[33, '09:12'], 'sent', 'Thanks for the ride yesterday'],
      [[33, '09:40'], 'read', 'Any time. You left your charger in the car, by the way'],
      [[1, '19:26'], 'read', 'Game night at ours on Saturday, 7ish. You in?'],
    ],
  },
  {
    address: rohan.address,
    sim: US_SIM,
    lines: [
      [[1, '12:40'], 'read', 'Badminton tomorrow? Court is free at 7'],
      [[1, '12:58'], 'failed', 'Yes, book it. I will bring the shuttles'],
    ],
  },
  {
    address: priya.address,
    sim: INDIAN_SIM,
    lines: [
      [[2, '21:05'], 'sent', 'Notes mil gaye, thank you!'],
      [[2, '21:09'], 'read', 'कल सुबह मिलते हैं 🙂'],
    ],
  },
  {
    address: sofia.address,
    sim: US_SIM,
    lines: [
      [[4, '10:18'], 'sent', 'How is the new place?'],
      [[4, '10:47'], 'read', 'Still living out of boxes, but the light is amazing'],
    ],
  },
  {
    address: kabir.address,
    sim: INDIAN_SIM,
    lines: [
      [[5, '11:16'], 'read', 'Sent you my share for the cabin'],
      [[5, '11:20'], 'sent', 'Thanks, got it'],
    ],
  },
  {
    address: dad.address,
    sim: INDIAN_SIM,
    lines: [
      [[9, '07:30'], 'read', 'Car insurance is due next month. The agent is on 90000 10020'],
      [[9, '08:02'], 'sent', 'Will call him today'],
    ],
  },
  {
    address: emma.address,
    sim: US_SIM,
    lines: [
      [[16, '15:55'], 'read', 'Running five minutes late, start without me'],
      [[16, '15:56'], 'sent', 'No problem'],
    ],
  },
  {
    address: karthik.address,
    sim: INDIAN_SIM,
    lines: [[[27, '06:45'], 'read', 'பிறந்தநாள் வாழ்த்துக்கள்! 🎂']],
  },
  {
    address: farah.address,
    sim: INDIAN_SIM,
    lines: [
      [[52, '19:10'], 'sent', 'The biryani was wonderful. Please thank your mother for me'],
      [[52, '19:32'], 'read', 'بہت شکریہ! پھر ضرور آنا'],
    ],
  },
  {
    address: '+919000020001',
    sim: INDIAN_SIM,
    lines: [
      [
        95,
        'unread',
        'Hi, this is Suresh, the plumber. I can come tomorrow around 11. Will someone be home?',
      ],
    ],
  },
  {
    address: '+14155550177',
    sim: US_SIM,
    lines: [
      [
        [3, '14:12'],
        'read',
        'Hey, it’s Nora from the pottery class. Is the bookshelf still available?',
      ],
    ],
  },
  {
    address: '+919000020002',
    sim: INDIAN_SIM,
    lines: [[[12, '18:47'], 'read', 'Bhaiya main gate pe hoon, kaunsa flat hai?']],
  },
];

const GROUP_LINES: GroupLine[] = [
  [
    [61, '20:10'],
    kabir.address,
    'The gate opens at six and the entry ticket is cash only, so bring change',
  ],
  [[1, '21:02'], meera.address, 'Weather looks clear for Sunday ☀️'],
  [[1, '21:03'], meera.address, 'Shall we leave at 5?'],
  [[1, '21:15'], null, 'Works for me. I will pack breakfast'],
  [[1, '21:22'], rohan.address, 'How are we getting there?'],
  [86, kabir.address, 'I can drive, four seats free'],
];

export function listConversationMessages(nowMs: number): NewSystemMessage[] {
  return [
    ...CONVERSATIONS.flatMap((conversation) =>
      conversation.lines.map((line) => createTextMessage(conversation, line, nowMs)),
    ),
    ...GROUP_LINES.map((line) => createGroupMessage(line, nowMs)),
  ];
}

function createTextMessage(
  { address, sim }: Conversation,
  [time, state, body]: Line,
  nowMs: number,
): NewSystemMessage {
  const fields = { body, dateMs: resolveSampleTime(time, nowMs), subId: sim.subId };
  switch (state) {
    case 'sent':
      return createSystemMessage({
        ...fields,
        box: 'sent',
        recipients: [address],
        deliveryStatus: 'delivered',
      });
    case 'failed':
      return createSystemMessage({ ...fields, box: 'failed', recipients: [address] });
    default:
      return createSystemMessage({
        ...fields,
        box: 'inbox',
        sender: address,
        isRead: state === 'read',
      });
  }
}

function createGroupMessage([time, sender, body]: GroupLine, nowMs: number): NewSystemMessage {
  const otherAddresses = GROUP_ADDRESSES.filter((address) => address !== sender);
  return createSystemMessage({
    isMms: true,
    box: sender === null ? 'sent' : 'inbox',
    sender,
    recipients:
      sender === null ? otherAddresses : compact([...otherAddresses, INDIAN_SIM.phoneNumber]),
    body,
    dateMs: resolveSampleTime(time, nowMs),
    subId: INDIAN_SIM.subId,
    isRead: true,
  });
}
