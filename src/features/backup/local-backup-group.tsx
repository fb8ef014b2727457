import uploadIcon from '@iconify-icons/material-symbols/backup-outline-rounded';
import deleteIcon from '@iconify-icons/material-symbols/delete-outline-rounded';
import archiveIcon from '@iconify-icons/material-symbols/folder-zip-outline-rounded';
import saveIcon from '@iconify-icons/material-symbols/save-outline-rounded';
import shareIcon from '@iconify-icons/material-symbols/share-outline';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getLocationName,
  type BackupLocation,
  type LocalBackup,
} from '../../domain/backup/backup-state';
import { formatDateTime } from '../../i18n/format-date';
import { formatFileSize } from '../../i18n/format-number';
import { ActionRow } from '../../ui/action-row';
import { BottomSheet } from '../../ui/bottom-sheet';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow } from '../../ui/settings-rows';
import { deleteLocalBackup, type BackupDestination } from '../../use-cases/backup/run-backup';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';

type Props = {
  backup: LocalBackup;
  location: BackupLocation | null;
  onDeliver: (destination: BackupDestination) => void;
};

export function LocalBackupGroup({ backup, location, onDeliver }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [overlay, setOverlay] = useState<'actions' | 'delete' | null>(null);
  const deleteMutation = useAction(() => deleteLocalBackup(services, backup));

  return (
    <SettingsGroup>
      <SettingsRow
        icon={archiveIcon}
        label={t('backup.localCopy.title')}
        description={t('backup.localCopy.description')}
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <BottomSheet
          title={`${formatDateTime(backup.createdAtMs)} · ${formatFileSize(backup.sizeBytes)}`}
          onDismiss={() => setOverlay(null)}
        >
          {location && (
            <ActionRow
              icon={uploadIcon}
              label={t('backup.localCopy.upload', { name: getLocationName(location) })}
              onPress={() => onDeliver('location')}
            />
          )}
          <ActionRow
            icon={saveIcon}
            label={t('backup.create.document')}
            onPress={() => onDeliver('document')}
          />
          <ActionRow
            icon={shareIcon}
            label={t('backup.create.share')}
            onPress={() => onDeliver('share')}
          />
          <ActionRow
            icon={deleteIcon}
            label={t('backup.localCopy.delete')}
            isDanger
            onPress={() => setOverlay('delete')}
          />
        </BottomSheet>
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={t('backup.localCopy.deleteTitle')}
          message={t('backup.localCopy.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDanger
          isBusy={deleteMutation.isPending}
          onConfirm={() => deleteMutation.mutate()}
          onDismiss={() => setOverlay(null)}
        />
      )}
    </SettingsGroup>
  );
}
