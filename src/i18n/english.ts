import attachments from './locales/en/attachments.json';
import backup from './locales/en/backup.json';
import blocking from './locales/en/blocking.json';
import common from './locales/en/common.json';
import composer from './locales/en/composer.json';
import groups from './locales/en/groups.json';
import inbox from './locales/en/inbox.json';
import lock from './locales/en/lock.json';
import messages from './locales/en/messages.json';
import newMessage from './locales/en/new-message.json';
import notifications from './locales/en/notifications.json';
import onboarding from './locales/en/onboarding.json';
import permissions from './locales/en/permissions.json';
import reasons from './locales/en/reasons.json';
import recovery from './locales/en/recovery.json';
import scheduled from './locales/en/scheduled.json';
import search from './locales/en/search.json';
import settings from './locales/en/settings.json';
import spending from './locales/en/spending.json';
import thread from './locales/en/thread.json';

/** The source of every translation, and of the key types. */
export const english = {
  attachments,
  backup,
  blocking,
  common,
  composer,
  groups,
  inbox,
  lock,
  messages,
  newMessage,
  notifications,
  onboarding,
  permissions,
  reasons,
  recovery,
  scheduled,
  search,
  settings,
  spending,
  thread,
};
