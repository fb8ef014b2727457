import { atom } from 'jotai/vanilla';

import { updateSchedule } from '../../database/schedules';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';

/** Set by the edit dialog while it is open. */
export const editedScheduleAtom = atom<{ scheduleId: number; hasChanges: boolean } | null>(null);

/** An unchanged dialog that was left open in the background does not count. */
export function isBeingEdited({ appActivity, store }: Services, scheduleId: number): boolean {
  const edit = store.get(editedScheduleAtom);
  return edit?.scheduleId === scheduleId && (edit.hasChanges || appActivity.isActive());
}

/** Pauses a schedule that came due during an edit, and notifies a user who cannot see the dialog. */
export async function pauseEditedSchedule(
  { appActivity, database, notifier }: Services,
  scheduleId: number,
): Promise<void> {
  await updateSchedule(database, scheduleId, { state: 'paused' });
  if (!appActivity.isActive()) {
    await notifier.postAlert({
      alertKey: getPauseAlertKey(scheduleId),
      channel: 'failures',
      title: i18n.t('scheduled.edit.pausedTitle'),
      text: i18n.t('scheduled.edit.pausedMessage'),
      path: '/scheduled',
      retryMessageId: null,
    });
  }
}

export function getPauseAlertKey(scheduleId: number): string {
  return `pausedSchedule:${scheduleId}`;
}
