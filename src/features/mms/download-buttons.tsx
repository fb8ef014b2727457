import downloadIcon from '@iconify-icons/material-symbols/download-rounded';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PDU_FILE } from '../../domain/mms/content-types';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/toast';
import { downloadMessage } from '../../use-cases/mms/download-message';
import { getUndecodablePduUri } from '../../use-cases/mms/undecodable-pdus';
import { useServices } from '../data/services-context';
import { useAccessRequests } from '../data/use-device-access';

type Props = { messageId: number };

export function DownloadButton({
  messageId,
  isDownloading,
}: Props & { isDownloading: boolean }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const { requestRole } = useAccessRequests();
  const download = useMutation({
    mutationFn: async () => {
      if (
        (await downloadMessage(services, messageId)) === 'notDefaultApp' &&
        (await requestRole())
      ) {
        await downloadMessage(services, messageId);
      }
    },
    onError: () => showToast(t('common.actionFailed')),
  });
  return (
    <Button
      icon={downloadIcon}
      label={t(isDownloading ? 'groups.download.inProgress' : 'groups.download.action')}
      variant={isDownloading ? 'tonal' : 'filled'}
      isBusy={isDownloading || download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

/** Saves the bytes of a download that could not be decoded. */
export function SaveOriginalButton({ messageId }: Props): ReactNode {
  const { t } = useTranslation();
  const { documents, files } = useServices();
  const showToast = useToast();
  const save = useMutation({
    mutationFn: async () => {
      const uri = getUndecodablePduUri(files, messageId);
      if ((await documents.saveDocument({ ...PDU_FILE, uri })) === 'saved') {
        showToast(t('groups.download.saved'));
      }
    },
    onError: () => showToast(t('common.actionFailed')),
  });
  return (
    <Button
      variant="text"
      label={t('groups.download.saveOriginal')}
      onPress={() => save.mutate()}
    />
  );
}
