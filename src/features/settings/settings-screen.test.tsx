import { act, screen, waitFor } from '@testing-library/react-native';

import { INDIAN_SIM, US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone } from '../../../test/create-test-phone';
import { runSheetCommand, selectTab } from '../../../test/inbox-steps';
import { PERSON_ADDRESS, receiveSms, sendSms } from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton, pressMenuItem, pressRole } from '../../../test/screen-steps';
import { getSettings } from '../../database/settings';
import { DARK_THEME } from '../../ui/theme';

test('selecting Dark applies the dark theme', async () => {
  await renderApp(await createTestPhone(), '/settings');

  await pressButton(/Theme/);
  await pressRole('radio', 'Dark');

  await waitFor(() =>
    expect(screen.getByText('Settings')).toHaveStyle({ color: DARK_THEME.colors.onSurface }),
  );
});

test('a language is selected by its own name', async () => {
  const phone = await createTestPhone();
  await renderApp(phone, '/settings');

  await pressButton(/Language/);
  await pressRole('radio', /Deutsch/);
  await screen.findByRole('radio', { name: /Deutsch/, checked: true });

  expect(await getSettings(phone.database)).toMatchObject({ language: 'de' });
});

test('a category opens the settings of its notification channel', async () => {
  const phone = await createTestPhone();
  await renderApp(phone, '/settings');

  await pressButton(/Notifications and sounds/);
  await pressButton(/Transactions/);

  await waitFor(() => expect(phone.notifier.getState().openedChannel).toBe('transactions'));
});

test('switching the pop-up on requests only the overlay permission', async () => {
  const phone = await createTestPhone();
  await renderApp(phone, '/settings');

  await pressRole('switch', /Pop-up/);
  await screen.findByRole('switch', { name: /Pop-up/, checked: true });

  expect(phone.permissions.requestedNames).toEqual(['overlay']);
});

test('a new conversation uses the default SIM', async () => {
  const phone = await createTestPhone();
  await renderApp(phone, '/settings');
  await pressButton(/Default SIM/);
  await pressRole('radio', 'SIM 2 · T-Mobile');
  await screen.findByRole('button', { name: /SIM 2 · T-Mobile/ });

  await act(() => sendSms(phone, PERSON_ADDRESS, 'Hello'));

  expect(phone.telephony.sentMessages).toMatchObject([{ subId: US_SIM.subId }]);
});

test('a single-SIM phone has no default SIM row', async () => {
  const phone = await createTestPhone();
  phone.telephony.network.sims = [INDIAN_SIM];

  await renderApp(phone, '/settings');
  await screen.findByText('Theme');

  expect(screen.queryByText('Default SIM')).not.toBeOnTheScreen();
});

test('shows the number of blocked senders', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Who is this?');
  await renderApp(phone);
  await selectTab('Unknown');
  await runSheetCommand('Who is this?', 'Block and report spam');
  await pressButton('Block');

  await pressMenuItem('Settings');

  expect(await screen.findByText('1 blocked')).toBeOnTheScreen();
});

test('a credit in About opens its source', async () => {
  const phone = await createTestPhone();
  await renderApp(phone, '/settings');

  await pressButton(/About/);
  await pressButton(/SMS Spam Collection/);

  await waitFor(() =>
    expect(phone.intents.openedUrls).toEqual(['https://doi.org/10.24432/C5CC84']),
  );
});
