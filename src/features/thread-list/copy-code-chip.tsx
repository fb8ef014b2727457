import copyIcon from '@iconify-icons/material-symbols/content-copy-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { isolateLeftToRight } from '../../i18n/bidi';
import { Chip } from '../../ui/chip';
import { useCopyText } from '../data/use-copy-text';

type Props = { code: string; style: StyleProp<ViewStyle> };

export function CopyCodeChip({ code, style }: Props): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Chip
      icon={copyIcon}
      isTonal
      label={t('inbox.row.copyCode', { code: isolateLeftToRight(code) })}
      onPress={() => copyText(code)}
      style={style}
    />
  );
}
