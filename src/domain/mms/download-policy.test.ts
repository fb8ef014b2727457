import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { getDownloadDeadlineMs, toPendingDownload } from './download-policy';

const RECEIVED_AT_MS = 1000 * DAY_MS;

test.each([
  ['a relative expiry', { isRelative: true, seconds: DAY_MS / SECOND_MS }, DAY_MS],
  ['an absolute expiry', { isRelative: false, seconds: (1002 * DAY_MS) / SECOND_MS }, 2 * DAY_MS],
  ['an expiry in the past', { isRelative: false, seconds: 0 }, HOUR_MS],
  ['no expiry', null, 7 * DAY_MS],
])('computes expiresAtMs from %s', (_name, expiry, expectedLifetimeMs) => {
  const { expiresAtMs } = toPendingDownload({ expiry }, RECEIVED_AT_MS);

  expect(expiresAtMs - RECEIVED_AT_MS).toBe(expectedLifetimeMs);
});

test.each([
  [0, MINUTE_MS],
  [8 * MINUTE_MS, 16 * MINUTE_MS],
  [10 * HOUR_MS, 12 * HOUR_MS],
  [23 * HOUR_MS, null],
])('retries a download that failed at %i ms at %s ms', (startedAtMs, expected) => {
  const download = { state: 'failed', failure: 'generic', dateMs: 0, expiresAtMs: DAY_MS };

  expect(getDownloadDeadlineMs({ ...download, startedAtMs })).toBe(expected);
});
