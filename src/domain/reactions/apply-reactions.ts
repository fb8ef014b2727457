import { memoize } from 'es-toolkit';

import type { Attachment } from '../messages/attachment';
import type { MessageStatus } from '../messages/message-status';
import { normalizeQuote, parseReaction, type ParsedReaction } from './parse-reaction';

/** `senderKey` is null for the user's own reaction, which imported history can contain. */
export type Reaction = { emoji: string; senderKey: string | null };

export type WithReactions<Message> = Message & { reactions: Reaction[] };

type ReactableMessage = {
  body: string;
  senderKey: string | null;
  status: MessageStatus;
  attachments: Attachment[];
};

const COMPLETED_STATUSES: MessageStatus[] = ['received', 'sent', 'delivered'];
const SHORTENED_QUOTE_PATTERN = /^(.*\S) ?(?:…|\.{3})$/;

/**
 * Moves each reaction text in `messages` (oldest first) onto the newest earlier message that it
 * quotes. A sender has one reaction per message. A reaction without a match stays a message.
 */
export function applyReactions<Message extends ReactableMessage>(
  messages: Message[],
): WithReactions<Message>[] {
  const visibleMessages: WithReactions<Message>[] = [];
  const normalizeBody = memoize(normalizeQuote);

  function findTarget({ target }: ParsedReaction): WithReactions<Message> | undefined {
    if ('contentTypePrefix' in target) {
      return findAttachmentTarget(visibleMessages, target.contentTypePrefix);
    }
    const prefix = SHORTENED_QUOTE_PATTERN.exec(target.quote)?.[1];
    return visibleMessages.findLast((message) => {
      const body = normalizeBody(message.body);
      return body === target.quote || (prefix !== undefined && body.startsWith(prefix));
    });
  }

  for (const message of messages) {
    const reaction = canBeReaction(message) ? parseReaction(message.body) : null;
    const target = reaction && findTarget(reaction);
    if (reaction && target) {
      target.reactions = updateReactions(target.reactions, reaction, message.senderKey);
    } else {
      visibleMessages.push({ ...message, reactions: [] });
    }
  }
  return visibleMessages;
}

/** An attachment or an unsent status would disappear with the text. */
function canBeReaction({ attachments, status }: ReactableMessage): boolean {
  return attachments.length === 0 && COMPLETED_STATUSES.includes(status);
}

/** Nothing says which attachment is meant, so only a single one directly before is matched. */
function findAttachmentTarget<Message extends ReactableMessage>(
  earlierMessages: Message[],
  contentTypePrefix: string,
): Message | undefined {
  const candidate = earlierMessages
    .slice(-2)
    .find(({ attachments }) =>
      attachments.some(({ contentType }) => contentType.startsWith(contentTypePrefix)),
    );
  return candidate === earlierMessages.at(-1) ? candidate : undefined;
}

function updateReactions(
  reactions: Reaction[],
  { emoji, isRemoval }: ParsedReaction,
  senderKey: string | null,
): Reaction[] {
  if (isRemoval) {
    return reactions.filter(
      (reaction) => reaction.senderKey !== senderKey || reaction.emoji !== emoji,
    );
  }
  return [
    ...reactions.filter((reaction) => reaction.senderKey !== senderKey),
    { emoji, senderKey },
  ];
}
