import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../domain/threads/thread';
import { CATEGORY_ICONS } from '../../ui/category-icons';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useDeviceAccess } from '../data/use-device-access';
import type { ThreadActions } from '../thread-actions/use-thread-actions';
import { ThreadBanner } from './thread-banner';

type Props = { thread: Thread; actions: ThreadActions };

export function UnknownSenderBanner({ thread, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { permissions } = useDeviceAccess();
  const { mutate: addContact } = useAction(() =>
    contacts.openContactEditor(thread.participantsKey),
  );
  // Without the permission every sender is unknown, and the Unknown tab is part of People.
  if (permissions.contacts !== 'granted') {
    return null;
  }

  // The user can move a contact to Unknown.
  if (thread.participants.some(({ contact }) => contact !== null)) {
    return null;
  }

  const moveAction = {
    label: t('thread.unknown.moveToPeople'),
    onPress: () => actions.moveThread(thread, 'people'),
  };
  const addAction = { label: t('thread.unknown.addContact'), onPress: addContact };
  const canAddContact = thread.kind === 'phoneNumber';
  return (
    <ThreadBanner
      tone="primary"
      icon={CATEGORY_ICONS.unknown.filled}
      title={t(
        thread.participants.length > 1 ? 'thread.unknown.groupTitle' : 'thread.unknown.title',
      )}
      action={canAddContact ? addAction : moveAction}
      secondaryAction={canAddContact ? moveAction : undefined}
    />
  );
}
