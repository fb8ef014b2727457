import { startCase } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../../src/services/permissions';
import { SegmentedControl } from '../../../src/ui/segmented-control';
import { SettingsGroup } from '../../../src/ui/settings-group';
import { SettingsRow, SwitchRow } from '../../../src/ui/settings-rows';
import { Text } from '../../../src/ui/text';
import { ControlBlock, type PhoneProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

const STATUS_OPTIONS: { value: PermissionStatus; label: string }[] = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'blocked', label: 'Never ask' },
];

/** Each change is followed by a return to the app, as after a visit to Android's settings. */
export function PermissionsSection({ phone }: PhoneProps): ReactNode {
  const { appActivity, permissions, smsRole } = phone;
  const [isRefusing, setIsRefusing] = useState(false);

  function setRefusing(isOn: boolean): void {
    setIsRefusing(isOn);
    smsRole.setRequestAccepted(!isOn);
    PERMISSION_NAMES.forEach((name) => permissions.setResponse(name, isOn ? 'denied' : 'granted'));
  }

  function removeRole(): void {
    smsRole.setHeld(false);
    appActivity.setActive(true);
  }

  return (
    <SettingsGroup title="Permissions">
      <SwitchRow
        label="Refuse requests"
        description="Answers no when the app asks for a permission or the SMS role"
        isOn={isRefusing}
        onChange={setRefusing}
      />
      <SettingsRow
        label="Switch to another SMS app"
        description="Removes the SMS role"
        onPress={removeRole}
      />
      {PERMISSION_NAMES.map((name) => (
        <PermissionRow key={name} phone={phone} name={name} />
      ))}
    </SettingsGroup>
  );
}

function PermissionRow({ phone, name }: PhoneProps & { name: PermissionName }): ReactNode {
  const label = name === 'sms' ? 'SMS' : startCase(name);
  const isGranted = usePolledValue(() => phone.permissions.isGranted(name));
  const [chosenStatus, setChosenStatus] = useState<PermissionStatus>('denied');

  function setStatus(status: PermissionStatus): void {
    setChosenStatus(status);
    phone.permissions.setStatus(name, status);
    phone.appActivity.setActive(true);
  }

  return (
    <ControlBlock>
      <Text weight="medium">{label}</Text>
      <SegmentedControl
        accessibilityLabel={`${label} permission`}
        options={STATUS_OPTIONS}
        value={isGranted ? 'granted' : chosenStatus}
        onChange={setStatus}
      />
    </ControlBlock>
  );
}
