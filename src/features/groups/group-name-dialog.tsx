import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setGroupName } from '../../database/groups/group-threads';
import type { Thread } from '../../domain/threads/thread';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { TextField } from '../../ui/text-field';
import { useServices } from '../data/services-context';

const MAX_NAME_LENGTH = 60;

type Props = { group: Thread; onDismiss: () => void };

export function GroupNameDialog({ group, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const [name, setName] = useState(group.name ?? '');
  const renameMutation = useMutation({
    mutationFn: () => setGroupName(database, group.id, name),
    onSuccess: onDismiss,
  });
  return (
    <ConfirmDialog
      title={t('groups.info.rename')}
      confirmLabel={t('common.save')}
      isBusy={renameMutation.isPending}
      onConfirm={() => renameMutation.mutate()}
      onDismiss={onDismiss}
    >
      <TextField
        autoFocus
        label={t('groups.info.name')}
        hint={t('groups.info.nameHint')}
        error={renameMutation.isError ? t('common.actionFailed') : null}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => renameMutation.mutate()}
      />
    </ConfirmDialog>
  );
}
