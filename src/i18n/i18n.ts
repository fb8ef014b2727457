// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance } from 'i18next';

import { english } from './english';
import { LANGUAGE_LOADERS } from './language-loaders';
import { selectLatinDigits, type Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

type HourCycle = 'h12' | 'h23';

const REGION_PATTERN = /-([A-Z]{2})(?:-|$)/;
const HOUR_CYCLE_PATTERN = /-hc-(h12|h23)/;

let hourCycle: HourCycle | undefined;

export const i18n = createInstance();

void i18n.init({
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
  lng: 'en',
  resources: { en: { translation: english } },
});

i18n.services.formatter?.addCached('number', (locale = 'en') => {
  const numberFormat = new Intl.NumberFormat(selectLatinDigits(locale));
  return (value: number) => numberFormat.format(value);
});

/**
 * Takes effect synchronously. The region of the first of `phoneLanguageTags` selects the date and
 * number conventions, so `i18n.language` is a locale such as `en-IN`.
 */
export function setLanguage(language: Language, phoneLanguageTags: string[] = []): void {
  if (language !== 'en' && !i18n.hasResourceBundle(language, 'translation')) {
    const loader = LANGUAGE_LOADERS[language];
    loader.loadPluralRules();
    i18n.addResourceBundle(language, 'translation', loader.loadStrings());
  }

  const [phoneTag = ''] = phoneLanguageTags;
  hourCycle = HOUR_CYCLE_PATTERN.exec(phoneTag)?.[1] as HourCycle | undefined;
  const region = REGION_PATTERN.exec(phoneTag)?.[1];
  const locale = region === undefined ? language : `${language}-${region}`;
  if (locale !== i18n.language) {
    void i18n.changeLanguage(locale);
  }
}

/** Android's 12- or 24-hour setting, from the `-u-hc-` extension of the phone's language tag. */
export function getHourCycle(): HourCycle | undefined {
  return hourCycle;
}

export function getLanguage(): Language {
  return i18n.language.slice(0, 2) as Language;
}
