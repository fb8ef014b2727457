import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseRecipient } from '../../domain/addresses/parse-recipient';
import { parseSmsUri, splitRecipients } from '../../domain/addresses/parse-sms-uri';
import { useToast } from '../../ui/toast';
import { startDraft } from '../../use-cases/threads/start-draft';
import { pendingComposeAtom } from '../composer/pending-compose';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useSettings } from '../data/use-settings';

/** Fills a composer from an `sms:` link or a share. One that arrives during onboarding waits. */
export function ComposeIntentHandler(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const { isOnboardingComplete } = useSettings();

  const { mutate: handleIntent } = useAction(async () => {
    const intent = await services.intents.takeComposeIntent();
    if (intent === null) {
      return;
    }
    if (intent.refusedFileCount > 0) {
      showToast(t('newMessage.refusedFiles'));
    }
    const smsUri = parseSmsUri(intent.uri ?? '');
    const countryCode = services.telephony.getCountryCode(null);
    const recipients = [...smsUri.recipients, ...splitRecipients(intent.address)].filter(
      (recipient) => parseRecipient(recipient, countryCode) !== null,
    );
    const content = { body: intent.text || (smsUri.body ?? ''), attachments: intent.attachments };
    if (recipients.length > 0) {
      return router.push(`/thread/${await startDraft(services, recipients, content)}`);
    }
    const hasContent = content.body !== '' || content.attachments.length > 0;
    services.store.set(pendingComposeAtom, hasContent ? content : null);
    router.push('/new');
  });

  useEffect(() => {
    if (isOnboardingComplete) {
      handleIntent();
      return services.intents.subscribe(handleIntent);
    }
  }, [handleIntent, isOnboardingComplete, services]);
  return null;
}
