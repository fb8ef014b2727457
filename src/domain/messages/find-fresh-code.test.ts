import { MINUTE_MS } from '../time/durations';
import { findFreshCode } from './find-fresh-code';

const THREAD = { category: 'transactions', categorySource: 'content' };
const MESSAGE = {
  category: 'transactions',
  dateMs: 0,
  isBlocked: false,
  oneTimeCode: '482916',
  senderContact: null,
};

test('returns a code that is 14 minutes old', () => {
  expect(findFreshCode(THREAD, MESSAGE, 14 * MINUTE_MS)).toBe('482916');
});

test('returns null after 15 minutes', () => {
  expect(findFreshCode(THREAD, MESSAGE, 15 * MINUTE_MS)).toBeNull();
});

test('returns null in Spam', () => {
  expect(findFreshCode({ ...THREAD, category: 'spam' }, MESSAGE, 0)).toBeNull();
});
