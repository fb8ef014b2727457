import archiveIcon from '@iconify-icons/material-symbols/archive-outline-rounded';
import blockIcon from '@iconify-icons/material-symbols/block-outline';
import contactsIcon from '@iconify-icons/material-symbols/contacts-outline-rounded';
import readIcon from '@iconify-icons/material-symbols/mark-chat-read-outline-rounded';
import scheduleIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import settingsIcon from '@iconify-icons/material-symbols/settings-outline-rounded';
import starIcon from '@iconify-icons/material-symbols/star-outline-rounded';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxTab } from '../../domain/threads/inbox-tabs';
import { OverflowMenu } from '../../ui/overflow-menu';
import { useToast } from '../../ui/toast';
import { markCategoriesRead } from '../../use-cases/threads/mark-categories-read';
import { useServices } from '../data/services-context';
import { useAccessActions } from '../data/use-access-actions';
import { useAction } from '../data/use-action';
import { useDeviceAccess } from '../data/use-device-access';
import { useUnreadCount } from './use-inbox-counts';

export function InboxMenu({ tab }: { tab: InboxTab }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const unreadCount = useUnreadCount(tab);
  const { permissions } = useDeviceAccess();
  const { requestPermission } = useAccessActions();
  const markReadMutation = useAction(async () => {
    await markCategoriesRead(services, tab.categories);
    showToast(t('inbox.toasts.allRead', { category: t(`common.categories.${tab.name}`) }));
  });

  const items = compact([
    unreadCount > 0 && {
      icon: readIcon,
      label: t('inbox.menu.markAllRead'),
      onPress: markReadMutation.mutate,
    },
    { icon: starIcon, label: t('inbox.starred.title'), onPress: () => router.navigate('/starred') },
    {
      icon: scheduleIcon,
      label: t('inbox.filters.scheduled'),
      onPress: () => router.navigate('/scheduled'),
    },
    {
      icon: archiveIcon,
      label: t('inbox.archived.title'),
      onPress: () => router.navigate('/archived'),
    },
    { icon: blockIcon, label: t('blocking.title'), onPress: () => router.navigate('/blocked') },
    permissions.contacts !== 'granted' && {
      icon: contactsIcon,
      label: t('inbox.contactsPermission.action'),
      onPress: () => requestPermission('contacts'),
    },
    {
      icon: settingsIcon,
      label: t('inbox.menu.settings'),
      onPress: () => router.navigate('/settings'),
    },
  ]);
  return <OverflowMenu items={items} />;
}
