import { findBusiness } from '../domain/senders/directory';
import type { Contact, Thread } from '../domain/threads/thread';
import { formatPhoneNumber } from './format-phone-number';
import { i18n } from './i18n';

export function getThreadTitle({
  name,
  participants,
}: Pick<Thread, 'name' | 'participants'>): string {
  return (
    name ??
    participants.map(({ senderKey, contact }) => getSenderName(senderKey, contact)).join(', ')
  );
}

export function getSenderName(senderKey: string, contact: Contact | null): string {
  if (senderKey === '') {
    return i18n.t('messages.withheldSender');
  }
  return contact?.name ?? findBusiness(senderKey)?.name ?? formatPhoneNumber(senderKey);
}
