import { correctDateUnit } from '../../messages/correct-date-unit';
import { getImportedStatus } from '../../messages/message-status';
import {
  createSystemMessage,
  type DeliveryStatus,
  type MessageBox,
} from '../../messages/system-message';
import { BINARY_CONTENT_TYPE, SMIL_CONTENT_TYPE, TEXT_CONTENT_TYPE } from '../../mms/content-types';
import { MESSAGE_TYPES } from '../../mms/pdu';
import { OWN_ADDRESS_TOKEN } from '../../threads/resolve-participants';
import { SECOND_MS } from '../../time/durations';
import {
  MAX_TIME_MS,
  type AttachmentRecord,
  type MessageRecord,
  type ThreadRecord,
} from '../backup-format';
import { toRecordStatus } from '../message-record';
import type { XmlAttributes } from './xml-tokenizer';

/** `path` is where the part's `data` was written, or null when it has no valid data. */
type XmlPart = { attributes: XmlAttributes; path: string | null };

/** An `sms` element, or an `mms` element with its `part` and `addr` descendants. */
export type XmlMessage = {
  isMms: boolean;
  attributes: XmlAttributes;
  parts: XmlPart[];
  addrs: XmlAttributes[];
};

type ConvertedElement =
  | { type: 'message'; record: MessageRecord }
  | { type: 'draft'; record: ThreadRecord }
  /** A row of the MMS protocol, which no app shows as a message. */
  | { type: 'report' }
  /** It has no date, or is a draft without a recipient. */
  | { type: 'unusable' };

const BOXES: Record<string, MessageBox> = {
  1: 'inbox',
  2: 'sent',
  3: 'draft',
  4: 'outbox',
  5: 'failed',
  6: 'queued',
};
const DELIVERY_STATUSES: Record<string, DeliveryStatus> = { 0: 'delivered', 64: 'failed' };
const FROM_ADDRESS_TYPE = '137';
const REPORT_MESSAGE_TYPES: number[] = [
  MESSAGE_TYPES.sendConfirmation,
  MESSAGE_TYPES.notificationResponse,
  MESSAGE_TYPES.acknowledgement,
  MESSAGE_TYPES.deliveryReport,
  MESSAGE_TYPES.outgoingReadReport,
  MESSAGE_TYPES.incomingReadReport,
];

/** In 1973. A smaller date is in seconds. */
const MIN_DATE_MS = 1e11;

export function convertElement(element: XmlMessage): ConvertedElement {
  const { isMms, attributes } = element;
  if (REPORT_MESSAGE_TYPES.includes(getMessageType(attributes))) {
    return { type: 'report' };
  }
  const dateMs = parseDate(attributes, 'date');
  if (dateMs === null) {
    return { type: 'unusable' };
  }
  const box = getBox(element);
  const addresses = getAddresses(element, box);
  const content = getContent(element);
  if (box === 'draft') {
    return convertDraft(addresses.recipients, { ...content, updatedAtMs: dateMs });
  }
  const deliveryStatus = DELIVERY_STATUSES[getValue(attributes, 'status') ?? ''] ?? 'none';
  const status = getImportedStatus(createSystemMessage({ box, deliveryStatus, dateMs, body: '' }));
  return {
    type: 'message',
    record: {
      ...addresses,
      ...content,
      subject: getValue(attributes, isMms ? 'sub' : 'subject'),
      dateMs,
      status: toRecordStatus(status),
      isMms,
      isRead: getValue(attributes, 'read') !== '0',
      pendingDownload: getPendingDownload(attributes),
      annotations: null,
    },
  };
}

function convertDraft(
  participants: string[],
  draft: NonNullable<ThreadRecord['draft']>,
): ConvertedElement {
  if (participants.length === 0) {
    return { type: 'unusable' };
  }
  const flags = { isPinned: false, isStarred: false, isMuted: false, isArchived: false };
  const lastActivityAtMs = draft.updatedAtMs;
  return {
    type: 'draft',
    record: {
      ...flags,
      participants,
      tab: null,
      lastActivityAtMs,
      name: null,
      draft,
      schedules: [],
    },
  };
}

/** The file spells an absent value as `null`. */
function getValue(attributes: XmlAttributes, name: string): string | null {
  const value = attributes.get(name)?.trim() ?? '';
  return value === '' || value === 'null' ? null : value;
}

function parseInteger(attributes: XmlAttributes, name: string): number | null {
  const value = Number(getValue(attributes, name) ?? NaN);
  return Number.isSafeInteger(value) ? value : null;
}

function parseDate(attributes: XmlAttributes, name: string): number | null {
  const date = parseInteger(attributes, name);
  if (date === null || date < 0 || date > MAX_TIME_MS) {
    return null;
  }
  return date < MIN_DATE_MS ? date * SECOND_MS : correctDateUnit(date);
}

function getMessageType(attributes: XmlAttributes): number {
  return parseInteger(attributes, 'm_type') ?? 0;
}

function getPendingDownload(attributes: XmlAttributes): MessageRecord['pendingDownload'] {
  if (getMessageType(attributes) !== MESSAGE_TYPES.notification) {
    return null;
  }
  return {
    contentLocation: getValue(attributes, 'ct_l') ?? '',
    transactionId: getValue(attributes, 'tr_id') ?? '',
    expiresAtMs: parseDate(attributes, 'exp') ?? 0,
    sizeBytes: parseInteger(attributes, 'm_size') ?? 0,
  };
}

function getBox({ isMms, attributes, addrs }: XmlMessage): MessageBox {
  const box = BOXES[getValue(attributes, isMms ? 'msg_box' : 'type') ?? ''];
  if (box !== undefined) {
    return box;
  }
  // `address` lists the other people, so an author who is not among them is the user.
  const [author] = listAddresses(addrs.filter(isSenderAddress));
  return author === undefined || listMembers(attributes).includes(author) ? 'inbox' : 'sent';
}

function listMembers(attributes: XmlAttributes): string[] {
  return (getValue(attributes, 'address') ?? '').split(/[~;]/).filter((member) => member !== '');
}

function isSenderAddress(addr: XmlAttributes): boolean {
  return getValue(addr, 'type') === FROM_ADDRESS_TYPE;
}

function getAddresses(
  { isMms, attributes, addrs }: XmlMessage,
  box: MessageBox,
): Pick<MessageRecord, 'sender' | 'recipients'> {
  if (!isMms && box === 'inbox') {
    return { sender: getValue(attributes, 'address'), recipients: [] };
  }
  const members = listMembers(attributes);
  const recipients = listAddresses(addrs.filter((addr) => !isSenderAddress(addr)));
  if (box !== 'inbox') {
    return { sender: null, recipients: recipients.length > 0 ? recipients : members };
  }
  const sender = listAddresses(addrs.filter(isSenderAddress))[0] ?? members[0] ?? null;
  const otherMembers = members.filter((member) => member !== sender);
  return {
    sender,
    recipients: recipients.length > 0 ? recipients : [...otherMembers, OWN_ADDRESS_TOKEN],
  };
}

function listAddresses(addrs: XmlAttributes[]): string[] {
  return addrs.flatMap((addr) => getValue(addr, 'address') ?? []);
}

function getContent({
  isMms,
  attributes,
  parts,
}: XmlMessage): Pick<MessageRecord, 'body' | 'attachments'> {
  if (!isMms) {
    return { body: attributes.get('body') ?? '', attachments: [] };
  }
  const texts: string[] = [];
  const attachments: AttachmentRecord[] = [];
  for (const { attributes: part, path } of parts) {
    const contentType = getValue(part, 'ct')?.toLowerCase() ?? BINARY_CONTENT_TYPE;
    if (contentType.startsWith(TEXT_CONTENT_TYPE) && path === null) {
      texts.push(part.get('text') ?? '');
    } else if (contentType !== SMIL_CONTENT_TYPE) {
      const fileName = getValue(part, 'fn') ?? getValue(part, 'name') ?? getValue(part, 'cl');
      attachments.push({ path, contentType, fileName });
    }
  }
  return { body: texts.join('\n'), attachments };
}
