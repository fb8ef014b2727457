import type { ReactNode } from 'react';

import { findBusiness } from '../domain/senders/directory';
import type { Thread } from '../domain/threads/thread';
import { getThreadTitle } from '../i18n/thread-title';
import { Avatar, type AvatarSubject } from './avatar';

type AvatarThread = Pick<Thread, 'category' | 'kind' | 'name' | 'participants'>;

type Props = { thread: AvatarThread; size?: number };

export function ThreadAvatar({ thread, size }: Props): ReactNode {
  return <Avatar subject={getAvatarSubject(thread)} size={size} />;
}

function getAvatarSubject(thread: AvatarThread): AvatarSubject {
  if (thread.category === 'spam') {
    return { kind: 'spam' };
  }
  const name = getThreadTitle(thread);
  const [participant] = thread.participants;
  if (thread.kind === 'group' || participant === undefined) {
    return { kind: 'group', name };
  }
  const business = findBusiness(participant.senderKey);
  if (business || thread.kind === 'header' || thread.kind === 'shortCode') {
    return { kind: 'business', name, businessKind: business?.kind ?? null };
  }
  return { kind: 'person', name, photoUri: participant.contact?.photoUri };
}
