import { fireEvent, screen } from '@testing-library/react-native';

import { createTestPhone, type TestPhone } from './create-test-phone';
import { PERSON_ADDRESS, receiveSms } from './messaging-steps';
import { renderApp } from './render-app';

type ThreadOptions = {
  address?: string;
  body?: string;
  subId?: number;
  /** Runs after the message has arrived. */
  beforeRender?: (phone: TestPhone) => unknown;
};

/** Receives one SMS on a new phone and opens its thread. */
export async function renderThread({
  address = PERSON_ADDRESS,
  body = 'Hello',
  subId,
  beforeRender,
}: ThreadOptions = {}) {
  const phone = await createTestPhone();
  const { message, thread } = await receiveSms(phone, address, body, subId);
  await beforeRender?.(phone);
  const app = await renderApp(phone, `/thread/${thread.id}`);
  await screen.findByText(body);
  return { app, phone, message, thread };
}

export function findComposer() {
  return screen.findByLabelText('Text message');
}

export async function typeMessage(body: string) {
  await fireEvent.changeText(await findComposer(), body);
}
