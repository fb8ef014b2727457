import type { ReactNode } from 'react';

import type { StoreFailure } from '../../../src/domain/backup/backup-error';
import { SettingsGroup } from '../../../src/ui/settings-group';
import { SwitchRow } from '../../../src/ui/settings-rows';
import type { FakePhone } from '../../fakes/create-fake-phone';
import { type PhoneProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

const FAILURE_OPTIONS: { label: string; failure: StoreFailure }[] = [
  { label: 'No network', failure: 'noNetwork' },
  { label: 'Time out', failure: 'timeout' },
  { label: 'Refuse credentials', failure: 'unauthorized' },
];

export function BackupSection({ phone }: PhoneProps): ReactNode {
  const currentFailure = usePolledValue(() => phone.backupStores.conditions.failure);
  return (
    <SettingsGroup title="Backup store">
      {FAILURE_OPTIONS.map(({ label, failure }) => (
        <SwitchRow
          key={failure}
          label={label}
          isOn={failure === currentFailure}
          onChange={(isOn) => setFailure(phone, isOn ? failure : null)}
        />
      ))}
    </SettingsGroup>
  );
}

function setFailure({ backupStores }: FakePhone, failure: StoreFailure | null): void {
  backupStores.conditions.failure = failure;
}
