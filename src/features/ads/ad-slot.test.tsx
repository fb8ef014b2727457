import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { backgroundApp, createLockedPhone } from '../../../test/app-lock-steps';
import { createTestPhone } from '../../../test/create-test-phone';
import { selectTab } from '../../../test/inbox-steps';
import { PERSON_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { flushTimers, pressButton } from '../../../test/screen-steps';

const AD_TEXT = 'Sample ad';

async function renderWithAd(phone, path = '/') {
  phone.ads.setCreative(<Text>{AD_TEXT}</Text>);
  await renderApp(phone, path);
  await flushTimers();
}

function queryMountedAd() {
  return screen.queryByText(AD_TEXT, { includeHiddenElements: true });
}

test('the inbox shows a loaded ad', async () => {
  await renderWithAd(await createTestPhone());

  expect(await screen.findByText(AD_TEXT)).toBeOnTheScreen();
});

test('a failed load collapses the slot', async () => {
  const phone = await createTestPhone();
  await renderWithAd(phone);
  const slot = await screen.findByLabelText('Advertisement');

  await act(() => phone.ads.setCreative(null));

  expect(slot).toHaveStyle({ height: 0 });
});

test.each(['Spam', 'Transactions'])('the %s tab has no ad', async (tabName) => {
  await renderWithAd(await createTestPhone());

  await selectTab(tabName);

  expect(queryMountedAd()).not.toBeOnTheScreen();
});

test.each(['/thread/1', '/spending', '/search'])('%s shows no ad', async (path) => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await renderWithAd(phone);

  await act(() => router.navigate(path));
  await flushTimers();

  expect(screen.queryByText(AD_TEXT)).not.toBeOnTheScreen();
});

describe('consent', () => {
  test('is required before an ad is requested', async () => {
    const phone = await createTestPhone();
    phone.ads.consent.canRequestAds = false;

    await renderWithAd(phone);

    expect(queryMountedAd()).not.toBeOnTheScreen();
  });

  test('is not gathered on the lock screen', async () => {
    const phone = await createLockedPhone();
    const gatherConsent = jest.spyOn(phone.ads, 'gatherConsent');

    await renderWithAd(phone);

    expect(gatherConsent).not.toHaveBeenCalled();
  });

  test('is gathered once per launch', async () => {
    const phone = await createTestPhone();
    const gatherConsent = jest.spyOn(phone.ads, 'gatherConsent');
    await renderWithAd(phone);

    await act(() => backgroundApp(phone, 1_000));
    await flushTimers();

    expect(gatherConsent).toHaveBeenCalledTimes(1);
  });

  test('is gathered again after a launch without a network', async () => {
    const phone = await createTestPhone();
    jest.spyOn(phone.ads, 'gatherConsent').mockRejectedValueOnce(new Error('No network'));
    await renderWithAd(phone);

    await act(() => backgroundApp(phone, 1_000));

    expect(await screen.findByText(AD_TEXT)).toBeOnTheScreen();
  });

  test('can be withdrawn in Settings where the region requires it', async () => {
    const phone = await createTestPhone();
    phone.ads.consent.hasPrivacyOptions = true;
    await renderWithAd(phone);
    await act(() => router.navigate('/settings'));

    phone.ads.consent.canRequestAds = false;
    await pressButton(/Ad privacy options/);
    await flushTimers();

    expect(queryMountedAd()).not.toBeOnTheScreen();
  });
});
