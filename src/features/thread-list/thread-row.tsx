import checkIcon from '@iconify-icons/material-symbols/check-rounded';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ThreadSummary } from '../../database/threads/list-threads';
import { findFreshCode } from '../../domain/messages/find-fresh-code';
import type { Thread } from '../../domain/threads/thread';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { RADIUS, SIZE } from '../../ui/theme';
import { ThreadAvatar } from '../../ui/thread-avatar';
import { Touchable } from '../../ui/touchable';
import { createThemedStyles } from '../../ui/use-theme';
import { createThreadCommands, type ThreadCommandName } from '../thread-actions/thread-commands';
import type { ThreadActions } from '../thread-actions/use-thread-actions';
import { CopyCodeChip } from './copy-code-chip';
import { RowLines } from './row-lines';
import { SwipeableRow } from './swipeable-row';

export type RowActions = ThreadActions & {
  openSheet(thread: Thread): void;
  toggleSelection(thread: Thread): void;
};

type Props = {
  summary: ThreadSummary;
  nowMs: number;
  /** Null hides the SIM badge. */
  simSlotIndex: number | null;
  isSelecting: boolean;
  isSelected: boolean;
  /** The command that gets a button at the end of the row. */
  trailingCommandName?: ThreadCommandName;
  actions: RowActions;
};

const SWIPE_COMMAND_NAMES = ['archive', 'delete'] as const;

// Every refetch creates new summaries, so the props are compared by value.
export const ThreadRow = memo(function ThreadRow({
  summary,
  nowMs,
  simSlotIndex,
  isSelecting,
  isSelected,
  trailingCommandName,
  actions,
}: Props): ReactNode {
  const { thread, lastMessage } = summary;
  const { t } = useTranslation();
  const styles = useStyles();
  const commands = createThreadCommands([thread], actions, t);
  const code = lastMessage && findFreshCode(thread, lastMessage, nowMs);
  const toggleSelection = (): void => actions.toggleSelection(thread);

  return (
    <SwipeableRow
      commands={{
        start: { ...commands.archive, tone: 'success' },
        end: { ...commands.delete, tone: 'error' },
      }}
      isEnabled={!isSelecting}
    >
      <View style={[styles.container, isSelected && styles.selectedContainer]}>
        <View style={styles.controls}>
          <Touchable
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={isSelecting ? isSelected : undefined}
            accessibilityActions={SWIPE_COMMAND_NAMES.map((name) => ({
              name,
              label: commands[name].label,
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              commands[nativeEvent.actionName as ThreadCommandName].onPress()
            }
            onPress={isSelecting ? toggleSelection : () => router.navigate(`/thread/${thread.id}`)}
            onLongPress={isSelecting ? toggleSelection : () => actions.openSheet(thread)}
            style={styles.row}
          >
            {isSelected ? (
              <View style={styles.check}>
                <Icon source={checkIcon} size={28} color="onPrimary" />
              </View>
            ) : (
              <ThreadAvatar thread={thread} />
            )}
            <RowLines
              summary={summary}
              nowMs={nowMs}
              simSlotIndex={simSlotIndex}
              isStarHidden={trailingCommandName === 'star'}
            />
          </Touchable>
          {trailingCommandName && !isSelecting && (
            <IconButton {...commands[trailingCommandName]} color="primary" />
          )}
        </View>
        {code !== null && <CopyCodeChip code={code} style={styles.codeChip} />}
      </View>
    </SwipeableRow>
  );
}, isEqual);

const ROW_PADDING = 10;
const AVATAR_GAP = 14;

const useStyles = createThemedStyles(({ colors }) => ({
  container: { borderRadius: RADIUS.card, marginHorizontal: 6, marginVertical: 1 },
  selectedContainer: { backgroundColor: colors.surfaceContainerHigh },
  controls: { alignItems: 'center', flexDirection: 'row' },
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flex: 1,
    flexDirection: 'row',
    gap: AVATAR_GAP,
    minHeight: SIZE.threadRow - 2,
    padding: ROW_PADDING,
  },
  check: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: RADIUS.full,
    height: SIZE.avatar,
    justifyContent: 'center',
    width: SIZE.avatar,
  },
  codeChip: {
    alignSelf: 'flex-start',
    marginStart: ROW_PADDING + SIZE.avatar + AVATAR_GAP,
    marginTop: -12,
  },
}));
