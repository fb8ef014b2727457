import { parseAddress } from '../addresses/parse-address';
import { analyzeMessage } from './analyze-message';

const TOTAL_LENGTH = 40_000;
const SAMPLE_COUNT = 5;
/** The coarsest resolution with which a kernel reports CPU time. */
const CLOCK_TICK_MICROSECONDS = 16_000;

/** Returns the lowest CPU time of this thread, which other processes and threads do not add to. */
function measureCpuTime(unit, bodyLength) {
  const input = {
    sender: parseAddress('VM-ZZCOOP', 'IN'),
    body: ''.padEnd(bodyLength, unit),
    dateMs: 0,
    countryCode: 'IN',
    isMovedToTransactions: true,
  };
  const samples = Array.from({ length: SAMPLE_COUNT }, () => {
    const startUsage = process.threadCpuUsage();
    for (let length = 0; length < TOTAL_LENGTH; length += bodyLength) {
      analyzeMessage(input);
    }
    const { user, system } = process.threadCpuUsage(startUsage);
    return user + system;
  });
  return Math.min(...samples);
}

test.each([
  'a',
  '1',
  ' ',
  'a.',
  '1.',
  '1,',
  'a-',
  '.1',
  '-.a',
  '555-',
  'a.com ',
  'http://',
  'a.b@',
  'otp 1234 ',
  'code A1B2 ',
  '1234 verify. ',
  'hdfc bit.ly/a ',
  'p\u0430',
  'a\u200b',
  '\u0301\u0316',
  '\ufdfa',
  '😀',
  'é',
  '账户',
  'ระงับก',
  'Rs 1 debited at ',
])('analysis takes linear time for a body that repeats %j', (unit) => {
  const shortBodiesMicroseconds = measureCpuTime(unit, 500);
  const longBodiesMicroseconds = measureCpuTime(unit, 10_000);

  // The total length is equal, so linear time gives a ratio of 1, and quadratic time 20.
  expect(longBodiesMicroseconds).toBeLessThan(
    5 * shortBodiesMicroseconds + CLOCK_TICK_MICROSECONDS,
  );
});
