import { act, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '../../src/database/settings';
import { createTestPhone } from '../create-test-phone';
import { createPhoneWithThread } from '../inbox-steps';
import { PERSON_ADDRESS, receiveSms } from '../messaging-steps';
import { renderApp } from '../render-app';
import { SCHEDULED_BODY, scheduleSms } from '../scheduling-steps';
import { flushTimers, pressButton, pressRole } from '../screen-steps';
import { renderThread } from '../thread-steps';

/** Runs `applyChange` while the app is in the background, as a visit to Android's settings does. */
async function changeAndroidSettings({ appActivity }, applyChange) {
  await act(() => appActivity.setActive(false));
  applyChange();
  await act(() => appActivity.setActive(true));
  await flushTimers();
}

function revokePermission(phone, name) {
  return changeAndroidSettings(phone, () => phone.permissions.setStatus(name, 'denied'));
}

async function renderScheduledScreen(exactAlarmsStatus) {
  const phone = await createTestPhone();
  phone.permissions.setStatus('exactAlarms', exactAlarmsStatus);
  await scheduleSms(phone);
  await renderApp(phone, '/scheduled');
  await screen.findByText(SCHEDULED_BODY);
  return phone;
}

test.each(['/', '/settings', '/settings/permissions'])(
  'opening %s requests nothing',
  async (path) => {
    const phone = await createTestPhone();
    ['contacts', 'notifications', 'phone'].forEach((name) =>
      phone.permissions.setStatus(name, 'denied'),
    );

    await renderApp(phone, path);
    await flushTimers();

    expect(phone.permissions.requestedNames).toEqual([]);
  },
);

describe('a refused permission', () => {
  test('phone: rows have no SIM badge', async () => {
    const { phone } = await createPhoneWithThread();
    phone.permissions.setStatus('phone', 'denied');

    await renderApp(phone);
    await screen.findByText('Hello');

    expect(screen.queryByLabelText('SIM 1')).not.toBeOnTheScreen();
  });

  test('notifications: Settings says that they are off', async () => {
    const phone = await createTestPhone();
    phone.permissions.setStatus('notifications', 'denied');

    await renderApp(phone, '/settings');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('notifications: a message arrives silently', async () => {
    const phone = await createTestPhone();
    phone.permissions.setStatus('notifications', 'denied');
    await renderApp(phone);

    await act(() => receiveSms(phone, PERSON_ADDRESS, 'Are you there?'));
    await screen.findByRole('tab', { name: 'Unknown, 1 unread' });

    expect(phone.notifier.postedNotifications).toEqual([]);
  });

  test('exactAlarms: Scheduled warns of a delay', async () => {
    await renderScheduledScreen('denied');

    expect(screen.getByText('Messages may go out late')).toBeOnTheScreen();
  });

  test('overlay: the pop-up stays off', async () => {
    const phone = await createTestPhone();
    phone.permissions.setResponse('overlay', 'denied');
    await renderApp(phone, '/settings');

    await pressRole('switch', /Pop-up/);
    await screen.findByText(/needs permission/);

    expect(screen.getByRole('switch', { name: /Pop-up/ })).not.toBeChecked();
  });
});

describe('a revoked permission', () => {
  test('sms: the inbox asks for it again', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);

    await revokePermission(phone, 'sms');

    expect(await screen.findByRole('button', { name: 'Allow access' })).toBeOnTheScreen();
  });

  test('contacts: a name becomes a number', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);
    await screen.findByText('Asha');

    await revokePermission(phone, 'contacts');

    expect(await screen.findByText('+91 98123 45678')).toBeOnTheScreen();
  });

  test('phone: the SIM badge disappears', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);
    await screen.findByLabelText('SIM 1');

    await revokePermission(phone, 'phone');

    expect(screen.queryByLabelText('SIM 1')).not.toBeOnTheScreen();
  });

  test('notifications: a message arrives silently', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);
    await revokePermission(phone, 'notifications');
    const notificationCount = phone.notifier.postedNotifications.length;

    await act(() => receiveSms(phone, PERSON_ADDRESS, 'Are you there?'));

    expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
    expect(phone.notifier.postedNotifications).toHaveLength(notificationCount);
  });

  test.each([
    ['camera', 'Camera'],
    ['microphone', 'Voice'],
    ['location', 'Location'],
  ])('%s: the attach sheet asks for it again', async (name, source) => {
    const { phone } = await renderThread({
      beforeRender: ({ permissions }) => permissions.setStatus(name, 'granted'),
    });
    await pressButton('Attach');
    await revokePermission(phone, name);
    phone.permissions.setResponse(name, 'denied');

    await pressButton(source);
    await screen.findByText(new RegExp(`^Allow ${name} access`));

    expect(phone.permissions.requestedNames).toEqual([name]);
  });

  test('exactAlarms: Scheduled warns of a delay', async () => {
    const phone = await renderScheduledScreen('granted');

    await revokePermission(phone, 'exactAlarms');

    expect(screen.getByText('Messages may go out late')).toBeOnTheScreen();
  });

  test('overlay: the pop-up shows as off', async () => {
    const phone = await createTestPhone();
    phone.permissions.setStatus('overlay', 'granted');
    await updateSettings(phone.database, { isPopupEnabled: true });
    await renderApp(phone, '/settings');
    await screen.findByRole('switch', { name: /Pop-up/, checked: true });

    await revokePermission(phone, 'overlay');

    expect(screen.getByRole('switch', { name: /Pop-up/ })).not.toBeChecked();
  });
});

describe('a lost SMS role', () => {
  test('makes the inbox read-only', async () => {
    const { phone } = await createPhoneWithThread();
    await renderApp(phone);

    await changeAndroidSettings(phone, () => phone.smsRole.setHeld(false));

    expect(await screen.findByText('Read-only for now')).toBeOnTheScreen();
  });

  test('removes the composer of the open thread', async () => {
    const { phone } = await renderThread();
    await screen.findByLabelText('Text message');

    await changeAndroidSettings(phone, () => phone.smsRole.setHeld(false));

    expect(screen.queryByLabelText('Text message')).not.toBeOnTheScreen();
  });

  test('can be requested on the permissions screen', async () => {
    const phone = await createTestPhone();
    phone.smsRole.setHeld(false);
    await renderApp(phone, '/settings/permissions');

    await pressButton('Set default: Default SMS app');
    await flushTimers();

    expect(await phone.smsRole.isHeld()).toBe(true);
  });
});

test.each([
  { name: 'sms', path: '/', buttonName: 'Open settings' },
  { name: 'contacts', path: '/', buttonName: 'Allow contacts' },
  { name: 'phone', path: '/settings', buttonName: /Default SIM/ },
  { name: 'notifications', path: '/settings/notifications', buttonName: 'Open settings' },
  { name: 'camera', path: '/settings/permissions', buttonName: 'Open settings: Camera' },
])(
  'after "don’t ask again" for $name, its button opens Android’s settings',
  async ({ name, path, buttonName }) => {
    const phone = await createTestPhone();
    phone.permissions.setStatus(name, 'blocked');
    await renderApp(phone, path);

    await pressButton(buttonName);

    await waitFor(() => expect(phone.permissions.getSettingsOpenCount()).toBe(1));
  },
);
