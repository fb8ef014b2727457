import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '../../domain/messages/message';
import { splitAtLinks } from '../../domain/messages/split-at-links';
import { isolateLeftToRight } from '../../i18n/bidi';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { getDirectionStyle } from '../../ui/get-direction-style';
import { Span, Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { useServices } from '../data/services-context';
import { useOpenUrl } from './use-open-url';

/** A 'confirmed' link opens only after the user confirms it. */
export type LinkMode = 'enabled' | 'confirmed' | 'disabled';

type Props = {
  message: Message;
  linkMode: LinkMode;
  variant: 'body' | 'bodySmall';
  color: ColorName;
  /** A link takes the touch from its bubble, so it has to handle the long press too. */
  onLongPress: () => void;
};

export function MessageText({ message, linkMode, variant, color, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { telephony } = useServices();
  const openUrl = useOpenUrl();
  const [unconfirmedUrl, setUnconfirmedUrl] = useState<string | null>(null);

  if (linkMode === 'disabled') {
    return (
      <Text variant={variant} color={color} style={getDirectionStyle(message.body)}>
        {message.body}
      </Text>
    );
  }

  // The reference and tracking numbers in a transaction often parse as phone numbers.
  const countryCode =
    message.category === 'transactions' ? null : telephony.getCountryCode(message.subId);
  const pressLink = linkMode === 'confirmed' ? setUnconfirmedUrl : openUrl;

  function confirmUrl(url: string): void {
    setUnconfirmedUrl(null);
    openUrl(url);
  }

  return (
    <>
      <Text variant={variant} color={color} style={getDirectionStyle(message.body)}>
        {splitAtLinks(message.body, countryCode).map(({ text, url }, index) =>
          url === null ? (
            text
          ) : (
            <Span
              key={index}
              role="link"
              color={message.senderKey === null ? color : 'primary'}
              onPress={() => pressLink(url)}
              onLongPress={onLongPress}
              style={styles.link}
            >
              {text}
            </Span>
          ),
        )}
      </Text>
      {unconfirmedUrl !== null && (
        <ConfirmDialog
          title={t('thread.link.title')}
          message={t('thread.link.message')}
          confirmLabel={t('thread.link.open')}
          onConfirm={() => confirmUrl(unconfirmedUrl)}
          onDismiss={() => setUnconfirmedUrl(null)}
        >
          <Text weight="medium">{isolateLeftToRight(unconfirmedUrl)}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
