import { useState, type ReactNode } from 'react';

import { Button } from '../../../src/ui/button';
import { SegmentedControl } from '../../../src/ui/segmented-control';
import { SettingsGroup } from '../../../src/ui/settings-group';
import { TextField } from '../../../src/ui/text-field';
import { INDIAN_SIM, US_SIM } from '../../fakes/fake-telephony';
import { SAMPLE_CONTACTS } from '../../sample-inbox/sample-contacts';
import { ActionChips, ControlBlock, type PhoneProps } from '../controls';

const EXAMPLES = {
  Bank: { sender: 'VM-HDFCBK', body: 'Your A/c debited INR 1,250.00 at FreshMart' },
  Friend: { sender: SAMPLE_CONTACTS.ananya.address, body: 'On my way, see you in ten!' },
  Code: { sender: 'AX-AMAZON', body: '915274 is your Amazon sign-in code. Do not share it.' },
  Offer: { sender: 'VM-MYNTRA-P', body: 'Flat 60% off on jackets this weekend. Shop now!' },
  Scam: {
    sender: '+12025550166',
    body: 'You won a $1,000 prize! Pay the delivery fee now at http://claim-prize.example',
  },
};

const SIM_OPTIONS = [INDIAN_SIM, US_SIM].map(({ subId, slotIndex, carrierName }) => ({
  value: subId,
  label: `SIM ${slotIndex + 1} · ${carrierName}`,
}));

export function ReceiveSection({ phone }: PhoneProps): ReactNode {
  const [message, setMessage] = useState(EXAMPLES.Bank);
  const [subId, setSubId] = useState(INDIAN_SIM.subId);

  function receiveMessage(): void {
    void phone.receiveSms({ address: message.sender.trim() || null, body: message.body, subId });
  }

  return (
    <SettingsGroup title="Incoming text">
      <ControlBlock>
        <ActionChips
          actions={Object.entries(EXAMPLES).map(([label, example]) => ({
            label,
            onPress: () => setMessage(example),
          }))}
        />
        <TextField
          label="Sender"
          placeholder="Withheld"
          value={message.sender}
          onChangeText={(sender) => setMessage({ ...message, sender })}
        />
        <TextField
          label="Body"
          multiline
          value={message.body}
          onChangeText={(body) => setMessage({ ...message, body })}
        />
        <SegmentedControl
          accessibilityLabel="Receiving SIM"
          options={SIM_OPTIONS}
          value={subId}
          onChange={setSubId}
        />
        <Button label="Receive text" onPress={receiveMessage} />
      </ControlBlock>
    </SettingsGroup>
  );
}
