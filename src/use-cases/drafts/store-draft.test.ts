import { sql } from 'kysely';

import { US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone } from '../../../test/create-test-phone';
import { PERSON_ADDRESS } from '../../../test/messaging-steps';
import { getDraft } from '../../database/drafts';
import { openThread } from '../threads/open-thread';
import { startDraft } from '../threads/start-draft';
import { storeDraft } from './store-draft';

const CONTENT = { body: 'On my way', attachments: [] };

let phone;
let threadId;
beforeEach(async () => {
  phone = await createTestPhone();
  threadId = await openThread(phone, [PERSON_ADDRESS]);
});

test('stores a new draft and its SIM in one write', async () => {
  await sql`CREATE TRIGGER rejectSecondWrite BEFORE UPDATE ON drafts
    BEGIN SELECT RAISE(ABORT, 'draft row written twice'); END`.execute(phone.database);

  await storeDraft(phone, threadId, CONTENT, US_SIM.subId);

  expect(await getDraft(phone.database, threadId)).toMatchObject({
    ...CONTENT,
    chosenSubId: US_SIM.subId,
  });
});

test('the SIM is kept when shared text is appended', async () => {
  await storeDraft(phone, threadId, CONTENT, US_SIM.subId);

  await startDraft(phone, [PERSON_ADDRESS], { body: 'See you', attachments: [] });

  expect((await getDraft(phone.database, threadId)).chosenSubId).toBe(US_SIM.subId);
});
