import groupIcon from '@iconify-icons/material-symbols/group-rounded';
import personIcon from '@iconify-icons/material-symbols/person-rounded';
import storefrontIcon from '@iconify-icons/material-symbols/storefront-rounded';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BusinessKind } from '../domain/senders/business';
import { BUSINESS_ICONS } from './business-icons';
import { CATEGORY_ICONS } from './category-icons';
import { IconTile } from './icon-tile';
import { selectHue } from './select-hue';
import { Text } from './text';
import { RADIUS, SIZE } from './theme';
import { useTheme } from './use-theme';

/** `name` selects the hue, and a person's initial. */
export type AvatarSubject =
  | { kind: 'person'; name: string; photoUri?: string | null }
  | { kind: 'group'; name: string }
  | { kind: 'business'; name: string; businessKind: BusinessKind | null }
  | { kind: 'spam' };

type Props = { subject: AvatarSubject; size?: number };

type PersonAvatarProps = { name: string; photoUri?: string | null; size: number };

const LETTER_PATTERN = /\p{L}/u;

export function Avatar({ subject, size = SIZE.avatar }: Props): ReactNode {
  switch (subject.kind) {
    case 'person':
      return <PersonAvatar name={subject.name} photoUri={subject.photoUri} size={size} />;
    case 'group':
      return (
        <IconTile icon={groupIcon} tone={selectHue(subject.name)} shape="circle" size={size} />
      );
    case 'business': {
      const icon = subject.businessKind ? BUSINESS_ICONS[subject.businessKind] : storefrontIcon;
      return <IconTile icon={icon} tone={selectHue(subject.name)} size={size} />;
    }
    case 'spam':
      return <IconTile icon={CATEGORY_ICONS.spam.filled} tone="error" shape="circle" size={size} />;
  }
}

function PersonAvatar({ name, photoUri, size }: PersonAvatarProps): ReactNode {
  const hue = selectHue(name);
  const { container, content } = useTheme().tones[hue];
  const initial = LETTER_PATTERN.exec(name)?.[0].toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.circle, { backgroundColor: container, height: size, width: size }]}
    >
      {initial === undefined ? (
        <IconTile icon={personIcon} tone={hue} size={size} />
      ) : (
        <Text
          allowFontScaling={false}
          weight="medium"
          style={{ color: content, fontSize: Math.round(size * 0.4), lineHeight: size }}
        >
          {initial}
        </Text>
      )}
      {photoUri ? (
        <Image source={photoUri} recyclingKey={photoUri} alt="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
