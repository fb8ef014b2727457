import { listSenderRules } from '../../database/sender-rules';
import { listMutedParticipantsKeys } from '../../database/threads/get-threads';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';

/** Gives native code what it needs to notify while JavaScript is stopped. */
export async function configureNotifier({
  database,
  notifier,
}: Pick<Services, 'database' | 'notifier'>): Promise<void> {
  const blockedKeys = (await listSenderRules(database))
    .filter(({ isBlocked, scope }) => isBlocked && scope === 'all')
    .map(({ senderKey }) => senderKey);
  await notifier.setSilentSenders([...blockedKeys, ...(await listMutedParticipantsKeys(database))]);
  await notifier.setLabels({
    ...i18n.t('notifications.labels', { returnObjects: true }),
    channelNames: i18n.t('notifications.channels', { returnObjects: true }),
  });
}
