import { atom, useAtom } from 'jotai';

import type { Attachment } from '../../domain/messages/attachment';
import { fitAttachments, type FitFailure } from '../../use-cases/attachments/fit-attachments';
import type { SendRequest } from '../../use-cases/sending/queue-message';
import { useServices } from '../data/services-context';

export type FitStatus =
  { type: 'compressing'; fraction: number; cancelCompression: () => void } | FitFailure;

type AttachmentFitting = {
  status: FitStatus | undefined;
  /** Resolves to the attachments to send, or to null after a failure or a cancellation. */
  fitRequest(request: SendRequest): Promise<Attachment[] | null>;
};

/** Outlives the composer, so that reopening a thread cannot send its draft a second time. */
const statusesByDraftKeyAtom = atom<Record<string, FitStatus | undefined>>({});

/** `status` belongs to this set of `attachments`, so a change to them clears a failure. */
export function useAttachmentFitting(attachments: Attachment[]): AttachmentFitting {
  const services = useServices();
  const [statusesByDraftKey, setStatuses] = useAtom(statusesByDraftKeyAtom);
  const draftKey = attachments.map(({ uri }) => uri).join();

  function setStatus(status: FitStatus | undefined): void {
    setStatuses((statuses) => ({ ...statuses, [draftKey]: status }));
  }

  async function fitRequest(request: SendRequest): Promise<Attachment[] | null> {
    const controller = new AbortController();
    const { signal } = controller;

    function reportProgress(fraction: number): void {
      if (!signal.aborted) {
        setStatus({ type: 'compressing', fraction, cancelCompression: () => controller.abort() });
      }
    }

    reportProgress(0);
    const task = { signal, onProgress: reportProgress };
    const result = await fitAttachments(services, request, task).finally(() => {
      // Also discards a progress report that arrives after the result.
      controller.abort();
      setStatus(undefined);
    });
    if (result.type === 'fitted') {
      return result.attachments;
    }
    if (result.type !== 'cancelled') {
      setStatus(result);
    }
    return null;
  }

  return { status: statusesByDraftKey[draftKey], fitRequest };
}
