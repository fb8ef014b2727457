import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MessageContent } from '../../domain/messages/message';
import { joinContents, removeContent } from '../../domain/messages/message-content';
import { useToast } from '../../ui/toast';
import { scheduleMessage } from '../../use-cases/scheduling/schedule-message';
import { sendMessage } from '../../use-cases/sending/send-message';
import { useAttachmentFitting, type FitStatus } from '../attachments/use-attachment-fitting';
import { useServices } from '../data/services-context';
import type { UpdateContent } from './use-draft';

type SubmitOptions = {
  content: MessageContent;
  updateContent: UpdateContent;
  onSubmitted: () => void;
};

/** A null `sendAtMs` sends at once. */
export type Delivery = { chosenSubId: number | null; sendAtMs: number | null };

type Submission = {
  /** Empties the composer once the attachments fit, and refills it after a later failure. */
  submitMessage(delivery: Delivery): void;
  fitStatus: FitStatus | undefined;
};

export function useSubmitMessage(
  threadId: number,
  { content, updateContent, onSubmitted }: SubmitOptions,
): Submission {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const { status: fitStatus, fitRequest } = useAttachmentFitting(content.attachments);

  function restoreContent(submittedContent: MessageContent, errorMessage: string): void {
    updateContent((typedContent) => joinContents(submittedContent, typedContent));
    showToast(errorMessage);
  }

  async function deliverMessage({
    sendAtMs,
    ...message
  }: MessageContent & Delivery): Promise<void> {
    const request = { ...message, body: message.body.trim(), threadId };
    if (sendAtMs === null) {
      const messageIds = await sendMessage(services, request);
      if (messageIds.length > 1) {
        showToast(t('composer.sentSeparately', { count: messageIds.length }));
      }
    } else if ((await scheduleMessage(services, { ...request, sendAtMs })) !== 'scheduled') {
      return restoreContent(message, t('scheduled.errors.sendTimeNotInFuture'));
    }
    onSubmitted();
  }

  const deliveryMutation = useMutation({
    mutationFn: deliverMessage,
    onError: (_error, message) => restoreContent(message, t('composer.submitFailed')),
  });

  async function fitAndDeliver(delivery: Delivery): Promise<void> {
    const message = { ...content, ...delivery };
    const attachments =
      content.attachments.length === 0 ? [] : await fitRequest({ ...message, threadId });
    if (attachments !== null) {
      updateContent((currentContent) => removeContent(currentContent, content));
      deliveryMutation.mutate({ ...message, attachments });
    }
  }

  function submitMessage(delivery: Delivery): void {
    fitAndDeliver(delivery).catch(() => showToast(t('composer.submitFailed')));
  }

  return { submitMessage, fitStatus };
}
