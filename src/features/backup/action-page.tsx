import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../ui/action';
import { Button } from '../../ui/button';
import { ToastAnchor } from '../../ui/toast-anchor';

export type ActionPageProps = {
  children?: ReactNode;
  action?: Action & { isBusy?: boolean };
  secondaryAction?: Action & { isBusy?: boolean };
};

/** The content of a scrollable Screen, with its buttons at the bottom. */
export function ActionPage({ children, action, secondaryAction }: ActionPageProps): ReactNode {
  return (
    <View style={styles.page}>
      <View style={styles.content}>{children}</View>
      <ToastAnchor style={styles.actions}>
        {action && <Button {...action} size="large" />}
        {secondaryAction && <Button {...secondaryAction} variant="text" size="large" />}
      </ToastAnchor>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 24, padding: 20, paddingBottom: 0 },
  content: { flexGrow: 1, gap: 16 },
  actions: { gap: 4, paddingBottom: 20 },
});
