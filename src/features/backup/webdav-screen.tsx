import offlineIcon from '@iconify-icons/material-symbols/cloud-off-outline-rounded';
import serverIcon from '@iconify-icons/material-symbols/dns';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBackupFailure } from '../../domain/backup/backup-error';
import { parseWebDavUrl } from '../../domain/backup/parse-webdav-url';
import { getFailureMessage } from '../../i18n/backup-labels';
import type { WebDavAccount } from '../../services/backup-services';
import { Banner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { connectWebDavLocation } from '../../use-cases/backup/backup-location';
import { useServices } from '../data/services-context';
import { ActionPage } from './action-page';
import { FormIntro } from './form-intro';
import { PasswordField } from './password-field';
import { useBackupState } from './use-backup-state';

export function WebDavScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const location = useBackupState().data?.location;
  const savedAccount = location?.type === 'webDav' ? location : null;
  const initialFields = {
    url: savedAccount?.url ?? '',
    username: savedAccount?.username ?? '',
    password: '',
  };
  const [edits, setEdits] = useState<Partial<WebDavAccount>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const fields = { ...initialFields, ...edits };
  const { discardDialog, leaveScreen } = useDiscardGuard(!isEqual(fields, initialFields));
  const connectMutation = useMutation({
    mutationFn: (account: WebDavAccount) => connectWebDavLocation(services, account),
    onSuccess: leaveScreen,
  });

  const parsedUrl = parseWebDavUrl(fields.url);
  const username = fields.username.trim();

  function submitForm(): void {
    setWasSubmitted(true);
    if ('url' in parsedUrl && username !== '' && fields.password !== '') {
      connectMutation.mutate({ url: parsedUrl.url, username, password: fields.password });
    }
  }

  return (
    <Screen title={t('backup.location.webDav')} isScrollable>
      <ActionPage
        action={{
          label: t('backup.webDav.connect'),
          isBusy: connectMutation.isPending,
          onPress: submitForm,
        }}
      >
        <FormIntro icon={serverIcon} message={t('backup.webDav.intro')} />
        <TextField
          label={t('backup.webDav.url')}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          placeholder="https://"
          error={
            wasSubmitted && 'error' in parsedUrl ? t(`backup.webDav.${parsedUrl.error}`) : null
          }
          value={fields.url}
          onChangeText={(url) => setEdits((previous) => ({ ...previous, url }))}
        />
        <TextField
          label={t('backup.webDav.username')}
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          error={wasSubmitted && username === '' ? t('backup.webDav.usernameMissing') : null}
          value={fields.username}
          onChangeText={(text) => setEdits((previous) => ({ ...previous, username: text }))}
        />
        <PasswordField
          label={t('backup.password.label')}
          autoComplete="current-password"
          hint={t('backup.webDav.passwordHint')}
          error={wasSubmitted && fields.password === '' ? t('backup.webDav.passwordMissing') : null}
          value={fields.password}
          onChangeText={(password) => setEdits((previous) => ({ ...previous, password }))}
          onSubmitEditing={submitForm}
        />
        {connectMutation.isError && (
          <Banner
            icon={offlineIcon}
            tone="error"
            title={t('backup.webDav.notConnected')}
            message={getFailureMessage(getBackupFailure(connectMutation.error))}
          />
        )}
      </ActionPage>
      {discardDialog}
    </Screen>
  );
}
