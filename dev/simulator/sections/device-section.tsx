import homeIcon from '@iconify-icons/material-symbols/home-outline-rounded';
import rebootIcon from '@iconify-icons/material-symbols/restart-alt-rounded';
import type { ReactNode } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time/durations';
import { formatDateTime } from '../../../src/i18n/format-date';
import { RowText } from '../../../src/ui/row-text';
import { SettingsGroup } from '../../../src/ui/settings-group';
import { SettingsRow } from '../../../src/ui/settings-rows';
import { ActionChips, ControlBlock, type PhoneProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

const CLOCK_STEPS_MS = {
  '+31 s': 31 * SECOND_MS,
  '+2 min': 2 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};

export function DeviceSection({ phone }: PhoneProps): ReactNode {
  const { appActivity, clock } = phone;
  const dateTime = usePolledValue(() => formatDateTime(clock.getTimeMs()));

  function rebootPhone(): void {
    appActivity.setActive(false);
    void phone.rebootPhone();
  }

  return (
    <SettingsGroup title="Device">
      <ControlBlock>
        <RowText label="Advance the clock" description={dateTime} weight="medium" />
        <ActionChips
          actions={Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => ({
            label,
            onPress: () => clock.advanceTime(durationMs),
          }))}
        />
      </ControlBlock>
      <SettingsRow
        icon={homeIcon}
        label="Leave the app"
        description="Goes to the home screen"
        onPress={() => appActivity.setActive(false)}
      />
      <SettingsRow
        icon={rebootIcon}
        label="Reboot"
        description="Clears alarms and notifications"
        onPress={rebootPhone}
      />
    </SettingsGroup>
  );
}
