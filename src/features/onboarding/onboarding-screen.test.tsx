import { screen, waitFor } from '@testing-library/react-native';

import { createFreshTestPhone, createTestPhone } from '../../../test/create-test-phone';
import { addSystemMessage } from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/screen-steps';

test('a fresh installation opens onboarding', async () => {
  const app = await renderApp(await createFreshTestPhone());

  await waitFor(() => expect(app.getPathname()).toBe('/onboarding'));
});

test('completed onboarding redirects to the inbox', async () => {
  const app = await renderApp(await createTestPhone(), '/onboarding');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('accepting the role imports the existing messages', async () => {
  const phone = await createFreshTestPhone();
  addSystemMessage(phone);
  await renderApp(phone);

  await pressButton('Set as default SMS app');

  expect(await screen.findByText('1 message, and it never left your phone')).toBeOnTheScreen();
});

test('accepting the role requests the optional permissions', async () => {
  const phone = await createFreshTestPhone();
  await renderApp(phone);

  await pressButton('Set as default SMS app');
  await screen.findByText('Almost there');

  expect(phone.permissions.requestedNames).toEqual(['contacts', 'notifications', 'phone']);
});

test('declining the role requests no permission', async () => {
  const phone = await createFreshTestPhone();
  phone.smsRole.setRequestAccepted(false);
  await renderApp(phone);

  await pressButton('Set as default SMS app');
  await screen.findByText('Almost there');

  expect(phone.permissions.requestedNames).toEqual([]);
});

test('onboarding can be completed without the role', async () => {
  const app = await renderApp(await createFreshTestPhone());

  await pressButton('Not now');
  await pressButton('Open my messages');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('the second step shows the RCS note', async () => {
  await renderApp(await createFreshTestPhone());

  await pressButton('Set as default SMS app');

  expect(await screen.findByText('Turn off RCS chats in your old app')).toBeOnTheScreen();
});

test('a skipped permission can be granted in the second step', async () => {
  await renderApp(await createFreshTestPhone());
  await pressButton('Not now');

  await pressButton('Allow contacts');

  expect(await screen.findByRole('img', { name: 'Allowed' })).toBeOnTheScreen();
});

test('the Autostart note of a Xiaomi phone opens the app settings', async () => {
  const phone = await createFreshTestPhone();
  phone.deviceInfo.manufacturer = 'Xiaomi';
  await renderApp(phone);
  await pressButton('Set as default SMS app');

  await pressButton(/Turn on Autostart/);

  expect(phone.permissions.getSettingsOpenCount()).toBe(1);
});

test('a failed import can be retried', async () => {
  const phone = await createFreshTestPhone();
  addSystemMessage(phone);
  const listMessages = jest
    .spyOn(phone.messageStore, 'listMessages')
    .mockRejectedValue(new Error('Provider is unavailable'));
  await renderApp(phone);
  await pressButton('Set as default SMS app');
  await screen.findByText('Couldn’t finish sorting');
  listMessages.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Your messages are sorted')).toBeOnTheScreen();
});
