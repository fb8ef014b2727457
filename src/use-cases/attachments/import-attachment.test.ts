import { createTestPhone } from '../../../test/create-test-phone';
import { writeAttachment } from '../../../test/mms-steps';
import { importRecording } from './import-attachment';

test('rejects a recording that cannot be decoded', async () => {
  const phone = await createTestPhone();
  const file = await writeAttachment(phone, { contentType: 'audio/mp4', bytes: new Uint8Array() });

  await expect(importRecording(phone, file)).rejects.toThrow('cannot be decoded');
});
