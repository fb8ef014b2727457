import callIcon from '@iconify-icons/material-symbols/call-outline-rounded';
import addContactIcon from '@iconify-icons/material-symbols/person-add-outline-rounded';
import searchIcon from '@iconify-icons/material-symbols/search-rounded';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasThreadPerCategory, type Thread } from '../../domain/threads/thread';
import { formatPhoneNumber } from '../../i18n/format-phone-number';
import { getThreadTitle } from '../../i18n/thread-title';
import { AppBar } from '../../ui/app-bar';
import { IconButton } from '../../ui/icon-button';
import { OverflowMenu } from '../../ui/overflow-menu';
import { ThreadAvatar } from '../../ui/thread-avatar';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useDeviceAccess } from '../data/use-device-access';
import { useSimSlotIndex } from '../sims/use-sim-slot-index';
import type { ThreadActions } from '../thread-actions/use-thread-actions';
import { listMenuItems } from './list-menu-items';
import { useOpenUrl } from './use-open-url';

type Props = { thread: Thread; actions: ThreadActions };

export function ThreadHeader({ thread, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const subtitle = useSubtitle(thread);
  const { contacts } = useServices();
  const addContactMutation = useAction(() => contacts.openContactEditor(thread.participantsKey));

  const searchItem = {
    icon: searchIcon,
    label: t('common.search'),
    onPress: () => router.push(`/search?threadId=${thread.id}`),
  };
  const callItem = {
    icon: callIcon,
    label: t('thread.menu.call'),
    onPress: () => openUrl(`tel:${thread.participantsKey}`),
  };
  const addContactItem = {
    icon: addContactIcon,
    label: t('thread.unknown.addContact'),
    onPress: addContactMutation.mutate,
  };
  const canCall = thread.kind === 'phoneNumber' && thread.category !== 'spam';
  const menuItems = compact([
    canCall && searchItem,
    canCall && !thread.participants[0]?.contact && addContactItem,
    ...listMenuItems(thread, actions, t),
  ]);

  return (
    <AppBar
      title={getThreadTitle(thread)}
      subtitle={subtitle}
      avatar={<ThreadAvatar thread={thread} size={40} />}
      actions={
        <>
          <IconButton {...(canCall ? callItem : searchItem)} />
          <OverflowMenu items={menuItems} />
        </>
      }
    />
  );
}

function useSubtitle(thread: Thread): string {
  const { t } = useTranslation();
  const { permissions } = useDeviceAccess();
  const slotIndex = useSimSlotIndex(thread.subId);
  const senderKey = thread.participantsKey;
  const contact = thread.participants[0]?.contact;
  const category = t(`common.categories.${thread.category}`);
  const sim = slotIndex !== null && t('common.sim', { number: slotIndex + 1 });

  function listParts(): (string | false)[] {
    if (thread.kind === 'group') {
      return [t('thread.subtitle.group', { count: thread.participants.length }), sim];
    }
    if (contact) {
      return [contact.label ?? formatPhoneNumber(senderKey), sim];
    }
    if (hasThreadPerCategory(thread.kind)) {
      return [getThreadTitle(thread) !== senderKey && senderKey, category];
    }
    return [
      permissions.contacts === 'granted'
        ? t('thread.subtitle.notInContacts')
        : t('composer.placeholder'),
    ];
  }

  return compact([...listParts(), thread.isMuted && t('thread.subtitle.muted')]).join(' · ');
}
