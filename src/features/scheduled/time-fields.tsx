import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import { TYPOGRAPHY } from '../../ui/theme';
import { useDirection } from '../../ui/use-direction';
import {
  findPeriodLabel,
  getHourRange,
  MINUTE_RANGE,
  parseInteger,
  type DayPeriod,
  type NumberRange,
  type TimeInput,
} from './time-input';

type Props = { input: TimeInput; onChange: (changes: Partial<TimeInput>) => void };

type NumberFieldProps = {
  label: string;
  text: string;
  range: NumberRange;
  onChangeText: (text: string) => void;
};

const DAY_PERIODS: DayPeriod[] = ['am', 'pm'];

export function TimeFields({ input, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  // The hour is to the left of the minute in every language.
  const flexDirection = useDirection() === 'rtl' ? 'row-reverse' : 'row';
  return (
    <View style={styles.fields}>
      <View style={[styles.numbers, { flexDirection }]}>
        <NumberField
          label={t('scheduled.picker.hour')}
          text={input.hourText}
          range={getHourRange(input.period)}
          onChangeText={(hourText) => onChange({ hourText })}
        />
        <NumberField
          label={t('scheduled.picker.minute')}
          text={input.minuteText}
          range={MINUTE_RANGE}
          onChangeText={(minuteText) => onChange({ minuteText })}
        />
      </View>
      {input.period !== null && (
        <SegmentedControl
          accessibilityLabel={t('scheduled.picker.period')}
          options={DAY_PERIODS.map((value) => ({ value, label: findPeriodLabel(value) ?? value }))}
          value={input.period}
          onChange={(period) => onChange({ period })}
        />
      )}
    </View>
  );
}

function NumberField({ label, text, range, onChangeText }: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.number}>
      {/* Uncontrolled, because a portal renders one commit late, which moves the cursor. */}
      <TextField
        label={label}
        inputMode="numeric"
        maxLength={2}
        maxFontSizeMultiplier={1.4}
        selectTextOnFocus
        defaultValue={text}
        onChangeText={onChangeText}
        error={parseInteger(text, range) === null ? t('scheduled.picker.outOfRange', range) : null}
        style={styles.digits}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 4 },
  numbers: { gap: 12 },
  number: { flex: 1 },
  digits: { ...TYPOGRAPHY.titleLarge, textAlign: 'center' },
});
