import { atom } from 'jotai';

import type { MessageContent } from '../../domain/messages/message';

export type PendingCompose = { recipients: string[]; content: MessageContent };

/** What the New message screen opens with. Message text stays out of route parameters. */
export const pendingComposeAtom = atom<PendingCompose | null>(null);
