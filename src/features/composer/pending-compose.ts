import { atom } from 'jotai';

import type { MessageContent } from '../../domain/messages/message';

/** What the New message screen opens with. Message text stays out of route parameters. */
export const pendingComposeAtom = atom<MessageContent | null>(null);
