import { getLocales } from 'expo-localization';

/** The languages whose upper case of a Latin letter differs: "i" becomes "İ" in Turkish. */
const SPECIAL_CASING_LANGUAGES = ['az', 'lt', 'tr'];

const hasSpecialCasing = getLocales().some(({ languageCode }) =>
  SPECIAL_CASING_LANGUAGES.includes(languageCode ?? ''),
);

/**
 * Prepares `text` for `textTransform: 'uppercase'`, which Android applies in the system's language
 * although the app's text is English. In other languages, screen readers keep the original case.
 */
export function preventLocaleCasing(text: string): string {
  return hasSpecialCasing ? text.toUpperCase() : text;
}
