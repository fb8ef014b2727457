import { useMutation, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PIN_LENGTH } from '../../domain/app-lock/app-lock';
import { SECOND_MS } from '../../domain/time/durations';
import { authenticateWithPin, readRemainingLockoutMs } from '../../use-cases/app-lock/authenticate';
import { appLockAtom } from '../../use-cases/app-lock/lock-status';
import { DEVICE_QUERY_KEY } from '../data/refetch-on-changes';
import { useServices } from '../data/services-context';
import { ForgotPinButton } from './forgot-pin-button';
import type { IconKey } from './keypad';
import { PinEntry } from './pin-entry';

type Props = { title: string; message: string; extraKey?: IconKey; onAccepted?: () => void };

/** Checks the PIN at its last digit, and counts down a lockout. */
export function CurrentPinForm({ onAccepted, ...entryProps }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const pinLength = useAtomValue(appLockAtom)?.pinLength ?? MIN_PIN_LENGTH;
  const [pin, setPin] = useState('');
  const { data: lockoutMs = 0, refetch: refetchLockout } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'pinLockout'],
    queryFn: () => readRemainingLockoutMs(services),
    refetchInterval: ({ state }) => (state.data ? SECOND_MS : false),
    gcTime: 0,
  });
  const pinMutation = useMutation({
    mutationFn: (enteredPin: string) => authenticateWithPin(services, enteredPin),
    onSettled: async (result) => {
      await refetchLockout();
      setPin('');
      if (result === 'accepted') {
        onAccepted?.();
      }
    },
    gcTime: 0, // The mutation cache would otherwise keep the PIN.
  });
  const isLockedOut = lockoutMs > 0;
  const wasRejected = pinMutation.data === 'rejected';

  function changePin(newPin: string): void {
    const isChecking = pin.length === pinLength;
    if (isChecking) {
      return;
    }
    setPin(newPin);
    if (newPin.length === pinLength) {
      pinMutation.mutate(newPin);
    }
  }

  function getError(): string | null {
    if (isLockedOut) {
      return t('lock.lockedOut', { count: Math.ceil(lockoutMs / SECOND_MS) });
    }
    if (pinMutation.isError) {
      return t('common.actionFailed');
    }
    return wasRejected && pin === '' ? t('lock.wrongPin') : null;
  }

  return (
    <PinEntry
      {...entryProps}
      error={getError()}
      pin={pin}
      minLength={pinLength}
      onChange={changePin}
      isLockedOut={isLockedOut}
    >
      {(wasRejected || isLockedOut) && <ForgotPinButton />}
    </PinEntry>
  );
}
