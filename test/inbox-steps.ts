import { fireEvent, screen } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';

import { createTestPhone } from './create-test-phone';
import { PERSON_ADDRESS, receiveSms } from './messaging-steps';
import { pressButton, pressRole } from './screen-steps';

/** A phone with one unread message, "Hello", from the contact Asha. */
export async function createPhoneWithThread() {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Asha', address: PERSON_ADDRESS });
  return { phone, ...(await receiveSms(phone, PERSON_ADDRESS, 'Hello')) };
}

function findRow(rowText: string) {
  return screen.findByRole('button', { name: new RegExp(escapeRegExp(rowText)) });
}

export function selectTab(name: string) {
  return pressRole('tab', new RegExp(`^${name}`));
}

/** Long-presses the row that shows `rowText`, and presses a command of its sheet. */
export async function runSheetCommand(rowText: string, commandName: string) {
  await fireEvent(await findRow(rowText), 'longPress');
  await pressButton(commandName);
}

/** Runs what a swipe runs, as TalkBack does. */
export async function runRowAction(rowText: string, actionName: 'archive' | 'delete') {
  await fireEvent(await findRow(rowText), 'accessibilityAction', { nativeEvent: { actionName } });
}
