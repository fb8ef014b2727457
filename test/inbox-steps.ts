import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';

import { pressButton, pressRole } from './screen-steps';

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

export async function pressMenuItem(name: string) {
  await pressButton('More options');
  await pressRole('menuitem', name);
}

export function waitUntilTextIsAbsent(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
