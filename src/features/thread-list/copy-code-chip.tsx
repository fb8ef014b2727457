import copyIcon from '@iconify-icons/material-symbols/content-copy-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { isolateLeftToRight } from '../../i18n/bidi';
import { Chip } from '../../ui/chip';
import { useToast } from '../../ui/toast';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';

type Props = { code: string; style: StyleProp<ViewStyle> };

export function CopyCodeChip({ code, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const copyMutation = useAction(async () => {
    await clipboard.copyText(code);
    showToast(t('common.copied'));
  });
  return (
    <Chip
      icon={copyIcon}
      isTonal
      label={t('inbox.row.copyCode', { code: isolateLeftToRight(code) })}
      onPress={copyMutation.mutate}
      style={style}
    />
  );
}
