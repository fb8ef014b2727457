import type { Services } from '../../services/services';
import { runAllSteps } from '../concurrency/run-all-steps';
import { flushOutbox } from '../sending/flush-outbox';
import type { TimedJob } from './timed-job';
import { TIMED_JOBS } from './timed-jobs';

export function runDueJobs(services: Services): Promise<void> {
  return runAllSteps(TIMED_JOBS.map((job) => () => runJobIfDue(services, job)));
}

async function runJobIfDue(services: Services, job: TimedJob): Promise<void> {
  const runAtMs = await job.getNextRunAtMs(services);
  if (runAtMs !== null && runAtMs <= services.clock.getTimeMs()) {
    await job.runJob(services);
    await flushOutbox(services);
  }
}
