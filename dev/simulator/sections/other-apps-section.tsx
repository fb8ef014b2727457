import { useState, type ReactNode } from 'react';

import { SettingsGroup } from '../../../src/ui/settings-group';
import { SettingsRow } from '../../../src/ui/settings-rows';
import { TextField } from '../../../src/ui/text-field';
import { pickBrowserFile } from '../../preview/browser-files';
import type { ComposeIntent } from '../../../src/services/intents';
import { ActionChips, ControlBlock, type PhoneProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

export function OtherAppsSection({ phone }: PhoneProps): ReactNode {
  const { appActivity, clipboard, files, intents } = phone;
  const [text, setText] = useState('sms:+14155550132?body=See%20you%20at%207');
  const copiedText = usePolledValue(clipboard.getText);
  const openedUrl = usePolledValue(() => intents.openedUrls.at(-1));

  function deliverIntent(intent: Partial<ComposeIntent>): void {
    intents.deliverComposeIntent(intent);
    appActivity.setActive(true);
  }

  async function shareFile(): Promise<void> {
    const file = await pickBrowserFile();
    if (file === null) {
      return;
    }
    const { bytes, contentType, fileName } = file;
    const uri = files.cacheDirectoryUri + files.createUniqueName();
    await files.writeBytes(uri, bytes);
    deliverIntent({ attachments: [{ uri, contentType, fileName, sizeBytes: bytes.length }] });
  }

  return (
    <SettingsGroup title="Other apps">
      <ControlBlock>
        <TextField label="Link or text from another app" value={text} onChangeText={setText} />
        <ActionChips
          actions={[
            { label: 'Open as link', onPress: () => deliverIntent({ uri: text }) },
            { label: 'Share as text', onPress: () => deliverIntent({ text }) },
            { label: 'Share a file', onPress: shareFile },
          ]}
        />
      </ControlBlock>
      <SettingsRow label="Clipboard" description={copiedText ?? 'Empty'} />
      <SettingsRow label="Last link that the app opened" description={openedUrl ?? 'None'} />
    </SettingsGroup>
  );
}
