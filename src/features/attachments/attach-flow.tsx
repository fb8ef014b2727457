import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCompressionWeight } from '../../domain/attachments/media-encodings';
import type { Attachment } from '../../domain/messages/attachment';
import type { MessageContent } from '../../domain/messages/message';
import { formatFileSize } from '../../i18n/format-number';
import { useToast } from '../../ui/toast';
import { importAttachment } from '../../use-cases/attachments/import-attachment';
import { findLocationUrl } from '../../use-cases/location/find-location-url';
import { getMmsLimitBytes } from '../../use-cases/mms/measure-mms';
import { useServices } from '../data/services-context';
import { ScanTextSheet } from '../scan-text/scan-text-sheet';
import { AttachSheet, type AttachSource } from './attach-sheet';
import { CameraOverlay } from './camera-overlay';
import { ContactOverlay } from './contact-overlay';
import { usePermissionPrompt, type AttachmentPermission } from './use-permission-prompt';
import { VoiceSheet } from './voice-sheet';

export type AttachStep = 'sources' | 'camera' | 'voice' | 'contact' | 'scanText';

type Props = {
  initialStep: AttachStep;
  threadId: number;
  subId: number | null;
  onAdd: (content: MessageContent) => void;
  onDismiss: () => void;
};

const MAX_GALLERY_COUNT = 10;

const SOURCE_PERMISSIONS: Partial<Record<AttachSource, AttachmentPermission>> = {
  camera: 'camera',
  contact: 'contacts',
  location: 'location',
  voice: 'microphone',
};

/** The attach sheet, and whichever overlay its selected source needs. */
export function AttachFlow({ initialStep, threadId, subId, onAdd, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const ensurePermission = usePermissionPrompt();
  const [step, setStep] = useState(initialStep);
  const locationMutation = useMutation({ mutationFn: () => findLocationUrl(services) });

  function addAttachment(attachment: Attachment): void {
    onAdd({ body: '', attachments: [attachment] });
    onDismiss();
  }

  function addText(body: string): void {
    onAdd({ body, attachments: [] });
    onDismiss();
  }

  async function attachFromGallery(): Promise<void> {
    for (const file of await services.gallery.pickMedia(MAX_GALLERY_COUNT)) {
      addAttachment(await importAttachment(services, file));
    }
  }

  async function attachFile(): Promise<void> {
    const file = await services.documents.pickDocument(['*/*']);
    if (file === null) {
      return;
    }
    const limitBytes = await getMmsLimitBytes(services, subId);
    if (file.sizeBytes > limitBytes && getCompressionWeight(file) === 0) {
      const sizes = { size: formatFileSize(file.sizeBytes), limit: formatFileSize(limitBytes) };
      return showToast(t('attachments.fitting.fileTooLarge', sizes));
    }
    addAttachment(await importAttachment(services, file));
  }

  async function attachLocation(): Promise<void> {
    // onSuccess is skipped after unmounting, so dismissing the sheet cancels the request.
    await locationMutation.mutateAsync(undefined, {
      onSuccess: (url) => (url ? addText(url) : showToast(t('attachments.locationUnavailable'))),
    });
  }

  async function selectSource(source: AttachSource): Promise<void> {
    const permissionName = SOURCE_PERMISSIONS[source];
    if (permissionName !== undefined && !(await ensurePermission(permissionName))) {
      return;
    }
    switch (source) {
      case 'gallery':
        return attachFromGallery();
      case 'file':
        return attachFile();
      case 'location':
        return attachLocation();
      case 'checkIn':
        onDismiss();
        return router.push(`/check-in?threadId=${threadId}`);
      default:
        return setStep(source);
    }
  }

  const sourceMutation = useMutation({
    mutationFn: selectSource,
    onError: () => showToast(t('attachments.attachFailed')),
  });

  switch (step) {
    case 'sources':
      return (
        <AttachSheet
          pendingSource={sourceMutation.isPending ? sourceMutation.variables : null}
          onSelect={sourceMutation.mutate}
          onDismiss={onDismiss}
        />
      );
    case 'camera':
      return (
        <CameraOverlay
          title={t('attachments.sources.camera')}
          video={{ subId }}
          onCapture={async (file) => addAttachment(await importAttachment(services, file))}
          onDismiss={onDismiss}
        />
      );
    case 'voice':
      return <VoiceSheet subId={subId} onRecorded={addAttachment} onDismiss={onDismiss} />;
    case 'contact':
      return <ContactOverlay onSelect={addAttachment} onDismiss={onDismiss} />;
    case 'scanText':
      return <ScanTextSheet onInsert={addText} onDismiss={onDismiss} />;
  }
}
