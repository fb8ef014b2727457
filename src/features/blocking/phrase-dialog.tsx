import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { insertBlockedPhrase } from '../../database/blocked-phrases';
import { validatePhrase, type PhraseError } from '../../domain/blocking/validate-phrase';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { TextField } from '../../ui/text-field';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';

type Props = { blockedPhrases: string[]; onDismiss: () => void };

export function PhraseDialog({ blockedPhrases, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<PhraseError | null>(null);
  const saveMutation = useAction(async () => {
    const phrase = text.trim();
    const validationError = validatePhrase(phrase, blockedPhrases);
    setError(validationError);
    if (validationError === null) {
      await insertBlockedPhrase(database, phrase);
      onDismiss();
    }
  });

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  return (
    <ConfirmDialog
      title={t('blocking.phrases.dialogTitle')}
      confirmLabel={t('blocking.dialog.block')}
      isBusy={saveMutation.isPending}
      onConfirm={saveMutation.mutate}
      onDismiss={onDismiss}
    >
      <TextField
        label={t('blocking.phrases.label')}
        hint={t('blocking.phrases.hint')}
        error={error && t(`blocking.phrases.errors.${error}`)}
        autoCapitalize="none"
        autoFocus
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => saveMutation.mutate()}
      />
    </ConfirmDialog>
  );
}
