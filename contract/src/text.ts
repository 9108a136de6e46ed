/** Folds full-width characters, drops invisible ones such as direction marks, and trims. */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .trim();
}

/** Removes the spaces, dashes and punctuation with which people group a number. */
export function removeSeparators(text: string): string {
  return normalizeInput(text).replace(/[\s()./\-\u2010-\u2015\u2212]/g, '');
}
