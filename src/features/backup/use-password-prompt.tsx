import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../ui/confirm-dialog';
import type { PasswordReason } from '../../use-cases/restore/open-backup';
import { PasswordField } from './password-field';

type PasswordRequest = { reason: PasswordReason; onResult: (password: string | null) => void };

type PasswordPrompt = {
  passwordDialog: ReactNode;
  /** Resolves to null when the user dismisses the dialog or `signal` aborts. */
  requestPassword(reason: PasswordReason, signal: AbortSignal): Promise<string | null>;
};

export function usePasswordPrompt(): PasswordPrompt {
  const [request, setRequest] = useState<PasswordRequest | null>(null);
  return {
    passwordDialog: request && <PasswordDialog {...request} />,
    requestPassword: async (reason, signal) => {
      if (signal.aborted) {
        return null;
      }
      const password = await new Promise<string | null>((resolve) => {
        signal.addEventListener('abort', () => resolve(null));
        setRequest({ reason, onResult: resolve });
      });
      setRequest(null);
      return password;
    },
  };
}

function PasswordDialog({ reason, onResult }: PasswordRequest): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password !== '') {
      onResult(password);
    }
  }

  return (
    <ConfirmDialog
      title={t('backup.password.promptTitle')}
      message={t('backup.password.promptMessage')}
      confirmLabel={t('backup.password.open')}
      isConfirmDisabled={password === ''}
      onConfirm={submitPassword}
      onDismiss={() => onResult(null)}
    >
      <PasswordField
        label={t('backup.password.label')}
        autoComplete="current-password"
        autoFocus
        error={reason === 'wrongPassword' ? t('backup.password.wrong') : null}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </ConfirmDialog>
  );
}
