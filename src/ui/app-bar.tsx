import backIcon from '@iconify-icons/material-symbols/arrow-back-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { SIZE } from './theme';
import { useIsLargeText } from './use-is-large-text';

export type AppBarProps = {
  title?: string;
  subtitle?: string;
  /** The default is a BackButton. Null makes a top-level bar, which has a larger title. */
  navigation?: ReactNode;
  /** Hidden at large text sizes, where the title needs its width. */
  avatar?: ReactNode;
  actions?: ReactNode;
};

const MAX_FONT_SCALE = 1.3;

export function AppBar({
  title,
  subtitle,
  navigation = <BackButton />,
  avatar,
  actions,
}: AppBarProps): ReactNode {
  const isTopLevel = navigation === null;
  const isAvatarVisible = !useIsLargeText() && Boolean(avatar);
  const nestedVariant = subtitle === undefined && !avatar ? 'titleLarge' : 'title';
  return (
    <View style={styles.bar}>
      {navigation}
      {isAvatarVisible && avatar}
      <View
        style={[
          styles.titles,
          isTopLevel && styles.topLevelTitles,
          isAvatarVisible && styles.titlesAfterAvatar,
        ]}
      >
        {title !== undefined && (
          <Text
            role="heading"
            variant={isTopLevel ? 'headline' : nestedVariant}
            adjustsFontSizeToFit={!avatar}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
            style={styles.line}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="label"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
            style={styles.line}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={backIcon} isDirectional label={t('common.back')} onPress={onPress} />;
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: SIZE.appBar,
    paddingEnd: 8,
    paddingStart: 4,
  },
  titles: { flex: 1, paddingEnd: 4, paddingStart: 4 },
  // The padding keeps the dots below Arabic letters inside the text's clipping bounds.
  line: { marginBottom: -4, paddingBottom: 4 },
  topLevelTitles: { paddingStart: 16 },
  titlesAfterAvatar: { paddingStart: 12 },
});
