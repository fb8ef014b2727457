import nightIcon from '@iconify-icons/material-symbols/bedtime-outline-rounded';
import calendarIcon from '@iconify-icons/material-symbols/edit-calendar-outline-rounded';
import afternoonIcon from '@iconify-icons/material-symbols/light-mode-outline-rounded';
import morningIcon from '@iconify-icons/material-symbols/coffee-outline-rounded';
import eveningIcon from '@iconify-icons/material-symbols/wb-twilight-rounded';
import weekIcon from '@iconify-icons/material-symbols/next-week-outline-rounded';
import { startOfHour } from 'date-fns/startOfHour';
import { atom, useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPresets, type PresetName } from '../../domain/scheduling/list-presets';
import { HOUR_MS } from '../../domain/time/durations';
import { formatDate, formatTime } from '../../i18n/format-date';
import { ActionRow } from '../../ui/action-row';
import { BottomSheet } from '../../ui/bottom-sheet';
import type { IconSource } from '../../ui/icon';
import { useCurrentMinuteMs } from '../data/use-current-minute';
import { useDeviceAccess } from '../data/use-device-access';
import { DateTimeSheet } from './date-time-sheet';
import { ExactAlarmDialog } from './exact-alarm-dialog';

type Props = {
  /** The time that "Pick date and time" starts from. */
  initialTimeMs?: number;
  onSelect: (sendAtMs: number) => void;
  /** Also called after `onSelect`. */
  onDismiss: () => void;
};

const PRESET_ICONS: Record<PresetName, IconSource> = {
  thisAfternoon: afternoonIcon,
  thisEvening: eveningIcon,
  tonight: nightIcon,
  tomorrowMorning: morningIcon,
  tomorrowAfternoon: afternoonIcon,
  mondayMorning: weekIcon,
};

/** The permission is asked for once per process. Afterwards the Scheduled screen offers it. */
const hasRequestedExactAlarmsAtom = atom(false);

export function SchedulePicker({ initialTimeMs = 0, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();
  const { permissions } = useDeviceAccess();
  const [hasRequestedExactAlarms, setHasRequestedExactAlarms] = useAtom(
    hasRequestedExactAlarmsAtom,
  );
  const [isCustom, setIsCustom] = useState(false);

  function selectTime(sendAtMs: number): void {
    onSelect(sendAtMs);
    onDismiss();
  }

  if (permissions.exactAlarms !== 'granted' && !hasRequestedExactAlarms) {
    return <ExactAlarmDialog onFinish={() => setHasRequestedExactAlarms(true)} />;
  }
  if (isCustom) {
    return (
      <DateTimeSheet
        initialTime={initialTimeMs > nowMs ? new Date(initialTimeMs) : startOfHour(nowMs + HOUR_MS)}
        onSelect={selectTime}
        onDismiss={() => setIsCustom(false)}
      />
    );
  }
  return (
    <BottomSheet title={t('scheduled.picker.title')} onDismiss={onDismiss}>
      {listPresets(nowMs).map(({ name, sendAtMs }) => (
        <ActionRow
          key={name}
          icon={PRESET_ICONS[name]}
          label={t(`scheduled.picker.presets.${name}`)}
          description={`${formatDate(sendAtMs, nowMs)} · ${formatTime(sendAtMs)}`}
          onPress={() => selectTime(sendAtMs)}
        />
      ))}
      <ActionRow
        icon={calendarIcon}
        label={t('scheduled.picker.custom')}
        onPress={() => setIsCustom(true)}
      />
    </BottomSheet>
  );
}
