const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Characters that PostgreSQL's unaccent replaces and Unicode decomposition does not. */
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** Keeps the items whose fields contain every word of `query`, ignoring case, accents and order. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getFields: (item: Item) => (string | null)[],
): Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeSearchText(getFields(item).join(' '));
    return words.every((word) => text.includes(word));
  });
}
