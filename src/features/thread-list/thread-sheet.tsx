import blockIcon from '@iconify-icons/material-symbols/block-outline';
import selectIcon from '@iconify-icons/material-symbols/check-circle-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../domain/classification/category';
import type { Thread } from '../../domain/threads/thread';
import { formatPhoneNumber } from '../../i18n/format-phone-number';
import { getThreadTitle } from '../../i18n/thread-title';
import { ActionRow } from '../../ui/action-row';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Chip, ChipRow } from '../../ui/chip';
import { Text } from '../../ui/text';
import { ThreadAvatar } from '../../ui/thread-avatar';
import { createThreadCommands, prependCallback } from '../thread-actions/thread-commands';
import { useMoveTargets } from '../thread-actions/use-move-targets';
import type { ThreadActions } from '../thread-actions/use-thread-actions';
import { CommandTiles } from './command-tiles';

type Props = {
  thread: Thread;
  actions: ThreadActions;
  onSelect: () => void;
  onDismiss: () => void;
};

const TILE_COMMAND_NAMES = ['pin', 'star', 'mute', 'archive'] as const;

/** The long-press menu of a thread. Every command closes it. */
export function ThreadSheet({ thread, actions, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const moveTargets = useMoveTargets(thread);
  const commands = createThreadCommands([thread], actions, t);
  const selectCommand = { icon: selectIcon, label: t('inbox.actions.select'), onPress: onSelect };
  const isBlocked = thread.categorySource === 'blocked';
  const blockCommand = {
    icon: blockIcon,
    label: t(isBlocked ? 'blocking.unblock' : 'blocking.blockAndReportSpam'),
    onPress: () => (isBlocked ? actions.unblockThread(thread) : actions.blockThread(thread)),
  };

  function moveThread(category: Category): void {
    onDismiss();
    actions.moveThread(thread, category);
  }

  return (
    <BottomSheet accessibilityLabel={getThreadTitle(thread)} onDismiss={onDismiss}>
      <SheetHeader thread={thread} />
      <CommandTiles
        commands={TILE_COMMAND_NAMES.map((name) => prependCallback(commands[name], onDismiss))}
      />
      <Text variant="label" color="onSurfaceVariant" style={styles.caption}>
        {t('inbox.actions.moveTo')}
      </Text>
      <ChipRow>
        {moveTargets.map((category) => {
          const label = t(`common.categories.${category}`);
          return (
            <Chip
              key={category}
              label={label}
              accessibilityLabel={t('inbox.actions.moveToCategory', { category: label })}
              onPress={() => moveThread(category)}
            />
          );
        })}
      </ChipRow>
      <ActionRow {...prependCallback(commands.read, onDismiss)} />
      <ActionRow {...prependCallback(selectCommand, onDismiss)} />
      <ActionRow {...prependCallback(blockCommand, onDismiss)} isDanger={!isBlocked} />
      <ActionRow {...prependCallback(commands.delete, onDismiss)} isDanger />
    </BottomSheet>
  );
}

function SheetHeader({ thread }: { thread: Thread }): ReactNode {
  const title = getThreadTitle(thread);
  const address = thread.kind === 'group' ? '' : formatPhoneNumber(thread.participantsKey);
  return (
    <View style={styles.header}>
      <ThreadAvatar thread={thread} size={44} />
      <View style={styles.headerLines}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {address !== '' && address !== title && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {address}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingBottom: 16,
    paddingHorizontal: 20,
  },
  headerLines: { alignItems: 'flex-start', flex: 1 },
  caption: { paddingHorizontal: 24, paddingTop: 18 },
});
