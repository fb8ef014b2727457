/* eslint-disable @typescript-eslint/no-require-imports -- An import would load every language. */
import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

type LanguageLoader = { loadPluralRules: () => void; loadStrings: () => ResourceKey };

/** Metro evaluates a module on its first `require`, so only the language in use is loaded. */
export const LANGUAGE_LOADERS: Record<Exclude<Language, 'en'>, LanguageLoader> = {
  ar: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/ar.js'),
    loadStrings: () => require('./locales/ar.json'),
  },
  bn: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/bn.js'),
    loadStrings: () => require('./locales/bn.json'),
  },
  de: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/de.js'),
    loadStrings: () => require('./locales/de.json'),
  },
  es: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/es.js'),
    loadStrings: () => require('./locales/es.json'),
  },
  fr: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/fr.js'),
    loadStrings: () => require('./locales/fr.json'),
  },
  gu: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/gu.js'),
    loadStrings: () => require('./locales/gu.json'),
  },
  hi: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/hi.js'),
    loadStrings: () => require('./locales/hi.json'),
  },
  id: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/id.js'),
    loadStrings: () => require('./locales/id.json'),
  },
  it: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/it.js'),
    loadStrings: () => require('./locales/it.json'),
  },
  ja: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/ja.js'),
    loadStrings: () => require('./locales/ja.json'),
  },
  kn: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/kn.js'),
    loadStrings: () => require('./locales/kn.json'),
  },
  ml: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/ml.js'),
    loadStrings: () => require('./locales/ml.json'),
  },
  mr: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/mr.js'),
    loadStrings: () => require('./locales/mr.json'),
  },
  pa: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/pa.js'),
    loadStrings: () => require('./locales/pa.json'),
  },
  pt: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/pt.js'),
    loadStrings: () => require('./locales/pt.json'),
  },
  ru: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/ru.js'),
    loadStrings: () => require('./locales/ru.json'),
  },
  ta: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/ta.js'),
    loadStrings: () => require('./locales/ta.json'),
  },
  te: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/te.js'),
    loadStrings: () => require('./locales/te.json'),
  },
  tr: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/tr.js'),
    loadStrings: () => require('./locales/tr.json'),
  },
  ur: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/ur.js'),
    loadStrings: () => require('./locales/ur.json'),
  },
  vi: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/vi.js'),
    loadStrings: () => require('./locales/vi.json'),
  },
  zh: {
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/zh.js'),
    loadStrings: () => require('./locales/zh.json'),
  },
};
