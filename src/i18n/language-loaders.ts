import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

type LanguageLoader = { loadPluralRules: () => void; loadStrings: () => ResourceKey };

/** Metro evaluates a module on its first `require`, so only the language in use is loaded. */
export const LANGUAGE_LOADERS: Partial<Record<Language, LanguageLoader>> = {};
