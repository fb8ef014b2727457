import { downloadRetryJob } from '../mms/download-retry-job';
import { sendTimeoutJob } from '../sending/send-timeout-job';
import { billReminderJob } from '../spending/bill-reminder-job';
import type { TimedJob } from './timed-job';

/** In the order in which due jobs run: the slowest is last. */
export const TIMED_JOBS: TimedJob[] = [sendTimeoutJob, downloadRetryJob, billReminderJob];
