import { setThreadFlags, type ThreadFlags } from '../../database/threads/set-thread-flags';
import type { Services } from '../../services/services';
import { configureNotifier } from '../notifications/configure-notifier';

/** Pins, stars, mutes or archives threads, or undoes that. */
export async function updateThreads(
  services: Services,
  threadIds: number[],
  flags: ThreadFlags,
): Promise<void> {
  await setThreadFlags(services.database, threadIds, flags);
  if (flags.isMuted !== undefined) {
    await configureNotifier(services);
  }
}
