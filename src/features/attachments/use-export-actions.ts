import saveIcon from '@iconify-icons/material-symbols/download-rounded';
import openIcon from '@iconify-icons/material-symbols/open-in-new-rounded';
import addContactIcon from '@iconify-icons/material-symbols/person-add-outline-rounded';
import shareIcon from '@iconify-icons/material-symbols/share-outline-rounded';
import { useTranslation } from 'react-i18next';

import { getAttachmentKind, type Attachment } from '../../domain/messages/attachment';
import type { Action } from '../../ui/action';
import type { IconSource } from '../../ui/icon';
import { useToast } from '../../ui/toast';
import {
  openAttachment,
  saveAttachment,
  shareAttachment,
} from '../../use-cases/attachments/export-attachment';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';

type ExportActions = Record<'open' | 'save' | 'share', Action & { icon: IconSource }>;

export function useExportActions(attachment: Attachment, onStart?: () => void): ExportActions {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const runAction = useActionRunner();
  const isContact = getAttachmentKind(attachment) === 'contact';

  function startAction(action: () => Promise<void>): void {
    runAction(action);
    onStart?.();
  }

  async function openFile(): Promise<void> {
    if ((await openAttachment(services, attachment)) === 'noApp') {
      showToast(t('attachments.actions.noApp'));
    }
  }

  async function saveFile(): Promise<void> {
    if ((await saveAttachment(services, attachment)) === 'saved') {
      showToast(t('attachments.actions.saved'));
    }
  }

  return {
    open: {
      icon: isContact ? addContactIcon : openIcon,
      label: t(isContact ? 'attachments.contact.add' : 'attachments.actions.open'),
      onPress: () => startAction(openFile),
    },
    save: { icon: saveIcon, label: t('common.save'), onPress: () => startAction(saveFile) },
    share: {
      icon: shareIcon,
      label: t('attachments.actions.share'),
      onPress: () => startAction(() => shareAttachment(services, attachment)),
    },
  };
}
