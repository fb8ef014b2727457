import { getMessageLayout } from './get-message-layout';

function buildMessage(dateTime, senderKey = 'A') {
  return { senderKey, dateMs: new Date(`2027-01-${dateTime}`).getTime() };
}

test.each([
  ['the same author a minute later', buildMessage('15T22:01'), false],
  ['another author', buildMessage('15T22:01', 'B'), true],
  ['a pause of over an hour', buildMessage('15T23:01'), true],
])('isFirstOfRun after %s', (_name, message, expected) => {
  expect(getMessageLayout(buildMessage('15T22:00'), message, undefined).isFirstOfRun).toBe(
    expected,
  );
});

test('midnight starts a day and a run', () => {
  const layout = getMessageLayout(buildMessage('15T23:59'), buildMessage('16T00:00'), undefined);

  expect(layout).toMatchObject({ isFirstOfDay: true, isFirstOfRun: true });
});
