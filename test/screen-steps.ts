import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { SECOND_MS } from '../src/domain/time/durations';

export async function pressRole(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressRole('button', name);
}

export async function pressMenuItem(name: string) {
  await pressButton('More options');
  await pressRole('menuitem', name);
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Call it before rendering. Returns `pressBack`, which calls the newest listener as Android does. */
export function spyOnBackHandler() {
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  return () => act(() => listenerSpy.mock.lastCall[1]());
}

export function waitUntilTextIsAbsent(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/**
 * Lets debounced saves and refetches finish. Each timer has its own `act`, because React commits only
 * when one ends, and a list abandons its initial scroll after eight frames without a commit.
 */
export async function flushTimers() {
  let isFinished = false;
  setTimeout(() => (isFinished = true), 2 * SECOND_MS);
  while (!isFinished) {
    await act(() => jest.advanceTimersToNextTimerAsync());
  }
}

/** Finds the scroll view that contains `element`. */
export function findScrollView(element) {
  return element.type === 'RCTScrollView' ? element : findScrollView(element.parent);
}
