import closeIcon from '@iconify-icons/material-symbols/close-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../domain/threads/thread';
import { AppBar } from '../../ui/app-bar';
import { IconButton } from '../../ui/icon-button';
import { OverflowMenu } from '../../ui/overflow-menu';
import { createThreadCommands, prependCallback } from '../thread-actions/thread-commands';
import type { ThreadActions } from '../thread-actions/use-thread-actions';

type Props = { threads: Thread[]; actions: ThreadActions; onClear: () => void };

export function SelectionBar({ threads, actions, onClear }: Props): ReactNode {
  const { t } = useTranslation();
  const commands = createThreadCommands(threads, actions, t);
  const menuCommands = [commands.read, commands.pin, commands.star, commands.mute];
  return (
    <AppBar
      title={t('inbox.selection.title', { count: threads.length })}
      navigation={
        <IconButton icon={closeIcon} label={t('inbox.selection.clear')} onPress={onClear} />
      }
      actions={
        <>
          <IconButton {...prependCallback(commands.archive, onClear)} />
          {/* A cancelled deletion keeps the selection. */}
          <IconButton {...commands.delete} />
          <OverflowMenu items={menuCommands.map((command) => prependCallback(command, onClear))} />
        </>
      }
    />
  );
}
