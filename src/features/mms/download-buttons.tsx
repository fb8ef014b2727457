import downloadIcon from '@iconify-icons/material-symbols/download-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PDU_FILE } from '../../domain/mms/content-types';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/toast';
import { downloadMessage } from '../../use-cases/mms/download-message';
import { getUndecodablePduUri } from '../../use-cases/mms/undecodable-pdus';
import { useServices } from '../data/services-context';
import { useAccessRequests } from '../data/use-access-requests';
import { useAction } from '../data/use-action';

type Props = { messageId: number };

export function DownloadButton({
  messageId,
  isDownloading,
}: Props & { isDownloading: boolean }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { requestRole } = useAccessRequests();
  const downloadMutation = useAction(async () => {
    if ((await downloadMessage(services, messageId)) === 'notDefaultApp' && (await requestRole())) {
      await downloadMessage(services, messageId);
    }
  });
  return (
    <Button
      icon={downloadIcon}
      label={t(isDownloading ? 'groups.download.inProgress' : 'groups.download.action')}
      variant={isDownloading ? 'tonal' : 'filled'}
      isBusy={isDownloading || downloadMutation.isPending}
      onPress={() => downloadMutation.mutate()}
    />
  );
}

/** Saves the bytes of a download that could not be decoded. */
export function SaveOriginalButton({ messageId }: Props): ReactNode {
  const { t } = useTranslation();
  const { documents, files } = useServices();
  const showToast = useToast();
  const saveMutation = useAction(async () => {
    const uri = getUndecodablePduUri(files, messageId);
    if ((await documents.saveDocument({ ...PDU_FILE, uri })) === 'saved') {
      showToast(t('groups.download.saved'));
    }
  });
  return (
    <Button
      variant="text"
      label={t('groups.download.saveOriginal')}
      onPress={() => saveMutation.mutate()}
    />
  );
}
