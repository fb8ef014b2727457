import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MessageContent } from '../../domain/messages/message';
import { EMPTY_CONTENT, joinContents } from '../../domain/messages/message-content';
import { useToast } from '../../ui/toast';
import { scheduleMessage } from '../../use-cases/scheduling/schedule-message';
import { sendMessage } from '../../use-cases/sending/send-message';
import { useServices } from '../data/services-context';
import type { UpdateContent } from './use-draft';

export type SubmitOptions = {
  content: MessageContent;
  updateContent: UpdateContent;
  /** Called on send or schedule, so that a new message creates its thread only then. */
  getThreadId: (chosenSubId: number | null) => number | Promise<number>;
  onSubmitted: (threadId: number) => void;
};

/** A null `sendAtMs` sends at once. */
export type Delivery = { chosenSubId: number | null; sendAtMs: number | null };

/** Returns `submitMessage`, which empties the composer at once and refills it after a failure. */
export function useSubmitMessage({
  content,
  updateContent,
  getThreadId,
  onSubmitted,
}: SubmitOptions): (delivery: Delivery) => void {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();

  function restoreContent(submittedContent: MessageContent, errorMessage: string): void {
    updateContent((typedContent) => joinContents(submittedContent, typedContent));
    showToast(errorMessage);
  }

  async function deliverMessage({
    sendAtMs,
    ...message
  }: MessageContent & Delivery): Promise<void> {
    const threadId = await getThreadId(message.chosenSubId);
    const request = { ...message, body: message.body.trim(), threadId };
    if (sendAtMs === null) {
      const messageIds = await sendMessage(services, request);
      if (messageIds.length > 1) {
        showToast(t('composer.sentSeparately', { count: messageIds.length }));
      }
    } else if ((await scheduleMessage(services, { ...request, sendAtMs })) !== 'scheduled') {
      return restoreContent(message, t('scheduled.errors.sendTimeNotInFuture'));
    }
    onSubmitted(threadId);
  }

  const { mutate } = useMutation({
    mutationFn: deliverMessage,
    onError: (_error, message) => restoreContent(message, t('composer.submitFailed')),
  });

  return (delivery) => {
    updateContent(() => EMPTY_CONTENT);
    mutate({ ...content, ...delivery });
  };
}
