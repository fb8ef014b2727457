import uploadIcon from '@iconify-icons/material-symbols/upload-file-outline-rounded';
import { useState, type ReactNode } from 'react';

import { SettingsGroup } from '../../../src/ui/settings-group';
import { SettingsRow } from '../../../src/ui/settings-rows';
import { pickBrowserFile } from '../../preview/browser-files';
import type { PhoneProps } from '../controls';
import { parseMessageFile } from '../parse-message-file';

const LINE_FORMAT = '{"sender": "…", "body": "…"}';

export function MessageFileSection({ phone }: PhoneProps): ReactNode {
  const [status, setStatus] = useState(`One ${LINE_FORMAT} per line`);

  async function loadFile(): Promise<void> {
    const file = await pickBrowserFile();
    if (file === null) {
      return;
    }
    const result = parseMessageFile(file.bytes, phone.clock.getTimeMs());
    if ('invalidLineNumber' in result) {
      setStatus(
        `Nothing was loaded: line ${result.invalidLineNumber} is not ${LINE_FORMAT} in UTF-8.`,
      );
      return;
    }
    result.messages.forEach(phone.messageStore.addMessage);
    // The app catches up with the system store whenever it returns to the foreground.
    phone.appActivity.setActive(true);
    setStatus(`Messages added from ${file.fileName}: ${result.messages.length}`);
  }

  return (
    <SettingsGroup title="Existing messages">
      <SettingsRow
        icon={uploadIcon}
        label="Load a JSON Lines file"
        description={status}
        onPress={loadFile}
      />
    </SettingsGroup>
  );
}
