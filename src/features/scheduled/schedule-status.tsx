import pauseIcon from '@iconify-icons/material-symbols/pause-circle-outline-rounded';
import clockIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schedule } from '../../domain/scheduling/schedule';
import { formatDate, formatTime } from '../../i18n/format-date';
import { Icon } from '../../ui/icon';
import { Span, Text } from '../../ui/text';
import { useCurrentMinuteMs } from '../data/use-current-minute';
import { useDeviceAccess } from '../data/use-device-access';

export function ScheduleStatus({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();
  const { permissions } = useDeviceAccess();
  const { isPaused } = schedule;
  const color = isPaused ? 'warning' : 'primary';
  return (
    <View style={styles.status}>
      <Icon source={isPaused ? pauseIcon : clockIcon} size={15} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {describeStatus(schedule, nowMs, t)}
        {!isPaused && permissions.exactAlarms !== 'granted' && (
          <Span color="warning"> · {t('scheduled.status.mayBeLate')}</Span>
        )}
      </Text>
    </View>
  );
}

function describeStatus({ isPaused, sendAtMs }: Schedule, nowMs: number, t: TFunction): string {
  const values = { date: formatDate(sendAtMs, nowMs), time: formatTime(sendAtMs) };
  if (isPaused) {
    return t('scheduled.status.paused', values);
  }
  if (sendAtMs <= nowMs) {
    return t('scheduled.status.overdue');
  }
  switch (differenceInCalendarDays(sendAtMs, nowMs)) {
    case 0:
      return t('scheduled.status.today', values);
    case 1:
      return t('scheduled.status.tomorrow', values);
    default:
      return t('scheduled.status.later', values);
  }
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flexDirection: 'row', gap: 4, maxWidth: '100%', paddingEnd: 6 },
  text: { flexShrink: 1 },
});
