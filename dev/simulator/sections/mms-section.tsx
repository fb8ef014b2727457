import type { ReactNode } from 'react';

import { SegmentedControl } from '../../../src/ui/segmented-control';
import { SettingsGroup } from '../../../src/ui/settings-group';
import { SwitchRow } from '../../../src/ui/settings-rows';
import { Text } from '../../../src/ui/text';
import type { FakePhone } from '../../fakes/create-fake-phone';
import { drawLandscape } from '../../sample-inbox/draw-landscape';
import { GROUP_ADDRESSES, SAMPLE_CONTACTS } from '../../sample-inbox/sample-contacts';
import { ActionChips, ControlBlock, type PhoneProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

const PHOTO_CAPTION = 'The view from the top';
const SIZE_LIMITS = [
  { value: 300 * 1024, label: '300 KB' },
  { value: 600 * 1024, label: '600 KB' },
  { value: 2048 * 1024, label: '2 MB' },
];

export function MmsSection({ phone }: PhoneProps): ReactNode {
  const { carrier } = phone.mmsTransport;
  const isMobileDataOn = usePolledValue(() => carrier.isMobileDataOn);
  const isGroupMmsEnabled = usePolledValue(() => carrier.isGroupMmsEnabled);
  const limitBytes = usePolledValue(() => carrier.maxMessageSizeBytes);
  const { ananya, kabir, meera } = SAMPLE_CONTACTS;

  return (
    <SettingsGroup title="MMS">
      <ControlBlock>
        <Text weight="medium">Receive</Text>
        <ActionChips
          actions={[
            { label: 'Photo', onPress: () => receivePhoto(phone, ananya.address, []) },
            {
              label: 'Group photo',
              onPress: () => receivePhoto(phone, kabir.address, listOtherMembers(kabir.address)),
            },
            {
              label: 'Reaction to group photo',
              onPress: () => receiveReaction(phone, meera.address),
            },
          ]}
        />
      </ControlBlock>
      <SwitchRow
        label="Mobile data"
        isOn={isMobileDataOn}
        onChange={(isOn) => updateCarrier(phone, { isMobileDataOn: isOn })}
      />
      <SwitchRow
        label="Carrier has group MMS"
        isOn={isGroupMmsEnabled}
        onChange={(isOn) => updateCarrier(phone, { isGroupMmsEnabled: isOn })}
      />
      <ControlBlock>
        <Text weight="medium">Carrier size limit</Text>
        <SegmentedControl
          accessibilityLabel="Carrier size limit"
          options={SIZE_LIMITS}
          value={limitBytes}
          onChange={(maxMessageSizeBytes) => updateCarrier(phone, { maxMessageSizeBytes })}
        />
      </ControlBlock>
    </SettingsGroup>
  );
}

function listOtherMembers(address: string): string[] {
  return GROUP_ADDRESSES.filter((member) => member !== address);
}

async function receivePhoto(
  { mmsTransport }: FakePhone,
  from: string,
  otherRecipients: string[],
): Promise<void> {
  const attachments = [await drawLandscape()];
  await mmsTransport.receiveMms({ from, otherRecipients, body: PHOTO_CAPTION, attachments });
}

async function receiveReaction({ mmsTransport }: FakePhone, from: string): Promise<void> {
  const body = `Reacted 😍 to “${PHOTO_CAPTION}”`;
  await mmsTransport.receiveMms({ from, otherRecipients: listOtherMembers(from), body });
}

function updateCarrier(
  { mmsTransport }: FakePhone,
  changes: Partial<FakePhone['mmsTransport']['carrier']>,
): void {
  Object.assign(mmsTransport.carrier, changes);
}
