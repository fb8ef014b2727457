import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/create-test-phone';
import { PERSON_ADDRESS } from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { findScrollView, flushTimers, pressButton, pressRole } from '../../../test/screen-steps';

async function renderWithContacts(path) {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Zoë Rao', address: PERSON_ADDRESS });
  phone.contacts.addContact({ name: 'Kabir', address: '+919800000002' });
  await renderApp(phone, path);
  return phone;
}

test.each([
  ['zoe', /Zoë Rao/, 'Zoë Rao'],
  ['55123', /Send to/, /55123/],
])('opens a thread for the query %s', async (query, optionName, expectedTitle) => {
  await renderWithContacts('/new');

  await fireEvent.changeText(await screen.findByPlaceholderText('Name or number'), query);
  await pressButton(optionName);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('opens a group for several recipients', async () => {
  await renderWithContacts('/new');

  await pressButton('Start a group');
  await pressRole('checkbox', /Zoë Rao/);
  await pressRole('checkbox', /Kabir/);
  await pressButton('Next');

  expect(await screen.findByRole('heading', { name: 'Kabir, Zoë Rao' })).toBeOnTheScreen();
});

test('typing the number of a group member keeps that member', async () => {
  await renderWithContacts('/new');
  await pressButton('Start a group');
  await pressRole('checkbox', /Zoë Rao/);

  await fireEvent.changeText(screen.getByPlaceholderText('Name or number'), PERSON_ADDRESS);
  await pressButton(/^Add/);

  expect(await screen.findByRole('checkbox', { name: /Zoë Rao/ })).toBeChecked();
});

test('the list passes a tap to a contact while the keyboard is open', async () => {
  await renderWithContacts('/new');

  const list = findScrollView(await screen.findByText('Kabir'));

  expect(list).toHaveProp('keyboardShouldPersistTaps', 'handled');
});

test('an sms: link fills the composer', async () => {
  const phone = await renderWithContacts('/');

  await act(() => phone.intents.deliverComposeIntent({ uri: 'sms:55123?body=JOIN' }));

  expect(await screen.findByDisplayValue('JOIN')).toBeOnTheScreen();
});

test('an sms: link sends nothing', async () => {
  const phone = await renderWithContacts('/');

  await act(() => phone.intents.deliverComposeIntent({ uri: 'sms:55123?body=JOIN' }));
  await screen.findByDisplayValue('JOIN');
  await flushTimers();

  expect(phone.telephony.sentMessages).toEqual([]);
});

test('carries shared text to the chosen recipient', async () => {
  const phone = await renderWithContacts('/');

  await act(() => phone.intents.deliverComposeIntent({ text: 'Look at this' }));
  await pressButton(/Kabir/);

  expect(await screen.findByDisplayValue('Look at this')).toBeOnTheScreen();
});
