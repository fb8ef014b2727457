import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpamReport } from '../../domain/blocking/spam-report';
import { CheckboxRow } from '../../ui/choice-rows';
import { TextField } from '../../ui/text-field';
import { TYPOGRAPHY } from '../../ui/theme';

type Props = {
  report: SpamReport;
  isChecked: boolean;
  onToggle: () => void;
  onChangeBody: (body: string) => void;
};

/** The text is editable because carriers' formats vary and a message can hold private details. */
export function ReportChoice({ report, isChecked, onToggle, onChangeBody }: Props): ReactNode {
  const { t } = useTranslation();
  const { recipient, body, followUpBody } = report;
  return (
    <>
      <CheckboxRow
        label={t('blocking.report.label')}
        description={t('blocking.report.description', { recipient })}
        isChecked={isChecked}
        onPress={onToggle}
      />
      {isChecked && (
        <TextField
          label={t('blocking.report.body', { recipient })}
          hint={followUpBody === null ? undefined : t('blocking.report.followUp')}
          multiline
          value={body}
          onChangeText={onChangeBody}
          style={TYPOGRAPHY.bodySmall}
        />
      )}
    </>
  );
}
