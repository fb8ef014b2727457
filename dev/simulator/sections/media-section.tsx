import type { ReactNode } from 'react';

import { formatVcard, VCARD_CONTENT_TYPE } from '../../../src/domain/attachments/vcard';
import type { MmsAttachment } from '../../../src/domain/mms/message-content';
import { SECOND_MS } from '../../../src/domain/time/durations';
import { SegmentedControl } from '../../../src/ui/segmented-control';
import { SettingsGroup } from '../../../src/ui/settings-group';
import { SwitchRow } from '../../../src/ui/settings-rows';
import { SAMPLE_COORDINATES, type FakeMedia } from '../../fakes/create-fake-media-services';
import { SAMPLE_CONTACTS } from '../../sample-inbox/sample-contacts';
import { synthesizeMelody } from '../../sample-inbox/synthesize-melody';
import { ActionChips, ControlBlock, type PhoneProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

const CONTACT_CARD: MmsAttachment = {
  contentType: VCARD_CONTENT_TYPE,
  fileName: 'guide.vcf',
  bytes: new TextEncoder().encode(formatVcard('Tenzin (trek guide)', '+14155550177')),
};

const SPREADSHEET: MmsAttachment = {
  contentType: 'text/csv',
  fileName: 'Trek costs.csv',
  bytes: new TextEncoder().encode('Item,Cost\nPermit,600\nBus,450\n'),
};

export function MediaSection({ phone }: PhoneProps): ReactNode {
  const { media, mmsTransport } = phone;
  const location = usePolledValue(() => media.location);
  const isCameraAvailable = usePolledValue(() => media.isCameraAvailable);
  const isRecognizerFailing = usePolledValue(() => media.isRecognizerFailing);

  function updateMedia(changes: Partial<FakeMedia>): void {
    Object.assign(media, changes);
  }

  function receiveFile(attachment: MmsAttachment): void {
    const from = SAMPLE_CONTACTS.ananya.address;
    void mmsTransport.receiveMms({ from, attachments: [attachment] });
  }

  return (
    <SettingsGroup title="Attachments and sensors">
      <ControlBlock>
        <ActionChips
          actions={[
            { label: 'Voice note', onPress: () => receiveFile(synthesizeMelody(8 * SECOND_MS)) },
            { label: 'Contact card', onPress: () => receiveFile(CONTACT_CARD) },
            { label: 'Spreadsheet', onPress: () => receiveFile(SPREADSHEET) },
          ]}
        />
        <SegmentedControl<FakeMedia['location']>
          accessibilityLabel="GPS"
          options={[
            { value: SAMPLE_COORDINATES, label: 'GPS on' },
            { value: 'noFix', label: 'No fix' },
            { value: 'turnedOff', label: 'GPS off' },
          ]}
          value={location}
          onChange={(value) => updateMedia({ location: value })}
        />
      </ControlBlock>
      <SwitchRow
        label="Camera in use by another app"
        isOn={!isCameraAvailable}
        onChange={(isOn) => updateMedia({ isCameraAvailable: !isOn })}
      />
      <SwitchRow
        label="Fail text recognition"
        isOn={isRecognizerFailing}
        onChange={(isOn) => updateMedia({ isRecognizerFailing: isOn })}
      />
    </SettingsGroup>
  );
}
