import callIcon from '@iconify-icons/material-symbols/call-outline-rounded';
import addContactIcon from '@iconify-icons/material-symbols/person-add-outline-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseAddress } from '../../domain/addresses/parse-address';
import type { Participant } from '../../domain/threads/thread';
import { formatPhoneNumber } from '../../i18n/format-phone-number';
import { getSenderName } from '../../i18n/thread-title';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/icon-button';
import { RowText } from '../../ui/row-text';
import { RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { createThemedStyles } from '../../ui/use-theme';
import { openThread } from '../../use-cases/threads/open-thread';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';

export function MemberRow({ member: { senderKey, contact } }: { member: Participant }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const runAction = useActionRunner();
  const isLargeText = useIsLargeText();
  const name = getSenderName(senderKey, contact);
  const { kind } = parseAddress(senderKey, services.telephony.getCountryCode(null));

  async function openMemberThread(): Promise<void> {
    router.push(`/thread/${await openThread(services, [senderKey])}`);
  }

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t('groups.info.messageMember', { name })}
        onPress={() => runAction(openMemberThread)}
        style={[styles.identity, isLargeText && styles.wideIdentity]}
      >
        {!isLargeText && (
          <Avatar subject={{ kind: 'person', name, photoUri: contact?.photoUri }} size={40} />
        )}
        <RowText
          label={name}
          description={contact === null ? undefined : formatPhoneNumber(senderKey)}
          weight="medium"
        />
      </Touchable>
      {kind === 'phoneNumber' && (
        <View style={styles.actions}>
          {contact === null && (
            <IconButton
              icon={addContactIcon}
              label={t('groups.info.saveMember', { name })}
              onPress={() => runAction(() => services.contacts.openContactEditor(senderKey))}
            />
          )}
          <IconButton
            icon={callIcon}
            label={t('groups.info.callMember', { name })}
            onPress={() => runAction(() => services.intents.openUrl(`tel:${senderKey}`))}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.groupedCorner,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingEnd: 8,
  },
  identity: {
    alignItems: 'center',
    flexBasis: 0,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 16,
    minHeight: 66,
    paddingStart: 16,
    paddingVertical: 12,
  },
  // As wide as a phone number at 200% text. Two buttons then wrap below it.
  wideIdentity: { flexBasis: 260 },
  actions: { flexDirection: 'row' },
}));
