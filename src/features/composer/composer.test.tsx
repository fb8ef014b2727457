import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { sql } from 'kysely';

import { INDIAN_SIM, US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone } from '../../../test/create-test-phone';
import { MAYA_ADDRESS, OMAR_ADDRESS } from '../../../test/mms-steps';
import { renderApp } from '../../../test/render-app';
import { flushTimers, pressButton, pressRole } from '../../../test/screen-steps';
import { findComposer, renderThread, typeMessage } from '../../../test/thread-steps';
import { getDraft } from '../../database/drafts';
import { updateSettings } from '../../database/settings';
import { openThread } from '../../use-cases/threads/open-thread';

async function sendText(body) {
  await typeMessage(body);
  await pressButton('Send');
  await flushTimers();
}

async function getDraftBody({ phone, thread }) {
  return (await getDraft(phone.database, thread.id)).body;
}

function rejectMessageInserts({ database }) {
  return sql`CREATE TRIGGER rejectMessages BEFORE INSERT ON messages
    BEGIN SELECT RAISE(ABORT, 'disk full'); END`.execute(database);
}

function removeSecondSim({ telephony }) {
  telephony.network.sims = [INDIAN_SIM];
}

describe('sending', () => {
  test.each([
    ['whitespace', ' \n'],
    ['a body over the limit', 'a'.repeat(2001)],
  ])('Send is disabled for %s', async (_name, body) => {
    await renderThread();

    await typeMessage(body);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a multipart body shows the segment counter', async () => {
    await renderThread();

    await typeMessage('a'.repeat(161));

    expect(await screen.findByText('2 texts · 145 left')).toBeOnTheScreen();
  });

  test('a failed send shows its cause', async () => {
    const { phone } = await renderThread();
    phone.telephony.network.sendError = 'radioOff';

    await sendText('On my way');

    expect(await screen.findByText('Airplane mode was on.')).toBeOnTheScreen();
  });

  test('Retry sends a failed message', async () => {
    const { phone } = await renderThread();
    phone.telephony.network.hasService = false;
    await sendText('On my way');
    phone.telephony.network.hasService = true;

    await pressButton('Retry');

    await waitFor(() => expect(phone.telephony.sentMessages).toHaveLength(1));
  });

  test('the body returns to the composer when it cannot be queued', async () => {
    const { phone } = await renderThread();
    await rejectMessageInserts(phone);

    await sendText('On my way');

    expect(await findComposer()).toHaveDisplayValue('On my way');
  });

  test('a group message that goes out as separate texts shows a toast', async () => {
    const phone = await createTestPhone();
    await updateSettings(phone.database, { isGroupMmsPreferred: false });
    await renderApp(phone, `/thread/${await openThread(phone, [MAYA_ADDRESS, OMAR_ADDRESS])}`);

    await sendText('On my way');

    expect(await screen.findByText(/Sent as 2 separate texts/)).toBeOnTheScreen();
  });

  test('read-only mode shows the composer once the role is granted', async () => {
    await renderThread({ beforeRender: ({ smsRole }) => smsRole.setHeld(false) });

    await pressButton('Set as default');

    expect(await findComposer()).toBeOnTheScreen();
  });

  test('a role request that Android fails shows a toast', async () => {
    const { phone } = await renderThread({ beforeRender: ({ smsRole }) => smsRole.setHeld(false) });
    jest.spyOn(phone.smsRole, 'requestRole').mockRejectedValue(new Error('No activity'));

    await pressButton('Set as default');

    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  });
});

describe('SIMs', () => {
  test('one SIM has no picker', async () => {
    await renderThread({ beforeRender: removeSecondSim });
    await flushTimers();

    expect(screen.queryByRole('button', { name: /SIM/ })).not.toBeOnTheScreen();
  });

  test('a message goes out from the picked SIM', async () => {
    const { phone } = await renderThread();
    await pressButton(/Change SIM/);
    await pressRole('radio', /SIM 2/);

    await sendText('On my way');

    expect(phone.telephony.sentMessages).toMatchObject([{ subId: US_SIM.subId }]);
  });

  test.each([
    ['with a draft keeps the picked SIM', 'On my', US_SIM],
    ['without a draft uses the receiving SIM', '', INDIAN_SIM],
  ])('a thread reopened %s', async (_description, draftBody, expectedSim) => {
    const { phone, thread } = await renderThread();
    await pressButton(/Change SIM/);
    await pressRole('radio', /SIM 2/);
    await typeMessage(draftBody);
    await act(() => router.replace('/scheduled'));
    await act(() => router.push(`/thread/${thread.id}`));

    await sendText('On my way');

    expect(phone.telephony.sentMessages).toMatchObject([{ subId: expectedSim.subId }]);
  });

  test('a thread whose SIM was removed asks for another before it sends', async () => {
    const { phone } = await renderThread({ subId: US_SIM.subId, beforeRender: removeSecondSim });
    await screen.findByRole('button', { name: /SIM removed/ });

    await sendText('On my way');
    await pressRole('radio', /SIM 1/);
    await flushTimers();

    expect(phone.telephony.sentMessages).toMatchObject([{ subId: INDIAN_SIM.subId }]);
  });
});

describe('a removed SIM without the phone permission', () => {
  let phone;
  beforeEach(async () => {
    ({ phone } = await renderThread({
      subId: US_SIM.subId,
      beforeRender: (testPhone) => {
        removeSecondSim(testPhone);
        testPhone.permissions.setStatus('phone', 'denied');
      },
    }));
  });

  test("the picker offers Android's default SIM", async () => {
    await pressButton('Change SIM');
    await pressRole('radio', /default SIM/);

    await sendText('On my way');

    expect(phone.telephony.sentMessages).toMatchObject([{ subId: INDIAN_SIM.subId }]);
  });

  test("Retry offers Android's default SIM", async () => {
    await sendText('On my way');

    await pressButton('Retry');
    await pressRole('radio', /default SIM/);
    await flushTimers();

    expect(phone.telephony.sentMessages).toMatchObject([{ subId: INDIAN_SIM.subId }]);
  });
});

describe('drafts', () => {
  test.each([
    ['leaving the thread', () => router.replace('/scheduled')],
    ['backgrounding the app', (phone) => phone.appActivity.setActive(false)],
  ])('%s saves the draft without a delay', async (_name, interrupt) => {
    const context = await renderThread();
    await typeMessage('On my');

    await act(() => interrupt(context.phone));

    expect(await getDraftBody(context)).toBe('On my');
  });

  test('reopening the thread restores the draft', async () => {
    const { thread } = await renderThread();
    await typeMessage('On my');

    await act(() => router.replace('/scheduled'));
    await act(() => router.push(`/thread/${thread.id}`));

    expect(await findComposer()).toHaveDisplayValue('On my');
  });

  test('a save that is pending at send does not restore the draft', async () => {
    const context = await renderThread();

    await sendText('On my way');

    expect(await getDraftBody(context)).toBe('');
  });

  test('a message that cannot be queued after its thread has closed becomes the draft', async () => {
    const context = await renderThread();
    await rejectMessageInserts(context.phone);
    await typeMessage('On my way');
    const blockingTransaction = await context.phone.database.startTransaction().execute();
    await pressButton('Send');
    await act(() => router.replace('/scheduled'));

    await act(() => blockingTransaction.commit().execute());
    await flushTimers();

    expect(await getDraftBody(context)).toBe('On my way');
  });

  test('a draft sent from a second screen of the thread leaves the first', async () => {
    const { thread } = await renderThread();
    await typeMessage('On my');
    await act(() => router.push(`/thread/${thread.id}`));
    await sendText('On my way');

    await act(() => router.back());

    expect(await findComposer()).toHaveDisplayValue('');
  });
});
