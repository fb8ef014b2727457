import copyIcon from '@iconify-icons/material-symbols/content-copy-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LedgerEntry } from '../../domain/ledger/ledger-entry';
import { isolateLeftToRight } from '../../i18n/bidi';
import { getEntryStatus } from '../../i18n/ledger-labels';
import { Chip } from '../../ui/chip';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { createThemedStyles } from '../../ui/use-theme';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { formatEntryAmount, getAmountColor, getEntryTile } from '../spending/entry-appearance';

type Props = { entry: LedgerEntry | null; oneTimeCode: string | null };

/** The amount or the code of a message, above its original text. */
export function MessageFactCard({ entry, oneTimeCode }: Props): ReactNode {
  return (
    <>
      {entry !== null && <AmountCard entry={entry} />}
      {oneTimeCode !== null && <CodeCard code={oneTimeCode} />}
    </>
  );
}

function AmountCard({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { merchantName: merchant, type } = entry;
  const label =
    merchant === null || type === 'transfer'
      ? t(`spending.types.${type}`)
      : t(`spending.typesWithMerchant.${type}`, { merchant });
  return (
    <View style={styles.card}>
      <IconTile {...getEntryTile(entry)} />
      <View style={styles.texts}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {getEntryStatus(entry) ?? label}
        </Text>
        <Text variant="headline" color={getAmountColor(entry)} maxFontSizeMultiplier={1.2}>
          {formatEntryAmount(entry)}
        </Text>
      </View>
    </View>
  );
}

function CodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = useServices();
  const showToast = useToast();
  const copyAction = useAction(async () => {
    await clipboard.copyText(code);
    showToast(t('common.copied'));
  });
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('spending.oneTimeCode')}
        </Text>
        <Text variant="headline" maxFontSizeMultiplier={1.2} style={styles.code}>
          {isolateLeftToRight(code)}
        </Text>
      </View>
      <Chip isTonal icon={copyIcon} label={t('common.copy')} onPress={copyAction.mutate} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    borderBottomColor: colors.outlineVariant,
    borderBottomWidth: 1,
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: 10,
    paddingBottom: 12,
    paddingTop: 6,
  },
  texts: { flexBasis: 150, flexGrow: 1, flexShrink: 1 },
  code: { letterSpacing: 2 },
}));
