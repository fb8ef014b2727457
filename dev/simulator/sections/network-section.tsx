import type { ReactNode } from 'react';

import { SettingsGroup } from '../../../src/ui/settings-group';
import { SwitchRow } from '../../../src/ui/settings-rows';
import type { FakePhone } from '../../fakes/create-fake-phone';
import { INDIAN_SIM, US_SIM, type FakeNetwork, type FakeSim } from '../../fakes/fake-telephony';
import { type PhoneProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

const SIMS = [INDIAN_SIM, US_SIM];

export function NetworkSection({ phone }: PhoneProps): ReactNode {
  const { network } = phone.telephony;
  const hasService = usePolledValue(() => network.hasService);
  const isFailing = usePolledValue(() => network.sendError !== null);
  const hasReports = usePolledValue(() => network.deliveryStatus !== 'none');

  return (
    <SettingsGroup title="Network and SIMs">
      <SwitchRow
        label="Cellular service"
        isOn={hasService}
        onChange={(isOn) => updateNetwork(phone, { hasService: isOn })}
      />
      <SwitchRow
        label="Fail sends"
        isOn={isFailing}
        onChange={(isOn) => updateNetwork(phone, { sendError: isOn ? 'generic' : null })}
      />
      <SwitchRow
        label="Delivery reports"
        isOn={hasReports}
        onChange={(isOn) => updateNetwork(phone, { deliveryStatus: isOn ? 'delivered' : 'none' })}
      />
      {SIMS.map((sim) => (
        <SimRow key={sim.subId} phone={phone} sim={sim} />
      ))}
    </SettingsGroup>
  );
}

function SimRow({ phone, sim }: PhoneProps & { sim: FakeSim }): ReactNode {
  const { network } = phone.telephony;
  const isInserted = usePolledValue(() => network.sims.includes(sim));

  function setInserted(isOn: boolean): void {
    const sims = SIMS.filter((other) => (other === sim ? isOn : network.sims.includes(other)));
    updateNetwork(phone, { sims });
    phone.appActivity.setActive(true);
  }

  return (
    <SwitchRow
      label={`SIM ${sim.slotIndex + 1} inserted`}
      description={sim.carrierName}
      isOn={isInserted}
      onChange={setInserted}
    />
  );
}

function updateNetwork({ telephony }: FakePhone, changes: Partial<FakeNetwork>): void {
  Object.assign(telephony.network, changes);
}
