export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The supported language of a BCP 47 tag such as `es-MX`. English stands in for any other. */
export function getLanguage(locale: string): Language {
  const [languageSubtag] = locale.toLowerCase().split('-');
  return LANGUAGES.find((language) => language === languageSubtag) ?? 'en';
}

/** The region of a deployment locale, which always has the form `ll-RR`. */
export function getRegion(locale: string): string {
  return locale.slice(-2);
}

/**
 * The locale that writes numbers as the region does. Intl has no data for a pair such as `en-CO`,
 * and would format it as plain English, so the region's Spanish is used.
 */
export function getNumberLocale(locale: string): string {
  const candidates = [locale, ...LANGUAGES.map((language) => `${language}-${getRegion(locale)}`)];
  const hasRegionData = (tag: string) =>
    new Intl.NumberFormat(tag).resolvedOptions().locale === tag;
  return candidates.find(hasRegionData) ?? locale;
}
