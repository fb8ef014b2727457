import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { lockStatusAtom } from '../../use-cases/app-lock/lock-status';
import { startAutoLock } from '../../use-cases/app-lock/session';
import { useServices } from '../data/services-context';
import { LockScreen } from './lock-screen';

const CONTENT_ID = 'lockable-content';

/** Hides `children` without unmounting them, so that typed text and navigation survive a lock. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const status = useAtomValue(lockStatusAtom);
  const isHidden = status !== 'unlocked';
  const isLocked = status === 'locked';

  useEffect(() => startAutoLock(services), [services]);
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
    void services.secureWindow.setFocusBlocked(CONTENT_ID, isLocked);
  }, [isLocked, services]);

  return (
    <>
      <View
        id={CONTENT_ID}
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // display: 'none' would reset the scroll offset of every list.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
