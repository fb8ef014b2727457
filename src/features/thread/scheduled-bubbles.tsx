import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schedule } from '../../domain/scheduling/schedule';
import { formatDateTime } from '../../i18n/format-date';
import type { Action } from '../../ui/action';
import { ActionRow } from '../../ui/action-row';
import { BottomSheet } from '../../ui/bottom-sheet';
import { RADIUS, SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { createThemedStyles } from '../../ui/use-theme';
import { ScheduleContent } from '../scheduled/schedule-content';
import { ScheduleStatus } from '../scheduled/schedule-status';
import { useScheduleActions } from '../scheduled/use-schedule-actions';
import { ContentPreview } from './content-preview';

export function ScheduledBubbles({ schedules }: { schedules: Schedule[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {schedules.map((schedule) => (
        <ScheduledBubble key={schedule.id} schedule={schedule} />
      ))}
    </View>
  );
}

function ScheduledBubble({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { actions, dialog } = useScheduleActions(schedule);

  function runAction(action: Action): void {
    setIsSheetOpen(false);
    action.onPress();
  }

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        onLongPress={() => setIsSheetOpen(true)}
        style={styles.bubble}
      >
        <ScheduleContent schedule={schedule} />
      </Touchable>
      <ScheduleStatus schedule={schedule} />
      {isSheetOpen && (
        <BottomSheet title={t('scheduled.sheetTitle')} onDismiss={() => setIsSheetOpen(false)}>
          <ContentPreview content={schedule} caption={formatDateTime(schedule.sendAtMs)} />
          {actions.map((action) => (
            <ActionRow key={action.label} {...action} onPress={() => runAction(action)} />
          ))}
        </BottomSheet>
      )}
      {dialog}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { paddingBottom: 8, paddingHorizontal: 14 },
  row: { alignItems: 'flex-end', gap: 5, paddingTop: 12 },
  bubble: {
    borderColor: colors.primary,
    borderRadius: RADIUS.bubble,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    maxWidth: '84%',
    minWidth: SIZE.touchTarget,
    paddingHorizontal: 15,
    paddingVertical: 12,
  },
}));
