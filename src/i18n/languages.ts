export type Direction = 'ltr' | 'rtl';

/** In the order of the language picker. */
export const LANGUAGES = [
  { code: 'en', nativeName: 'English', direction: 'ltr' },
  { code: 'hi', nativeName: 'हिन्दी', direction: 'ltr' },
  { code: 'bn', nativeName: 'বাংলা', direction: 'ltr' },
  { code: 'te', nativeName: 'తెలుగు', direction: 'ltr' },
  { code: 'mr', nativeName: 'मराठी', direction: 'ltr' },
  { code: 'ta', nativeName: 'தமிழ்', direction: 'ltr' },
  { code: 'gu', nativeName: 'ગુજરાતી', direction: 'ltr' },
  { code: 'kn', nativeName: 'ಕನ್ನಡ', direction: 'ltr' },
  { code: 'ml', nativeName: 'മലയാളം', direction: 'ltr' },
  { code: 'pa', nativeName: 'ਪੰਜਾਬੀ', direction: 'ltr' },
  { code: 'ur', nativeName: 'اردو', direction: 'rtl' },
  { code: 'ar', nativeName: 'العربية', direction: 'rtl' },
  { code: 'es', nativeName: 'Español', direction: 'ltr' },
  { code: 'pt', nativeName: 'Português', direction: 'ltr' },
  { code: 'fr', nativeName: 'Français', direction: 'ltr' },
  { code: 'de', nativeName: 'Deutsch', direction: 'ltr' },
  { code: 'it', nativeName: 'Italiano', direction: 'ltr' },
  { code: 'ru', nativeName: 'Русский', direction: 'ltr' },
  { code: 'tr', nativeName: 'Türkçe', direction: 'ltr' },
  { code: 'id', nativeName: 'Bahasa Indonesia', direction: 'ltr' },
  { code: 'vi', nativeName: 'Tiếng Việt', direction: 'ltr' },
  { code: 'ja', nativeName: '日本語', direction: 'ltr' },
  { code: 'zh', nativeName: '简体中文', direction: 'ltr' },
] as const;

export type Language = (typeof LANGUAGES)[number]['code'];

/** A null or unsupported `setting` selects the first supported language of the phone. */
export function resolveLanguage(setting: string | null, phoneLanguageTags: string[]): Language {
  const codes = [setting, ...phoneLanguageTags.map((tag) => tag.split('-')[0])];
  return codes.find(isLanguage) ?? 'en';
}

export function getDirection(language: string): Direction {
  return LANGUAGES.find(({ code }) => code === language)?.direction ?? 'ltr';
}

function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some(({ code }) => code === value);
}

/** Codes, phone numbers and bank messages use 0-9, so the figures beside them do too. */
export function selectLatinDigits(locale: string): string {
  return `${locale}-u-ca-gregory-nu-latn`;
}
