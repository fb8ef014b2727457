import { dailyBackupJob } from '../backup/daily-backup-job';
import { downloadRetryJob } from '../mms/download-retry-job';
import { scheduledSendJob } from '../scheduling/scheduled-send-job';
import { sendTimeoutJob } from '../sending/send-timeout-job';
import { billReminderJob } from '../spending/bill-reminder-job';
import type { TimedJob } from './timed-job';

/** In the order in which due jobs run: the slowest is last. */
export const TIMED_JOBS: TimedJob[] = [
  scheduledSendJob,
  sendTimeoutJob,
  downloadRetryJob,
  billReminderJob,
  dailyBackupJob,
];
