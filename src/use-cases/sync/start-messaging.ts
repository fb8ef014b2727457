import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import { runBackgroundTask } from '../events/run-background-task';
import { syncStatusAtom } from './sync-status';
import { syncWithPhone } from './sync-with-phone';

/** Keeps the database current while the screens are mounted. */
export function startMessaging(services: Services): Unsubscribe {
  function handleEventQueued(): void {
    runBackgroundTask(services).catch(() =>
      services.store.set(syncStatusAtom, { state: 'failed' }),
    );
  }

  function handleActivityChange(): void {
    if (services.appActivity.isActive()) {
      handleEventQueued();
      void syncWithPhone(services);
    }
  }

  const unsubscribeFromEvents = services.eventQueue.subscribe(handleEventQueued);
  const unsubscribeFromActivity = services.appActivity.subscribe(handleActivityChange);
  handleActivityChange();
  return () => {
    unsubscribeFromEvents();
    unsubscribeFromActivity();
  };
}
