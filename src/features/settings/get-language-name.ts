import { LANGUAGES, type Language } from '../../i18n/languages';

/** The name of `language` in that language. */
export function getLanguageName(language: Language): string | undefined {
  return LANGUAGES.find(({ code }) => code === language)?.nativeName;
}
