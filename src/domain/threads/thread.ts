import type { AddressKind } from '../addresses/parse-address';
import type { Category } from '../classification/category';

export type ThreadKind = AddressKind | 'group';

/** The step of the classification order that decided a thread's category. */
export type CategorySource = 'blocked' | 'moved' | 'contact' | 'startedByUser' | 'content';

export type Contact = { name: string; label: string | null; photoUri: string | null };

export type Participant = { senderKey: string; contact: Contact | null };

export type Thread = {
  id: number;
  kind: ThreadKind;
  participantsKey: string;
  /** Never empty. The `senderKey` of a withheld sender is the empty string. */
  participants: Participant[];
  category: Category;
  categorySource: CategorySource;
  /** The name that the user gave a group. */
  name: string | null;
  /** The SIM of the newest recent message that has one. */
  subId: number | null;
  unreadCount: number;
  isPinned: boolean;
  isStarred: boolean;
  isMuted: boolean;
  isArchived: boolean;
};

const PARTICIPANT_SEPARATOR = '\n';

/** The key of a single participant equals its `senderKey`. */
export function toParticipantsKey(senderKeys: string[]): string {
  return [...new Set(senderKeys)].sort().join(PARTICIPANT_SEPARATOR);
}

export function toSenderKeys(participantsKey: string): string[] {
  return participantsKey.split(PARTICIPANT_SEPARATOR);
}

export function toParticipants(
  participantsKey: string,
  contactsBySenderKey: Map<string, Contact>,
): Participant[] {
  return toSenderKeys(participantsKey).map((senderKey) => ({
    senderKey,
    contact: contactsBySenderKey.get(senderKey) ?? null,
  }));
}

/** A header or short code has one thread per category; any other sender has a single thread. */
export const THREAD_PER_CATEGORY_KINDS: ThreadKind[] = ['header', 'shortCode'];

export function hasThreadPerCategory(kind: ThreadKind): boolean {
  return THREAD_PER_CATEGORY_KINDS.includes(kind);
}

export function canReceiveReplies(kind: ThreadKind): boolean {
  return kind !== 'header';
}
