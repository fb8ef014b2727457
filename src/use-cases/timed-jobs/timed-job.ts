import type { Services } from '../../services/services';

/** Work that the app's single alarm starts. Its state is in the database, so it survives a reboot. */
export type TimedJob = {
  /** Null when nothing is waiting. After `runJob` it must be null or in the future. */
  getNextRunAtMs(services: Services): Promise<number | null>;
  /** Runs can overlap and be killed, so a job claims its work in a transaction. */
  runJob(services: Services): Promise<void>;
};
