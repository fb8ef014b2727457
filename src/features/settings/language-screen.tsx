import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGES, resolveLanguage, type Direction, type Language } from '../../i18n/languages';
import { RadioRow } from '../../ui/choice-rows';
import { Screen } from '../../ui/screen';
import { useDirection } from '../../ui/use-direction';
import { changeLanguage } from '../../use-cases/settings/change-language';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useSettings } from '../data/use-settings';
import { getLanguageName } from './get-language-name';

/** A leading mark aligns a name of either direction beside its radio button. */
const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const directionMark = DIRECTION_MARKS[useDirection()];
  const { language: selectedCode } = useSettings();
  const phoneLanguage = resolveLanguage(null, services.deviceInfo.listLanguageTags());
  const { mutate: selectLanguage } = useAction((code: Language | null) =>
    changeLanguage(services, code),
  );

  return (
    <Screen title={t('settings.language.title')} isScrollable>
      <View role="radiogroup" aria-label={t('settings.language.title')} style={styles.options}>
        <RadioRow
          label={t('settings.language.system')}
          description={directionMark + getLanguageName(phoneLanguage)}
          isChecked={selectedCode === null}
          onPress={() => selectLanguage(null)}
        />
        {LANGUAGES.map(({ code, nativeName }) => (
          <RadioRow
            key={code}
            label={directionMark + nativeName}
            isChecked={selectedCode === code}
            onPress={() => selectLanguage(code)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { paddingHorizontal: 20, paddingVertical: 12 } });
