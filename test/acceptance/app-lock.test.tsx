import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { authenticateWithPin } from '../../src/use-cases/app-lock/authenticate';
import { setBiometricEnabled } from '../../src/use-cases/app-lock/configure-app-lock';
import { isAppLockEnabled } from '../../src/use-cases/app-lock/is-app-lock-enabled';
import {
  backgroundApp,
  createLockedPhone,
  failPinAttempts,
  PIN,
  WRONG_PIN,
} from '../app-lock-steps';
import { createTestPhone } from '../create-test-phone';
import { enterPin, LOCK_SCREEN_TEXT, unlockApp } from '../lock-screen-steps';
import { getNewestMessage, PERSON_ADDRESS, receiveSms } from '../messaging-steps';
import { renderApp } from '../render-app';
import { flushTimers, pressButton, pressRole, spyOnBackHandler } from '../screen-steps';
import { findComposer, typeMessage } from '../thread-steps';

const BODY = 'The spare key is under the mat';

afterEach(() => jest.restoreAllMocks());

/** Starts the app as a tap on a notification does. */
async function renderLockedThread() {
  const phone = await createLockedPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, BODY);
  await renderApp(phone, `/thread/${thread.id}`);
  await screen.findAllByText(BODY, { includeHiddenElements: true });
  return phone;
}

async function renderUnlockedSettings() {
  const phone = await createLockedPhone();
  await renderApp(phone, '/settings');
  await unlockApp();
  return phone;
}

async function answerBiometricPrompt({ biometrics }, isAuthenticated) {
  await waitFor(() => expect(biometrics.isPromptOpen()).toBe(true));
  await act(() => biometrics.answerPrompt(isAuthenticated));
}

test('check 8: returning after 31 s shows the lock screen, in a secure window', async () => {
  const phone = await createTestPhone();
  await renderApp(phone, '/settings');
  await pressRole('switch', /App Lock/);
  await enterPin(PIN);
  await pressButton('Continue');
  await enterPin(PIN);
  await screen.findByRole('switch', { name: /App Lock/, checked: true });

  await act(() => backgroundApp(phone, 31_000));

  expect(screen.getByText(LOCK_SCREEN_TEXT)).toBeOnTheScreen();
  expect(phone.secureWindow.isSecure()).toBe(true);
});

describe('the lock screen', () => {
  test('hides the thread of a deep link at a cold start', async () => {
    await renderLockedThread();

    expect(screen.queryByText(BODY)).not.toBeOnTheScreen();
  });

  test('stays when a deep link arrives', async () => {
    await renderApp(await createLockedPhone());

    await act(() => router.navigate('/settings'));

    expect(await screen.findByText('Theme', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('opens the thread of the deep link after the PIN', async () => {
    await renderLockedThread();

    await enterPin(PIN);

    expect(await screen.findByText(BODY)).toBeOnTheScreen();
  });

  test('does not take a share', async () => {
    const phone = await renderLockedThread();

    await act(() => phone.intents.deliverComposeIntent({ text: 'Shared' }));
    await flushTimers();

    expect(await phone.intents.takeComposeIntent()).toMatchObject({ text: 'Shared' });
  });

  test('opens a pending share after the PIN', async () => {
    const phone = await createLockedPhone();
    phone.intents.deliverComposeIntent({ address: PERSON_ADDRESS, text: 'Shared' });
    await renderApp(phone);

    await unlockApp();

    expect(await screen.findByDisplayValue('Shared')).toBeOnTheScreen();
  });

  test('leaves the thread behind it unread', async () => {
    const phone = await renderLockedThread();

    await flushTimers();

    expect((await getNewestMessage(phone)).thread.unreadCount).toBe(1);
  });

  test('lets a message for the thread behind it notify', async () => {
    const phone = await renderLockedThread();

    await act(() => receiveSms(phone, PERSON_ADDRESS, 'Found it?'));

    expect(phone.notifier.postedNotifications).toHaveLength(2);
  });

  test('keeps typed text', async () => {
    const phone = await renderLockedThread();
    await unlockApp();
    await typeMessage('On my way');

    await act(() => backgroundApp(phone, 31_000));
    await unlockApp();

    expect(await findComposer()).toHaveDisplayValue('On my way');
  });

  test('hides an open dialog from TalkBack', async () => {
    const phone = await renderUnlockedSettings();
    await pressButton(/Theme/);
    await screen.findByText('Dark');

    await act(() => backgroundApp(phone, 31_000));

    expect(screen.queryByText('Dark')).not.toBeOnTheScreen();
  });

  test('hides a toast', async () => {
    const phone = await renderUnlockedSettings();
    phone.permissions.setResponse('overlay', 'denied');
    await pressRole('switch', /Pop-up/);
    await screen.findByText(/needs permission/);

    await act(() => backgroundApp(phone, 31_000));

    expect(screen.queryByText(/needs permission/)).not.toBeOnTheScreen();
  });

  test('leaves the app on Back', async () => {
    const pressBack = spyOnBackHandler();
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await renderLockedThread();

    await pressBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('shows the wait after the fifth wrong PIN', async () => {
    const phone = await renderLockedThread();
    await failPinAttempts(phone, 4);

    await enterPin(WRONG_PIN);

    expect(await screen.findByText('Too many tries. Wait 30 seconds.')).toBeOnTheScreen();
  });

  test('enables the keypad when the wait ends', async () => {
    const phone = await createLockedPhone();
    await failPinAttempts(phone, 5);
    await renderApp(phone);
    await screen.findByRole('button', { name: '1', disabled: true });

    phone.clock.advanceTime(30_000);
    await flushTimers();

    expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
  });

  test('opens the biometric prompt, which unlocks', async () => {
    const phone = await createLockedPhone();
    await setBiometricEnabled(phone, true);
    await renderApp(phone, '/settings');

    await answerBiometricPrompt(phone, true);

    expect(await screen.findByText('Theme')).toBeOnTheScreen();
  });
});

test('the content is already hidden in the background', async () => {
  const phone = await renderUnlockedSettings();

  await act(() => phone.appActivity.setActive(false));

  expect(screen.getByText('Theme', { includeHiddenElements: true })).not.toBeVisible();
});

describe('the App Lock settings', () => {
  test('start again when the confirmation differs', async () => {
    await renderApp(await createTestPhone(), '/settings/set-pin');
    await enterPin(PIN);
    await pressButton('Continue');

    await enterPin(WRONG_PIN);

    expect(await screen.findByText('The PINs didn’t match. Start again.')).toBeOnTheScreen();
  });

  test('change the PIN after the current one', async () => {
    const phone = await renderUnlockedSettings();
    await pressButton('Change PIN');
    await enterPin(PIN);
    await screen.findByText('Choose a PIN');

    await enterPin('739154');
    await pressButton('Continue');
    await enterPin('739154');
    await screen.findByText('PIN changed');

    expect(await authenticateWithPin(phone, '739154')).toBe('accepted');
  });

  test('turn the lock off after the current PIN', async () => {
    const phone = await renderUnlockedSettings();
    await pressRole('switch', /App Lock/);

    await enterPin(PIN);
    await screen.findByText('App Lock is off');

    expect(await isAppLockEnabled(phone)).toBe(false);
  });

  test.each(['/settings/set-pin', '/settings/remove-pin'])(
    'apply the attempt limit at %s',
    async (path) => {
      const phone = await renderUnlockedSettings();
      await act(() => router.navigate(path));
      await failPinAttempts(phone, 4);

      await enterPin(WRONG_PIN);

      expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
    },
  );

  test('enable biometrics after a successful prompt', async () => {
    const phone = await renderUnlockedSettings();

    await pressRole('switch', /Use fingerprint/);
    await answerBiometricPrompt(phone, true);

    expect(await screen.findByText('Fingerprint, face or PIN')).toBeOnTheScreen();
  });
});
