import unlockedIcon from '@iconify-icons/material-symbols/lock-open-outline-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_PASSWORD_LENGTH, validatePassword } from '../../domain/backup/validate-password';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { CheckboxRow } from '../../ui/choice-rows';
import { ActionPage } from './action-page';
import { PasswordField } from './password-field';

type Props = {
  /** Shown above the password step. */
  children: ReactNode;
  submitLabel: string;
  isBusy?: boolean;
  /** `password` is null when the user declined one. */
  onSubmit: (password: string | null) => void;
};

export function PasswordForm({ children, submitLabel, isBusy, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const [isProtected, setIsProtected] = useState(true);
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = isProtected ? validatePassword(password, confirmation) : null;
  const visibleError = wasSubmitted ? error : null;

  function submitForm(): void {
    setWasSubmitted(true);
    if (error === null) {
      onSubmit(isProtected ? password : null);
    }
  }

  return (
    <ActionPage action={{ label: submitLabel, isBusy, onPress: submitForm }}>
      {children}
      <Card style={styles.choice}>
        <CheckboxRow
          label={t('backup.password.protect')}
          description={t('backup.password.protectHint')}
          isChecked={isProtected}
          onPress={() => setIsProtected(!isProtected)}
        />
      </Card>
      {isProtected ? (
        <>
          <PasswordField
            label={t('backup.password.label')}
            autoComplete="new-password"
            hint={t('backup.password.hint')}
            error={
              visibleError === 'tooShort'
                ? t('backup.password.tooShort', { count: MIN_PASSWORD_LENGTH })
                : null
            }
            value={password}
            onChangeText={setPassword}
          />
          <PasswordField
            label={t('backup.password.confirm')}
            autoComplete="new-password"
            error={visibleError === 'mismatch' ? t('backup.password.mismatch') : null}
            value={confirmation}
            onChangeText={setConfirmation}
            onSubmitEditing={submitForm}
          />
        </>
      ) : (
        <Banner
          icon={unlockedIcon}
          title={t('backup.password.unprotectedTitle')}
          message={t('backup.password.unprotectedMessage')}
        />
      )}
    </ActionPage>
  );
}

const styles = StyleSheet.create({ choice: { paddingVertical: 6 } });
