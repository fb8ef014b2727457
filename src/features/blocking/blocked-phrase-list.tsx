import addIcon from '@iconify-icons/material-symbols/add-rounded';
import removeIcon from '@iconify-icons/material-symbols/close-rounded';
import phraseIcon from '@iconify-icons/material-symbols/format-quote-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { deleteBlockedPhrase, insertBlockedPhrase } from '../../database/blocked-phrases';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { IconTile } from '../../ui/icon-tile';
import { RowText } from '../../ui/row-text';
import { useToast } from '../../ui/toast';
import { ToastAnchor } from '../../ui/toast-anchor';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';
import { BlockList } from './block-list';
import { PhraseDialog } from './phrase-dialog';

export function BlockedPhraseList({ phrases }: { phrases: string[] }): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('blocking.phrases.add'), onPress: () => setIsAdding(true) };
  const note = t('blocking.phrases.note');
  return (
    <>
      {phrases.length === 0 ? (
        <EmptyState
          icon={phraseIcon}
          title={t('blocking.phrases.emptyTitle')}
          message={note}
          action={addAction}
        />
      ) : (
        <>
          <BlockList
            items={phrases}
            note={note}
            getKey={(phrase) => phrase}
            renderRowContent={(phrase) => <PhraseRowContent phrase={phrase} />}
          />
          <ToastAnchor style={styles.footer}>
            <Button {...addAction} icon={addIcon} size="large" />
          </ToastAnchor>
        </>
      )}
      {isAdding && <PhraseDialog blockedPhrases={phrases} onDismiss={() => setIsAdding(false)} />}
    </>
  );
}

function PhraseRowContent({ phrase }: { phrase: string }): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const showToast = useToast();
  const runAction = useActionRunner();

  async function removePhrase(): Promise<void> {
    await deleteBlockedPhrase(database, phrase);
    showToast(t('blocking.phrases.removed'), {
      label: t('common.undo'),
      onPress: () => runAction(() => insertBlockedPhrase(database, phrase)),
    });
  }

  return (
    <>
      <IconTile icon={phraseIcon} tone="neutral" />
      <RowText label={phrase} />
      <IconButton
        icon={removeIcon}
        color="onSurfaceVariant"
        label={t('blocking.phrases.remove', { phrase })}
        onPress={() => runAction(removePhrase)}
      />
    </>
  );
}

const styles = StyleSheet.create({ footer: { padding: 16 } });
