import { createTestPhone } from '../../../test/create-test-phone';
import { BANK_ADDRESS, PERSON_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { getMessagePage } from './get-message-page';

/** Five messages of one thread, interleaved with those of another. */
async function createThread() {
  const phone = await createTestPhone();
  const messages = [];
  for (const body of ['a', 'b', 'c', 'd', 'e']) {
    messages.push((await receiveSms(phone, PERSON_ADDRESS, body)).message);
    await receiveSms(phone, BANK_ADDRESS, 'other');
  }
  return {
    ids: messages.map(({ id }) => id),
    getPage: (range) => getMessagePage(phone.database, messages[0].threadId, range),
  };
}

function listBodies({ messages }) {
  return messages.map(({ body }) => body);
}

test('returns the messages around boundaryId, oldest first', async () => {
  const { ids, getPage } = await createThread();

  const page = await getPage({ boundaryId: ids[2], olderCount: 1, newerCount: 2 });

  expect(listBodies(page)).toEqual(['b', 'c', 'd']);
});

test('adjacent pages neither overlap nor skip a message', async () => {
  const { ids, getPage } = await createThread();
  const page = await getPage({ boundaryId: ids[2], olderCount: 1, newerCount: 1 });

  const olderPage = await getPage({
    boundaryId: page.olderBoundaryId,
    olderCount: 9,
    newerCount: 0,
  });
  const newerPage = await getPage({
    boundaryId: page.newerBoundaryId,
    olderCount: 0,
    newerCount: 9,
  });

  expect([olderPage, page, newerPage].flatMap(listBodies)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('a page that reaches both ends has no boundaries', async () => {
  const { ids, getPage } = await createThread();

  const page = await getPage({ boundaryId: ids[2], olderCount: 2, newerCount: 3 });

  expect(page).toMatchObject({ olderBoundaryId: null, newerBoundaryId: null });
});
