import { applySendResult } from './send-progress';

const SENDING = { status: 'sending', failure: null, sentPartIndexes: [] };
const FIRST_PART = { type: 'partSent', partIndex: 0, partCount: 2 };
const SECOND_PART = { type: 'partSent', partIndex: 1, partCount: 2 };
const NO_SERVICE = { type: 'failed', failure: 'noService' };
const TIMEOUT = { type: 'failed', failure: 'unknownResult' };

test.each([
  ['every part succeeds', [SECOND_PART, FIRST_PART], 'sent'],
  ['one part reports twice', [FIRST_PART, FIRST_PART], 'sending'],
  ['a success follows a failure', [NO_SERVICE, SECOND_PART, { type: 'delivered' }], 'failed'],
  ['delivery precedes the results', [{ type: 'delivered' }, FIRST_PART, SECOND_PART], 'delivered'],
  ['the results follow the timeout', [TIMEOUT, FIRST_PART, SECOND_PART], 'sent'],
])('resolves the status when %s', (_description, results, expectedStatus) => {
  expect(results.reduce(applySendResult, SENDING).status).toBe(expectedStatus);
});
