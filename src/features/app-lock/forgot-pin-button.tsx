import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

export function ForgotPinButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <Button variant="text" label={t('lock.forgot.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t('lock.forgot.title')}
          message={t('lock.forgot.message')}
          actions={<Button variant="text" label={t('common.ok')} onPress={closeDialog} />}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
