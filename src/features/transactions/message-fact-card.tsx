import copyIcon from '@iconify-icons/material-symbols/content-copy-outline-rounded';
import editIcon from '@iconify-icons/material-symbols/edit-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LedgerEntry } from '../../domain/ledger/ledger-entry';
import { isolateLeftToRight } from '../../i18n/bidi';
import { getEntryStatus } from '../../i18n/ledger-labels';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/use-theme';
import { useCopyText } from '../data/use-copy-text';
import { getAmountColor, getEntryTile } from '../spending/entry-appearance';
import { formatEntryAmount } from '../spending/format-amounts';
import { openTransactionEditor } from '../spending/spending-routes';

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
      <View style={styles.amountTexts}>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.amountLabel}>
          {getEntryStatus(entry) ?? label}
        </Text>
        <Text
          variant="headline"
          color={getAmountColor(entry)}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
        >
          {formatEntryAmount(entry)}
        </Text>
      </View>
      <IconButton
        icon={editIcon}
        iconSize={18}
        color="onSurfaceVariant"
        label={t('spending.editor.title')}
        onPress={() => openTransactionEditor(entry.messageId)}
        style={styles.editButton}
      />
    </View>
  );
}

function CodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <View style={[styles.card, styles.codeCard]}>
      <View style={styles.codeTexts}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('spending.oneTimeCode')}
        </Text>
        <Text variant="headline" maxFontSizeMultiplier={1.2} style={styles.code}>
          {isolateLeftToRight(code)}
        </Text>
      </View>
      <Chip isTonal icon={copyIcon} label={t('common.copy')} onPress={() => copyText(code)} />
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
    marginBottom: 10,
    paddingBottom: 12,
    paddingTop: 6,
  },
  amountTexts: { flex: 1 },
  amountLabel: { marginEnd: 22 },
  editButton: { end: -14, position: 'absolute', top: -8 },
  codeCard: { flexWrap: 'wrap' },
  codeTexts: { flexGrow: 1, flexShrink: 1 },
  code: { letterSpacing: 2 },
}));
