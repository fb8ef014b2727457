import infoIcon from '@iconify-icons/material-symbols/info-outline-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Action } from '../../ui/action';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Icon, type IconSource } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import type { StatusTone } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useTheme } from '../../ui/use-theme';

type Props = {
  tone: StatusTone;
  icon: IconSource;
  title: string;
  action: Action;
  secondaryAction?: Action;
  /** At large text sizes they move to a dialog, which leaves room for the messages. */
  children?: ReactNode;
};

/** A card above the messages. It is hidden while the keyboard is open, so that they stay visible. */
export function ThreadBanner({
  tone,
  icon,
  title,
  action,
  secondaryAction,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const color = useTheme().tones[tone].content;
  const isLargeText = useIsLargeText();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <Card tone={tone} style={styles.card}>
      <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Icon source={icon} tint={color} />
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.3}
            style={[styles.title, { color }]}
          >
            {title}
          </Text>
          {isLargeText && children && (
            <IconButton
              icon={infoIcon}
              label={t('thread.sheet.details')}
              onPress={() => setIsDialogOpen(true)}
            />
          )}
        </View>
        {!isLargeText && children}
      </ScrollView>
      <View style={styles.actions}>
        {secondaryAction && <Button {...secondaryAction} variant="text" tone={tone} />}
        <Button {...action} tone={tone} />
      </View>
      {isDialogOpen && (
        <Dialog
          title={title}
          actions={<Button variant="text" label={t('common.close')} onPress={closeDialog} />}
          onDismiss={closeDialog}
        >
          {children}
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: 16,
    marginBottom: 4,
    maxHeight: '56%',
    paddingBottom: 14,
    paddingHorizontal: 20,
    paddingTop: 20,
  },
  content: { gap: 6 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingBottom: 4 },
  title: { flex: 1 },
  actions: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingTop: 10,
  },
});
