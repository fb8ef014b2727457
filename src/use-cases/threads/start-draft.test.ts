import { createTestPhone } from '../../../test/create-test-phone';
import { getDraft } from '../../database/drafts';
import { startDraft } from './start-draft';

test.each([
  ['keeps a different draft', 'Hello', 'Hello\nJOIN'],
  ['does not repeat an identical draft', 'JOIN', 'JOIN'],
])('%s', async (_description, existingBody, expectedBody) => {
  const phone = await createTestPhone();
  await startDraft(phone, ['55123'], { body: existingBody, attachments: [] });

  const threadId = await startDraft(phone, ['55123'], { body: 'JOIN', attachments: [] });

  expect((await getDraft(phone.database, threadId)).body).toBe(expectedBody);
});
