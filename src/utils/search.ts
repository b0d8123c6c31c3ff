const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** The characters that PostgreSQL's unaccent replaces and Unicode normalization does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
};

function normalizeText(text: string): string {
  const unaccentedText = text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
  return unaccentedText.replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character);
}

/** Whether `text` contains `search`, ignoring case and accents as the server's search does. */
export function matchesSearch(text: string, search: string): boolean {
  return normalizeText(text).includes(normalizeText(search.trim()));
}
