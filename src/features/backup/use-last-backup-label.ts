import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { formatDate, formatTime } from '../../i18n/format-date';
import { useCurrentMinuteMs } from '../data/use-current-minute';
import { useBackupState } from './use-backup-state';

/** "Last backup today at 3:00 AM" or "No backup yet". Undefined while loading. */
export function useLastBackupLabel(): string | undefined {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();
  const lastBackupAtMs = useBackupState().data?.lastBackupAtMs;
  if (lastBackupAtMs === undefined) {
    return undefined;
  }
  if (lastBackupAtMs === null) {
    return t('backup.status.never');
  }
  switch (differenceInCalendarDays(nowMs, lastBackupAtMs)) {
    case 0:
      return t('backup.status.today', { time: formatTime(lastBackupAtMs) });
    case 1:
      return t('backup.status.yesterday', { time: formatTime(lastBackupAtMs) });
    default:
      return t('backup.status.earlier', { date: formatDate(lastBackupAtMs, nowMs) });
  }
}
