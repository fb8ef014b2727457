import { fireEvent, screen } from '@testing-library/react-native';

import { createPhoneWithThread } from '../../../test/inbox-steps';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  PERSON_ADDRESS,
  receiveSms,
} from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { findScrollView, pressRole } from '../../../test/screen-steps';

/** Asha's thread and the bank's each have one message about FreshMart. */
async function createPhoneWithHits() {
  const { phone, thread } = await createPhoneWithThread();
  await receiveSms(phone, PERSON_ADDRESS, 'Meet at FreshMart');
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  return { phone, thread };
}

async function typeQuery(query) {
  await fireEvent.changeText(await screen.findByPlaceholderText(/^Search/), query);
}

test('a name finds its conversation', async () => {
  await renderApp((await createPhoneWithHits()).phone, '/search');

  await typeQuery('ash');

  expect(await screen.findByRole('button', { name: /People/ })).toHaveTextContent(/Asha/);
});

test('a category chip filters the hits', async () => {
  await renderApp((await createPhoneWithHits()).phone, '/search');
  await typeQuery('freshmart');
  await screen.findByText('2 messages');

  await pressRole('checkbox', 'Transactions');

  expect(await screen.findByText('1 message')).toBeOnTheScreen();
});

test('threadId limits the hits to that thread', async () => {
  const { phone, thread } = await createPhoneWithHits();
  await renderApp(phone, `/search?threadId=${thread.id}`);

  await typeQuery('freshmart');

  expect(await screen.findByText('1 message')).toBeOnTheScreen();
});

test('the list passes a tap to a hit while the keyboard is open', async () => {
  await renderApp((await createPhoneWithHits()).phone, '/search');

  await typeQuery('freshmart');

  const list = findScrollView(await screen.findByText('2 messages'));
  expect(list).toHaveProp('keyboardShouldPersistTaps', 'handled');
});
